from datetime import date

import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import AssessmentFactory, ProblemAttemptFactory
from tests.clients import count_queries

FIRST_URL = "https://example.com/first"
SECOND_URL = "https://example.com/second"


@pytest.fixture
def get_results(parent_client, student):
    return lambda: parent_client.get(f"/students/{student.id}/results")


@pytest.fixture
def get_unit_results(get_results):
    return lambda: get_results().json()[0]["unit_results"]


@pytest.fixture
def eleven_problems(student, unit):
    return [
        ProblemAttemptFactory(
            student=student, unit=unit, problem_title=f"Problem {day}", date=date(2026, 5, day)
        )
        for day in range(1, 12)
    ]


def test_student_without_results_has_no_course(get_results, enrollment, unit):
    assert get_results().json() == []


def test_only_units_with_results_are_listed(get_unit_results, student, course, unit):
    UnitFactory(course=course)
    ProblemAttemptFactory(student=student, unit=unit, attempts=3, correct=2)

    assert get_unit_results() == [
        {
            "unit": {"id": str(unit.id), "number": 1, "title": "Loops"},
            "score": None,
            "accuracy": 66,
            "weak_reason": None,
            "practice_url": None,
            "practice_unit": None,
        }
    ]


def test_average_uses_the_latest_score_of_each_unit(get_results, student, course, unit):
    AssessmentFactory(student=student, unit=unit, score=10, taken_at=date(2026, 5, 1))
    AssessmentFactory(student=student, unit=unit, score=70)
    AssessmentFactory(student=student, unit=UnitFactory(course=course), score=95)

    assert get_results().json()[0]["average_score"] == 82


def test_most_recently_graded_course_is_first(get_results, academy, student, unit):
    web_unit = UnitFactory(course__academy=academy, course__title="Web")
    AssessmentFactory(student=student, unit=unit, score=70, taken_at=date(2026, 5, 1))
    AssessmentFactory(student=student, unit=web_unit, score=90)

    courses = [(course["title"], course["average_score"]) for course in get_results().json()]

    assert courses == [("Web", 90), ("Python Beginner", 70)]


@pytest.mark.parametrize(
    ("material_urls", "expected_url"),
    [
        pytest.param([FIRST_URL, SECOND_URL], SECOND_URL, id="own"),
        pytest.param([FIRST_URL, None], FIRST_URL, id="previous unit"),
        pytest.param([FIRST_URL, None, None], None, id="two units back"),
        pytest.param([None], None, id="first unit"),
    ],
)
def test_weak_unit_recommends_its_own_or_the_previous_material(
    get_unit_results, student, course, material_urls, expected_url
):
    units = [UnitFactory(course=course, material_url=url) for url in material_urls]
    AssessmentFactory(student=student, unit=units[-1], score=55)

    assert get_unit_results()[0]["practice_url"] == expected_url


def test_recommendation_names_the_previous_unit(get_unit_results, student, course):
    UnitFactory(course=course, title="Conditions", material_url=FIRST_URL)
    AssessmentFactory(student=student, unit=UnitFactory(course=course, material_url=None), score=55)

    assert get_unit_results()[0]["practice_unit"]["title"] == "Conditions"


def test_material_of_an_archived_unit_is_not_recommended(get_unit_results, student, course):
    UnitFactory(course=course, seq=1, material_url=FIRST_URL)
    UnitFactory(course=course, seq=1, material_url=SECOND_URL, archived=True)
    AssessmentFactory(student=student, unit=UnitFactory(course=course, seq=2), score=55)

    assert get_unit_results()[0]["practice_url"] == FIRST_URL


def test_archived_unit_keeps_its_score_but_is_not_weak(get_unit_results, student, course):
    AssessmentFactory(student=student, unit=UnitFactory(course=course, archived=True), score=55)

    [result] = get_unit_results()

    assert (result["score"], result["weak_reason"]) == (55, None)


def test_archived_units_keep_their_positions(get_unit_results, admin_client, student, course):
    units = UnitFactory.create_batch(3, course=course)
    for unit in units:
        AssessmentFactory(student=student, unit=unit)

    admin_client.put(f"/units/{units[1].id}/archive")
    admin_client.put(f"/units/{units[0].id}/archive")

    labels = [(result["unit"]["number"], result["unit"]["title"]) for result in get_unit_results()]
    assert labels == [(None, "Unit 1"), (None, "Unit 2"), (1, "Unit 3")]


def test_every_solved_problem_is_counted(get_results, eleven_problems):
    assert get_results().json()[0]["solved_count"] == 11


def test_ten_recent_problems_are_listed(get_results, eleven_problems):
    assert len(get_results().json()[0]["recent_problems"]) == 10


def test_recent_problems_continue_in_the_previous_unit(
    get_results, student, course, eleven_problems
):
    ProblemAttemptFactory(student=student, unit=UnitFactory(course=course), problem_title="Maze")

    titles = [item["problem"]["title"] for item in get_results().json()[0]["recent_problems"]]

    assert titles == ["Maze", *(f"Problem {day}" for day in range(11, 2, -1))]


def test_repeated_problem_of_an_earlier_unit_is_recent(
    get_results, student, course, eleven_problems
):
    earlier_unit = UnitFactory(course=course)
    for attempt_date in [date(2026, 1, 5), date(2026, 5, 20)]:
        ProblemAttemptFactory(student=student, unit=earlier_unit, attempts=2, date=attempt_date)

    problem = get_results().json()[0]["recent_problems"][0]["problem"]

    assert (problem["title"], problem["attempts"]) == ("Guess the number", 4)


@pytest.mark.usefixtures("enrollment")
def test_problem_list_is_complete_and_newest_first(parent_client, student, course, eleven_problems):
    response = parent_client.get(f"/students/{student.id}/courses/{course.id}/problems")

    titles = [item["problem"]["title"] for item in response.json()]

    assert titles == [f"Problem {day}" for day in range(11, 0, -1)]


@pytest.mark.usefixtures("enrollment")
def test_problem_list_omits_other_courses(parent_client, academy, student, course):
    ProblemAttemptFactory(student=student, unit=UnitFactory(course__academy=academy))

    assert parent_client.get(f"/students/{student.id}/courses/{course.id}/problems").json() == []


def test_query_count_is_independent_of_row_count(get_results, academy, student, unit):
    ProblemAttemptFactory(student=student, unit=unit)
    expected_count = count_queries(get_results)
    for other_unit in UnitFactory.create_batch(3, course__academy=academy):
        AssessmentFactory(student=student, unit=other_unit, score=55)
        ProblemAttemptFactory(student=student, unit=other_unit)

    assert count_queries(get_results) == expected_count
