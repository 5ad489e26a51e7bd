"""Measures an exported model on generated data that it was not trained on."""

import argparse
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import tensorflow as tf

from training.contract import (
    CELL_CENTERS_PX,
    CELL_COUNT,
    CELL_SIZE_PX,
    GRIP_INDEX,
    HEAD_INDEX,
    TIP_INDEX,
)
from training.dataset import FloatArray, Image, load_dataset
from training.export import APP_MODEL_PATH
from training.samples import Sample, compose_batch

# A padel racket at the crops' typical scale.
RACKET_LENGTH_PX = 40
TOLERANCE_RACKET_LENGTHS = 0.2
CENTROID_RADIUS_PX = 2 * CELL_SIZE_PX
MIN_DETECTION_CONFIDENCE = 0.3


def run_model(model_path: Path, images: Image) -> Iterator[FloatArray]:
    """Yields each image's keypoints x cells probabilities."""
    interpreter = tf.lite.Interpreter(str(model_path))
    interpreter.allocate_tensors()
    [model_input] = interpreter.get_input_details()
    [model_output] = interpreter.get_output_details()
    for image in images:
        interpreter.set_tensor(model_input["index"], image[None].astype(np.float32))
        interpreter.invoke()
        yield interpreter.get_tensor(model_output["index"])[0, :CELL_COUNT].T


def locate_peak(heatmap: FloatArray) -> tuple[float, float, float]:
    """Returns x, y and confidence: the centroid and the sum of the cells around the maximum."""
    distances_px = np.abs(CELL_CENTERS_PX - CELL_CENTERS_PX[heatmap.argmax()]).max(axis=1)
    weights = heatmap * (distances_px <= CENTROID_RADIUS_PX)
    x, y = np.average(CELL_CENTERS_PX, axis=0, weights=weights)
    return x, y, weights.sum()


def print_detection_rate(label: str, confidences: FloatArray) -> None:
    detection_rate = np.mean(confidences > MIN_DETECTION_CONFIDENCE)
    print(
        f"{len(confidences)} crops {label}: tip detected in {detection_rate:.1%}, "
        f"mean confidence {confidences.mean():.2f}"
    )


def print_report(batch: Sample, peaks: FloatArray) -> None:
    has_racket = batch.presence == 1
    positions_px, confidences = peaks[:, :, :2], peaks[:, TIP_INDEX, 2]
    print_detection_rate("with a racket", confidences[has_racket])
    print_detection_rate("without a racket", confidences[batch.presence == 0])

    errors_px = np.linalg.norm(positions_px - batch.keypoints_px, axis=-1)
    for name, index in [("tip", TIP_INDEX), ("head", HEAD_INDEX), ("grip", GRIP_INDEX)]:
        errors = errors_px[has_racket, index] / RACKET_LENGTH_PX
        hit_rate = np.mean(errors <= TOLERANCE_RACKET_LENGTHS)
        print(
            f"{name}: {hit_rate:.1%} within {TOLERANCE_RACKET_LENGTHS} racket lengths, "
            f"median error {np.median(errors):.3f}"
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, default=Path("output/validation"))
    parser.add_argument("--model", type=Path, default=APP_MODEL_PATH)
    parser.add_argument("--samples", type=int, default=2000)
    parser.add_argument("--seed", type=int, default=2)
    arguments = parser.parse_args()

    rng = np.random.default_rng(arguments.seed)
    batch = compose_batch(load_dataset(arguments.data), arguments.samples, rng)
    outputs = run_model(arguments.model, batch.image)
    peaks = [[locate_peak(heatmap) for heatmap in heatmaps] for heatmaps in outputs]
    print_report(batch, np.array(peaks))


if __name__ == "__main__":
    main()
