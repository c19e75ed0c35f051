"""Compares what guardians see with what staff see."""


def check_today_matches_coming_up(driver, announced_lessons):
    today = driver.fetch_json("/today")
    staff_rows = {
        (student["name"], lesson["id"], student["status"] == "excused")
        for lesson in today["lessons"]
        if lesson["phase"] != "ended" and not lesson["is_cancelled"]
        for student in lesson["students"]
    }
    assert staff_rows == {
        (lesson["student_name"], lesson["lesson_id"], lesson["status"] == "excused")
        for lesson in announced_lessons
        if lesson["starts_at"].date().isoformat() == today["date"] and lesson["status"] != "closed"
    }


def check_grading_matches_today(driver, student_name):
    today = driver.fetch_json("/today")
    for lesson in today["lessons"]:
        if lesson["is_cancelled"]:
            continue
        query = {"class_id": driver.class_ids[lesson["class_name"]], "date": today["date"]}
        sheet = driver.fetch_json("/grading", query)["sheet"]
        sheet_names = [student["name"] for student in sheet["students"] if student["is_on_roster"]]
        today_names = [student["name"] for student in lesson["students"]]
        assert sheet_names.count(student_name) == today_names.count(student_name)


def check_month_matches_history(driver, student_name, month):
    path = f"/students/{driver.students[student_name].id}/attendance"
    client = driver.get_guardian_client(student_name)
    guardian_month = driver.fetch_json(path, {"month": month}, client=client)
    staff_month = driver.fetch_json(f"{path}/history", {"month": month})
    staff_days = [entry["day"] for entry in staff_month["entries"]]
    assert guardian_month["summary"] == staff_month["summary"]
    assert _get_statuses(guardian_month["days"]) == _get_statuses(staff_days)


def check_home_matches_profile(driver, student_name):
    path = f"/students/{driver.students[student_name].id}"
    home = driver.fetch_json(f"{path}/home", client=driver.get_guardian_client(student_name))
    enrollments = driver.fetch_json(path)["enrollments"]
    guardian_slots = [(item["title"], slot) for item in home["courses"] for slot in item["slots"]]
    staff_slots = [(item["course_title"], slot) for item in enrollments for slot in item["slots"]]
    assert sorted(guardian_slots, key=str) == sorted(staff_slots, key=str)


def _get_statuses(days):
    return {day["lesson_id"]: day["status"] for day in days if day["status"]}
