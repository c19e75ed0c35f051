from uuid import uuid4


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
