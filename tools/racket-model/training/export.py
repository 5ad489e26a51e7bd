"""Converts saved weights into a TensorFlow Lite model with built-in operators only."""

import argparse
from pathlib import Path

import keras
import tensorflow as tf
from tensorflow.python.framework.convert_to_constants import convert_variables_to_constants_v2

from training.contract import INPUT_SIZE_PX
from training.network import build_network, predict_keypoints

APP_MODEL_PATH = Path(__file__).parents[3] / "src/assets/models/racket.tflite"


def convert_network(network: keras.Model) -> bytes:
    signature = tf.TensorSpec([1, INPUT_SIZE_PX, INPUT_SIZE_PX, 3], name="image")
    function = tf.function(lambda image: predict_keypoints(network, image))
    # The converter does not recognise Keras 3 variables, and would leave them uninitialised.
    frozen_function = convert_variables_to_constants_v2(function.get_concrete_function(signature))
    converter = tf.lite.TFLiteConverter.from_concrete_functions([frozen_function])
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--weights", type=Path, default=Path("output/racket.weights.h5"))
    parser.add_argument("--model", type=Path, default=APP_MODEL_PATH)
    arguments = parser.parse_args()

    network = build_network()
    network.load_weights(arguments.weights)
    arguments.model.write_bytes(convert_network(network))


if __name__ == "__main__":
    main()
