from functools import cache
from itertools import pairwise
from random import Random

from dev.seed.pictures.canvas import HEIGHT, WIDTH, Canvas, Point

COLUMN_COUNT = 9
ROW_COUNT = 5
CELL_SIZE = 16
# The background and the walls of each level.
LEVEL_COLORS = [("#2B1A5A", "#6EE7F9"), ("#0B3B3C", "#A3E635"), ("#4A1240", "#FDBA74")]

Cell = tuple[int, int]


@cache
def draw_maze(level_index: int) -> bytes:
    random = Random(level_index + 4)
    background, wall_color = LEVEL_COLORS[level_index]
    canvas = Canvas(background)
    paths = _generate_paths(random)
    _draw_walls(canvas, paths, wall_color)
    solution = paths[COLUMN_COUNT - 1, ROW_COUNT - 1]
    visited_cells = solution[: len(solution) // 2]
    for cell in random.sample(sorted(paths.keys() - {*visited_cells, solution[-1]}), 5):
        canvas.draw_circle(_get_center(cell), 3, "#F2C94C")
    _draw_player(canvas, [_get_center(cell) for cell in visited_cells])
    x, y = _get_center(solution[-1])
    canvas.draw_polygon([(x - 3, y - 5), (x + 5, y - 2), (x - 3, y + 1)], "#70D6A3")
    canvas.draw_line([(x - 3, y - 5), (x - 3, y + 5)], "#FFFFFF", 0.9)
    return canvas.encode_jpeg()


def _generate_paths(random: Random) -> dict[Cell, list[Cell]]:
    """Return the path from the first cell to each cell, by a randomized depth-first search."""
    paths = {(0, 0): [(0, 0)]}

    def visit_cell(cell: Cell) -> None:
        column, row = cell
        neighbors = [(column + 1, row), (column - 1, row), (column, row + 1), (column, row - 1)]
        for neighbor in random.sample(neighbors, len(neighbors)):
            is_inside = 0 <= neighbor[0] < COLUMN_COUNT and 0 <= neighbor[1] < ROW_COUNT
            if is_inside and neighbor not in paths:
                paths[neighbor] = [*paths[cell], neighbor]
                visit_cell(neighbor)

    visit_cell((0, 0))
    return paths


def _draw_walls(canvas: Canvas, paths: dict[Cell, list[Cell]], color: str) -> None:
    passages = [set(path[-2:]) for path in paths.values()]
    walls = [[(0, ROW_COUNT), (0, 1)], [(0, 0), (COLUMN_COUNT, 0)]]
    for column, row in paths:
        for neighbor in [(column + 1, row), (column, row + 1)]:
            if {(column, row), neighbor} not in passages:
                walls.append([neighbor, (column + 1, row + 1)])
    for wall in walls:
        canvas.draw_line([_get_corner(cell) for cell in wall], color, 2.4)


def _draw_player(canvas: Canvas, route: list[Point]) -> None:
    for (start_x, start_y), (end_x, end_y) in pairwise(route):
        for fraction in (0, 0.25, 0.5, 0.75):
            center = (
                start_x + (end_x - start_x) * fraction,
                start_y + (end_y - start_y) * fraction,
            )
            canvas.draw_circle(center, 0.8, "#F7A6C1")
    x, y = route[-1]
    canvas.draw_circle((x, y), 5.4, "#FDBA8C")
    for eye_x in (x - 1.9, x + 1.9):
        canvas.draw_circle((eye_x, y - 1), 1, "#2B1A5A")


def _get_corner(cell: Cell) -> Point:
    column, row = cell
    return (
        WIDTH / 2 + (column - COLUMN_COUNT / 2) * CELL_SIZE,
        HEIGHT / 2 + (row - ROW_COUNT / 2) * CELL_SIZE,
    )


def _get_center(cell: Cell) -> Point:
    x, y = _get_corner(cell)
    return x + CELL_SIZE / 2, y + CELL_SIZE / 2
