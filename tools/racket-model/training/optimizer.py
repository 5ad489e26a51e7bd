"""Muon for convolution kernels and Adam for the other weights."""

import keras
import numpy as np
import tensorflow as tf

MOMENTUM = 0.92
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_ITERATION_COUNT = 5

# Step lengths as a fraction of each kernel's initial norm. The backbone's scales differ
# from layer to layer, since its batch normalisation is folded into its kernels.
BACKBONE_LEARNING_RATE = 0.0035
DECODER_LEARNING_RATE = 0.01
WEIGHT_DECAY = 0.08
ADAM_LEARNING_RATE = 0.002


def orthogonalize_kernel(kernel: tf.Tensor) -> tf.Tensor:
    """Moves the singular values of the inputs x outputs matrix towards a common value."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = tf.math.l2_normalize(tf.reshape(kernel, [-1, kernel.shape[-1]]))
    for _ in range(NEWTON_SCHULZ_ITERATION_COUNT):
        gram = tf.matmul(matrix, matrix, transpose_a=True)
        matrix @= linear * tf.eye(kernel.shape[-1]) + cubic * gram + quintic * gram @ gram
    return tf.reshape(tf.math.l2_normalize(matrix), kernel.shape)


class MuonKernel:
    def __init__(self, kernel: keras.Variable) -> None:
        is_pretrained = kernel.path.startswith("backbone")
        self._kernel = kernel
        self._learning_rate = BACKBONE_LEARNING_RATE if is_pretrained else DECODER_LEARNING_RATE
        self._initial_norm = np.linalg.norm(kernel.numpy())
        # Decaying towards the pretrained weights keeps what they learnt from photographs.
        self._decay_target = kernel.numpy() if is_pretrained else 0.0
        self._velocity = tf.Variable(tf.zeros(kernel.shape))

    def apply_gradient(self, gradient: tf.Tensor, rate_factor: tf.Tensor) -> None:
        velocity = self._velocity.assign(MOMENTUM * self._velocity + gradient)
        step = self._initial_norm * orthogonalize_kernel(MOMENTUM * velocity + gradient)
        decay = WEIGHT_DECAY * (self._kernel - self._decay_target)
        self._kernel.assign_sub(rate_factor * self._learning_rate * (step + decay))


class Optimizer:
    def __init__(self, network: keras.Model) -> None:
        self._kernels = [weight for weight in network.trainable_weights if weight.ndim > 1]
        self._vectors = [weight for weight in network.trainable_weights if weight.ndim == 1]
        self._muon_kernels = [MuonKernel(kernel) for kernel in self._kernels]
        self._adam = keras.optimizers.Adam()
        self._adam.build(self._vectors)

    def minimize_loss(self, loss: tf.Tensor, tape: tf.GradientTape, rate_factor: tf.Tensor) -> None:
        kernel_gradients, vector_gradients = tape.gradient(loss, [self._kernels, self._vectors])
        for muon_kernel, gradient in zip(self._muon_kernels, kernel_gradients, strict=True):
            muon_kernel.apply_gradient(gradient, rate_factor)
        self._adam.learning_rate = rate_factor * ADAM_LEARNING_RATE
        self._adam.apply(vector_gradients)
