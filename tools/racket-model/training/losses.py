"""The training objective."""

import tensorflow as tf

from training.contract import CELL_CENTERS_PX, HEAD_INDEX
from training.network import CellOutputs
from training.samples import Sample

TARGET_SIGMA_PX = 2.3
KEYPOINT_WEIGHTS = [0.5, 0.25, 0.25]
DEPTH_WEIGHT = 1.5
# The racket's mask gives every cell a target, not only the few around a keypoint.
MASK_WEIGHT = 12.0


def compute_target_heatmaps(keypoints_px: tf.Tensor) -> tf.Tensor:
    """Returns batch x cells x keypoints Gaussians, each summing to 1."""
    offsets_px = CELL_CENTERS_PX[None, :, None] - keypoints_px[:, None]
    return tf.nn.softmax(
        -tf.reduce_sum(tf.square(offsets_px), axis=-1) / (2 * TARGET_SIGMA_PX**2), axis=1
    )


def compute_loss(outputs: CellOutputs, batch: Sample) -> tf.Tensor:
    heatmaps = compute_target_heatmaps(batch.keypoints_px) * batch.presence[:, None, None]
    targets = tf.concat([heatmaps, 1 - tf.reduce_sum(heatmaps, axis=1, keepdims=True)], axis=1)
    log_probabilities = tf.nn.log_softmax(outputs.keypoint_logits, axis=1)
    keypoint_loss = -tf.reduce_sum(targets * log_probabilities * KEYPOINT_WEIGHTS, axis=[1, 2])

    depth_errors = outputs.shaft_depths - batch.shaft_depth[:, None]
    depth_loss = tf.reduce_sum(heatmaps[:, :, HEAD_INDEX] * tf.square(depth_errors), axis=1)
    mask_losses = tf.nn.sigmoid_cross_entropy_with_logits(batch.racket_mask, outputs.mask_logits)
    mask_loss = tf.reduce_mean(mask_losses, axis=1)
    return tf.reduce_mean(keypoint_loss + DEPTH_WEIGHT * depth_loss + MASK_WEIGHT * mask_loss)
