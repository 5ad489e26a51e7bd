"""What lenses, sensors and video codecs do to a picture."""

import cv2
import numpy as np
from numpy.random import Generator

from training.contract import INPUT_SIZE_PX
from training.dataset import Image
from training.layers import mix_images

LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114])
LEVELS = np.linspace(0, 1, 256)
NOISE_FIELD = (
    np.random.default_rng(0).integers(256, size=(256, 256, 1), dtype=np.uint8).repeat(3, 2)
)

DEFOCUS_PROBABILITY = 0.2
SHARPENING_PROBABILITY = 0.65
COMPRESSION_PROBABILITY = 0.6
PICTURE_EDGE_PROBABILITY = 0.15


def adjust_colors(image: Image, rng: Generator) -> Image:
    """Varies saturation, white balance, exposure and the tone curve."""
    saturation = rng.uniform(0.55, 1.3)
    matrix = saturation * np.eye(3) + (1 - saturation) * LUMA_WEIGHTS
    matrix *= rng.uniform(0.93, 1.07, (3, 1))
    black_level, white_level = rng.uniform(-18, 22), rng.uniform(205, 320)
    curve = black_level + (white_level - black_level) * LEVELS ** rng.lognormal(0, 0.17)
    return np.asarray(cv2.LUT(cv2.transform(image, matrix), curve.clip(0, 255).astype(np.uint8)))


def adjust_sharpness(image: Image, rng: Generator) -> Image:
    """A distant player is soft. A nearby one is sampled without a prefilter, and is not."""
    if rng.random() < DEFOCUS_PROBABILITY:
        image = cv2.GaussianBlur(image, (5, 5), rng.uniform(0.4, 1.1))
    if rng.random() < SHARPENING_PROBABILITY:
        image = mix_images(image, cv2.GaussianBlur(image, (3, 3), 0), -rng.uniform(0.2, 1.6))
    return image


def add_noise(image: Image, rng: Generator) -> Image:
    left, top = rng.integers(len(NOISE_FIELD) - INPUT_SIZE_PX, size=2)
    noise = NOISE_FIELD[top : top + INPUT_SIZE_PX, left : left + INPUT_SIZE_PX]
    strength = 0.08 * rng.random() ** 2
    return np.asarray(cv2.addWeighted(image, 1, noise, strength, -128 * strength))


def compress_image(image: Image, rng: Generator) -> Image:
    options = [cv2.IMWRITE_JPEG_QUALITY, int(rng.triangular(35, 90, 96))]
    _, encoded = cv2.imencode(".jpg", cv2.cvtColor(image, cv2.COLOR_RGB2BGR), options)
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR_RGB))


def simulate_camera(composite: Image, rng: Generator) -> Image:
    """Turns an opaque RGBA composite into an RGB input."""
    image = cv2.cvtColor(composite, cv2.COLOR_RGBA2RGB)
    image = add_noise(adjust_sharpness(adjust_colors(image, rng), rng), rng)
    if rng.random() < COMPRESSION_PROBABILITY:
        image = compress_image(image, rng)
    while rng.random() < PICTURE_EDGE_PROBABILITY:
        np.rot90(image, int(rng.integers(4)))[: rng.integers(INPUT_SIZE_PX // 3)] = 0
    return np.asarray(image)
