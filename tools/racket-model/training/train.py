"""Trains the network on generated data and saves its weights."""

import argparse
import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import keras
import numpy as np
import tensorflow as tf

from training.dataset import Dataset, load_dataset
from training.losses import compute_loss
from training.network import build_network, compute_cell_outputs
from training.optimizer import Optimizer
from training.samples import Sample, compose_batch

BATCH_SIZE = 24
WARMUP_STEP_COUNT = 40
DECAY_FRACTION = 0.6
CHECKPOINT_INTERVAL_STEPS = 100


def generate_batches(dataset: Dataset, seed: int) -> Iterator[Sample]:
    """Composes each batch in a thread, while the caller trains on the previous one."""
    rng = np.random.default_rng(seed)
    with ThreadPoolExecutor(max_workers=1) as executor:
        batch = compose_batch(dataset, BATCH_SIZE, rng)
        while True:
            next_batch = executor.submit(compose_batch, dataset, BATCH_SIZE, rng)
            yield batch
            batch = next_batch.result()


def compute_rate_factor(step: int, step_count: int) -> float:
    return min(step / WARMUP_STEP_COUNT, 1.0, (1 - step / step_count) / DECAY_FRACTION)


def train_network(batches: Iterator[Sample], step_count: int, weights_path: Path) -> None:
    network = build_network()
    optimizer = Optimizer(network)

    def train_on_batch(batch: Sample, rate_factor: tf.Tensor) -> tf.Tensor:
        with tf.GradientTape() as tape:
            loss = compute_loss(compute_cell_outputs(network, batch.image, training=True), batch)
        optimizer.minimize_loss(loss, tape, rate_factor)
        return loss

    run_step = tf.function(train_on_batch)
    start_seconds = time.monotonic()
    losses = []
    for step in range(1, step_count + 1):
        rate_factor = tf.constant(compute_rate_factor(step, step_count))
        losses.append(float(run_step(next(batches), rate_factor)))
        if step % CHECKPOINT_INTERVAL_STEPS == 0 or step == step_count:
            network.save_weights(weights_path)
            elapsed_seconds = time.monotonic() - start_seconds
            print(f"step {step}: loss {np.mean(losses):.3f}, {elapsed_seconds:.0f} s", flush=True)
            losses.clear()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, default=Path("output/training"))
    parser.add_argument("--weights", type=Path, default=Path("output/racket.weights.h5"))
    parser.add_argument("--steps", type=int, default=12500)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--threads", type=int, default=2)
    arguments = parser.parse_args()

    cv2.setNumThreads(0)
    tf.config.threading.set_intra_op_parallelism_threads(arguments.threads)
    tf.config.threading.set_inter_op_parallelism_threads(1)
    keras.utils.set_random_seed(arguments.seed)
    batches = generate_batches(load_dataset(arguments.data), arguments.seed)
    train_network(batches, arguments.steps, arguments.weights)


if __name__ == "__main__":
    main()
