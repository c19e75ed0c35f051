from uuid import uuid4

ACADEMY_SETTINGS = {
    "name": "Maple Coding Academy",
    "timezone": "Asia/Seoul",
    "late_grace_min": 10,
    "phone_number": "02-555-0134",
}


def build_course_body(**overrides):
    return {"id": uuid4(), "title": "Web Basics", "track": "web", "ordered": True, **overrides}


def build_unit_body(**overrides):
    return {"id": uuid4(), "title": "Loops", "material_url": None, **overrides}


def build_class_body(course, teacher, **overrides):
    return {
        "id": uuid4(),
        "name": "Python Beginner B",
        "course_id": course.id,
        "teacher_id": teacher.id,
        "weekdays": [1, 3],
        "start_time": "16:00",
        "end_time": "18:00",
        **overrides,
    }
