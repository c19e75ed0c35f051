import pytest


@pytest.mark.parametrize("path", ["/privacy", "/account-deletion"])
def test_page_names_the_operator(anonymous_client, settings, path):
    settings.OPERATOR_NAME = "Oak & Sons"

    assert "Oak &amp; Sons" in anonymous_client.get(path).text


@pytest.mark.parametrize("path", ["/privacy", "/account-deletion"])
def test_page_links_to_the_contact_address(anonymous_client, settings, path):
    settings.OPERATOR_EMAIL = "privacy@oak.example"

    assert "mailto:privacy@oak.example" in anonymous_client.get(path).text
