name: palascope-racket-model
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.11
  - keras=3.15
  - numpy=2.4
  - opencv=4.13
  - tensorflow-cpu=2.19
  - mypy
  - ruff
