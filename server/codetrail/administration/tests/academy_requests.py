from codetrail.administration.tests.request_bodies import ACADEMY_SETTINGS


def put_settings(client, **values):
    version = client.get("/me").json()["academy"]["version"]
    return client.put("/academy", {**ACADEMY_SETTINGS, "base_version": version, **values})
