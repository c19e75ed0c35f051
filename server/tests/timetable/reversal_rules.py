"""Each rule makes a change and reverses it, which must lose nothing."""

from contextlib import contextmanager

from django.utils import timezone
from hypothesis import strategies as st
from hypothesis.stateful import rule

from codetrail.attendance.models import AbsenceReport, Attendance
from codetrail.scheduling.models import Booking
from tests.timetable.change_rules import ChangeRules
from tests.timetable.lesson_rules import LessonRules
from tests.timetable.machine_base import (
    class_names,
    day_offsets,
    indexes,
    student_names,
    weekday_sets,
)


class ReversalRules(ChangeRules, LessonRules):
    @rule(name=student_names | class_names)
    def archive_and_restore(self, name):
        if name not in self.reference.archived_names:
            with self.check_state_unchanged():
                self.archive_record(name)
                self.restore_record(name)

    @rule(class_name=class_names, weekdays=weekday_sets)
    def change_and_restore_weekdays(self, class_name, weekdays):
        schedule = self.get_latest_schedule(class_name)
        last_date = self.reference.last_dates.get(class_name)
        with self.check_state_unchanged():
            self.update_class(class_name, schedule._replace(weekdays=weekdays), last_date)
            self.update_class(class_name, schedule, last_date)

    @rule(class_name=st.none() | class_names, day_offset=day_offsets)
    def close_and_reopen(self, class_name, day_offset):
        closure_count = len(self.reference.closures)
        with self.check_state_unchanged():
            self.post_closure(class_name, day_offset, day_count=2)
            if len(self.reference.closures) > closure_count:
                self.delete_notice(index=-1)

    @rule(student_name=student_names, original_index=indexes, index=indexes)
    def move_and_undo(self, student_name, original_index, index):
        # A move to a lesson at which the student has arrived is final.
        attendances = self.driver.students[student_name].attendances
        if attendances.filter(lesson__date=self.get_date(), arrived_at__isnull=False).exists():
            return
        booking_count = len(self.reference.bookings)
        with self.check_state_unchanged():
            self.move_lesson(student_name, original_index, index)
            if len(self.reference.bookings) > booking_count:
                self.cancel_booking(index=-1)

    @rule(student_name=student_names, index=indexes, day_offset=day_offsets)
    def leave_and_stay(self, student_name, index, day_offset):
        enrollment = self.select_enrollment(student_name, index)
        if enrollment is None or enrollment.ended_at is not None:
            return
        path = f"/enrollments/{enrollment.id}/end"
        last_date = max(self.get_date(day_offset), enrollment.started_at)
        with self.check_state_unchanged():
            assert self.driver.send_timetable_write("post", path, {"last_date": last_date})
            assert self.driver.send_timetable_write("delete", path)

    @contextmanager
    def check_state_unchanged(self):
        expected_state = self.read_state()
        yield
        assert self.read_state() == expected_state

    def read_state(self):
        """A restore resumes from now, so a lesson that is running is not compared."""
        now = timezone.now()
        lessons = self.driver.list_announced_lessons()
        return {
            "lessons": [lesson for lesson in lessons if lesson["starts_at"] > now],
            "bookings": set(Booking.objects.filter(lesson__starts_at__gt=now).values_list()),
            "reports": set(AbsenceReport.objects.values_list()),
            "attendance": set(Attendance.objects.values_list()),
        }
