from datetime import timedelta

from codetrail.accounts.models import Academy
from codetrail.attendance.models import AbsenceReport, AttendanceStatus
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import BookingKind, Lesson
from codetrail.students.models import Student


def seed_bookings(*, academy: Academy) -> None:
    students = {student.name: student for student in academy.students.all()}
    beginner_lessons = _list_future_lessons(academy, "Python Beginner A")
    advanced_lessons = _list_future_lessons(academy, "Python Advanced")
    mina = students["Mina Park"]

    _report_absence(
        students["Leo Kim"], beginner_lessons[:1], "Dentist. Could he come on another day?"
    )
    _report_absence(students["Dylan Han"], _list_absences(students["Dylan Han"]), "He had the flu.")
    _report_absence(mina, beginner_lessons[1:2], "School concert")
    _book_lesson(mina, BookingKind.MOVED, advanced_lessons[2], beginner_lessons[1])
    _book_lesson(students["Ava Chen"], BookingKind.EXTRA, advanced_lessons[0], None)
    sofia = students["Sofia Jang"]
    _book_lesson(sofia, BookingKind.MAKEUP, advanced_lessons[1], _list_excused_lessons(sofia)[-1])
    mina.makeup_waivers.create(lesson=_list_excused_lessons(mina)[-2])


def _list_excused_lessons(student: Student) -> list[Lesson]:
    rows = student.attendances.filter(status=AttendanceStatus.EXCUSED).order_by("lesson__date")
    return [row.lesson for row in rows]


def _list_future_lessons(academy: Academy, class_name: str) -> list[Lesson]:
    lessons = academy.lessons.filter(
        ~IS_LESSON_CANCELLED, course_class__name=class_name, date__gt=academy.get_local_date()
    )
    return list(lessons.order_by("date"))


def _list_absences(student: Student) -> list[Lesson]:
    start_date = student.academy.get_local_date() - timedelta(weeks=1)
    rows = student.attendances.filter(status=AttendanceStatus.ABSENT, lesson__date__gte=start_date)
    return [row.lesson for row in rows]


def _report_absence(student: Student, lessons: list[Lesson], reason: str) -> None:
    parent = student.guardian_links.earliest("created_at").parent
    for lesson in lessons:
        AbsenceReport.objects.create(parent=parent, student=student, lesson=lesson, reason=reason)


def _book_lesson(
    student: Student, kind: BookingKind, lesson: Lesson, original_lesson: Lesson | None
) -> None:
    course = student.enrollments.filter_unfinished(lesson.date).earliest("started_at").course
    student.bookings.create(
        kind=kind, lesson=lesson, original_lesson=original_lesson, course=course
    )
