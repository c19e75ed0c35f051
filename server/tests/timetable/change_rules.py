"""The writes with which an admin changes the timetable."""

from datetime import timedelta
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import initialize, rule

from codetrail.scheduling.models import Booking
from tests.timetable.academy_driver import COURSE_TITLES, STUDENT_NAMES
from tests.timetable.machine_base import (
    MachineBase,
    class_names,
    day_offsets,
    indexes,
    select_item,
    student_names,
    time_ranges,
    weekday_sets,
)
from tests.timetable.reference_timetable import Closure, EnrollmentKey, LessonKey, Schedule

course_titles = st.sampled_from(COURSE_TITLES)
enrollment_values = st.tuples(class_names, course_titles, st.none() | weekday_sets)


class ChangeRules(MachineBase):
    @initialize(values=st.lists(enrollment_values, min_size=4, max_size=6))
    def enroll_every_student(self, values):
        for index, item in enumerate(values):
            self.enroll_student(select_item(STUDENT_NAMES, index), item, day_offset=0)

    @rule(
        student_name=student_names, values=enrollment_values, day_offset=day_offsets | st.just(-2)
    )
    def enroll_student(self, student_name, values, day_offset):
        key, body = self.build_enrollment(student_name, values, day_offset)
        path = f"/classes/{body.pop('class_id')}/enrollments"
        body["student_ids"] = [self.driver.students[student_name].id]
        if self.driver.send_timetable_write("post", path, body):
            self.reference.add_enrolled_dates(key, body["started_at"], None)

    @rule(
        student_name=student_names, index=indexes, values=enrollment_values, day_offset=day_offsets
    )
    def change_enrollment(self, student_name, index, values, day_offset):
        enrollment = self.select_enrollment(student_name, index)
        key, body = self.build_enrollment(student_name, values, day_offset)
        if enrollment and self.driver.send_timetable_write(
            "post", f"/enrollments/{enrollment.id}/change", body
        ):
            self.set_reference_end(enrollment, body["started_at"] - timedelta(days=1))
            self.reference.add_enrolled_dates(key, body["started_at"], enrollment.ended_at)

    @rule(student_name=student_names, index=indexes, day_offset=st.none() | day_offsets)
    def end_enrollment(self, student_name, index, day_offset):
        enrollment = self.select_enrollment(student_name, index)
        last_date = self.get_date(day_offset or 0)
        body = {} if day_offset is None else {"last_date": last_date}
        if enrollment and self.driver.send_timetable_write(
            "post", f"/enrollments/{enrollment.id}/end", body
        ):
            self.set_reference_end(enrollment, last_date)

    @rule(class_name=class_names, weekdays=weekday_sets, times=time_ranges, day_offset=day_offsets)
    def edit_schedule(self, class_name, weekdays, times, day_offset):
        schedule = Schedule(self.get_date(day_offset), weekdays, times)
        self.update_class(class_name, schedule, self.reference.last_dates.get(class_name))

    @rule(class_name=class_names, day_offset=st.none() | day_offsets)
    def set_last_date(self, class_name, day_offset):
        last_date = None if day_offset is None else self.get_date(day_offset)
        self.update_class(class_name, self.get_latest_schedule(class_name), last_date)

    @rule(
        class_name=st.none() | class_names,
        day_offset=day_offsets | st.just(-1),
        day_count=st.integers(1, 2),
    )
    def post_closure(self, class_name, day_offset, day_count):
        first_date, last_date = self.get_date(day_offset), self.get_date(day_offset + day_count - 1)
        values = {"type": "closure", "event_date": first_date, "end_date": last_date}
        if notice_id := self.post_notice(class_name, values):
            self.reference.closures[notice_id] = Closure(class_name, first_date, last_date)

    @rule(class_name=class_names, day_offset=day_offsets, times=time_ranges)
    def post_added_lesson(self, class_name, day_offset, times):
        lesson = LessonKey(class_name, self.get_date(day_offset))
        values = {"event_date": lesson.date, "start_time": times[0], "end_time": times[1]}
        if notice_id := self.post_notice(class_name, {"type": "makeup", **values}):
            self.reference.added_lessons[notice_id] = (lesson, times)

    @rule(index=indexes)
    def delete_notice(self, index):
        notice_id = select_item([*self.reference.added_lessons, *self.reference.closures], index)
        if notice_id and self.driver.send_timetable_write("delete", f"/notices/{notice_id}"):
            self.reference.closures.pop(notice_id, None)
            self.reference.added_lessons.pop(notice_id, None)

    @rule(name=student_names | class_names)
    def archive_record(self, name):
        assert self.driver.send_timetable_write("put", self.get_archive_path(name))
        self.reference.archived_names.add(name)

    @rule(index=indexes)
    def restore_any_record(self, index):
        if name := select_item(sorted(self.reference.archived_names), index):
            self.restore_record(name)

    def restore_record(self, name):
        assert self.driver.send_timetable_write("delete", self.get_archive_path(name))
        self.reference.archived_names.remove(name)
        # A booking is dropped if its lesson started while the student was archived.
        stored_ids = {str(booking.id) for booking in Booking.objects.all()}
        self.reference.bookings = {
            booking_id: booking
            for booking_id, booking in self.reference.bookings.items()
            if booking.lesson.date > self.get_date() or booking_id in stored_ids
        }

    def get_archive_path(self, name):
        if name in STUDENT_NAMES:
            return f"/students/{self.driver.students[name].id}/archive"
        return f"/classes/{self.driver.class_ids[name]}/archive"

    def post_notice(self, class_name, values):
        """Return the notice's id, or None if it is refused."""
        class_id = self.driver.class_ids.get(class_name)
        body = {"id": uuid4(), "title": "Notice", "body": "", "class_id": class_id, **values}
        return body["id"] if self.driver.send_timetable_write("post", "/notices", body) else None

    def get_latest_schedule(self, class_name):
        schedule = self.reference.schedules[class_name][-1]
        return schedule._replace(effective_date=max(schedule.effective_date, self.get_date()))

    def update_class(self, class_name, schedule, last_date):
        dates = {"effective_date": schedule.effective_date, "last_date": last_date}
        body = self.build_class_body(class_name, schedule) | dates
        path = f"/classes/{self.driver.class_ids[class_name]}"
        body["base_version"] = self.driver.fetch_json(path)["course_class"]["version"]
        if self.driver.send_timetable_write("put", path, body):
            self.reference.add_schedule(class_name, schedule, today=self.get_date())
            self.reference.last_dates[class_name] = last_date

    def select_enrollment(self, student_name, index):
        enrollments = self.driver.students[student_name].enrollments.filter_unfinished(
            self.get_date()
        )
        return select_item(
            enrollments.order_by("course_class__name", "started_at", "weekdays"), index
        )

    def build_enrollment(self, student_name, values, day_offset):
        """Return the reference's key and the request's body, with days on which the class meets."""
        class_name, course_title, weekdays = values
        class_weekdays = self.get_latest_schedule(class_name).weekdays
        weekdays = class_weekdays & (weekdays or class_weekdays) or class_weekdays
        body = {
            "class_id": self.driver.class_ids[class_name],
            "course_id": self.driver.courses[course_title].id,
            "weekdays": sorted(weekdays),
            "started_at": self.get_date(day_offset),
        }
        own_weekdays = None if weekdays == class_weekdays else weekdays
        return EnrollmentKey(student_name, class_name, course_title, own_weekdays), body

    def set_reference_end(self, enrollment, last_date):
        key = EnrollmentKey(
            enrollment.student.name,
            enrollment.course_class.name,
            enrollment.course.title,
            enrollment.weekdays and frozenset(enrollment.weekdays),
        )
        self.reference.remove_enrolled_dates(key, enrollment.started_at, enrollment.ended_at)
        self.reference.add_enrolled_dates(key, enrollment.started_at, last_date)
