from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw

WIDTH = 160
HEIGHT = 100
# Pillow draws without anti-aliasing, so the image has twice its final size.
PIXELS_PER_UNIT = 14

Point = tuple[float, float]
# Left, top, right and bottom.
Box = tuple[float, float, float, float]


class Canvas:
    """A picture of WIDTH by HEIGHT units."""

    def __init__(self, background: str) -> None:
        size = (WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT)
        self._image = Image.new("RGB", size, background)
        self._draw = ImageDraw.Draw(self._image)

    def draw_box(self, box: Box, color: str, radius: float = 0) -> None:
        self._draw.rounded_rectangle(_scale_values(box), round(radius * PIXELS_PER_UNIT), color)

    def draw_circle(self, center: Point, radius: float, color: str) -> None:
        self._draw.circle(_scale_values(center), radius * PIXELS_PER_UNIT, color)

    def draw_line(self, points: Sequence[Point], color: str, width: float) -> None:
        self._draw.line(_scale_points(points), color, round(width * PIXELS_PER_UNIT))
        for point in points:
            self.draw_circle(point, width / 2, color)

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self._draw.polygon(_scale_points(points), color)

    def draw_text(self, center: Point, text: str, color: str, size: float) -> None:
        x, y = _scale_values(center)
        font_size = size * PIXELS_PER_UNIT
        self._draw.text((x, y), text, color, anchor="mm", font_size=font_size, stroke_width=1)

    def encode_jpeg(self) -> bytes:
        output = BytesIO()
        self._image.reduce(2).save(output, "JPEG", quality=95, subsampling=0)
        return output.getvalue()


def _scale_values(values: Sequence[float]) -> list[float]:
    return [round(value * PIXELS_PER_UNIT) for value in values]


def _scale_points(points: Sequence[Point]) -> list[float]:
    return [value for point in points for value in _scale_values(point)]
