"""Everything behind the player: a background crop, bystanders and the ball."""

from collections.abc import Sequence
from typing import TypeVar

import cv2
import numpy as np
from numpy.random import Generator

from training.contract import INPUT_SIZE_PX
from training.dataset import BACKGROUND_SIZE_PX, Dataset, FloatArray, Image
from training.layers import CROP_SHAPE, composite_layers, create_transform, mix_images, warp_sprite

Item = TypeVar("Item")

RESCALE_PROBABILITY = 0.6
REFLECTION_PROBABILITY = 0.2
BYSTANDER_PROBABILITY = 0.12
BALL_COLOR_RANGE = ([170, 195, 30], [245, 255, 140])


def sample_item(items: Sequence[Item], rng: Generator) -> Item:
    return items[int(rng.integers(len(items)))]


def crop_background(dataset: Dataset, rng: Generator) -> Image:
    is_rescaled = rng.random() < RESCALE_PROBABILITY
    size = int(rng.integers(80, BACKGROUND_SIZE_PX)) if is_rescaled else INPUT_SIZE_PX
    left, top = rng.integers(BACKGROUND_SIZE_PX - size + 1, size=2)
    crop = sample_item(dataset.backgrounds, rng)[top : top + size, left : left + size]
    crop = cv2.resize(crop, CROP_SHAPE)
    return np.asarray(cv2.flip(crop, 1) if rng.integers(2) else crop)


def add_bystander(image: Image, dataset: Dataset, rng: Generator) -> Image:
    scale = rng.uniform(0.2, 0.6)
    transform = create_transform(np.zeros(2), rng.uniform(0, INPUT_SIZE_PX, 2), 0, scale, scale)
    return composite_layers(image, warp_sprite(sample_item(dataset.scenes, rng).body, transform))


def create_backdrop(dataset: Dataset, rng: Generator) -> Image:
    image = crop_background(dataset, rng)
    if rng.random() < BYSTANDER_PROBABILITY:
        image = add_bystander(image, dataset, rng)
    if rng.random() < REFLECTION_PROBABILITY:
        image = mix_images(image, crop_background(dataset, rng), rng.uniform(0.1, 0.4))
    return image


def match_mean_color(backdrop: Image, layer: Image, rng: Generator) -> Image:
    """Gives `backdrop` about the mean colour of `layer`: dark on dark, or white on white."""
    *layer_color, layer_alpha = cv2.mean(layer)
    target = 255 * np.array(layer_color) / max(layer_alpha, 1) + rng.normal(5, 10)
    source = np.array(cv2.mean(backdrop)[:3])
    contrast = np.clip(target.mean() / (source.mean() + 1), 0.3, 1) * rng.uniform(0.4, 1.1)
    matrix = np.diag([contrast, contrast, contrast, 1])
    matrix[:3, 3] = (target - contrast * source) / 255
    return np.asarray(cv2.transform(backdrop, matrix))


def add_ball(image: Image, center: FloatArray, rng: Generator) -> Image:
    """Draws a ball, which motion stretches into a translucent streak."""
    diameter_px = int(rng.integers(4, 8))
    travel_px = rng.normal(0, 18, 2) * rng.random() ** 2
    start, end = (np.rint(center + sign * travel_px).astype(int).tolist() for sign in (-1, 1))
    color = [*rng.uniform(*BALL_COLOR_RANGE), 255]
    streak = cv2.line(image.copy(), start, end, color, diameter_px, cv2.LINE_AA)
    return mix_images(image, streak, 1 / (1 + float(np.hypot(*travel_px)) / (3 * diameter_px)))
