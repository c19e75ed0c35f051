import re

import pytest


@pytest.mark.parametrize("path", ["/privacy", "/account-deletion"])
def test_page_names_the_operator(anonymous_client, settings, path):
    settings.OPERATOR_NAME = "Oak & Sons"

    assert "Oak &amp; Sons" in anonymous_client.get(path).text


@pytest.mark.parametrize("path", ["/privacy", "/account-deletion"])
def test_page_links_to_the_contact_address(anonymous_client, settings, path):
    settings.OPERATOR_EMAIL = "privacy@oak.example"

    assert "mailto:privacy@oak.example" in anonymous_client.get(path).text


def test_page_follows_the_browser_language(anonymous_client):
    page = anonymous_client.get("/privacy", headers={"Accept-Language": "ko-KR,ko;q=0.9"}).text

    assert '<html lang="ko">' in page
    assert "<h1>개인정보 처리방침</h1>" in page


@pytest.mark.parametrize(("language", "expected_languages"), [("en", ["ko"]), ("ko", ["en"])])
def test_page_links_to_the_other_languages(anonymous_client, language, expected_languages):
    page = anonymous_client.get("/privacy", {"lang": language}).text

    assert re.findall(r'href="\?lang=(\w+)"', page) == expected_languages


@pytest.mark.parametrize(
    ("path", "expected_link"),
    [("/privacy", "account-deletion?lang=ko"), ("/account-deletion", "privacy?lang=ko")],
)
def test_link_between_the_pages_keeps_the_language(anonymous_client, path, expected_link):
    assert f'href="{expected_link}"' in anonymous_client.get(path, {"lang": "ko"}).text
