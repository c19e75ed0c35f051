import json

import pytest
from django.test import Client

from codetrail.accounts.models import SessionToken
from codetrail.accounts.services.sessions import create_session


@pytest.fixture
def unversioned_client(parent):
    """Sends the headers that version 1.0.0 of the app sends."""
    return Client(headers={"Authorization": f"Bearer {create_session(user=parent)}"})


def test_request_without_version_is_refused_with_a_message(unversioned_client):
    response = unversioned_client.get("/me")

    assert response.json() == {
        "code": "app_outdated",
        "message": "This version of Codetrail is too old. Update it in your phone’s app store.",
        "fields": {},
    }


@pytest.mark.parametrize(
    ("version", "expected_status"),
    [
        ("1.99.99", 426),
        ("2.9.0", 426),
        ("2.9.1", 200),
        ("2.10.0", 200),
        ("3.0.0-beta.1", 200),
        ("latest", 426),
        pytest.param("9" * 5000 + ".0.0", 426, id="overlong"),
    ],
)
def test_version_is_compared_numerically(unversioned_client, settings, version, expected_status):
    settings.MIN_APP_VERSION = "2.9.1"

    response = unversioned_client.get("/me", headers={"App-Version": version})

    assert response.status_code == expected_status


def test_app_of_this_release_is_accepted(unversioned_client, settings):
    package = json.loads((settings.BASE_DIR.parent / "package.json").read_text())

    response = unversioned_client.get("/me", headers={"App-Version": package["version"]})

    assert response.status_code == 200


def test_sign_in_requires_a_version():
    assert Client().post("/auth/code/request").status_code == 426


def test_session_is_valid_after_the_update(unversioned_client, settings):
    unversioned_client.get("/me")

    response = unversioned_client.get("/me", headers={"App-Version": settings.MIN_APP_VERSION})

    assert response.status_code == 200


def test_outdated_app_can_sign_out(unversioned_client, parent):
    unversioned_client.delete("/auth/session")

    assert not SessionToken.objects.filter(user=parent).exists()


@pytest.mark.parametrize(
    "path", ["/health", "/privacy", "/account-deletion", "/.well-known/assetlinks.json"]
)
def test_public_route_requires_no_version(db, path):
    assert Client().get(path).status_code == 200
