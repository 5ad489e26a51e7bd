"""Composes labelled wrist crops from sprites and backgrounds."""

from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from training.backdrops import (
    add_ball,
    create_backdrop,
    crop_background,
    match_mean_color,
    sample_item,
)
from training.camera import simulate_camera
from training.contract import GRID_SIZE, GRIP_INDEX, HEAD_INDEX
from training.dataset import Dataset, FloatArray, Image, Scene
from training.layers import (
    CROP_CENTER,
    Motion,
    blur_around_pivot,
    blur_layer,
    composite_layers,
    create_transform,
    transform_points,
    warp_sprite,
)

NO_RACKET_PROBABILITY = 0.12
FREE_HAND_PROBABILITY = 0.14
MIRROR_PROBABILITY = 0.2
MOTION_BLUR_PROBABILITY = 0.42
COLOR_MATCH_PROBABILITY = 0.15
MOTTLING_PROBABILITY = 0.5
BALL_PROBABILITY = 0.3

# Between the rig's hip and shoulder joints, which are not the pose model's landmarks.
RIG_TORSO_LENGTH_PX = 40
ARM_BLUR_RADIUS_PX = (16, 36)
# The pose model's wrist error: quantiles, and the distance in pixels at each.
WRIST_ERROR_QUANTILES = ([0, 0.6, 0.85, 1], [0, 5.2, 12, 32])
# Presence falls from 1 to 0 as the grip's distance from the centre crosses this range.
GRIP_DISTANCE_PX = [32, 44]
# Presence rises from 0 to 1 as the racket's visible area crosses this range.
VISIBLE_AREA_PX = [15, 50]


class Sample(NamedTuple):
    """One labelled crop, or a batch of them along a leading axis."""

    image: Image
    keypoints_px: FloatArray
    presence: FloatArray
    shaft_depth: FloatArray
    racket_mask: FloatArray


def create_crop_transform(scene: Scene, wrist: FloatArray, rng: Generator) -> FloatArray:
    error_px = np.interp(rng.random(), *WRIST_ERROR_QUANTILES)
    direction = rng.normal(size=2)
    target = CROP_CENTER + error_px * direction / np.hypot(*direction)
    scale = RIG_TORSO_LENGTH_PX / scene.torso_length_px * rng.lognormal(0.04, 0.12)
    aspect = rng.lognormal(0, 0.04) * (-1 if rng.random() < MIRROR_PROBABILITY else 1)
    return create_transform(wrist, target, rng.normal(0, 0.13), scale * aspect, scale)


def sample_motion(pivot: FloatArray, rng: Generator) -> Motion:
    speed = rng.uniform(0.15, 1)
    return Motion(pivot, rng.normal(0, 4.5, 2) * speed, rng.normal(0, 0.38) * speed)


def mottle_layer(layer: Image, dataset: Dataset, rng: Generator) -> Image:
    """Modulates brightness with a background, for the folds and shadows that sprites lack."""
    pattern = cv2.extractChannel(crop_background(dataset, rng), 1)
    strength = rng.uniform(0.1, 0.5)
    gain = cv2.convertScaleAbs(pattern, alpha=strength, beta=128 - strength * cv2.mean(pattern)[0])
    gains = cv2.merge([gain, gain, gain, np.full_like(gain, 128)])
    return np.asarray(cv2.multiply(layer, gains, scale=1 / 128))


def compute_presence(racket_layer: Image, grip_px: FloatArray) -> float:
    distance_px = np.hypot(*(grip_px - CROP_CENTER))
    area_px = cv2.sumElems(racket_layer)[3] / 255
    proximity = np.interp(distance_px, GRIP_DISTANCE_PX, [1, 0])
    return float(proximity * np.interp(area_px, VISIBLE_AREA_PX, [0, 1]))


def compute_mask(layer: Image) -> FloatArray:
    alpha = cv2.extractChannel(layer, 3)
    cells = cv2.resize(alpha, (GRID_SIZE, GRID_SIZE), interpolation=cv2.INTER_AREA)
    return np.asarray(cells.ravel() / 255, np.float32)


def compose_sample(dataset: Dataset, rng: Generator) -> Sample:
    scene = sample_item(dataset.scenes, rng)
    racket = sample_item(scene.rackets, rng)
    wrist = scene.free_wrist if rng.random() < FREE_HAND_PROBABILITY else scene.racket_wrist
    transform = create_crop_transform(scene, wrist, rng)
    keypoints_px = transform_points(transform, racket.keypoints)

    body_layer = warp_sprite(scene.body, transform)
    racket_layer = warp_sprite(racket.sprite, transform)
    if rng.random() < NO_RACKET_PROBABILITY:
        racket_layer.fill(0)
    if rng.random() < MOTION_BLUR_PROBABILITY:
        motion = sample_motion(transform_points(transform, wrist), rng)
        body_layer = blur_around_pivot(body_layer, motion, rng.uniform(*ARM_BLUR_RADIUS_PX))
        racket_layer = blur_layer(racket_layer, motion)
    player_layer = composite_layers(body_layer, racket_layer)
    if rng.random() < MOTTLING_PROBABILITY:
        player_layer = mottle_layer(player_layer, dataset, rng)

    backdrop = create_backdrop(dataset, rng)
    if rng.random() < COLOR_MATCH_PROBABILITY:
        backdrop = match_mean_color(backdrop, racket.sprite.pixels, rng)
    image = composite_layers(backdrop, player_layer)
    if rng.random() < BALL_PROBABILITY:
        image = add_ball(image, rng.normal(keypoints_px[HEAD_INDEX], RIG_TORSO_LENGTH_PX / 3), rng)

    return Sample(
        image=simulate_camera(image, rng),
        keypoints_px=keypoints_px.astype(np.float32),
        presence=np.array(compute_presence(racket_layer, keypoints_px[GRIP_INDEX]), np.float32),
        shaft_depth=np.array(racket.shaft_depth, np.float32),
        racket_mask=compute_mask(racket_layer),
    )


def compose_batch(dataset: Dataset, sample_count: int, rng: Generator) -> Sample:
    samples = [compose_sample(dataset, rng) for _ in range(sample_count)]
    return Sample(*(np.stack(field) for field in zip(*samples, strict=True)))
