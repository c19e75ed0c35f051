def create_contacts(scenario):
    contact = {"name": "이순자", "relation": "Grandmother"}
    version = scenario.create_record(
        "contact", "admin", "POST /students/{mina}/contacts", phone_number="0212345678", **contact
    )["version"]
    scenario.send_request(
        "teacher",
        "PUT /contacts/{contact}",
        phone_number="02-555-0134 ext. 12",
        base_version=version,
        **contact,
    )
    scenario.send_request("mother", "PUT /me/phone-number", phone_number="010-1234-5678")
    scenario.send_request(
        "teacher",
        "PUT /students/{mina}/care-note",
        text="Peanut allergy.",
        base_version=scenario.send_request("admin", "GET /students/{mina}")["care_note"]["version"],
    )
    scenario.add_case("student_with_contacts", "teacher", "/students/{mina}")
