from itertools import permutations

import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.courses.tests.request_bodies import build_unit_body
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.versions import add_base_version


@pytest.fixture
def units(course):
    return [UnitFactory(course=course, title=title) for title in ["A", "B", "C"]]


def post_units(client, course, *unit_bodies):
    return client.post(f"/courses/{course.id}/units", {"units": unit_bodies})


def put_order(client, course, units):
    body = {"unit_ids": [unit.id for unit in units], "base_version": course.unit_order_version}
    return client.put(f"/courses/{course.id}/unit-order", body)


def put_unit(client, unit, **values):
    return client.put(f"/units/{unit.id}", add_base_version(build_unit_body(**values), unit))


def list_unit_labels(course):
    return [f"{unit.seq}. {unit.title}" for unit in course.units.filter(archived=False)]


def test_new_units_are_appended_in_order(admin_client, course, units):
    post_units(admin_client, course, build_unit_body(title="E"), build_unit_body(title="D"))

    assert list_unit_labels(course) == ["1. A", "2. B", "3. C", "4. E", "5. D"]


def test_retry_creates_no_second_unit(admin_client, course):
    body = build_unit_body()
    post_units(admin_client, course, body)

    post_units(admin_client, course, body)

    assert list_unit_labels(course) == ["1. Loops"]


def test_concurrent_additions_get_distinct_numbers(transactional_db, admin, course):
    run_concurrently([lambda: post_units(create_client(admin), course, build_unit_body())] * 2)

    assert list_unit_labels(course) == ["1. Loops", "2. Loops"]


def test_id_of_another_academys_unit_is_a_conflict(admin_client, course):
    assert post_units(admin_client, course, build_unit_body(id=UnitFactory().id)).status_code == 409


def test_course_accepts_200_units(admin_client, course):
    bodies = [build_unit_body() for _ in range(200)]

    assert len(post_units(admin_client, course, *bodies).json()["units"]) == 200


def test_unit_limit_includes_existing_units(admin_client, course, units):
    response = post_units(admin_client, course, *(build_unit_body() for _ in range(198)))

    assert response.json()["message"] == "A course can have at most 200 units."


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "ftp://example.com/a", "https://[", "loops"]
)
def test_material_link_must_be_http_or_https(admin_client, units, url):
    response = put_unit(admin_client, units[0], material_url=url)

    assert list(response.json()["fields"]) == ["material_url"]


def test_edit_saves_the_material_link(admin_client, course, units):
    put_unit(admin_client, units[0], material_url="https://example.com/a")

    assert course.units.get(seq=1).material_url == "https://example.com/a"


def test_reordering_renumbers_the_units(admin_client, course, units):
    put_order(admin_client, course, [units[2], units[0], units[1]])

    assert list_unit_labels(course) == ["1. C", "2. A", "3. B"]


@pytest.mark.parametrize("indexes", [[1, 0], [0, 0, 1], [0, 1, 2, 2]])
def test_order_must_list_every_unit_once(admin_client, course, units, indexes):
    response = put_order(admin_client, course, [units[index] for index in indexes])

    assert response.json()["code"] == "stale_unit_order"


def test_archiving_leaves_no_gap_in_the_numbers(admin_client, course, units):
    admin_client.put(f"/units/{units[1].id}/archive")

    assert list_unit_labels(course) == ["1. A", "2. C"]


def test_restored_unit_returns_to_its_previous_number(admin_client, course, units):
    admin_client.put(f"/units/{units[1].id}/archive")

    admin_client.delete(f"/units/{units[1].id}/archive")

    assert list_unit_labels(course) == ["1. A", "2. B", "3. C"]


@pytest.mark.parametrize("restored_indexes", list(permutations(range(3))))
def test_units_keep_their_order_however_they_are_restored(
    admin_client, course, units, restored_indexes
):
    for unit in units:
        admin_client.put(f"/units/{unit.id}/archive")

    for index in restored_indexes:
        admin_client.delete(f"/units/{units[index].id}/archive")

    assert list_unit_labels(course) == ["1. A", "2. B", "3. C"]
