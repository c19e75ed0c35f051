def book_meetings(scenario):
    """Leave a slot in each status, and a declined request."""
    student_id = scenario.ids["mina"]
    scenario.send_request(
        "teacher",
        "POST /meeting-slots",
        teacher_id=scenario.ids["teacher"],
        date="2026-06-04",
        start_time="18:00",
        end_time="19:40",
        duration_min=20,
    )
    slots = scenario.send_request("teacher", "GET /meeting-slots?filter=open")["results"]
    for index, user, action in [
        (0, "mother", "request"),
        (0, "teacher", "cancel"),
        (3, "mother", "request"),
        (3, "teacher", "confirm"),
        (3, "teacher", "cancel"),
        (1, "mother", "request"),
        (1, "teacher", "confirm"),
    ]:
        route = f"POST /meeting-slots/{slots[index]['id']}/{action}"
        scenario.send_request(user, route, student_id=student_id)
    route = f"POST /meeting-slots/{slots[2]['id']}/request"
    scenario.send_request("father", route, student_id=student_id, note="About homework")

    scenario.add_case("meetings_of_teacher", "teacher", "/meeting-slots")
    scenario.add_case("meetings_of_parent", "mother", "/students/{mina}/meetings")
    scenario.add_case("meeting_slots", "teacher", "/meeting-slots?filter=open")
    scenario.add_case("meeting_alerts", "mother", "/students/{mina}/meeting-alerts")
