def test_apple_association_names_the_app(client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.app.codetrail.mobile"]}}


def test_apple_association_is_empty_without_a_team_id(client, settings):
    settings.APPLE_TEAM_ID = ""

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": []}}


def test_asset_links_name_the_package_and_its_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [bytes.fromhex("fbff00")]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.codetrail.mobile",
        "sha256_cert_fingerprints": ["FB:FF:00"],
    }
