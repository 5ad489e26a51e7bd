"""The model's input and output format, which the app relies on."""

import numpy as np

INPUT_SIZE_PX = 128

GRID_SIZE = 32
CELL_COUNT = GRID_SIZE**2
CELL_SIZE_PX = INPUT_SIZE_PX // GRID_SIZE
# The x and y of each cell's centre, row by row.
CELL_CENTERS_PX = CELL_SIZE_PX * np.array(
    [(column + 0.5, row + 0.5) for row, column in np.ndindex(GRID_SIZE, GRID_SIZE)], np.float32
)

TIP_INDEX, HEAD_INDEX, GRIP_INDEX = range(3)
KEYPOINT_COUNT = 3
