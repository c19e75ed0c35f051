def test_name_is_saved_with_single_spaces(parent_client):
    parent_client.put("/me/display-name", {"display_name": " Grace  Kim "})

    assert parent_client.get("/me").json()["display_name"] == "Grace Kim"


def test_blank_name_is_refused(parent_client):
    response = parent_client.put("/me/display-name", {"display_name": " "})

    assert list(response.json()["fields"]) == ["display_name"]
