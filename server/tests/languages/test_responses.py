"""A response follows the request's Accept-Language, whatever the user's stored language is."""

from io import BytesIO

from django.utils import translation
from openpyxl import load_workbook

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.courses.errors import UnitLimitError
from codetrail.learning.tests.grading.publisher import GradePublisher
from codetrail.rosters.tests.roster_requests import list_row_values
from codetrail.scheduling.tests.factories import LessonFactory
from tests.clients import create_client

KOREAN_HEADERS = {"Accept-Language": "ko"}


def test_each_error_has_the_language_of_its_request(anonymous_client):
    korean_response = anonymous_client.get("/me", headers=KOREAN_HEADERS)
    english_response = anonymous_client.get("/me")

    assert korean_response.json()["message"] == "로그인이 만료됐어요. 다시 로그인해 주세요."
    assert english_response.json()["message"] == "Your session has ended. Please sign in again."


def test_field_error_is_translated_with_its_limits(tenant, set_request_language):
    set_request_language("ko")
    publisher = GradePublisher(create_client(tenant.teacher), tenant.course_class, tenant.student)

    response = publisher.post_unit(tenant.unit, score=101)

    assert response.json()["fields"] == {
        "entries.0.units.0.score": "점수는 0~100 사이로 입력해 주세요."
    }


def test_catalog_overrides_a_validation_message_of_the_framework(admin, set_request_language):
    set_request_language("ko")

    response = create_client(admin).post("/courses", {"title": " "})

    assert response.json()["fields"]["title"] == "내용을 입력해 주세요."


def test_error_class_message_with_a_limit_has_the_active_language():
    with translation.override("ko"):
        message = str(UnitLimitError().message)

    assert message == "한 과정에 단원은 200개까지 만들 수 있어요."


def test_roster_warning_has_the_request_language(admin, set_request_language):
    set_request_language("ko")
    roster = "이름,생년월일,반\n박서준,2016-05-02,로봇"

    warnings = list_row_values(create_client(admin), roster, "warnings")

    assert warnings == [["“로봇” 반을 찾을 수 없어요."]]


def test_attendance_workbook_is_translated(admin_client, student, enrollment):
    lesson = LessonFactory(course_class=enrollment.course_class)
    AttendanceFactory(student=student, lesson=lesson, status="late")

    response = admin_client.get("/attendance/workbook?month=2026-06", headers=KOREAN_HEADERS)

    sheet = load_workbook(BytesIO(response.content))["일별 기록"]
    assert list(sheet.iter_rows(min_col=3, max_col=4, values_only=True)) == [
        ("학생", "상태"),
        ("Mina Park", "지각"),
    ]
