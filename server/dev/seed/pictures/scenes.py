import math
from functools import cache
from itertools import product
from random import Random

from dev.seed.pictures.canvas import HEIGHT, WIDTH, Canvas

CAT_PIXELS = [
    "oo........oo",
    "opo......opo",
    "oppooddooppo",
    "oooooddooooo",
    "ookwooookwoo",
    "ookkooookkoo",
    "opoowppwoopo",
    "ooowkwwkwooo",
    ".oowwkkwwoo.",
    "..oowwwwoo..",
]
CAT_COLORS = {
    ".": "#1E4E8C",
    "d": "#EA7C2B",
    "k": "#10213F",
    "o": "#FDAE5C",
    "p": "#F77FA6",
    "w": "#FFF8E7",
}


@cache
def draw_spiral() -> bytes:
    canvas = Canvas("#0B2B2B")
    for degrees in range(0, 360, 6):
        # The corners of a square that has one corner at the centre, in polar coordinates.
        corners = [(0, 0), (33, degrees), (33 * math.sqrt(2), degrees + 45), (33, degrees + 90)]
        points = [
            (
                80 + radius * math.cos(math.radians(angle)),
                50 + radius * math.sin(math.radians(angle)),
            )
            for radius, angle in corners
        ]
        canvas.draw_line([*points, points[0]], f"hsl({degrees}, 90%, 68%)", 0.4)
    return canvas.encode_jpeg()


@cache
def draw_city() -> bytes:
    random = Random(3)
    canvas = Canvas("#1B1464")
    for top in range(HEIGHT):
        canvas.draw_box((0, top, WIDTH, top + 1), f"hsl({240 + top}, 65%, {20 + top // 2}%)")
    for _ in range(60):
        center = (random.uniform(0, WIDTH), random.uniform(0, 55))
        canvas.draw_circle(center, random.uniform(0.2, 0.5), "#FFF8E7")
    canvas.draw_circle((122, 22), 10, "#FFE9A8")
    for left in range(1, WIDTH, 20):
        top = random.randrange(38, 70)
        canvas.draw_box((left, top, left + 18, HEIGHT + 2), "#120E3A", radius=1.5)
        for x, y in product(range(left + 3, left + 16, 5), range(top + 4, HEIGHT, 7)):
            color = random.choice(["#F2C94C", "#F2C94C", "#6EE7F9", "#2B2566", "#2B2566"])
            canvas.draw_box((x, y, x + 2.4, y + 3.6), color, radius=0.5)
    return canvas.encode_jpeg()


@cache
def draw_pixel_cat() -> bytes:
    canvas = Canvas("#173F73")
    for row_index, row in enumerate(CAT_PIXELS):
        for column_index, pixel in enumerate(row):
            left, top = 32 + column_index * 8, 10 + row_index * 8
            canvas.draw_box((left, top, left + 7.4, top + 7.4), CAT_COLORS[pixel], radius=1.2)
    return canvas.encode_jpeg()


@cache
def draw_robot() -> bytes:
    canvas = Canvas("#FFD98A")
    canvas.draw_circle((80, 52), 44, "#FFE9B8")
    canvas.draw_box((0, 86, WIDTH, HEIGHT), "#F0A857")
    canvas.draw_line([(80, 22), (80, 12)], "#1E3A5F", 1.6)
    canvas.draw_circle((80, 11), 3, "#F25C78")
    for arm in ([(62, 58), (50, 64), (47, 74)], [(98, 58), (111, 53), (116, 40)]):
        canvas.draw_line(arm, "#1E3A5F", 3.6)
        canvas.draw_circle(arm[-1], 4.2, "#F25C78")
    canvas.draw_box((75, 44, 85, 54), "#1E3A5F")
    canvas.draw_box((59, 20, 101, 48), "#4C9AFF", radius=8)
    canvas.draw_box((64, 25, 96, 43), "#10213F", radius=5)
    for eye_x in (72, 88):
        canvas.draw_circle((eye_x, 32), 3, "#6EE7F9")
    canvas.draw_line([(76, 37.5), (78, 39), (82, 39), (84, 37.5)], "#6EE7F9", 1.1)
    canvas.draw_box((61, 51, 99, 80), "#4C9AFF", radius=6)
    canvas.draw_box((67, 57, 93, 69), "#FFF8E7", radius=3)
    for x, color in [(72.5, "#F25C78"), (80, "#F2C94C"), (87.5, "#3CC48B")]:
        canvas.draw_circle((x, 63), 2.6, color)
    canvas.draw_box((56, 76, 104, 90), "#1E3A5F", radius=7)
    for wheel_x in (63.5, 74.5, 85.5, 96.5):
        canvas.draw_circle((wheel_x, 83), 3.8, "#B9D7FF")
    return canvas.encode_jpeg()


