import pytest

from codetrail.rosters.parsing.emails import parse_emails
from codetrail.rosters.parsing.name_lists import split_names
from codetrail.rosters.parsing.names import build_full_name
from codetrail.rosters.parsing.school_levels import parse_school_level
from codetrail.rosters.parsing.weekdays import parse_weekdays


def parse_email_cell(cell):
    warnings = []
    return parse_emails([cell], warnings=warnings), warnings


@pytest.mark.parametrize(
    "cell",
    [
        "Vale, Ines <ines@example.com>",
        '"Vale, Ines" <ines@example.com>',
        "mailto:ines@example.com",
        "mailto:ines@example.com?subject=Hello",
        "ines@example.com <mailto:ines@example.com>",
        "ines@example.com (grandma)",
        "Ines Vale (ines@example.com)",
        "Mom: Ines@Example.com",
        "ines@example.com.",
        "ines\uff20example.com",
    ],
)
def test_address_is_extracted(cell):
    assert parse_email_cell(cell) == (["ines@example.com"], [])


@pytest.mark.parametrize("separator", ["/", " ", " and ", " | ", "; "])
def test_addresses_are_split(separator):
    emails = ["ines@example.com", "omar@example.com"]

    assert parse_email_cell(separator.join(emails)) == (emails, [])


@pytest.mark.parametrize("cell", ["NULL", "\\N", "no email", "--", "없음"])
def test_placeholder_is_a_blank_cell(cell):
    assert parse_email_cell(cell) == ([], [])


def test_part_of_a_mistyped_address_is_not_extracted():
    assert parse_email_cell("ines vale@example.com") == (
        [],
        ["“ines vale@example.com” isn’t an e-mail address."],
    )


@pytest.mark.parametrize(
    "item",
    [
        "tessa@example.com (student)",
        "tessa@example.com(학생)",
        "student: tessa@example.com",
        "child's email: tessa@example.com",
        "student <tessa@example.com>",
    ],
)
def test_address_labelled_as_the_students_is_excluded(item):
    assert parse_email_cell(f"{item}, Mom: ines@example.com") == (
        ["ines@example.com"],
        [f"“{item}” isn’t a guardian’s address."],
    )


def test_fifth_address_is_reported():
    _, warnings = parse_email_cell(" ".join(f"{letter}@example.com" for letter in "abcde"))

    assert warnings == ["Only the first 4 e-mail addresses are imported."]


@pytest.mark.parametrize(
    ("name", "first_name", "last_name", "expected_name"),
    [
        ("Quill, Tessa", "", "", "Tessa Quill"),
        ("한, 도윤", "", "", "한도윤"),
        ("Sam Quill, Jr.", "", "", "Sam Quill, Jr."),
        ("Quill, Sam, Jr.", "", "", "Sam Quill, Jr."),
        ("", "도윤", "한", "한도윤"),
        ("", "太郎", "山田", "山田太郎"),
        ("한결", "", "한", "한한결"),
        ("한도윤", "", "한", "한도윤"),
        ("Tessa", "", "Quill", "Tessa Quill"),
        ("Tessa Quill", "", "Quill", "Tessa Quill"),
    ],
)
def test_full_name_is_in_spoken_order(name, first_name, last_name, expected_name):
    assert build_full_name(name=name, first_name=first_name, last_name=last_name) == expected_name


@pytest.mark.parametrize(
    ("text", "age", "expected_level"),
    [
        ("초6", 13, "elementary"),
        ("초등학교 6학년", 13, "elementary"),
        ("6th grade", 13, "elementary"),
        ("중1", 12, "middle"),
        ("Grade 7", 12, "middle"),
        ("1학년", 13, "middle"),
        ("1학년", 7, "elementary"),
    ],
)
def test_grade_determines_the_school_level(text, age, expected_level):
    assert parse_school_level(text, age=age, warnings=[]) == expected_level


@pytest.mark.parametrize(
    ("text", "expected_weekdays"),
    [
        ("Mon, Wed", {1, 3}),
        ("Mondays and Saturdays", {1, 6}),
        ("Tues/Thurs", {2, 4}),
        ("Tue Sat", {2, 6}),
        ("TTh", {2, 4}),
        ("MWF", {1, 3, 5}),
        ("Mon-Wed-Fri", {1, 3, 5}),
        ("Mon – Wed", {1, 2, 3}),
        ("Mon-Wed, Sat", {1, 2, 3, 6}),
        ("Mon-Wed 15:00-16:30", {1, 2, 3}),
        ("Sun-Tue", {7, 1, 2}),
        ("Mon 15:00", {1}),
        ("Mon 3-5pm", {1}),
        ("월수금", {1, 3, 5}),
        ("월요일, 일요일", {1, 7}),
        ("주2회(화,목)", {2, 4}),
        ("sometimes", set()),
        ("2", set()),
    ],
)
def test_weekdays_are_parsed(text, expected_weekdays):
    assert parse_weekdays(text) == expected_weekdays


@pytest.mark.parametrize(
    ("cell", "expected_names"),
    [
        ("Python A, C/C++ Algo", ["Python A", "C/C++ Algo"]),
        ("C/C++ Algo/Python A", ["C/C++ Algo", "Python A"]),
        ("Python A & Robots", ["Python A", "Robots"]),
        ("Python A Robots", ["Python A", "Robots"]),
        ("Python A Advanced; Robots", ["Python A Advanced", "Robots"]),
    ],
)
def test_list_is_split_between_known_names(cell, expected_names):
    assert split_names(cell, known_keys={"pythona", "c/c++algo", "robots"}) == expected_names
