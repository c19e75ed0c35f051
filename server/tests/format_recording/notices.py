from django.core.files.base import ContentFile

from tests.upgrade.observations import get_linked_file


def post_notices(scenario):
    for key, name, content in [
        ("worksheet", "Loops.pdf", b"%PDF-1.4\nLoops worksheet\n"),
        ("source_file", "loops.py", b"print('Hello')\n"),
        ("unattached_upload", "Draft.txt", b"Draft\n"),
    ]:
        scenario.create_record(
            key,
            "admin",
            "POST /attachments",
            request_format="multipart",
            name=name,
            file=ContentFile(content, name=name),
        )
    # The order differs from that of the uploads.
    attachment_ids = [scenario.ids["source_file"], scenario.ids["worksheet"]]
    post_notice(scenario, "material", type="material", title="Loops", attachment_ids=attachment_ids)
    post_notice(scenario, "general", type="general", title="Parking", class_id=None)
    post_notice(
        scenario, "term", type="term", title="Summer term", class_id=None, event_date="2026-07-06"
    )
    post_notice(
        scenario,
        "closure",
        type="closure",
        title="Holiday",
        class_id=None,
        event_date="2026-06-14",
        end_date="2026-06-22",
    )
    post_notice(
        scenario,
        "special",
        type="special",
        title="Game jam",
        event_date="2026-06-06",
        start_time="13:00",
        end_time="16:00",
    )
    _call_off_lesson(scenario)
    scenario.send_request("mother", "POST /inbox/notices/{material}/read")
    alerts = scenario.send_request("mother", "GET /inbox?type=alert")["results"]
    scenario.send_request("mother", f"POST /inbox/alerts/{alerts[-1]['id']}/read")

    scenario.add_case("notices", "admin", "/notices")
    scenario.add_case("notice_receipts", "admin", "/notices/{material}/readership")
    scenario.add_case("inbox", "mother", "/inbox")
    scenario.add_case("attachment_pdf", "mother", "/attachments/{worksheet}/link", get_linked_file)
    scenario.add_case(
        "attachment_download", "teacher", "/attachments/{source_file}/link", get_linked_file
    )


def post_notice(scenario, key, **values):
    defaults = {"body": "Ask us if you have questions.", "class_id": scenario.ids["monday_class"]}
    scenario.create_record(key, "admin", "POST /notices", **(defaults | values))


def _call_off_lesson(scenario):
    values = {"type": "special", "title": "Robot day", "event_date": "2026-06-07"}
    post_notice(scenario, "called_off", start_time="10:00", end_time="12:00", **values)
    notice = scenario.send_request("admin", "GET /notices/{called_off}")
    scenario.send_request(
        "admin",
        "PUT /notices/{called_off}",
        base_version=notice["version"],
        body="The robots have not arrived.",
        class_id=scenario.ids["monday_class"],
        **values,
    )
    scenario.add_case("notice_called_off", "mother", "/notices/{called_off}")
