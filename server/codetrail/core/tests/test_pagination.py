from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from codetrail.core.pagination import PageRequest, list_rows_after, paginate_list
from codetrail.notices.tests.factories import NoticeFactory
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
        Student.objects.all(),
        ordering=("-created_at", "id"),
        page_request=PageRequest(f"{now},{last_listed.id}"),
    )

    assert rows == [tied, older]


def test_list_continues_after_the_last_item_of_a_page():
    items = list(range(102))
    cursor = paginate_list(items, page_request=PageRequest()).next_cursor

    assert paginate_list(items, page_request=PageRequest(cursor)).results == [100, 101]


def test_full_last_page_has_no_cursor():
    assert paginate_list(list(range(100)), page_request=PageRequest()).next_cursor is None


def test_min_size_enlarges_the_page_of_a_list():
    page = paginate_list(list(range(300)), page_request=PageRequest(min_size=200))

    assert (len(page.results), page.next_cursor) == (200, "200")


@pytest.mark.parametrize(
    ("client_name", "path"), [("admin_client", "/notices"), ("parent_client", "/inbox")]
)
@pytest.mark.parametrize(("min_size", "expected_count"), [(1, 30), (32, 32)])
def test_min_size_only_enlarges_the_page_of_a_feed(
    request, academy, client_name, path, min_size, expected_count
):
    client = request.getfixturevalue(client_name)
    NoticeFactory.create_batch(33, academy=academy)

    assert len(client.get(path, {"min_size": min_size}).json()["results"]) == expected_count


def test_min_size_over_500_is_refused(admin_client):
    assert list(admin_client.get("/notices", {"min_size": 501}).json()["fields"]) == ["min_size"]
