from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial

from codetrail.projects.models import CodeLanguage
from dev.seed.pictures import scenes
from dev.seed.pictures.maze import draw_maze

ROCKET_CODE = """\
# My first rocket
print("    ^")
print("   ^^^")
print("  | M |")
print("  |___|")
print("3, 2, 1, lift off!")"""

SPIRAL_CODE = """\
import colorsys
import turtle

for angle in range(0, 360, 6):
    turtle.color(colorsys.hsv_to_rgb(angle / 360, 0.6, 1))
    turtle.setheading(angle)
    for side in range(4):
        turtle.forward(120)
        turtle.left(90)"""

MAZE_CODE = """\
walls = [(1, 0), (1, 1), (3, 2), (4, 2), (6, 3), (7, 1)]

def move(x, y):
    if (x, y) in walls:
        print("Ouch!")
    else:
        player.goto(x, y)"""

SANDWICH_CODE = """\
1. Take two slices of bread
2. OPEN the jam first
3. Spread jam on one slice
4. Put the other slice on top"""

WEB_PAGE_CODE = """\
<header class="space">
  <h1>My Planet Guide</h1>
  <a href="#earth">Lift off!</a>
</header>
<!-- One card for each planet -->
<main style="display: flex">
  <section id="earth">Earth</section>
  <section id="mars">Mars</section>
</main>"""


@dataclass(frozen=True)
class ProjectSample:
    title: str
    unit_title: str
    note: str = ""
    link: str = ""
    code: str = ""
    code_language: CodeLanguage | None = None
    draw_functions: Sequence[Callable[[], bytes]] = ()


SAMPLES_BY_STUDENT_NAME = {
    "Mina Park": [
        ProjectSample(
            "Text Rocket",
            "Printing",
            note="Mina’s very first program.",
            code=ROCKET_CODE,
            code_language=CodeLanguage.PYTHON,
        ),
        ProjectSample(
            "Pixel Cat",
            "Variables",
            note="Each colour is a variable, so one change repaints the whole cat.",
            draw_functions=[scenes.draw_pixel_cat],
        ),
        ProjectSample(
            "Animal Quiz",
            "Conditions",
            note="Play it together. Nobody in class got the last question right!",
            link="https://example.com/projects/animal-quiz",
        ),
        ProjectSample("City at Night", "Conditions", draw_functions=[scenes.draw_city]),
        ProjectSample(
            "Rainbow Spiral",
            "Loops",
            note="Sixty squares from one loop inside another.",
            code=SPIRAL_CODE,
            code_language=CodeLanguage.PYTHON,
            draw_functions=[scenes.draw_spiral],
        ),
        ProjectSample(
            "Maze Runner",
            "Lists",
            note="Ask Mina how the game knows where the walls are.",
            link="https://example.com/projects/maze-runner",
            code=MAZE_CODE,
            code_language=CodeLanguage.PYTHON,
            draw_functions=[partial(draw_maze, level_index) for level_index in range(3)],
        ),
    ],
    "Jun Park": [
        ProjectSample(
            "Sandwich Robot",
            "Step-by-step instructions",
            note="Try being the robot at home, and do exactly what Jun wrote.",
            code=SANDWICH_CODE,
            code_language=CodeLanguage.TEXT,
            draw_functions=[scenes.draw_robot],
        ),
        ProjectSample(
            "Dancing Dinosaur",
            "Repeating actions",
            note="Press the green flag and turn the sound up.",
            link="https://example.com/projects/dancing-dinosaur",
            draw_functions=[scenes.draw_dinosaur],
        ),
    ],
    "Ava Chen": [
        ProjectSample(
            "Waving Robot",
            "Lists",
            note="The robot’s arm follows a list of angles that Ava worked out on paper.",
            draw_functions=[scenes.draw_robot],
        )
    ],
    "Ella Nam": [
        ProjectSample(
            "My Planet Guide",
            "Flexbox",
            link="https://example.com/projects/planet-guide",
            code=WEB_PAGE_CODE,
            code_language=CodeLanguage.HTML,
            draw_functions=[scenes.draw_web_page],
        )
    ],
}
