"""Ended lessons whose grading sheet still includes a student who has no entry."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.attendance.models import Attendance
from codetrail.attendance.selectors.counted_rows import IS_ATTENDED
from codetrail.core.months import get_month_end
from codetrail.core.pagination import Page, PageRequest, paginate_list
from codetrail.learning.models import GradeEntry, GradeExclusion
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Lesson
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.consents import get_consent_missing_ids


@dataclass(frozen=True)
class UngradedLesson:
    lesson: Lesson
    ungraded_student_count: int

    @property
    def teacher(self) -> User | None:
        return self.lesson.course_class.teacher


@dataclass(frozen=True)
class TeacherBacklog:
    # None for the classes whose teacher's account was deleted.
    teacher: User | None
    lesson_count: int


@dataclass(frozen=True)
class GradingBacklog:
    lesson_count: int
    # The teacher with the most lessons is first.
    teachers: list[TeacherBacklog]


@dataclass(frozen=True)
class UngradedLessonPage(Page[UngradedLesson]):
    backlog: GradingBacklog


def get_grading_backlog(*, academy: Academy, month: date) -> GradingBacklog:
    return _build_backlog(_list_ungraded_lessons(academy, month))


def get_ungraded_lesson_page(
    *,
    academy: Academy,
    month: date,
    page_request: PageRequest,
    teacher: User | None = None,
    has_no_teacher: bool = False,
) -> UngradedLessonPage:
    lessons = _list_ungraded_lessons(academy, month)
    backlog = _build_backlog(lessons)
    if teacher or has_no_teacher:
        lessons = [lesson for lesson in lessons if lesson.teacher == teacher]
    page = paginate_list(lessons, page_request=page_request)
    return UngradedLessonPage(page.results, page.next_cursor, backlog)


def _list_ungraded_lessons(academy: Academy, month: date) -> list[UngradedLesson]:
    """Return the oldest lesson first. A student who was left out of the sheet needs no entry."""
    # Each table gets the range, so that PostgreSQL reads one month of it.
    dates = (month, get_month_end(month))
    is_same_sheet_row = Q(
        student=OuterRef("student"),
        course_class=OuterRef("lesson__course_class"),
        date=OuterRef("date"),
        date__range=dates,
    )
    ungraded_rows = Attendance.objects.filter(
        IS_ATTENDED,
        ~Exists(GradeEntry.objects.filter(is_same_sheet_row)),
        ~Exists(GradeExclusion.objects.filter(is_same_sheet_row)),
        date__range=dates,
        lesson__academy=academy,
        lesson__date__range=dates,
        lesson__ends_at__lte=timezone.now(),
    ).exclude(student__in=_get_ungradable_student_ids(academy))
    counts = dict(ungraded_rows.values_list("lesson").annotate(count=Count("*")))
    lessons = Lesson.objects.filter(~IS_LESSON_CANCELLED, id__in=counts).prefetch_related(
        "course_class__teacher"
    )
    return [
        UngradedLesson(lesson, counts[lesson.id])
        for lesson in lessons.order_by("starts_at", "course_class__name", "id")
    ]


def _get_ungradable_student_ids(academy: Academy) -> set[UUID]:
    """Return the students who are archived, have no course, or lack the consent that they need."""
    today = academy.get_local_date()
    unlisted_students = academy.students.filter(Q(archived=True) | Q(enrollments=None))
    flagged_students = academy.students.filter(id__in=get_consent_missing_ids(academy=academy))
    return set(unlisted_students.values_list("id", flat=True)) | {
        student.id
        for student in flagged_students.annotate_active_consent()
        if not is_recording_allowed(student=student, today=today)
    }


def _build_backlog(lessons: list[UngradedLesson]) -> GradingBacklog:
    counts = Counter(lesson.teacher for lesson in lessons)
    teachers = [TeacherBacklog(teacher, count) for teacher, count in counts.items()]
    return GradingBacklog(len(lessons), sorted(teachers, key=_get_sort_key))


def _get_sort_key(backlog: TeacherBacklog) -> tuple[int, str]:
    name = backlog.teacher.display_name if backlog.teacher else ""
    return -backlog.lesson_count, build_sort_key(name)
