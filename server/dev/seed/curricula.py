from dataclasses import dataclass

from codetrail.courses.models import Track


@dataclass(frozen=True)
class Curriculum:
    track: Track
    title: str
    material_url: str
    unit_titles: list[str]


CURRICULA = [
    Curriculum(
        Track.KIDS_IT,
        "Kids IT",
        "https://www.csunplugged.org/en/topics/",
        [
            "Meet the computer",
            "Step-by-step instructions",
            "Patterns",
            "Repeating actions",
            "Making choices",
            "Binary numbers",
            "Finding bugs",
            "Staying safe online",
        ],
    ),
    Curriculum(
        Track.PYTHON_INTRO,
        "Python Beginner",
        "https://docs.python.org/3/tutorial/",
        [
            "Printing",
            "Variables",
            "Conditions",
            "Loops",
            "Lists",
            "Functions",
            "Strings",
            "Dictionaries",
            "Turtle graphics",
            "Final project",
        ],
    ),
    Curriculum(
        Track.PYTHON_ADV,
        "Python Advanced",
        "https://docs.python.org/3/howto/",
        [
            "Comprehensions",
            "Files",
            "Exceptions",
            "Classes",
            "Recursion",
            "Generators",
            "Testing",
            "Game project",
        ],
    ),
    Curriculum(
        Track.CPP_ALGO,
        "C++ Algorithms",
        "https://en.cppreference.com/w/cpp/algorithm",
        [
            "Input and output",
            "Arrays and vectors",
            "Sorting",
            "Binary search",
            "Stacks and queues",
            "Greedy algorithms",
            "Graph search",
            "Dynamic programming",
        ],
    ),
    Curriculum(
        Track.OLYMPIAD,
        "Olympiad Prep",
        "https://cses.fi/problemset/",
        [
            "Complexity",
            "Prefix sums",
            "Two pointers",
            "Shortest paths",
            "Union-find",
            "Segment trees",
            "Number theory",
            "Mock contest",
        ],
    ),
    Curriculum(
        Track.WEB,
        "Web Development",
        "https://developer.mozilla.org/en-US/docs/Learn",
        [
            "HTML structure",
            "Links and images",
            "CSS basics",
            "Flexbox",
            "JavaScript basics",
            "Events",
            "Forms",
            "Portfolio site",
        ],
    ),
]
