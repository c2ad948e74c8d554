"""Draws the sample images on a grid of 160 by 100 units."""

import io
from collections.abc import Callable
from functools import cache

from PIL import Image, ImageDraw, ImageFont, ImageOps

PIXELS_PER_UNIT = 10
WALL, FLOOR, WHITE, INK = "#f3eeff", "#ddd3f5", "#ffffff", "#3b3659"
VIOLET, LILAC, STEEL = "#6c3bff", "#b9a3ff", "#a9a9bd"
YELLOW, GLOW, GREEN, ORANGE, SKY = "#ffd34d", "#fff4c7", "#58b98a", "#e8974a", "#dcebff"


class Canvas:
    def __init__(self) -> None:
        self.image = Image.new("RGB", (160 * PIXELS_PER_UNIT, 100 * PIXELS_PER_UNIT), WALL)
        self.draw = ImageDraw.Draw(self.image)
        self.draw_box(0, 82, 160, 18, FLOOR, radius=0)

    def draw_box(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 1.5
    ) -> None:
        corners = scale_values(x, y, x + width, y + height)
        self.draw.rounded_rectangle(corners, radius * PIXELS_PER_UNIT, color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw.circle(scale_values(x, y), radius * PIXELS_PER_UNIT, color)

    def draw_polygon(self, color: str, *coordinates: float) -> None:
        self.draw.polygon(scale_values(*coordinates), color)

    def draw_line(self, color: str, width: float, *coordinates: float) -> None:
        self.draw.line(scale_values(*coordinates), color, round(width * PIXELS_PER_UNIT), "curve")

    def draw_text(self, x: float, y: float, text: str, size: float, color: str) -> None:
        font = ImageFont.load_default(size * PIXELS_PER_UNIT)
        self.draw.text((x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT), text, color, font, "mm")

    def draw_shrub(self, x: float) -> None:
        self.draw_circle(x - 4, 69, 6, GREEN)
        self.draw_circle(x + 3, 65, 8, GREEN)
        self.draw_box(x - 6, 73, 12, 11, ORANGE)

    def draw_door(self, x: float) -> None:
        self.draw_box(x, 30, 26, 52, LILAC, radius=0.5)
        self.draw_box(x + 8, 37, 10, 4, WHITE, radius=0.5)
        self.draw_circle(x + 21, 58, 1.5, INK)


def scale_values(*values: float) -> list[float]:
    return [value * PIXELS_PER_UNIT for value in values]


def draw_entrance(canvas: Canvas) -> None:
    canvas.draw_box(32, 6, 96, 76, WHITE, radius=0)
    for x in (42, 63, 84, 105):
        canvas.draw_box(x, 12, 13, 12, SKY)
    canvas.draw_box(54, 33, 52, 6, VIOLET)
    canvas.draw_box(60, 39, 40, 43, INK, radius=0)
    for x in (62, 81):
        canvas.draw_box(x, 41, 17, 41, SKY, radius=0)
    canvas.draw_box(108, 52, 8, 12, STEEL)
    canvas.draw_shrub(22)
    canvas.draw_shrub(139)


def draw_corridor_lights(canvas: Canvas) -> None:
    for x, is_lit in ((30, True), (80, False), (130, True)):
        if is_lit:
            canvas.draw_polygon(GLOW, x - 5, 12, x + 5, 12, x + 24, 82, x - 24, 82)
        canvas.draw_door(x - 13)
        canvas.draw_circle(x, 11, 5, YELLOW if is_lit else STEEL)
        canvas.draw_box(x - 8, 5, 16, 5, INK)
    canvas.draw_circle(94, 16, 6, VIOLET)
    canvas.draw_text(94, 16, "!", 9, WHITE)


def draw_stairs(canvas: Canvas) -> None:
    canvas.draw_circle(36, 24, 15, GLOW)
    canvas.draw_box(28, 21, 16, 6, YELLOW, radius=3)
    for step in range(6):
        x, y = 44 + step * 16, 73 - step * 9
        canvas.draw_line(VIOLET, 1, x + 8, y, x + 8, y - 22)
        canvas.draw_box(x, y, 160 - x, 9, WHITE, radius=0)
        canvas.draw_box(x, y, 16, 1.5, LILAC, radius=0)
    canvas.draw_line(VIOLET, 2, 46, 54.5, 140, 1.5)


def draw_mailboxes(canvas: Canvas) -> None:
    canvas.draw_box(24, 14, 96, 56, STEEL)
    for x in (27, 58, 89):
        for y in (17, 34.5, 52):
            canvas.draw_box(x, y, 28, 15, WHITE)
            canvas.draw_box(x + 4, y + 3, 20, 2, INK, radius=1)
            canvas.draw_circle(x + 23, y + 10.5, 1.5, LILAC)
    canvas.draw_polygon(YELLOW, 64, 38, 76, 38, 78, 48, 66, 49)
    canvas.draw_shrub(139)


def draw_sweeping(canvas: Canvas) -> None:
    canvas.draw_polygon(SKY, 30, 54, 39, 38, 66, 38, 78, 54)
    canvas.draw_line(LILAC, 2.5, 29, 55, 39, 38, 66, 38, 79, 55)
    canvas.draw_box(14, 53, 80, 22, LILAC, radius=7)
    for x in (32, 76):
        canvas.draw_circle(x, 75, 8, INK)
        canvas.draw_circle(x, 75, 3.5, WHITE)
    canvas.draw_line(ORANGE, 2.5, 138, 14, 121, 68)
    canvas.draw_polygon(YELLOW, 116, 64, 128, 68, 130, 89, 103, 83)
    canvas.draw_line(VIOLET, 3, 115, 65, 128, 69)
    for x, y in ((92, 90), (82, 94), (70, 89), (101, 94)):
        canvas.draw_polygon(ORANGE, x - 4, y, x, y - 2, x + 4, y, x, y + 2)


def draw_bins(canvas: Canvas) -> None:
    for x, color in ((22, VIOLET), (57, GREEN), (92, ORANGE)):
        canvas.draw_polygon(color, x, 44, x + 28, 44, x + 25, 86, x + 3, 86)
        canvas.draw_box(x - 2, 38, 32, 6, INK)
        canvas.draw_box(x + 8, 54, 12, 12, WHITE)
    canvas.draw_circle(138, 76, 11, WHITE)
    canvas.draw_polygon(WHITE, 138, 68, 132, 59, 144, 59)


def draw_wiping(canvas: Canvas) -> None:
    canvas.draw_box(26, 10, 80, 66, WHITE)
    for x in (29, 67.5):
        canvas.draw_box(x, 13, 35.5, 60, SKY, radius=0.5)
        canvas.draw_line(WHITE, 2, x + 6, 34, x + 20, 20)
    canvas.draw_polygon(YELLOW, 74, 44, 94, 39, 98, 58, 78, 63)
    canvas.draw_polygon(VIOLET, 116, 64, 144, 64, 140, 90, 120, 90)
    for x, y, radius in ((123, 61, 4), (131, 59, 5), (138, 62, 3), (135, 48, 2)):
        canvas.draw_circle(x, y, radius, WHITE)
    canvas.draw_box(114, 63, 32, 3.5, INK)


def draw_extinguisher(canvas: Canvas) -> None:
    canvas.draw_box(22, 18, 58, 42, ORANGE)
    canvas.draw_box(25, 21, 52, 36, GLOW)
    for x in (30, 54):
        canvas.draw_box(x, 26, 18, 25, WHITE, radius=0.5)
        for y in (32, 38, 44):
            canvas.draw_line(STEEL, 1, x + 3, y, x + 15, y)
    canvas.draw_box(108, 42, 20, 44, "#e2544f", radius=7)
    canvas.draw_box(108, 58, 20, 13, WHITE, radius=0)
    canvas.draw_line(INK, 2.5, 130, 32, 118, 36, 118, 43)
    canvas.draw_line(INK, 2, 118, 38, 103, 42, 101, 66)


def draw_sample_document(canvas: Canvas) -> None:
    canvas.draw_box(14, 10, 132, 80, WHITE, radius=5)
    canvas.draw_box(108, 20, 30, 38, SKY)
    canvas.draw_circle(123, 34, 7, STEEL)
    canvas.draw_box(112, 44, 22, 14, STEEL, radius=5)
    for y, width in ((22, 70), (32, 54), (42, 62)):
        canvas.draw_box(22, y, width, 4, FLOOR, radius=2)
    canvas.draw_text(62, 62, "SAMPLE", 18, "#b01515")
    canvas.draw_text(80, 80, "Not a real identity document", 7, "#b01515")


Scene = Callable[[Canvas], None]


@cache
def render_jpeg(scene: Scene) -> bytes:
    canvas = Canvas()
    scene(canvas)
    # The wall and the floor are extended to a camera's 4:3.
    margin = 10 * PIXELS_PER_UNIT
    image = ImageOps.expand(canvas.image, (0, margin, 0, 0), WALL)
    image = ImageOps.expand(image, (0, 0, 0, margin), FLOOR)
    buffer = io.BytesIO()
    # Pillow draws without antialiasing, so the picture is drawn large and then halved.
    image.reduce(2).save(buffer, "JPEG", quality=88)
    return buffer.getvalue()
