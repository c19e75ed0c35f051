from tests.upgrade.observations import post_json


def use_kiosk(scenario):
    """Turn a second device of the admin into a kiosk, at which Jun checks in."""
    body = scenario.request_code("admin")
    scenario.tokens["kiosk"] = scenario.send_request(None, "POST /auth/code/verify", **body)[
        "token"
    ]
    scenario.tokens["kiosk"] = scenario.send_request("kiosk", "POST /kiosks", name="Door")["token"]
    number = scenario.send_request("admin", "GET /students/{jun}")["student_number"]
    scenario.send_request("kiosk", "POST /kiosk/arrive", number=number)

    scenario.add_case("kiosks", "admin", "/kiosks")
    scenario.add_case("keypad", "kiosk", "/kiosk/keypad")
    scenario.add_case("kiosk_lookup", "kiosk", "/kiosk/lookup", post_json, body={"number": number})
