from datetime import date
from functools import partial

import pytest

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import (
    AssessmentFactory,
    FeedbackFactory,
    UnitStatusChangeFactory,
)
from codetrail.scheduling.tests.factories import BookingFactory, EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import PaperConsentFactory, StudentFactory
from tests.clients import count_queries


def create_student(course_class, name):
    student = EnrollmentFactory(course_class=course_class, student__name=name).student
    PaperConsentFactory(student=student)
    return student


def get_sheet(client):
    return client.get("/grading", {"date": "2026-06-01"}).json()["sheet"]


def get_inclusion(client):
    return {student["name"]: student["is_included"] for student in get_sheet(client)["students"]}


@pytest.fixture
def lesson(course_class):
    return LessonFactory(course_class=course_class)


@pytest.fixture
def ava(course_class):
    return create_student(course_class, "Ava")


@pytest.fixture
def ben(course_class):
    return create_student(course_class, "Ben")


@pytest.fixture
def units(course):
    return UnitFactory.create_batch(3, course=course)


def test_only_students_who_attended_are_included(teacher_client, lesson, ava, ben):
    AttendanceFactory(lesson=lesson, student=ava, status="late")

    assert get_inclusion(teacher_client) == {"Ava": True, "Ben": False}


def test_without_check_ins_only_missing_students_are_excluded(teacher_client, lesson, ava, ben):
    AttendanceFactory(lesson=lesson, student=ava, status="excused")

    assert get_inclusion(teacher_client) == {"Ava": False, "Ben": True}


def test_student_without_consent_is_not_included(teacher_client, enrollment):
    assert get_inclusion(teacher_client) == {"Mina Park": False}


def test_make_up_student_of_the_course_is_included(teacher_client, lesson, course):
    student = EnrollmentFactory(course_class__course=course, student__name="Cleo").student
    PaperConsentFactory(student=student)
    AttendanceFactory(lesson=lesson, student=student)

    assert get_inclusion(teacher_client) == {"Cleo": True}


def test_student_who_comes_on_other_days_is_not_included(teacher_client, lesson, ava, ben):
    ava.enrollments.update(weekdays=[3])

    assert get_inclusion(teacher_client) == {"Ava": False, "Ben": True}


def test_student_whose_lesson_was_moved_is_not_included(teacher_client, lesson, course, ava, ben):
    BookingFactory(student=ava, original_lesson=lesson, lesson__course_class__course=course)

    assert get_inclusion(teacher_client) == {"Ava": False, "Ben": True}


def test_booked_student_is_included(teacher_client, lesson):
    PaperConsentFactory(student=BookingFactory(lesson=lesson, student__name="Cleo").student)

    assert get_inclusion(teacher_client) == {"Cleo": True}


def test_each_student_is_on_a_unit_of_their_own_course(teacher_client, lesson, ava, ben, units):
    web_unit = UnitFactory(course__academy=ava.academy)
    ava.enrollments.update(course=web_unit.course)

    students = get_sheet(teacher_client)["students"]

    assert [item["current_unit_id"] for item in students] == [str(web_unit.id), str(units[0].id)]


def test_student_whose_enrollment_ended_is_not_listed(teacher_client, ava):
    ava.enrollments.update(started_at=date(2026, 5, 1), ended_at=date(2026, 5, 31))

    assert get_inclusion(teacher_client) == {}


def test_minutes_are_those_of_the_lesson(teacher_client, lesson):
    assert get_sheet(teacher_client)["lesson_minutes"] == 120


def test_date_without_a_lesson_has_no_minutes(teacher_client, course_class):
    assert get_sheet(teacher_client)["lesson_minutes"] is None


def test_sheet_contains_what_was_published(teacher_client, course_class, ava, units):
    AssessmentFactory(student=ava, unit=units[0], score=92, entry__course_class=course_class)

    assert get_sheet(teacher_client)["students"][0]["entry"]["units"][0]["score"] == 92


def test_prior_statuses_exclude_the_sheets_entry(teacher_client, course_class, ava, units):
    UnitStatusChangeFactory(student=ava, unit=units[0], status="in_progress", date=date(2026, 5, 1))
    UnitStatusChangeFactory(student=ava, unit=units[0], entry__course_class=course_class)

    [student] = get_sheet(teacher_client)["students"]

    assert student["prior_statuses"] == {str(units[0].id): "in_progress"}


def test_unit_in_progress_is_suggested(teacher_client, ava, units):
    UnitStatusChangeFactory(student=ava, unit=units[2], status="in_progress")

    assert get_sheet(teacher_client)["suggested_unit_id"] == str(units[2].id)


