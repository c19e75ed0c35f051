from django.conf import settings

from codetrail.core.app_version import APP_VERSION_HEADER

# Sent by every client of the tests and benchmarks that acts as the app.
APP_HEADERS = {APP_VERSION_HEADER: settings.MIN_APP_VERSION}