@cache
def draw_dinosaur() -> bytes:
    canvas = Canvas("#3B1E78")
    skin_color = "#3CC48B"
    canvas.draw_polygon([(62, 0), (98, 0), (134, 88), (26, 88)], "#55309E")
    canvas.draw_box((0, 86, WIDTH, HEIGHT), "#F25C78")
    for x, y in [(51, 56), (59, 49), (68, 44), (76, 33), (78, 22)]:
        canvas.draw_polygon([(x - 4, y - 4), (x + 8, y), (x + 1, y + 8)], "#F2C94C")
    canvas.draw_polygon([(36, 50), (70, 56), (68, 76), (50, 68)], skin_color)
    for leg in ([(73, 72), (71, 84), (75, 84)], [(85, 70), (96, 76), (100, 72)]):
        canvas.draw_line(leg, skin_color, 7)
    canvas.draw_circle((77, 61), 17, skin_color)
    canvas.draw_line([(82, 54), (87, 30)], skin_color, 17)
    canvas.draw_box((78, 16, 112, 38), skin_color, radius=10)
    canvas.draw_line([(90, 52), (100, 52), (104, 46)], skin_color, 4)
    canvas.draw_circle((82, 63), 9.5, "#C9F5DF")
    canvas.draw_circle((92, 24), 3.8, "#FFF8E7")
    canvas.draw_circle((93, 24), 1.9, "#10213F")
    canvas.draw_line([(96, 31), (100, 33), (107, 32)], "#10213F", 1.2)
    for x, y, color in [(20, 36, "#6EE7F9"), (42, 22, "#F77FA6"), (132, 46, "#F2C94C")]:
        canvas.draw_circle((x, y), 3.2, color)
        canvas.draw_line([(x + 2.5, y), (x + 2.5, y - 12), (x + 7, y - 9)], color, 1.4)
    return canvas.encode_jpeg()


@cache
def draw_web_page() -> bytes:
    canvas = Canvas("#C4B5FD")
    canvas.draw_box((14, 8, 146, 106), "#FFFFFF", radius=5)
    for x, color in [(21, "#F25C78"), (26, "#F2C94C"), (31, "#3CC48B")]:
        canvas.draw_circle((x, 13.5), 1.5, color)
    canvas.draw_box((48, 11, 112, 16), "#EDE9FE", radius=2.5)
    canvas.draw_box((14, 19, 146, 56), "#21155C")
    canvas.draw_text((62, 33), "My Planet Guide", "#FFFFFF", 9)
    canvas.draw_box((29, 42, 57, 50), "#F2C94C", radius=4)
    canvas.draw_text((43, 46), "Lift off!", "#21155C", 4)
    canvas.draw_circle((120, 37), 11, "#FDBA8C")
    canvas.draw_line([(103, 43), (137, 31)], "#F7A6C1", 2)
    planets = [("Earth", "#4C9AFF"), ("Mars", "#F2705C"), ("Uranus", "#5ED3D0")]
    for index, (name, color) in enumerate(planets):
        x = 39 + index * 41
        canvas.draw_box((x - 18, 62, x + 18, 95), "#F5F3FF", radius=3)
        canvas.draw_circle((x, 75), 8, color)
        canvas.draw_text((x, 89), name, "#21155C", 4.5)
    return canvas.encode_jpeg()
