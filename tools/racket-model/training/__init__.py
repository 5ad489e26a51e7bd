"""Trains, measures and exports the racket model. See docs/racket-model.md."""
