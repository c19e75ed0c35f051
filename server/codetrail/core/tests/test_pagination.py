from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from codetrail.core.pagination import list_rows_after, paginate_list
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory


@pytest.mark.parametrize("path", ["/notices", "/students"])
@pytest.mark.parametrize(
    "cursor", ["yesterday", "-1", "1,2,3", "2026-06-01T00:00:00Z,x", f"\x00,{'0' * 32}"]
)
def test_malformed_cursor_is_refused(admin_client, path, cursor):
    response = admin_client.get(path, {"cursor": cursor})

    assert list(response.json()["fields"]) == ["cursor"]


def test_cursor_accepts_a_utc_offset_that_postgresql_refuses(admin_client):
    cursor = f"2026-06-01T00:00:00+23:00,{uuid4()}"

    assert admin_client.get("/notices", {"cursor": cursor}).status_code == 200


def test_rows_after_a_cursor_follow_each_direction_of_the_ordering(academy):
    now = timezone.now()
    _, last_listed, tied = sorted(StudentFactory.create_batch(3), key=lambda student: student.id)
    older = StudentFactory(created_at=now - timedelta(days=1))
    StudentFactory(created_at=now + timedelta(days=1))

    rows = list_rows_after(
        Student.objects.all(), ordering=("-created_at", "id"), cursor=f"{now},{last_listed.id}"
    )

    assert rows == [tied, older]


def test_list_continues_after_the_last_item_of_a_page():
    items = list(range(102))
    cursor = paginate_list(items, cursor="").next_cursor

    assert paginate_list(items, cursor=cursor).results == [100, 101]


def test_full_last_page_has_no_cursor():
    assert paginate_list(list(range(100)), cursor="").next_cursor is None
