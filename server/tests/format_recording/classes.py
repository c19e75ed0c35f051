from tests.format_recording.scenario import generate_id


def create_courses(scenario):
    scenario.create_record(
        "python", "admin", "POST /courses", title="Python", track="python_intro", ordered=True
    )
    scenario.create_record("web", "admin", "POST /courses", title="Web", track="web", ordered=False)
    for key, material_url in [
        ("variables", None),
        ("turtle", None),
        ("loops", "https://example.com/loops"),
    ]:
        scenario.ids[key] = generate_id()
        unit = {"id": scenario.ids[key], "title": key.title(), "material_url": material_url}
        scenario.send_request("admin", "POST /courses/{python}/units", units=[unit])
    scenario.add_case("courses", "admin", "/courses")
    scenario.add_case("units", "admin", "/courses/{python}")


def create_classes(scenario):
    for key, name, course, teacher, weekday, students in [
        ("monday_class", "Python A", "python", "teacher", 1, ["mina", "jun", "sora", "leo"]),
        ("friday_class", "Web B", "web", "deleted_teacher", 5, ["mina"]),
    ]:
        scenario.create_record(
            key,
            "admin",
            "POST /classes",
            name=name,
            course_id=scenario.ids[course],
            teacher_id=scenario.ids[teacher],
            weekdays=[weekday],
            start_time="16:00",
            end_time="18:00",
        )
        scenario.send_request(
            "admin",
            f"POST /classes/{scenario.ids[key]}/enrollments",
            student_ids=[scenario.ids[student] for student in students],
        )
    scenario.add_case("classes", "admin", "/classes")
    scenario.add_case("class_enrollments", "admin", "/classes/{monday_class}")
    scenario.add_case("upcoming_lessons", "mother", "/coming-up")


def archive_records(scenario):
    [enrollment] = scenario.send_request("admin", "GET /students/{sora}")["enrollments"]
    scenario.send_request("admin", f"POST /enrollments/{enrollment['id']}/end")
    [enrollment] = scenario.send_request("admin", "GET /students/{leo}")["enrollments"]
    route = f"POST /enrollments/{enrollment['id']}/end"
    scenario.send_request("admin", route, last_date="2026-06-30")
    scenario.send_request("admin", "PUT /students/{leo}/archive")
    scenario.send_request("admin", "PUT /units/{turtle}/archive")
    scenario.send_request("admin", "PUT /classes/{friday_class}/archive")
    scenario.send_request("admin", "PUT /courses/{web}/archive")
    scenario.add_case("class_archived", "admin", "/classes/{friday_class}")
    scenario.add_case("student_archived", "admin", "/students/{leo}")
    scenario.add_case(
        "students_who_left", "admin", "/admin/month/students?month=2026-05&group=left"
    )
    scenario.add_case("student_with_ended_enrollment", "admin", "/students/{sora}")
