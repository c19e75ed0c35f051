from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import replace
from datetime import date
from uuid import UUID

from django.shortcuts import get_object_or_404

from codetrail.attendance.coverage import CheckIn, is_within_range
from codetrail.attendance.models import Attendance
from codetrail.scheduling.models import Lesson


def get_check_ins(
    *, student_ids: Iterable[UUID], lesson_date: date
) -> defaultdict[UUID, list[CheckIn]]:
    """Return the check-ins of one date by student id, in order of arrival."""
    rows = Attendance.objects.filter(student__in=student_ids, date=lesson_date)
    check_ins: defaultdict[UUID, list[CheckIn]] = defaultdict(list)
    for row in rows.select_related("lesson").defer("note").order_by("-arrived_at"):
        if row.arrived_at is None:
            continue
        check_in = CheckIn(
            lesson=row.lesson,
            status=row.status,
            arrived_at=row.arrived_at,
            left_at=row.left_at,
            is_kiosk_arrival=row.is_kiosk_arrival,
            is_kiosk_departure=row.is_kiosk_departure,
        )
        later_check_ins = check_ins[row.student_id]
        # The departure of a later check-in also ends an earlier one that is still open.
        if row.left_at is None and later_check_ins:
            later = later_check_ins[0]
            check_in = replace(
                check_in, left_at=later.left_at, is_kiosk_departure=later.is_kiosk_departure
            )
        later_check_ins.insert(0, check_in)
    return check_ins


def group_by_check_in_lesson(
    *, lesson_id: UUID, student_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    """Group `student_ids` by the id of the lesson that holds their check-in for `lesson_id`.

    The lessons are in time order, in which concurrent requests lock them. A student without a
    check-in is listed under `lesson_id`.
    """
    lesson = get_object_or_404(Lesson, id=lesson_id)
    check_ins = get_check_ins(student_ids=student_ids, lesson_date=lesson.date)
    groups: defaultdict[Lesson, list[UUID]] = defaultdict(list)
    for student_id in student_ids:
        groups[_find_check_in_lesson(check_ins[student_id], lesson)].append(student_id)
    sorted_lessons = sorted(groups, key=lambda lesson: (lesson.starts_at, lesson.id))
    return {lesson.id: groups[lesson] for lesson in sorted_lessons}


def _find_check_in_lesson(check_ins: list[CheckIn], lesson: Lesson) -> Lesson:
    if any(check_in.lesson == lesson for check_in in check_ins):
        return lesson
    lessons = [check_in.lesson for check_in in check_ins if is_within_range(check_in, lesson)]
    return lessons[-1] if lessons else lesson
