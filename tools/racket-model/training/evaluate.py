"""Measures an exported model on generated data that it was not trained on."""

import argparse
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
PRESENCE_THRESHOLD = 0.5


def run_model(model_path: Path, images: Image) -> tuple[FloatArray, FloatArray]:
    """Returns each image's keypoint probabilities and shaft depth."""
    interpreter = tf.lite.Interpreter(str(model_path))
    interpreter.allocate_tensors()
    [image_input] = interpreter.get_input_details()
    probability_output, depth_output = interpreter.get_output_details()
    probabilities, shaft_depths = [], []
    for image in images:
        interpreter.set_tensor(image_input["index"], image[None].astype(np.float32))
        interpreter.invoke()
        probabilities.append(interpreter.get_tensor(probability_output["index"])[0])
        shaft_depths.append(interpreter.get_tensor(depth_output["index"]).item())
    return np.array(probabilities), np.array(shaft_depths)


def locate_peak(probabilities: FloatArray) -> FloatArray:
    """Returns the centroid around one heatmap's maximum, in pixels."""
    heatmap = probabilities[:CELL_COUNT]
    distances_px = np.abs(CELL_CENTERS_PX - CELL_CENTERS_PX[heatmap.argmax()]).max(axis=1)
    weights = heatmap * (distances_px <= CENTROID_RADIUS_PX)
    return np.asarray(np.average(CELL_CENTERS_PX, axis=0, weights=weights))


def print_report(batch: Sample, probabilities: FloatArray, shaft_depths: FloatArray) -> None:
    has_racket, is_empty = batch.presence == 1, batch.presence == 0
    is_detected = 1 - probabilities[:, CELL_COUNT, TIP_INDEX] > PRESENCE_THRESHOLD
    print(f"detected in {is_detected[has_racket].mean():.1%} of {has_racket.sum()} racket crops")
    print(f"detected in {is_detected[is_empty].mean():.1%} of {is_empty.sum()} empty-hand crops")

    peaks_px = np.array([[locate_peak(heatmap) for heatmap in row.T] for row in probabilities])
    errors = np.linalg.norm(peaks_px - batch.keypoints_px, axis=-1)[has_racket] / RACKET_LENGTH_PX
    for name, index in [("tip", TIP_INDEX), ("head", HEAD_INDEX), ("grip", GRIP_INDEX)]:
        hit_rate = np.mean(errors[:, index] <= TOLERANCE_RACKET_LENGTHS)
        median_error = np.median(errors[:, index])
        print(f"{name}: {hit_rate:.1%} within tolerance, median error {median_error:.3f} rackets")

    depth_error = np.abs(shaft_depths - batch.shaft_depth)[has_racket].mean()
    baseline_error = np.abs(batch.shaft_depth[has_racket]).mean()
    print(f"shaft depth: mean absolute error {depth_error:.2f} (constant 0: {baseline_error:.2f})")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, default=Path("output/validation"))
    parser.add_argument("--model", type=Path, default=APP_MODEL_PATH)
    parser.add_argument("--samples", type=int, default=2000)
    parser.add_argument("--seed", type=int, default=2)
    arguments = parser.parse_args()

    rng = np.random.default_rng(arguments.seed)
    batch = compose_batch(load_dataset(arguments.data), arguments.samples, rng)
    print_report(batch, *run_model(arguments.model, batch.image))


if __name__ == "__main__":
    main()