def test_next_unit_is_suggested_after_a_completed_one(teacher_client, ava, units):
    UnitStatusChangeFactory(student=ava, unit=units[0], status="completed")

    assert get_sheet(teacher_client)["suggested_unit_id"] == str(units[1].id)


def test_archived_unit_is_listed_only_with_a_result(teacher_client, course_class, ava, units):
    AssessmentFactory(student=ava, unit=units[1], entry__course_class=course_class)
    course_class.course.units.update(archived=True)

    assert [unit["title"] for unit in get_sheet(teacher_client)["units"]] == ["Unit 2"]


def test_phrases_are_the_teachers_own(teacher_client, teacher, ava):
    FeedbackFactory(student=ava, teacher=teacher, strengths="Helps others")
    FeedbackFactory(student=ava, strengths="Tidy work")

    assert get_sheet(teacher_client)["recent_phrases"]["strengths"] == ["Helps others"]


def test_comment_is_offered_by_sentence(teacher_client, teacher, ava):
    FeedbackFactory(student=ava, teacher=teacher, comment="Well done! We made lists.")

    assert get_sheet(teacher_client)["recent_phrases"]["comment"] == ["Well done!", "We made lists"]


@pytest.mark.parametrize(
    ("name", "comment"),
    [
        ("Zoë Müller", "Helped Zoe."),
        ("Han Do-yun", "Tested Doyun’s game."),
        ("Sean O'Brien", "Helped O’Brien."),
        ("D’Arcy Quinn", "Darcy helped."),
        ("Anne-Marie Roux", "Anne helped."),
        ("To'a Fale", "Tested To'a's game."),
        ("Mia Chen", "A Mia-led demo."),
        ("Han Doyun", "Tested Do-yun’s game."),
        ("홍길동", "길동이를 도왔어요."),
        ("남궁민수", "민수와 함께 했어요."),
        ("홍길동", "홍길동 학생을 도왔어요."),
        ("홍길동 B", "길동이를 도왔어요."),
        ("김민준A", "민준이가 잘했어요."),
        ("한도윤(Leo)", "Helped Leo."),
        ("김솔", "솔이가 발표했어요."),
        ("김솔", "친구(솔이)와 협업했어요."),
        ("Иван", "Помог Ивану."),
    ],
)
def test_phrase_that_names_a_classmate_is_not_offered(teacher_client, teacher, ava, name, comment):
    StudentFactory(academy=teacher.academy, name=name)
    FeedbackFactory(student=ava, teacher=teacher, comment=comment)

    assert get_sheet(teacher_client)["recent_phrases"]["comment"] == []


def test_phrase_with_a_name_inside_a_word_is_offered(teacher_client, teacher, ava):
    FeedbackFactory(student=ava, teacher=teacher, comment="Started Java. Ava liked it.")

    assert get_sheet(teacher_client)["recent_phrases"]["comment"] == ["Started Java"]


@pytest.mark.parametrize(
    ("name", "phrase"),
    [
        ("An'an Wu", "Built an app"),
        ("Han Do-yun", "Do more practice"),
        ("김준", "수준이 높아요"),
        ("김도현(남)", "남이 쓴 코드를 읽었어요"),
    ],
)
def test_phrase_with_a_short_piece_of_a_name_is_offered(teacher_client, teacher, ava, name, phrase):
    StudentFactory(academy=teacher.academy, name=name)
    FeedbackFactory(student=ava, teacher=teacher, comment=phrase)

    assert get_sheet(teacher_client)["recent_phrases"]["comment"] == [phrase]


def test_last_comment_is_the_latest_before_the_sheets_date(teacher_client, ava):
    FeedbackFactory(student=ava, class_date=date(2026, 5, 1), comment="Oldest.")
    FeedbackFactory(student=ava, class_date=date(2026, 5, 27), comment="Mixes up indexes.")
    FeedbackFactory(student=ava, comment="Today.")

    assert get_sheet(teacher_client)["students"][0]["last_comment"] == "Mixes up indexes."


def test_query_count_does_not_grow_with_students(teacher_client, course_class, ava, units):
    get_grading = partial(teacher_client.get, "/grading", {"date": "2026-06-01"})
    AssessmentFactory(student=ava, unit=units[0], entry__course_class=course_class)
    expected_count = count_queries(get_grading)

    for unit in units:
        student = create_student(course_class, f"Cleo {unit.seq}")
        AssessmentFactory(student=student, unit=unit, entry__course_class=course_class)

    assert count_queries(get_grading) == expected_count
