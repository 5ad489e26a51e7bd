"""The network: a pretrained backbone and a small heatmap decoder."""

from typing import NamedTuple

import keras
import numpy as np
import tensorflow as tf

from training.backbone import Backbone
from training.contract import CELL_COUNT, INPUT_SIZE_PX, KEYPOINT_COUNT

COARSE_CHANNEL_COUNT = 96
FINE_CHANNEL_COUNT = 48
# The keypoints' heatmaps come first.
DEPTH_CHANNEL, MASK_CHANNEL, OUTPUT_CHANNEL_COUNT = range(KEYPOINT_COUNT, KEYPOINT_COUNT + 3)
# With these, an untrained network starts near the data's priors.
NO_RACKET_LOGIT = 6.0
MASK_LOGIT_OFFSET = -4.0


class CellOutputs(NamedTuple):
    """Batch x cells. `keypoint_logits` also has the no-racket bin and a keypoint axis."""

    keypoint_logits: tf.Tensor
    shaft_depths: tf.Tensor
    mask_logits: tf.Tensor


def apply_convolution(
    features: keras.KerasTensor, channel_count: int, kernel_size: int
) -> keras.KerasTensor:
    return keras.layers.Conv2D(
        channel_count,
        kernel_size,
        padding="same",
        activation="relu",
        kernel_initializer="he_normal",
    )(features)


def project_features(features: keras.KerasTensor, channel_count: int) -> keras.KerasTensor:
    """Appends each cell's position, because only the racket held at the centre counts."""
    x, y = np.meshgrid(*[np.linspace(-2, 2, features.shape[1])] * 2)
    radius = np.hypot(x, y)
    positions = np.stack([x, y, radius - 1.5, 3 * np.exp(-3 * radius**2)], axis=-1)
    feature_count = channel_count - positions.shape[-1]
    features = keras.layers.Conv2D(channel_count, 1, use_bias=False)(features)
    features = keras.layers.BatchNormalization(momentum=0.95)(features)
    return features + np.pad(positions, [(0, 0), (0, 0), (feature_count, 0)]).astype(np.float32)


def refine_features(features: keras.KerasTensor) -> keras.KerasTensor:
    for _ in range(2):
        features = features + apply_convolution(features, features.shape[-1], 3)
    return features


def upsample_features(features: keras.KerasTensor, channel_count: int) -> keras.KerasTensor:
    """Doubles the resolution: each cell predicts its four quarters."""
    features = keras.layers.Conv2D(
        4 * channel_count, 1, kernel_initializer=keras.initializers.RandomNormal(stddev=0.02)
    )(features)
    return keras.layers.Lambda(lambda quarters: tf.nn.depth_to_space(quarters, 2))(features)


def build_network() -> keras.Model:
    image = keras.Input((INPUT_SIZE_PX, INPUT_SIZE_PX, 3))
    fine_features, coarse_features = Backbone().extract_features(image)
    context = refine_features(project_features(coarse_features, COARSE_CHANNEL_COUNT))
    features = refine_features(
        project_features(fine_features, FINE_CHANNEL_COUNT)
        + upsample_features(context, FINE_CHANNEL_COUNT)
    )
    return keras.Model(image, upsample_features(features, OUTPUT_CHANNEL_COUNT))


def compute_cell_outputs(network: keras.Model, images: tf.Tensor, training: bool) -> CellOutputs:
    maps = network(tf.cast(images, tf.float32), training=training)
    cells = tf.reshape(maps, [-1, CELL_COUNT, OUTPUT_CHANNEL_COUNT])
    return CellOutputs(
        keypoint_logits=tf.pad(
            cells[:, :, :KEYPOINT_COUNT] - NO_RACKET_LOGIT, [[0, 0], [0, 1], [0, 0]]
        ),
        shaft_depths=cells[:, :, DEPTH_CHANNEL],
        mask_logits=cells[:, :, MASK_CHANNEL] + MASK_LOGIT_OFFSET,
    )


def predict_keypoints(network: keras.Model, images: tf.Tensor) -> tf.Tensor:
    """Returns the exported model's output. Shaft depth and mask are training targets only."""
    outputs = compute_cell_outputs(network, images, training=False)
    return tf.nn.softmax(outputs.keypoint_logits, axis=1)
