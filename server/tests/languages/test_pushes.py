from datetime import date

import pytest

from codetrail.accounts.services.profile import update_language
from codetrail.attendance.tests.actions import post_excuse, post_missing_alert
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.notices.tests.notice_requests import post_notice
from codetrail.notifications.tasks import deliver_pushes
from codetrail.notifications.tests.pushes import list_push_titles, register_device
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.clients import create_client
from tests.pushes.push_cases import PUSH_CASES, report_absence

NOTICE_TITLES = {
    "en": "Pick-up moves · Mina Park’s class",
    "ko": "Pick-up moves · Mina Park 학생의 반",
}
EXPECTED_TITLES = {
    "arrival": {"en": "Mina Park arrived", "ko": "Mina Park 학생이 등원했어요"},
    "departure": {"en": "Mina Park left the academy", "ko": "Mina Park 학생이 하원했어요"},
    "late": {"en": "Mina Park arrived late", "ko": "Mina Park 학생이 지각했어요"},
    "absent": {"en": "Mina Park was absent", "ko": "Mina Park 학생이 결석했어요"},
    "absence_report": {"en": "Mina Park will be away", "ko": "Mina Park 학생이 결석할 예정이에요"},
    "feedback": {"en": "New feedback for Mina Park", "ko": "Mina Park 학생의 새 피드백"},
    "meeting": {
        "en": "Meeting about Mina Park confirmed",
        "ko": "Mina Park 학생 상담이 확정됐어요",
    },
    "closure": NOTICE_TITLES,
    "makeup": NOTICE_TITLES,
    "special": NOTICE_TITLES,
    "general": NOTICE_TITLES,
    "term": NOTICE_TITLES,
    "material": NOTICE_TITLES,
    "timetable": {"en": "Timetable change for Mina Park", "ko": "Mina Park 학생의 시간표 변경"},
    "monthly_report": {
        "en": "Mina Park’s May report is ready",
        "ko": "Mina Park 학생의 5월 리포트가 나왔어요",
    },
    "course_completion": {
        "en": "Mina Park completed Python Beginner",
        "ko": "Mina Park 학생이 ‘Python Beginner’ 과정을 수료했어요",
    },
    "message": {"en": "New message about Mina Park", "ko": "Mina Park 학생에 관한 새 메시지"},
    "project": {"en": "A new project by Mina Park", "ko": "Mina Park 학생의 새 작품"},
    "deletion_request": {"en": "New deletion request", "ko": "새 삭제 요청"},
}


@pytest.fixture
def korean_parent(student):
    parent = create_consented_parent(student)
    update_language(user=parent, language="ko")
    return parent


@pytest.mark.parametrize(("language", "actor_language"), [("ko", "en"), ("en", "ko")])
@pytest.mark.parametrize("push_type", PUSH_CASES)
def test_push_has_its_recipients_language(
    tenant, set_request_language, push_type, language, actor_language
):
    case = PUSH_CASES[push_type]
    recipient = getattr(tenant, case.recipient_name)
    register_device(recipient)
    update_language(user=recipient, language=language)
    set_request_language(actor_language)

    case.cause_event(tenant)
    deliver_pushes()

    assert EXPECTED_TITLES[push_type][language] in list_push_titles(recipient)


def test_timetable_change_has_the_language_of_each_reader(
    admin, parent, korean_parent, enrollment, set_request_language
):
    set_request_language("ko")

    response = post_notice(
        create_client(admin), type="closure", body="Power is off.", event_date="2026-06-03"
    )

    [effect] = response.json()["timetable_change"]["effects"]
    assert effect["title"] == "수업 취소: Python Beginner A"
    assert parent.notifications.get().body == (
        "Wed 3 June. Power is off.\n\nCancelled: Python Beginner A. Wed 3 June, 16:00 – 18:00."
    )
    assert korean_parent.notifications.get().body == (
        "6월 3일(수). Power is off.\n\n"
        "수업 취소: Python Beginner A. 6월 3일(수), 오후\N{NBSP}4:00~6:00."
    )


def test_correction_has_its_recipients_language(
    teacher_client, korean_parent, student, enrollment, time_machine
):
    time_machine.move_to("2026-06-01T16:15:00+09:00", tick=False)
    lesson = LessonFactory(course_class=enrollment.course_class)
    post_missing_alert(teacher_client, student, lesson)

    post_excuse(teacher_client, student, lesson)

    assert korean_parent.notifications.get(corrected_keys__isnull=False).body == (
        "6월 1일(월) Python Beginner A 수업: 인정 결석. 앞서 보내 드린 알림을 정정해요."
    )


def test_reason_for_a_cancelled_meeting_has_each_recipients_language(
    admin_client, teacher, korean_parent, student
):
    meeting = MeetingFactory(teacher=teacher, parent=korean_parent, student=student)

    post_notice(admin_client, type="closure", event_date=meeting.starts_at.date())

    assert korean_parent.notifications.get(type="meeting").body.endswith("그날은 휴원일이에요.")
    assert teacher.notifications.get().body.endswith("The academy is closed on that day.")


def test_namesakes_birth_date_has_its_recipients_language(tenant):
    tenant.student.birth_date = date(2016, 3, 14)
    tenant.student.save()
    StudentFactory(academy=tenant.academy, name="Mina Park", birth_date=date(2016, 9, 2))
    update_language(user=tenant.admin, language="ko")

    report_absence(tenant)

    assert "Mina Park (2016년 3월 14일)" in tenant.admin.notifications.get().title
    assert "Mina Park (14 March 2016)" in tenant.teacher.notifications.get().title
