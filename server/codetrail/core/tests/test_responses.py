from django.test import Client

PUBLIC_PATH = "/auth/code/request"


def test_health_needs_no_database():
    assert Client().get("/health").status_code == 200


def test_responses_forbid_caching(parent_client):
    assert parent_client.get("/me").headers["Cache-Control"] == "no-store"


def test_unknown_route_has_the_error_body(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json() == {
        "code": "not_found",
        "message": "This is no longer available.",
        "fields": {},
    }


def test_malformed_json_is_refused(anonymous_client):
    response = anonymous_client.post(PUBLIC_PATH, "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_deeply_nested_json_is_refused(anonymous_client):
    response = anonymous_client.post(PUBLIC_PATH, "[" * 100_000, content_type="application/json")

    assert response.status_code == 400


def test_body_over_two_megabytes_is_refused(anonymous_client):
    response = anonymous_client.post(PUBLIC_PATH, {"email": "a" * 2 * 1024 * 1024})

    assert response.status_code == 413
    assert "2 MB" in response.json()["message"]
