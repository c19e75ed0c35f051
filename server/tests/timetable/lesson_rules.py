"""The writes that concern one lesson of one student."""

from datetime import datetime

from django.utils import timezone
from hypothesis import strategies as st
from hypothesis.stateful import initialize, rule

from codetrail.scheduling.models import Lesson
from tests.timetable.absence_log import CheckIn
from tests.timetable.machine_base import (
    MachineBase,
    indexes,
    minute_counts,
    select_item,
    student_names,
)
from tests.timetable.reference_timetable import Booking, LessonKey

visit_lists = st.lists(
    st.tuples(student_names, indexes, minute_counts, st.booleans()), min_size=1, max_size=3
)


class LessonRules(MachineBase):
    @rule(student_name=student_names, original_index=indexes, index=indexes)
    def move_lesson(self, student_name, original_index, index):
        if lesson := self.select_own_lesson(student_name, original_index):
            self.book_lesson(student_name, "moved", index, lesson["lesson_id"])

    @rule(student_name=student_names, index=indexes)
    def book_extra_lesson(self, student_name, index):
        self.book_lesson(student_name, "extra", index, None)

    @rule(original_index=indexes, index=indexes)
    def book_makeup_lesson(self, original_index, index):
        makeups = sorted(
            self.driver.fetch_json("/makeups"),
            key=lambda item: (item["date"], item["class_name"], item["student_name"]),
        )
        if makeup := select_item(makeups, original_index):
            self.book_lesson(makeup["student_name"], "makeup", index, makeup["lesson_id"])

    @rule(index=indexes)
    def cancel_booking(self, index):
        booking_id = select_item(list(self.reference.bookings), index)
        if booking_id and self.driver.send_timetable_write("delete", f"/bookings/{booking_id}"):
            del self.reference.bookings[booking_id]

    @rule(student_name=student_names, index=indexes, is_excused=st.booleans())
    def report_absence(self, student_name, index, is_excused):
        lesson = self.select_own_lesson(student_name, index)
        if lesson is None:
            return
        body = {"lesson_ids": [lesson["lesson_id"]], "reason": "Dentist"}
        path = f"/students/{lesson['student_id']}/absence-reports"
        client = self.driver.get_guardian_client(student_name)
        if self.driver.send_write("post", path, body, client=client) and is_excused:
            self.excuse_lesson(student_name, lesson["lesson_id"])

    @rule(student_name=student_names, index=indexes)
    def withdraw_report(self, student_name, index):
        reports = self.driver.students[student_name].absence_reports
        sorted_reports = reports.order_by("-lesson__date", "lesson__course_class__name")
        if report := select_item(sorted_reports, index):
            client = self.driver.get_guardian_client(student_name)
            self.driver.send_write("delete", f"/absence-reports/{report.id}", client=client)

    @rule(student_name=student_names, index=indexes)
    def excuse_absence(self, student_name, index):
        absences = self.driver.students[student_name].attendances.filter(status="absent")
        sorted_absences = absences.order_by("-lesson__date", "lesson__course_class__name")
        absence = select_item(sorted_absences, index)
        if absence and self.excuse_lesson(student_name, absence.lesson_id):
            self.absence_log.excused_keys.add((student_name, str(absence.lesson_id)))

    @rule(student_name=student_names, index=indexes)
    def record_arrival(self, student_name, index):
        """The lesson is any of today's, so the student can be early, late or unexpected."""
        lessons = self.driver.fetch_json("/today")["lessons"]
        lesson = select_item(sorted(lessons, key=lambda item: item["class_name"]), index)
        if lesson is None:
            return
        if not self.post_check_in(student_name, lesson["id"], "arrivals", were_on_time=False):
            return
        check_in = CheckIn(student_name, lesson["id"], datetime.fromisoformat(lesson["ends_at"]))
        self.absence_log.check_ins.setdefault((student_name, lesson["id"]), check_in)

    @rule(index=indexes)
    def record_departure(self, index):
        check_ins = reversed(self.absence_log.check_ins.values())
        check_in = select_item([item for item in check_ins if item.left_at is None], index)
        if check_in and self.post_check_in(check_in.student_name, check_in.lesson_id, "departures"):
            check_in.left_at = timezone.now()

    @rule(visits=visit_lists)
    def record_visits(self, visits):
        """Hypothesis disables random rules in each run, so these three rarely meet by chance."""
        for student_name, lesson_index, minute_count, has_departure in visits:
            self.record_arrival(student_name, lesson_index)
            self.advance_minutes(minute_count)
            if has_departure:
                self.record_departure(index=0)

    @initialize(student_name=student_names, index=indexes)
    def record_first_arrival(self, student_name, index):
        self.record_arrival(student_name, index)
        assert self.absence_log.check_ins

    def select_own_lesson(self, student_name, index):
        lessons = self.driver.list_announced_lessons()
        return select_item(
            [item for item in lessons if item["student_name"] == student_name], index
        )

    def book_lesson(self, student_name, kind, index, original_id):
        lessons = Lesson.objects.filter(ends_at__gt=timezone.now(), date__lte=self.get_date(7))
        lesson = select_item(lessons.order_by("date", "course_class__name"), index)
        if lesson is None:
            return
        path = f"/students/{self.driver.students[student_name].id}/bookings"
        body = {"kind": kind, "lesson_id": lesson.id, "original_lesson_id": original_id}
        response = self.driver.send_timetable_write("post", path, body)
        if response is None:
            return
        original_key = original_id and _get_lesson_key(Lesson.all_objects.get(id=original_id))
        booking = Booking(student_name, kind, _get_lesson_key(lesson), original_key)
        self.reference.add_booking(response.json()["booking"]["id"], booking)

    def excuse_lesson(self, student_name, lesson_id):
        path = f"/students/{self.driver.students[student_name].id}/excuses"
        return self.driver.send_write("post", path, {"lesson_ids": [lesson_id]})

    def post_check_in(self, student_name, lesson_id, route_name, **fields):
        body = {"student_ids": [self.driver.students[student_name].id], **fields}
        return self.driver.send_write("post", f"/lessons/{lesson_id}/{route_name}", body)


def _get_lesson_key(lesson):
    return LessonKey(lesson.course_class.name, lesson.date)
