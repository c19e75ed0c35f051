import re
from datetime import date, time
from io import BytesIO

import pytest
from django.conf import settings
from django.utils import translation
from openpyxl import load_workbook

from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.conversations.tests.actions import send_parent_message
from codetrail.courses.tests.factories import UnitFactory
from codetrail.kiosks.tests.factories import StudentNumberFactory
from codetrail.learning.models import UnitStatus
from codetrail.learning.tests.factories import (
    AssessmentFactory,
    FeedbackFactory,
    HomeworkFactory,
    ProblemAttemptFactory,
    StudySessionFactory,
    UnitProgressFactory,
)
from codetrail.meetings.models import MeetingStatus
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.privacy.export.guardian_sheets import MEETING_STATUS_LABELS, PHOTO_CONSENT_LABELS
from codetrail.privacy.export.learning_sheets import UNIT_STATUS_LABELS
from codetrail.privacy.export.sheets import SCHOOL_LEVEL_LABELS, build_export_sheets
from codetrail.projects.tests.factories import ProjectFactory
from codetrail.scheduling.tests.factories import BookingFactory, ClosureFactory, LessonFactory
from codetrail.students.models import PhotoConsentStatus, SchoolLevel
from codetrail.students.tests.factories import (
    ConsentFactory,
    GuardianLinkFactory,
    PhotoConsentFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.clients import count_queries

VALID_SHEET_TITLE = re.compile(r"[^\\/?*\[\]:]{1,31}")


@pytest.fixture
def lesson(course_class):
    return LessonFactory(course_class=course_class)


@pytest.fixture(autouse=True)
def _create_history(parent, student, enrollment, lesson):
    StudentNumberFactory(student=student)
    create_student_rows(student, lesson)
    create_guardian_rows(parent, student, lesson)


def create_student_rows(student, lesson):
    unit = UnitFactory(course__academy=student.academy, title="Loops")
    AttendanceFactory(student=student, lesson=lesson, status="late", arrived_at="2026-06-01T07:15Z")
    UnitProgressFactory(student=student, unit=unit)
    BookingFactory(student=student, lesson=lesson)
    student.archive_periods.create(archived_on="2026-03-02", restored_on="2026-04-06")
    StudySessionFactory(student=student)
    ProblemAttemptFactory(student=student, unit=unit)
    AssessmentFactory(student=student, unit=unit, score=55)
    FeedbackFactory(student=student, comment="=1+1")
    HomeworkFactory(student=student)
    ProjectFactory(student=student, unit=unit)


def create_guardian_rows(parent, student, lesson):
    send_parent_message(parent, student)
    MeetingFactory(teacher=lesson.course_class.teacher, parent=parent, student=student)
    AbsenceReportFactory(parent=parent, student=student, lesson=lesson)
    PhotoConsentFactory(student=student, parent=parent)
    parent.notifications.create(student=student, type="late", idempotency_key=student.id)


def request_export(client, student, *, language="en"):
    return client.get(f"/students/{student.id}/export", headers={"Accept-Language": language})


def download_workbook(client, student, *, language="en"):
    return load_workbook(BytesIO(request_export(client, student, language=language).content))


def count_records(workbook):
    """Return the number of rows below the header of each sheet after the overview."""
    return [worksheet.max_row - 1 for worksheet in workbook.worksheets[1:]]


def test_overview_names_the_child(parent_client, student):
    assert download_workbook(parent_client, student)["Overview"]["B2"].value == "Mina Park"


def test_every_kind_of_record_is_exported(parent_client, student):
    assert set(count_records(download_workbook(parent_client, student))) == {1}


def test_rows_of_another_guardian_are_omitted(parent_client, student, lesson):
    create_guardian_rows(create_consented_parent(student), student, lesson)

    assert set(count_records(download_workbook(parent_client, student))) == {1}


def test_rows_of_a_sibling_are_omitted(parent_client, parent, student, lesson):
    sibling = StudentFactory(academy=student.academy)
    GuardianLinkFactory(student=sibling, parent=parent)
    ConsentFactory(student=sibling, parent=parent)
    create_student_rows(sibling, lesson)
    create_guardian_rows(parent, sibling, lesson)

    assert set(count_records(download_workbook(parent_client, student))) == {1}


def test_arrival_is_in_the_academy_time_zone(parent_client, student):
    assert download_workbook(parent_client, student)["Attendance"]["D2"].value == time(16, 15)


def test_missed_lesson_of_a_closed_day_reads_closed(parent_client, student, lesson):
    student.attendances.update(status="absent", arrived_at=None)
    ClosureFactory(academy=student.academy, start_date=lesson.date)

    assert download_workbook(parent_client, student)["Attendance"]["C2"].value == "Closed"


def test_unit_status_is_a_label(parent_client, student):
    assert download_workbook(parent_client, student)["Units"]["C2"].value == "Completed"


def test_korean_sheet_translates_all_but_typed_text(parent_client, student):
    headers, record = download_workbook(parent_client, student, language="ko")["단원"].values

    assert headers == ("과정", "단원", "상태", "변경일")
    assert record[1:3] == ("Loops", "완료")


@pytest.mark.parametrize("language", dict(settings.LANGUAGES))
def test_sheet_titles_are_valid_in_excel(parent, language):
    with translation.override(language):
        titles = [sheet.title for sheet in build_export_sheets(link=parent.guardian_links.get())]

    assert [title for title in titles if not VALID_SHEET_TITLE.fullmatch(title)] == []
    assert len(set(titles)) == len(titles)


@pytest.mark.parametrize(
    ("labels", "stored_values"),
    [
        (MEETING_STATUS_LABELS, set(MeetingStatus)),
        (PHOTO_CONSENT_LABELS, set(PhotoConsentStatus) - {PhotoConsentStatus.UNASKED}),
        (SCHOOL_LEVEL_LABELS, set(SchoolLevel)),
        (UNIT_STATUS_LABELS, set(UnitStatus)),
    ],
)
def test_every_stored_value_has_a_label(labels, stored_values):
    assert labels.keys() == stored_values


def test_score_is_a_number(parent_client, student):
    assert download_workbook(parent_client, student)["Scores"]["D2"].value == 55


def test_comment_is_not_a_formula(parent_client, student):
    cell = download_workbook(parent_client, student)["Feedback"]["D2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_query_count_does_not_grow_with_history(parent_client, student, course_class):
    # The first export also creates the counter of its rate limit.
    request_export(parent_client, student)
    expected_count = count_queries(lambda: request_export(parent_client, student))
    create_student_rows(student, LessonFactory(course_class=course_class, date=date(2026, 6, 3)))

    assert count_queries(lambda: request_export(parent_client, student)) == expected_count
