import pytest

from codetrail.courses.tests.request_bodies import (
    ACADEMY_SETTINGS,
)


def put_settings(client, **values):
    return client.put("/academy", {**ACADEMY_SETTINGS, **values})


@pytest.mark.parametrize("phone_number", ["+82 2 555 0134", "(02) 555-0134", ""])
def test_parent_reads_the_saved_phone_number(admin_client, parent_client, phone_number):
    put_settings(admin_client, phone_number=phone_number)

    assert parent_client.get("/me").json()["academy"]["phone_number"] == phone_number


def test_grace_period_can_be_zero(admin_client):
    assert put_settings(admin_client, late_grace_min=0).json()["late_grace_min"] == 0


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("late_grace_min", -1),
        ("late_grace_min", 121),
        ("timezone", "Mars/Olympus"),
        ("phone_number", "front desk"),
        ("name", " "),
    ],
)
def test_invalid_value_is_reported_on_its_field(admin_client, field_name, value):
    response = put_settings(admin_client, **{field_name: value})

    assert list(response.json()["fields"]) == [field_name]
