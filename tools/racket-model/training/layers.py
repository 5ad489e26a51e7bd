"""Transforms, motion blur and compositing of premultiplied RGBA layers.

A transform is a 3 x 3 matrix over coordinates in which pixel (0, 0) spans 0 to 1.
"""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from training.contract import INPUT_SIZE_PX
from training.dataset import FloatArray, Image, Sprite

CROP_SHAPE = (INPUT_SIZE_PX, INPUT_SIZE_PX)
CROP_CENTER = np.full(2, INPUT_SIZE_PX / 2)
BLUR_PASS_COUNT = 4


def create_transform(
    source: FloatArray, target: FloatArray, angle_radians: float, scale_x: float, scale_y: float
) -> FloatArray:
    """Scales and rotates about `source`, and moves it to `target`."""
    cosine, sine = math.cos(angle_radians), math.sin(angle_radians)
    transform = np.array(
        [[cosine * scale_x, -sine * scale_y, 0], [sine * scale_x, cosine * scale_y, 0], [0, 0, 1]]
    )
    transform[:2, 2] = target - transform[:2, :2] @ source
    return transform


def transform_points(transform: FloatArray, points: FloatArray) -> FloatArray:
    return points @ transform[:2, :2].T + transform[:2, 2]


def warp_image(image: Image, transform: FloatArray, border: int = cv2.BORDER_REPLICATE) -> Image:
    # OpenCV puts the centre of pixel (0, 0) at the origin.
    matrix = transform[:2].copy()
    matrix[:, 2] += (matrix[:, 0] + matrix[:, 1] - 1) / 2
    return np.asarray(cv2.warpAffine(image, matrix, CROP_SHAPE, borderMode=border))


def warp_sprite(sprite: Sprite, transform: FloatArray) -> Image:
    sprite_transform = transform.copy()
    sprite_transform[:2, 2] = transform_points(transform, sprite.origin)
    return warp_image(sprite.pixels, sprite_transform, cv2.BORDER_CONSTANT)


def mix_images(first: Image, second: Image, second_weight: float) -> Image:
    return np.asarray(cv2.addWeighted(first, 1 - second_weight, second, second_weight, 0))


def composite_layers(background: Image, foreground: Image) -> Image:
    transparency = cv2.merge([cv2.bitwise_not(cv2.extractChannel(foreground, 3))] * 4)
    return np.asarray(cv2.add(foreground, cv2.multiply(background, transparency, scale=1 / 255)))


@dataclass(frozen=True)
class Motion:
    """A rigid motion during one exposure; the sharp layer shows its midpoint."""

    pivot: FloatArray
    shift_px: FloatArray
    angle_radians: float

    def create_step(self, fraction: float) -> FloatArray:
        target = self.pivot + fraction * self.shift_px
        return create_transform(self.pivot, target, fraction * self.angle_radians, 1, 1)


def blur_layer(layer: Image, motion: Motion) -> Image:
    """Each pass doubles the number of positions that are averaged."""
    layer = mix_images(layer, warp_image(layer, np.linalg.inv(motion.create_step(0.5))), 0.5)
    for pass_index in range(1, BLUR_PASS_COUNT):
        step = motion.create_step(0.5 ** (pass_index + 1))
        layer = mix_images(layer, warp_image(layer, step), 0.5)
    return layer


def blur_around_pivot(layer: Image, motion: Motion, radius_px: float) -> Image:
    """Blurs a moving hand and arm, and leaves the rest of the body sharp."""
    distances = (np.arange(INPUT_SIZE_PX) - motion.pivot[:, None]) / radius_px
    column_weights, row_weights = np.exp(-(distances**4)).astype(np.float32)
    weights = np.outer(row_weights, column_weights)
    return np.asarray(cv2.blendLinear(blur_layer(layer, motion), layer, weights, 1 - weights))
