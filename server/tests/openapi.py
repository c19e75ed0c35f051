import schemathesis
from django.conf import settings

# The test clients send their own Authorization header.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
API_SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=CONFIG)


def get_operation(route):
    method, path = route.split()
    return API_SCHEMA[path][method]
