"""Reads the files that generate.ts writes; records.ts describes them."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any, BinaryIO

import numpy as np
from numpy.typing import NDArray

BACKGROUND_SIZE_PX = 256

# Height x width x channels. Four channels are premultiplied RGBA.
Image = NDArray[np.uint8]
FloatArray = NDArray[np.floating[Any]]


@dataclass(frozen=True)
class Sprite:
    pixels: Image
    origin: FloatArray


@dataclass(frozen=True)
class Racket:
    sprite: Sprite
    keypoints: FloatArray
    shaft_depth: float


@dataclass(frozen=True)
class Scene:
    body: Sprite
    racket_wrist: FloatArray
    free_wrist: FloatArray
    torso_length_px: float
    rackets: list[Racket]


@dataclass(frozen=True)
class Dataset:
    scenes: list[Scene]
    backgrounds: list[Image]


def read_sprite(pixel_file: BinaryIO, bounds: dict[str, int]) -> Sprite:
    height, width = bounds["height"], bounds["width"]
    pixels = np.frombuffer(pixel_file.read(height * width * 4), np.uint8)
    return Sprite(pixels.reshape(height, width, 4), np.array([bounds["left"], bounds["top"]]))


def read_racket(pixel_file: BinaryIO, record: dict[str, Any]) -> Racket:
    return Racket(
        sprite=read_sprite(pixel_file, record["bounds"]),
        keypoints=np.array([record["tip"], record["head"], record["grip"]]),
        shaft_depth=record["shaftDepth"],
    )


def read_scene(pixel_file: BinaryIO, record: dict[str, Any]) -> Scene:
    return Scene(
        body=read_sprite(pixel_file, record["bounds"]),
        racket_wrist=np.array(record["racketWrist"]),
        free_wrist=np.array(record["freeWrist"]),
        torso_length_px=record["torsoLengthPx"],
        rackets=[read_racket(pixel_file, racket) for racket in record["rackets"]],
    )


def load_dataset(directory: Path) -> Dataset:
    lines = (directory / "scenes.jsonl").read_text().splitlines()
    with (directory / "sprites.bin").open("rb") as pixel_file:
        scenes = [read_scene(pixel_file, json.loads(line)) for line in lines]
    backgrounds = np.fromfile(directory / "backgrounds.bin", np.uint8)
    return Dataset(scenes, list(backgrounds.reshape(-1, BACKGROUND_SIZE_PX, BACKGROUND_SIZE_PX, 4)))
