"""Problem titles and feedback texts of the seeded learning history."""

# Comma-separated titles for each unit that the seeded students have reached.
PROBLEM_TITLES = {
    "Meet the computer": "Name the parts, Mouse maze, Save a drawing, Typing race",
    "Step-by-step instructions": "Sandwich robot, Treasure map, Draw a house, Morning routine",
    "Patterns": "Bead necklace, What comes next, Tile floor, Clapping game",
    "Repeating actions": "Dance moves, Climb the stairs, Draw a square, Water the garden",
    "Making choices": "Umbrella or not, Traffic light, Sort the animals, Secret door",
    "Binary numbers": "Dot cards, Secret message, Pixel picture, Count to 31",
    "Finding bugs": "Broken recipe, Lost robot, Spot the mistake, Fix the dance",
    "Staying safe online": "Strong passwords, Private or public, Real or fake, Kind comments",
    "Printing": "Hello world, Name card, Text rocket, Three-line poem, Cafe menu, Birthday banner",
    "Variables": "Age in days, Swap two values, Pocket money, Silly story, Pizza slices, Tip jar",
    "Conditions": "Odd or even, Leap year, Ticket price, Secret password, Rock paper scissors",
    "Loops": "Countdown, Times table, Star triangle, Sum to 100, FizzBuzz, Checkerboard",
    "Lists": "Shopping list, Largest number, Reverse a list, Weekly rainfall, Guess the number",
    "Comprehensions": "Squares, Filter the vowels, Flatten a grid, Word lengths",
    "Files": "Count the lines, High-score table, Merge two lists, Word frequency",
    "Exceptions": "Safe division, Ask again, Missing file, Check a date",
    "Classes": "Bank account, Virtual pet, Deck of cards, Library shelf",
    "Recursion": "Factorial, Tower of Hanoi, Flood fill, Fractal tree",
    "Generators": "Fibonacci numbers, Endless primes, Read in chunks, Dice stream",
    "Input and output": "A plus B, Digit sum, Time difference, Aligned table",
    "Arrays and vectors": "Second largest, Rotate left, Missing number, Spiral matrix",
    "Sorting": "Medal table, Distinct values, Merge intervals, Closest pair",
    "Binary search": "First position, Cutting cables, Square root, Book pages",
    "Stacks and queues": "Balanced brackets, Printer queue, Next greater, Postfix calculator",
    "Greedy algorithms": "Coin change, Meeting rooms, Fuel stops, Lifeboats",
    "Complexity": "Count the steps, Maximum subarray, Pairs with a sum, Trailing zeros",
    "Prefix sums": "Range sums, Forest queries, Balanced substring, Rainfall",
    "Two pointers": "Three values, Longest playlist, Ferris wheel, Smallest window",
    "Shortest paths": "Maze exit, Cheapest flight, Road repairs, Negative cycle",
    "Union-find": "Friend groups, New roads, Island count, Cheapest network",
    "Segment trees": "Range minimum, Hotel rooms, Inversion count, Range updates",
    "HTML structure": "About me page, Recipe page, Timetable, News article",
    "Links and images": "Photo gallery, Site menu, Favourite places, Image captions",
    "CSS basics": "Colour theme, Profile card, Film poster, Styled buttons",
    "Flexbox": "Navigation bar, Card row, Centre a box, Pricing table",
    "JavaScript basics": "Tip calculator, Random quote, Unit converter, Digital clock",
    "Events": "Click counter, Dark mode switch, Drum kit, To-do list",
}

# Comment, strengths and improvements.
FEEDBACK_TEXTS = [
    (
        "{name} finished the exercises on “{unit}” early and helped a classmate.",
        "Helps others",
        "Check edge cases",
    ),
    (
        "“{unit}” was hard today. We drew it on paper and it started to click.",
        "Asks good questions",
        "Plan before typing",
    ),
    (
        "{name} kept trying after several wrong answers and solved the last problem alone.",
        "Keeps trying",
        "Read error messages",
    ),
    (
        "A calm, focused lesson. {name} can now explain “{unit}” with a new example.",
        "Clear explanations",
        "",
    ),
    (
        "{name} was a little tired at first, then did good work in the second hour.",
        "Tidy work",
        "Ask for help sooner",
    ),
]
