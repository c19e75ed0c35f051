from datetime import date

import pytest
from django.utils import timezone

from codetrail.notices.tests.factories import ClassNoticeFactory, NoticeFactory
from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.clients import count_queries


@pytest.fixture
def notice(academy):
    return NoticeFactory(academy=academy)


def get_counts(client):
    [readership] = client.get("/notices").json()["results"]
    return readership["read_count"], readership["recipient_count"]


def test_list_counts_readers_and_recipients(admin_client, parent_client, other_parent, notice):
    parent_client.post("/inbox/read")

    assert get_counts(admin_client) == (1, 2)


def test_reader_who_withdraws_leaves_both_counts(admin_client, parent, parent_client, notice):
    parent_client.post("/inbox/read")

    parent.consents.update(withdrawn_at=timezone.now())

    assert get_counts(admin_client) == (0, 0)


def test_detail_lists_who_has_not_read(admin_client, academy, parent_client, notice):
    children = [StudentFactory(academy=academy, name=name) for name in ["Leo Kim", "Ava Kim"]]
    guardian = create_consented_parent(*children)
    parent_client.post("/inbox/read")

    response = admin_client.get(f"/notices/{notice.id}/readership")

    assert response.json()["unread_guardians"] == [
        {
            "id": str(guardian.id),
            "name": guardian.display_name,
            "child_names": ["Ava Kim", "Leo Kim"],
        }
    ]


@pytest.mark.parametrize(
    ("ended_at", "expected_count"), [(date(2026, 5, 31), 0), (date(2026, 6, 1), 1), (None, 1)]
)
def test_class_notice_is_for_enrollments_that_had_not_ended(
    admin_client, parent_client, student, course_class, ended_at, expected_count
):
    EnrollmentFactory(
        student=student, course_class=course_class, started_at=date(2026, 5, 1), ended_at=ended_at
    )
    ClassNoticeFactory(course_class=course_class)

    assert get_counts(admin_client) == (0, expected_count)
    assert len(parent_client.get("/inbox").json()["results"]) == expected_count


def test_academy_notice_is_not_for_archived_students(admin_client, parent_client, notice):
    Student.objects.update(archived=True)

    assert get_counts(admin_client) == (0, 0)
    assert parent_client.get("/inbox").json()["results"] == []


def test_query_count_does_not_grow_with_notices(admin_client, parent, enrollment, other_class):
    ClassNoticeFactory(course_class=enrollment.course_class)
    expected_count = count_queries(lambda: admin_client.get("/notices"))
    ClassNoticeFactory.create_batch(3, course_class=other_class)

    assert count_queries(lambda: admin_client.get("/notices")) == expected_count
