"""Identifies the app builds that may use the passkeys of PASSKEY_DOMAIN."""

from django.conf import settings
from webauthn.helpers import bytes_to_base64url


def list_allowed_origins() -> list[str]:
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(fingerprint)}"
        for fingerprint in settings.ANDROID_CERTIFICATE_FINGERPRINTS
    ]
    return [*settings.PASSKEY_WEB_ORIGINS, *android_origins]


def build_apple_association() -> dict[str, object]:
    team_id = settings.APPLE_TEAM_ID
    app_ids = [f"{team_id}.{settings.APPLICATION_ID}"] if team_id else []
    return {"webcredentials": {"apps": app_ids}}


def build_android_asset_links() -> list[dict[str, object]]:
    fingerprints = [value.hex(":").upper() for value in settings.ANDROID_CERTIFICATE_FINGERPRINTS]
    if not fingerprints:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.APPLICATION_ID,
                "sha256_cert_fingerprints": fingerprints,
            },
        }
    ]
