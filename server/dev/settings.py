"""Development settings: the production settings with public secrets, plain HTTP and fakes."""

import base64
import os
from pathlib import Path

import environ
from corsheaders.defaults import default_headers

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgres:///codetrail",
    "REDIS_URL": "redis://127.0.0.1:6379",
    # `check --deploy` reports a key with this prefix.
    "SECRET_KEY": "django-insecure-public-secret-key-for-development-only",
    "FIELD_ENCRYPTION_KEYS": base64.b64encode(b"development-field-encryption-key").decode(),
    "MEDIA_ROOT": str(Path(__file__).resolve().parents[1] / "media"),
    "ALLOWED_HOSTS": "*",
    "OPERATOR_NAME": "Example Learning Ltd.",
    "OPERATOR_EMAIL": "privacy@example.com",
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "PASSKEY_DOMAIN": "localhost",
    "DEFAULT_FROM_EMAIL": "Codetrail <no-reply@example.com>",
}

environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")
for variable_name, default_value in DEFAULT_ENVIRONMENT.items():
    os.environ.setdefault(variable_name, default_value)

from config.settings import *

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"
SECURE_SSL_REDIRECT = False
# The browser preview runs on another port of this machine.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "app-version"]
# Expo serves the preview on 8081, or on 8082 if that is in use.
preview_ports = [8081, 8082, env.int("E2E_PORT", default=8100) + 1]
PASSKEY_WEB_ORIGINS = [
    *PASSKEY_WEB_ORIGINS,
    *(f"http://localhost:{port}" for port in preview_ports),
]

EMAIL_BACKEND = "dev.fake_email_backend.FakeEmailBackend"
PUSH_GATEWAY = "dev.fake_push_gateway.FakePushGateway"
# Holds the messages of both fakes, which the web process and the worker share.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": f"{REDIS_KEY_PREFIX}cache",
        "OPTIONS": REDIS_TIMEOUT_OPTIONS,
    }
}
