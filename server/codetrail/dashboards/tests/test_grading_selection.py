from datetime import date, time

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import ClosureFactory, CourseClassFactory, LessonFactory

LAST_WEDNESDAY = date(2026, 5, 27)


def get_selection(client, **query):
    sheet = client.get("/grading", query).json()["sheet"]
    return sheet["class_name"], sheet["date"]


def test_academy_without_classes_has_no_sheet(admin_client):
    assert admin_client.get("/grading").json() == {"classes": [], "sheet": None}


def test_current_lesson_is_selected(teacher_client, course_class, time_machine):
    LessonFactory(course_class=course_class, date=LAST_WEDNESDAY)
    LessonFactory(course_class=course_class)
    time_machine.move_to("2026-06-01T16:00:00+09:00", tick=False)

    assert get_selection(teacher_client) == ("Python Beginner A", "2026-06-01")


def test_last_lesson_is_selected_until_the_next_starts(teacher_client, course_class):
    LessonFactory(course_class=course_class, date=LAST_WEDNESDAY)
    LessonFactory(course_class=course_class)

    assert get_selection(teacher_client) == ("Python Beginner A", "2026-05-27")


def test_early_arrival_selects_todays_first_lesson(teacher_client, course_class):
    LessonFactory(course_class=course_class, date=LAST_WEDNESDAY)
    AttendanceFactory(lesson__course_class=course_class)

    assert get_selection(teacher_client) == ("Python Beginner A", "2026-06-01")


def test_cancelled_lesson_is_not_selected(teacher_client, course_class, academy):
    LessonFactory(course_class=course_class, date=date(2026, 5, 25))
    LessonFactory(course_class=course_class, date=LAST_WEDNESDAY)
    ClosureFactory(academy=academy, start_date=LAST_WEDNESDAY)

    assert get_selection(teacher_client) == ("Python Beginner A", "2026-05-25")


def test_colleagues_later_lesson_is_not_selected(teacher_client, course_class, course):
    LessonFactory(course_class=course_class, date=LAST_WEDNESDAY)
    LessonFactory(course_class=CourseClassFactory(course=course, start_time=time(14)))

    assert get_selection(teacher_client) == ("Python Beginner A", "2026-05-27")


def test_admin_without_classes_gets_the_academys_last_lesson(admin_client, course_class):
    LessonFactory(course_class=course_class, date=LAST_WEDNESDAY)

    assert get_selection(admin_client) == ("Python Beginner A", "2026-05-27")


def test_teacher_with_only_archived_classes_gets_the_academys_last_lesson(
    teacher_client, teacher, course
):
    archived_class = CourseClassFactory(course=course, teacher=teacher, archived=True)
    LessonFactory(course_class=archived_class, date=LAST_WEDNESDAY)
    LessonFactory(
        course_class=CourseClassFactory(course=course, name="Web"), date=date(2026, 5, 25)
    )

    assert get_selection(teacher_client) == ("Web", "2026-05-25")


def test_chosen_class_opens_on_its_last_lesson(teacher_client, course):
    other_class = CourseClassFactory(course=course, name="Python Beginner B")
    LessonFactory(course_class=other_class, date=LAST_WEDNESDAY)

    selection = get_selection(teacher_client, class_id=other_class.id)

    assert selection == ("Python Beginner B", "2026-05-27")


def test_first_lesson_is_selected_before_it_starts(teacher_client, course_class):
    LessonFactory(course_class=course_class)

    assert get_selection(teacher_client) == ("Python Beginner A", "2026-06-01")


def test_class_that_has_not_met_has_no_sheet(teacher_client, course_class):
    assert teacher_client.get("/grading").json()["sheet"] is None


def test_date_without_a_lesson_opens_on_request(teacher_client, course_class):
    assert get_selection(teacher_client, date="2026-05-31") == ("Python Beginner A", "2026-05-31")


def test_classes_that_meet_today_are_listed_first(teacher_client, course_class, course):
    LessonFactory(course_class=course_class, date=LAST_WEDNESDAY)
    LessonFactory(course_class=CourseClassFactory(course=course, name="Web"))

    classes = teacher_client.get("/grading").json()["classes"]

    assert [(item["name"], item["lesson_starts_at"]) for item in classes] == [
        ("Web", "2026-06-01T16:00:00+09:00"),
        ("Python Beginner A", "2026-05-27T16:00:00+09:00"),
    ]


def test_sheet_part_has_no_classes(teacher_client, course_class):
    LessonFactory(course_class=course_class)

    grading = teacher_client.get("/grading", {"part": "sheet"}).json()

    assert (grading["classes"], grading["sheet"]["class_name"]) == ([], "Python Beginner A")


def test_classes_part_has_no_sheet(teacher_client, course_class):
    LessonFactory(course_class=course_class)

    grading = teacher_client.get("/grading", {"part": "classes"}).json()

    assert (grading["classes"][0]["name"], grading["sheet"]) == ("Python Beginner A", None)


def test_future_date_is_refused(teacher_client, course_class):
    assert teacher_client.get("/grading", {"date": "2026-06-02"}).status_code == 422
