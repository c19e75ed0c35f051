"""Compares one student's timetable before and after a write."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from codetrail.timetable.changes import LessonKey, PlannedLesson, Timetable
from codetrail.timetable.date_series import build_counted_series, build_weekly_series, list_gaps
from codetrail.timetable.effects import (
    EffectKind,
    LessonDetail,
    LessonEffect,
    LessonTimes,
    NewCourse,
    NewTimes,
    NewZone,
    OverlapEffect,
)


class Difference(NamedTuple):
    """The lessons that have the same difference form one effect."""

    kind: EffectKind
    class_id: UUID
    detail: LessonDetail


def list_lesson_effects(*, before: Timetable, after: Timetable) -> list[LessonEffect]:
    dates_by_difference: defaultdict[Difference, list[date]] = defaultdict(list)
    for key in before | after:
        class_id, lesson_date = key
        for kind, detail in _compare_lesson(before.get(key), after.get(key)):
            dates_by_difference[Difference(kind, class_id, detail)].append(lesson_date)
    for key in _list_remaining_bookings(before, after):
        class_id, lesson_date = key
        difference = Difference(EffectKind.STILL_BOOKED, class_id, _get_times(after[key]))
        dates_by_difference[difference].append(lesson_date)
    return [
        _build_lesson_effect(difference, sorted(dates), before=before, after=after)
        for difference, dates in dates_by_difference.items()
    ]


def list_overlap_effects(*, before: Timetable, after: Timetable) -> list[OverlapEffect]:
    """Return one effect for each two classes whose lessons overlap only in `after`."""
    dates_by_names: defaultdict[tuple[str, str], list[date]] = defaultdict(list)
    for first_key, second_key in sorted(_find_overlaps(after) - _find_overlaps(before)):
        first_name, second_name = sorted(after[key].class_name for key in (first_key, second_key))
        _, lesson_date = first_key
        dates_by_names[first_name, second_name].append(lesson_date)
    return [
        OverlapEffect(first_name, second_name, build_counted_series(dates))
        for (first_name, second_name), dates in dates_by_names.items()
    ]


def _compare_lesson(
    previous: PlannedLesson | None, current: PlannedLesson | None
) -> Iterator[tuple[EffectKind, LessonDetail]]:
    if previous and current:
        if (previous.starts_at, previous.ends_at) != (current.starts_at, current.ends_at):
            yield EffectKind.RETIMED, _describe_new_times(previous, current)
        if previous.course_title != current.course_title:
            yield EffectKind.COURSE_CHANGED, NewCourse(current.course_title, previous.course_title)
    elif previous:
        yield EffectKind.CANCELLED, _get_times(previous)
    elif current:
        yield EffectKind.ADDED, _get_times(current)


def _list_remaining_bookings(before: Timetable, after: Timetable) -> list[LessonKey]:
    """Return the booked lessons that an enrolled lesson follows in `before` but not in `after`."""
    previous_last_date, last_date = _get_last_enrolled_date(before), _get_last_enrolled_date(after)
    return [
        (class_id, lesson_date)
        for class_id, lesson_date in after
        if last_date < lesson_date <= previous_last_date and (class_id, lesson_date) in before
    ]


def _get_last_enrolled_date(timetable: Timetable) -> date:
    dates = (lesson_date for (_, lesson_date), lesson in timetable.items() if lesson.is_enrolled)
    return max(dates, default=date.min)


def _describe_new_times(previous: PlannedLesson, current: PlannedLesson) -> LessonDetail:
    if previous.starts_at.tzinfo != current.starts_at.tzinfo:
        return NewZone(_get_times(current))
    return NewTimes(_get_times(current), _get_times(previous))


def _get_times(lesson: PlannedLesson) -> LessonTimes:
    return LessonTimes(lesson.starts_at.time(), lesson.ends_at.time())


def _build_lesson_effect(
    difference: Difference, dates: list[date], *, before: Timetable, after: Timetable
) -> LessonEffect:
    kind, class_id, detail = difference
    last_lesson = (before if kind == EffectKind.CANCELLED else after)[class_id, dates[-1]]
    # A gap is an exception only if the effect would otherwise state something false about it.
    if kind == EffectKind.ADDED:
        exceptions = [gap for gap in list_gaps(dates) if (class_id, gap) not in after]
    else:
        exceptions = [gap for gap in list_gaps(dates) if (class_id, gap) in after]
    series = build_weekly_series(
        dates, exceptions=exceptions, is_open_ended=_is_open_ended(dates, last_lesson)
    )
    return LessonEffect(kind, last_lesson.class_name, series, detail)


def _is_open_ended(dates: list[date], last_lesson: PlannedLesson) -> bool:
    """Return whether the weekly `dates` end only because no later lesson is generated yet."""
    repeated_dates = (lesson_date + timedelta(weeks=1) for lesson_date in dates)
    next_date = min(lesson_date for lesson_date in repeated_dates if lesson_date > dates[-1])
    return last_lesson.generated_until is not None and next_date > last_lesson.generated_until


def _find_overlaps(timetable: Timetable) -> set[tuple[LessonKey, LessonKey]]:
    overlaps: set[tuple[LessonKey, LessonKey]] = set()
    running_keys: list[LessonKey] = []
    for key, lesson in timetable.items():
        running_keys = [
            other for other in running_keys if timetable[other].ends_at > lesson.starts_at
        ]
        overlaps.update((min(key, other), max(key, other)) for other in running_keys)
        running_keys.append(key)
    return overlaps
