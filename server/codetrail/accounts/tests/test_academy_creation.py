from codetrail.accounts.models import Academy

ACADEMY_INPUT = {"name": "Oak Academy", "timezone": "Europe/Berlin", "admin_name": "Helen Cho"}


def test_creator_becomes_the_admin(new_user_client):
    new_user_client.post("/academies", ACADEMY_INPUT)

    account = new_user_client.get("/me").json()

    assert (account["role"], account["academy"]["name"]) == ("admin", "Oak Academy")


def test_default_grace_period_is_ten_minutes(new_user_client):
    assert new_user_client.post("/academies", ACADEMY_INPUT).json()["late_grace_min"] == 10


def test_phone_number_is_saved(new_user_client):
    response = new_user_client.post("/academies", {**ACADEMY_INPUT, "phone_number": "030 5550134"})

    assert response.json()["phone_number"] == "030 5550134"


def test_retry_creates_no_second_academy(new_user_client):
    new_user_client.post("/academies", ACADEMY_INPUT)

    response = new_user_client.post("/academies", ACADEMY_INPUT)

    assert response.json()["id"] == str(Academy.objects.get().id)


def test_unknown_timezone_is_refused(new_user_client):
    response = new_user_client.post("/academies", {**ACADEMY_INPUT, "timezone": "Mars/Olympus"})

    assert response.json()["fields"] == {"timezone": "Choose a time zone from the list."}


def test_member_cannot_create_another_academy(parent_client):
    assert parent_client.post("/academies", ACADEMY_INPUT).json()["code"] == "already_member"


def test_closed_academy_creation_is_refused(new_user_client, settings):
    settings.ALLOW_ACADEMY_CREATION = False
    body = {"name": "Oak Academy", "timezone": "UTC", "admin_name": "Helen Cho"}

    assert new_user_client.post("/academies", body).json()["code"] == "academy_creation_closed"


def test_account_reports_closed_academy_creation(new_user_client, settings):
    settings.ALLOW_ACADEMY_CREATION = False

    assert new_user_client.get("/me").json()["is_academy_creation_open"] is False
