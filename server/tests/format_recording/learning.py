def publish_grades(scenario):
    problems = [
        {"title": "Swap", "attempts": 3, "correct": 1},
        {"title": "Sum", "attempts": 2, "correct": 0},
    ]
    feedback = {
        "comment": "Found the bug alone.",
        "attitude": 5,
        "strengths": "Debugging",
        "improvements": "Naming",
    }
    _publish_entry(
        scenario,
        "teacher",
        "2026-05-04",
        minutes=90,
        xp=120,
        feedback=feedback,
        homework="Finish the maze.",
        units=[
            {
                "unit_id": scenario.ids["variables"],
                "status": "completed",
                "score": 92,
                "problems": problems,
            },
            {"unit_id": scenario.ids["turtle"], "status": "in_progress", "score": 55},
        ],
    )
    scenario.send_request("mother", "POST /students/{mina}/feedback/read")
    [published] = scenario.send_request("mother", "GET /students/{mina}/feedback")["results"]
    scenario.send_request("mother", f"POST /feedback/{published['id']}/thanks")
    _publish_entry(
        scenario,
        "deleted_teacher",
        "2026-05-16",
        minutes=45,
        feedback={"comment": "Started loops."},
        units=[
            {
                "unit_id": scenario.ids["loops"],
                "status": "in_progress",
                "is_status_class_wide": True,
            }
        ],
    )
    grading = scenario.send_request(
        "teacher", "GET /grading?class_id={monday_class}&date=2026-05-04"
    )
    scenario.create_record(
        "publish",
        "teacher",
        "POST /classes/{monday_class}/grades",
        date="2026-05-04",
        entries=[{"student_id": scenario.ids["jun"]}],
        shared={
            "base_version": grading["sheet"]["shared_version"],
            "minutes": 90,
            "problems": [{"unit_id": scenario.ids["loops"], "title": "Sum"}],
        },
    )
    _complete_course(scenario)

    scenario.add_case("grade_entries", "teacher", "/grade-entries")
    scenario.add_case(
        "grading_sheet", "teacher", "/grading?class_id={monday_class}&date=2026-05-04"
    )
    scenario.add_case("feedback", "mother", "/students/{mina}/feedback")
    scenario.add_case("results", "mother", "/students/{mina}/results")
    scenario.add_case("unit_results", "mother", "/students/{mina}/units/{variables}")
    scenario.add_case("solved_problems", "mother", "/students/{mina}/courses/{python}/problems")
    scenario.add_case("monthly_report", "mother", "/students/{mina}/monthly-report?month=2026-05")
    scenario.add_case("course_progress", "mother", "/students/{mina}/courses/{python}/progress")
    scenario.add_case("certificate", "teacher", "/students/{jun}/courses/{python}/progress")
    scenario.add_case("home", "mother", "/students/{mina}/home")


def publish_shared_grades(scenario):
    """Publish entries that follow "For everyone", with calculated XP and finished homework."""
    _publish_lab_entry(scenario, "yuna", "2026-05-20", "variables", homework="Draw a star.")
    _publish_lab_entry(scenario, "hana", "2026-05-21", "sprites", homework="Animate the cat.")
    sheet = scenario.send_request("teacher", "GET /grading?class_id={lab}&date=2026-05-26")["sheet"]
    [hana] = [student for student in sheet["students"] if student["id"] == scenario.ids["hana"]]
    _publish_lab_entry(
        scenario,
        "hana",
        "2026-05-26",
        "sprites",
        homework="Add a sound.",
        done_homework_ids=[hana["previous_homework"][0]["id"]],
    )
    scenario.add_case("shared_grades", "teacher", "/grading?class_id={lab}&date=2026-05-26")
    scenario.add_case("feedback_with_homework", "twins_parent", "/students/{hana}/feedback")


def _publish_lab_entry(scenario, student, date, unit, *, homework, **values):
    grading = scenario.send_request(
        "teacher", "GET /grading", class_id=scenario.ids["lab"], date=date
    )
    feedback = {"comment": "Worked with focus.", "attitude": 4}
    entry = {
        "student_id": scenario.ids[student],
        "minutes": 90,
        "feedback": feedback,
        "homework": homework,
        "units": [{"unit_id": scenario.ids[unit]}],
        "shared_fields": ["minutes", "comment", "attitude", "homework"],
        **values,
    }
    shared = {
        "base_version": grading["sheet"]["shared_version"],
        "unit_id": scenario.ids[unit],
        "minutes": 90,
        "homework": homework,
        **feedback,
    }
    scenario.create_record(
        "publish",
        "teacher",
        "POST /classes/{lab}/grades",
        date=date,
        entries=[entry],
        shared=shared,
    )


def _complete_course(scenario):
    unit_ids = [scenario.ids[key] for key in ["variables", "turtle", "loops"]]
    entry = {
        "student_id": scenario.ids["jun"],
        "units": [{"unit_id": unit_id, "status": "completed"} for unit_id in unit_ids],
    }
    scenario.create_record(
        "publish",
        "teacher",
        "POST /classes/{monday_class}/grades",
        date="2026-05-11",
        entries=[entry],
    )


def _publish_entry(scenario, user, date, **values):
    entry = {"student_id": scenario.ids["mina"], **values}
    scenario.create_record(
        "publish", user, "POST /classes/{monday_class}/grades", date=date, entries=[entry]
    )
