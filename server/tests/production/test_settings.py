import re
import runpy
import sys

import httpx
import pytest
from django.apps import apps
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from dev.processes import run_process, run_web_process
from dev.settings import DEFAULT_ENVIRONMENT

PROJECT_DIRECTORY = settings.BASE_DIR.parent
HTTPS_HEADERS = {"X-Forwarded-Proto": "https"}


@pytest.fixture
def production_client(db, production_environment):
    with (
        run_web_process(environment=production_environment) as server,
        httpx.Client(base_url=server.url, timeout=60) as client,
    ):
        yield client


def find_names(pattern, path):
    return set(re.findall(pattern, (PROJECT_DIRECTORY / path).read_text()))


@pytest.mark.real_processes
def test_deploy_check_has_no_warning(production_environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]

    with run_process(command, environment=production_environment) as process:
        assert process.wait() == 0


@pytest.mark.parametrize("variable_name", DEFAULT_ENVIRONMENT)
def test_development_default_is_required_in_production(variable_name, monkeypatch):
    monkeypatch.delenv(variable_name)

    with pytest.raises(ImproperlyConfigured, match=variable_name):
        runpy.run_path(settings.BASE_DIR / "config" / "settings.py")


@pytest.mark.parametrize("secret_key", ["", "change-me", "0123456" * 7, "x" * 64])
def test_weak_secret_key_stops_startup(secret_key, settings):
    settings.SECRET_KEY = secret_key

    with pytest.raises(ImproperlyConfigured, match="SECRET_KEY"):
        apps.get_app_config("core").ready()


def test_short_encryption_key_stops_startup(settings):
    settings.FIELD_ENCRYPTION_KEYS = ["c2hvcnQ="]

    with pytest.raises(ImproperlyConfigured, match="FIELD_ENCRYPTION_KEYS"):
        apps.get_app_config("core").ready()


@pytest.mark.real_processes
def test_development_route_is_absent(production_client):
    response = production_client.get("/dev/emails", headers=HTTPS_HEADERS)

    assert response.status_code == 404


@pytest.mark.real_processes
def test_plain_http_is_redirected(production_client):
    response = production_client.get("/me")

    assert response.headers["Location"].startswith("https://")


def test_env_example_lists_exactly_the_variables_that_are_read():
    expected_names = {
        *find_names(r'env\.\w+\(\s*"(\w+)"', "server/config/settings.py"),
        *find_names(r'env\.\w+\(\s*"(\w+)"', "server/dev/settings.py"),
        *find_names(r"process\.env\.(\w+)", "app.config.ts"),
    }

    assert find_names(r"# (\w+)=", ".env.example") == expected_names
