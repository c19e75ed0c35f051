"""Derives the absences and their alerts from what guardians were told and who was checked in."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from codetrail.attendance.models import Attendance
from codetrail.notifications.models import Notification
from tests.timetable.academy_driver import list_guardian_names

GRACE_PERIOD = timedelta(minutes=10)
MAX_LESSON_GAP = timedelta(minutes=30)


@dataclass
class CheckIn:
    student_name: str
    lesson_id: str
    lesson_ends_at: datetime
    left_at: datetime | None = None

    def covers_lesson(self, lesson):
        if lesson["student_name"] != self.student_name:
            return False
        if lesson["lesson_id"] == self.lesson_id:
            return True
        is_open = self.left_at is None or self.left_at > lesson["starts_at"] + GRACE_PERIOD
        return is_open and lesson["starts_at"] <= self.lesson_ends_at + MAX_LESSON_GAP


@dataclass
class AbsenceLog:
    # Each key is a student name and a lesson id.
    check_ins: dict = field(default_factory=dict)
    missed_keys: set = field(default_factory=set)
    # The missed lessons that staff excused afterwards.
    excused_keys: set = field(default_factory=set)

    def record_lesson_end(self, lesson):
        """`lesson` is what Coming up showed last before it ended."""
        is_checked_in = any(check_in.covers_lesson(lesson) for check_in in self.check_ins.values())
        if lesson["status"] == "scheduled" and not is_checked_in:
            self.missed_keys.add((lesson["student_name"], lesson["lesson_id"]))

    def check_absences(self):
        absences = Attendance.objects.filter(status="absent").select_related("student")
        absent_keys = {(absence.student.name, str(absence.lesson_id)) for absence in absences}
        assert absent_keys == self.missed_keys - self.excused_keys - self.check_ins.keys()

    def check_alerts(self):
        alerts = Notification.objects.filter(type="absent", corrected_keys__isnull=True)
        alert_counts = Counter(
            (alert.recipient.display_name, alert.student.name, alert.idempotency_key.split(":")[1])
            for alert in alerts.select_related("recipient", "student")
        )
        assert alert_counts == {
            (guardian_name, student_name, lesson_id): 1
            for student_name, lesson_id in self.missed_keys
            for guardian_name in list_guardian_names(student_name)
        }
