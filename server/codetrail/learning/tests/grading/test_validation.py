import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.models import GradeEntry
from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.tests.factories import StudentFactory

COMMENT_MESSAGE = "A comment needs 1–2,000 characters."


def get_field_errors(response):
    assert response.status_code == 422
    return response.json()["fields"]


@pytest.mark.parametrize(
    ("values", "path", "expected_message"),
    [
        ({"minutes": -1}, "minutes", "Minutes must be 0–600."),
        ({"minutes": 601}, "minutes", "Minutes must be 0–600."),
        ({"minutes": 1.5}, "minutes", "Enter a whole number."),
        ({"xp": -1}, "xp", "XP must be 0–99,999."),
        ({"feedback": {"comment": " "}}, "feedback.comment", COMMENT_MESSAGE),
        ({"feedback": {"comment": "a" * 2001}}, "feedback.comment", COMMENT_MESSAGE),
        ({"feedback": {"attitude": 3}}, "feedback.comment", COMMENT_MESSAGE),
        (
            {"feedback": {"comment": "a", "attitude": 6}},
            "feedback.attitude",
            "Attitude must be 1–5.",
        ),
    ],
)
def test_invalid_entry_value_is_refused(publisher, values, path, expected_message):
    response = publisher.post_entry(**values)

    assert get_field_errors(response) == {f"entries.0.{path}": expected_message}


@pytest.mark.parametrize("score", [-1, 101])
def test_score_out_of_range_is_refused(publisher, unit, score):
    response = publisher.post_unit(unit, score=score)

    assert get_field_errors(response) == {"entries.0.units.0.score": "Score must be 0–100."}


@pytest.mark.parametrize(
    ("values", "field", "expected_message"),
    [
        ({"correct": 6}, "correct", "Correct cannot exceed attempts."),
        ({"correct": None}, "correct", "Enter how many were correct."),
        ({"attempts": None}, "attempts", "Enter the number of attempts."),
        ({"title": ""}, "title", "Enter the problem’s title."),
    ],
)
def test_invalid_problem_is_refused(publisher, unit, values, field, expected_message):
    problem = {"title": "Countdown", "attempts": 5, "correct": 5, **values}

    response = publisher.post_unit(unit, problems=[problem])

    assert get_field_errors(response) == {f"entries.0.units.0.problems.0.{field}": expected_message}


def test_values_at_their_limits_are_accepted(publisher, unit):
    problem = {"title": "a" * 100, "attempts": 5, "correct": 5}

    response = publisher.post_entry(
        minutes=600,
        units=[{"unit_id": unit.id, "score": 100, "problems": [problem]}],
        feedback={"comment": "가" * 2000, "attitude": 5},
    )

    assert response.status_code == 200


def test_future_date_is_refused(publisher):
    response = publisher.post_entry(date="2026-06-02", minutes=30)

    assert get_field_errors(response) == {"date": "Choose today or an earlier date."}


def test_today_is_the_academys_date(publisher, time_machine):
    time_machine.move_to("2026-06-01T15:05:00Z", tick=False)

    assert publisher.post_entry(date="2026-06-02", minutes=30).status_code == 200


def test_unit_of_another_course_is_refused(publisher, academy):
    response = publisher.post_unit(UnitFactory(course__academy=academy), score=80)

    assert list(get_field_errors(response)) == ["entries.0.units.0.unit_id"]


def test_archived_unit_is_refused(publisher, course):
    response = publisher.post_unit(UnitFactory(course=course, archived=True), score=80)

    assert list(get_field_errors(response)) == ["entries.0.units.0.unit_id"]


def test_student_outside_the_course_is_refused(publisher, academy):
    response = publisher.post_entry(student_id=StudentFactory(academy=academy).id, minutes=30)

    assert list(get_field_errors(response)) == ["entries.0.student_id"]


def test_student_of_another_academy_is_refused(publisher):
    response = publisher.post_entry(student_id=EnrollmentFactory().student_id, minutes=30)

    assert list(get_field_errors(response)) == ["entries.0.student_id"]


def test_repeated_student_is_refused(publisher, student):
    response = publisher.post_entries([{"student_id": student.id, "minutes": 30}] * 2)

    assert get_field_errors(response) == {"entries": "Enter each student only once."}


def test_repeated_unit_is_refused(publisher, unit):
    response = publisher.post_entry(units=[{"unit_id": unit.id, "score": 80}] * 2)

    assert get_field_errors(response) == {"entries.0.units": "Enter each unit only once."}


@pytest.fixture
def entries_with_unconsented_student(student, course_class):
    unconsented_id = EnrollmentFactory(course_class=course_class).student_id
    return [
        {"student_id": student.id, "minutes": 30},
        {"student_id": unconsented_id, "minutes": 30},
    ]


def test_missing_consent_is_reported_for_its_student(publisher, entries_with_unconsented_student):
    body = publisher.post_entries(entries_with_unconsented_student).json()

    assert (body["code"], list(body["fields"])) == ("consent_required", ["entries.1.student_id"])


def test_refused_publish_saves_no_entry(publisher, entries_with_unconsented_student):
    publisher.post_entries(entries_with_unconsented_student)

    assert GradeEntry.objects.count() == 0


def test_field_error_is_reported_before_missing_consent(publisher, student):
    student.consents.all().delete()

    assert list(get_field_errors(publisher.post_entry(minutes=601))) == ["entries.0.minutes"]
