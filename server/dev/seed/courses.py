from datetime import time, timedelta

from codetrail.accounts.models import Academy
from codetrail.courses.models import Course, Track, Unit
from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.services.lessons import generate_lessons
from dev.seed.academy import HISTORY_DURATION
from dev.seed.curricula import CURRICULA

CLASS_DURATION_HOURS = 2
# Class name, track, teacher, weekdays as days from today, start as hours from the current hour.
CLASSES = [
    ("Python Beginner A", Track.PYTHON_INTRO, "Daniel Oh", [-2, 0], 0),
    ("Kids IT", Track.KIDS_IT, "Priya Nair", [-3, 0], -3),
    ("C++ Algorithms", Track.CPP_ALGO, "Marcus Webb", [-2, 0], 2),
    ("Python Advanced", Track.PYTHON_ADV, "Daniel Oh", [-1, 1], 0),
    ("Web Development", Track.WEB, "Priya Nair", [-1, 1], 1),
    ("Olympiad Prep", Track.OLYMPIAD, "Marcus Webb", [1], -2),
    ("Self-paced Lab A", Track.PYTHON_INTRO, "Daniel Oh", [-3, -1, 0], 2),
    ("Self-paced Lab B", Track.PYTHON_INTRO, "Priya Nair", [-2, 2, 3], -1),
]


def seed_courses(*, academy: Academy) -> None:
    for curriculum in CURRICULA:
        course = Course.objects.create(
            academy=academy, title=curriculum.title, track=curriculum.track
        )
        Unit.objects.bulk_create(
            Unit(
                academy=academy,
                course=course,
                seq=seq,
                title=title,
                material_url=curriculum.material_url,
            )
            for seq, title in enumerate(curriculum.unit_titles, start=1)
        )
    _seed_classes(academy=academy)


def _seed_classes(*, academy: Academy) -> None:
    now = academy.get_local_now()
    # The bounds keep every class within one day.
    current_hour = min(max(now.hour, 10), 19)
    for name, track, teacher_name, day_offsets, hour_offset in CLASSES:
        start_hour = current_hour + hour_offset
        course_class = CourseClass.objects.create(
            academy=academy,
            course=academy.courses.get(track=track),
            name=name,
            teacher=academy.users.get(display_name=teacher_name),
            weekdays=sorted((now + timedelta(days=offset)).isoweekday() for offset in day_offsets),
            start_time=time(start_hour),
            end_time=time(start_hour + CLASS_DURATION_HOURS),
            lessons_generated_until=(now - HISTORY_DURATION).date(),
        )
        generate_lessons(course_class=course_class)
