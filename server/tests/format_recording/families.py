from tests.upgrade.observations import get_workbook, post_form, post_json


def create_students(scenario):
    paper_consent = {"guardian_name": "Paul Kim", "signed_on": "2026-05-01"}
    for key, name, birth_date, school_level, options in [
        ("mina", "박민아", "2016-03-14", "elementary", {}),
        ("jun", "Jun Kim", "2015-11-02", "elementary", {"paper_consent": paper_consent}),
        ("sora", "Sora Lim", "2011-01-30", "middle", {}),
        ("leo", "Léo Shin", "2011-07-21", "middle", {}),
        ("yuna", "Yuna Seo", "2017-02-08", "elementary", {}),
        ("hana", "Hana Seo", "2017-02-08", "elementary", {}),
        ("deleted_student", "Ben Yoon", "2017-05-05", "elementary", {}),
    ]:
        scenario.create_record(
            key,
            "admin",
            "POST /students",
            name=name,
            birth_date=birth_date,
            school_level=school_level,
            **options,
        )
    scenario.add_case("students", "teacher", "/students")
    scenario.add_case("students_of_other_academy", "other_admin", "/students")
    scenario.add_case("student_with_guardians", "admin", "/students/{mina}")
    scenario.add_case("student_with_paper_consent", "admin", "/students/{jun}")
    scenario.add_case("child_export", "mother", "/students/{mina}/export", get_workbook)


def create_guardians(scenario):
    for user, student, relation, name in [
        ("mother", "mina", "Mother", "Grace Park"),
        ("father", "mina", "Father", "Sam Park"),
        ("unlinked_parent", "mina", "Aunt", "Uma Park"),
        ("withdrawn_parent", "sora", "Mother", "Wendy Lim"),
        ("leaving_parent", "deleted_student", "Father", "Luke Yoon"),
    ]:
        link_guardian(scenario, user, student, relation)
        give_consent(scenario, user, student, name)
    link_guardian(scenario, "pending_parent", "jun", "Father")
    scenario.send_request("mother", "PUT /me/push-device", token="ios-token", platform="ios")
    scenario.send_request("teacher", "PUT /me/push-device", token="fcm-token", platform="android")
    scenario.send_request(
        "mother", "POST /me/notification-preferences", type="departure", enabled=False
    )
    scenario.add_case("notification_preferences", "mother", "/me/notification-preferences")


def end_consents(scenario):
    scenario.send_request("withdrawn_parent", "DELETE /students/{sora}/consent")
    guardians = scenario.send_request("admin", "GET /students/{mina}")["guardians"]
    [aunt] = [guardian for guardian in guardians if guardian["relation"] == "Aunt"]
    scenario.send_request("admin", f"DELETE /guardian-links/{aunt['guardian_link_id']}")


def invite_guardians(scenario):
    send_invitation(scenario, "sent_invitation@example.com")
    _import_roster(scenario)
    scenario.add_case("guardian_invitations", "admin", "/guardian-invitations")
    body = {"code": _create_invite_code(scenario, "jun"), "relation": "Aunt"}
    scenario.add_case("invite_code", "mother", "/invite-codes/redeem", post_json, body=body)


def send_invitation(scenario, email):
    scenario.send_request("admin", "POST /students/{jun}/guardian-invitations", email=email)


def request_deletions(scenario):
    for key, user, student_id in [
        ("completed_request", "leaving_parent", scenario.ids["deleted_student"]),
        ("pending_request", "leaving_parent", None),
        ("rejected_request", "father", scenario.ids["mina"]),
    ]:
        request = scenario.send_request(
            user, "POST /me/deletion-requests", confirmation="DELETE", student_id=student_id
        )
        scenario.ids[key] = request["id"]
    scenario.send_request(
        "admin", "POST /deletion-requests/{completed_request}/complete", confirmation="Ben Yoon"
    )
    scenario.add_case("deletion_requests", "admin", "/deletion-requests")
    scenario.add_case("deletion_requests_of_parent", "father", "/me/deletion-requests")
    scenario.add_case("admin_overview", "admin", "/admin/overview")


def link_guardian(scenario, user, student, relation):
    scenario.sign_in(user)
    code = _create_invite_code(scenario, student)
    scenario.send_request(user, "POST /invite-codes/redeem", code=code, relation=relation)
    scenario.add_case(f"account_of_{user}", user, "/me")


def give_consent(scenario, user, student, guardian_name):
    route = f"POST /students/{scenario.ids[student]}/consent"
    scenario.send_request(user, route, guardian_name=guardian_name, text_version=1)


def _import_roster(scenario):
    headings = "Name,Birth date,Level,Guardian e-mail"
    roster = f"{headings}\nAda Moon,2016-08-09,elementary,ada@example.com"
    scenario.create_record(
        "roster_import", "admin", "POST /roster/import", request_format="multipart", text=roster
    )
    body = {"id": scenario.ids["roster_import"], "text": roster}
    scenario.add_case("roster_import_retry", "admin", "/roster/import", post_form, body=body)
    body = {"text": f"{headings}\n박민아,2016-03-14,elementary,unlinked_parent@example.com"}
    scenario.add_case("removed_guardian", "admin", "/roster/preview", post_form, body=body)


def _create_invite_code(scenario, student):
    route = f"POST /students/{scenario.ids[student]}/invite-codes"
    return scenario.create_record("invite_code", "admin", route)["code"]
