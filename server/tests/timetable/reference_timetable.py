"""Computes who is expected when from the accepted requests alone, without the server's code."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import NamedTuple

# No run of the state machine reads a date beyond this one.
LAST_DATE = date(2027, 1, 31)


class LessonKey(NamedTuple):
    class_name: str
    date: date


class EnrollmentKey(NamedTuple):
    student_name: str
    class_name: str
    course_title: str
    weekdays: frozenset | None


class Schedule(NamedTuple):
    effective_date: date
    weekdays: frozenset
    times: tuple[str, str]


class Closure(NamedTuple):
    class_name: str | None
    first_date: date
    last_date: date


class Booking(NamedTuple):
    student_name: str
    kind: str
    lesson: LessonKey
    original_lesson: LessonKey | None


@dataclass
class ReferenceTimetable:
    # By class name, in the order of the edits.
    schedules: dict = field(default_factory=lambda: defaultdict(list))
    last_dates: dict = field(default_factory=dict)
    enrolled_dates: dict = field(default_factory=lambda: defaultdict(set))
    # The names of students and of classes.
    archived_names: set = field(default_factory=set)
    # These three are keyed by the id of the notice or booking.
    closures: dict = field(default_factory=dict)
    added_lessons: dict = field(default_factory=dict)
    bookings: dict = field(default_factory=dict)

    def add_schedule(self, class_name, schedule, *, today):
        """An edit replaces an earlier one that has not taken effect."""
        effective_schedules = [
            item for item in self.schedules[class_name] if item.effective_date <= today
        ]
        self.schedules[class_name] = [*effective_schedules, schedule]

    def add_enrolled_dates(self, key, first_date, last_date):
        self.enrolled_dates[key] |= build_date_set(first_date, last_date)

    def remove_enrolled_dates(self, key, first_date, last_date):
        self.enrolled_dates[key] -= build_date_set(first_date, last_date)

    def add_booking(self, booking_id, booking):
        """A new make-up replaces an earlier one of the same lesson."""
        self.bookings = {
            other_id: other
            for other_id, other in self.bookings.items()
            if other.original_lesson is None
            or (other.student_name, other.original_lesson)
            != (booking.student_name, booking.original_lesson)
        }
        self.bookings[booking_id] = booking

    def list_expected_lessons(self, first_date, last_date):
        """Return a set of student name, class name, date and start time."""
        lessons = [
            LessonKey(class_name, lesson_date)
            for class_name in self.schedules
            for lesson_date in build_date_set(first_date, last_date)
        ]
        return {
            (student_name, *lesson, times[0])
            for lesson in lessons
            if (times := self._get_times(lesson)) and not self._is_closed(lesson)
            for student_name in self._get_student_names(lesson)
        }

    def _get_times(self, lesson):
        if lesson.class_name in self.archived_names:
            return None
        if added_times := self._get_added_times(lesson):
            return added_times
        schedules = self.schedules[lesson.class_name]
        schedule = [item for item in schedules if item.effective_date <= lesson.date][-1]
        has_ended = lesson.date > (self.last_dates.get(lesson.class_name) or LAST_DATE)
        if has_ended or lesson.date.isoweekday() not in schedule.weekdays:
            return None
        return schedule.times

    def _get_added_times(self, lesson):
        return dict(self.added_lessons.values()).get(lesson)

    def _is_closed(self, lesson):
        return any(
            closure.class_name in (None, lesson.class_name)
            and closure.first_date <= lesson.date <= closure.last_date
            for closure in self.closures.values()
        )

    def _get_student_names(self, lesson):
        is_for_whole_class = self._get_added_times(lesson) is not None
        enrolled_names = {
            key.student_name
            for key, dates in self.enrolled_dates.items()
            if key.class_name == lesson.class_name and lesson.date in dates
            if is_for_whole_class
            or key.weekdays is None
            or lesson.date.isoweekday() in key.weekdays
        }
        bookings = self.bookings.values()
        booked_names = {booking.student_name for booking in bookings if booking.lesson == lesson}
        moved_names = {
            booking.student_name
            for booking in bookings
            if booking.kind == "moved" and booking.original_lesson == lesson
        }
        return (enrolled_names | booked_names) - moved_names - self.archived_names


def build_date_set(first_date, last_date):
    day_count = (min(last_date or LAST_DATE, LAST_DATE) - first_date).days + 1
    return {first_date + timedelta(days=offset) for offset in range(day_count)}
