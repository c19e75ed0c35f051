"""The state, the clock and the invariants that all rules share."""

from datetime import datetime, time, timedelta
from uuid import uuid4

from django.db import transaction
from django.utils import timezone
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule

from codetrail.attendance.tasks import run_cutoff
from tests.timetable import screen_checks
from tests.timetable.absence_log import AbsenceLog
from tests.timetable.academy_driver import STUDENT_NAMES, AcademyDriver
from tests.timetable.reference_timetable import ReferenceTimetable, Schedule

# A Monday, two days before the next month.
START_TIME = "2026-06-29T14:30:00+09:00"
OPENING_TIME = time(14, 30)
# The second range overlaps the first, the third follows it closely, and the last is apart.
TIME_RANGES = [("15:00", "16:00"), ("15:30", "17:00"), ("17:15", "18:00"), ("19:00", "20:00")]
WEEKDAYS_BY_CLASS = {"Lab A": {1, 2, 3, 4}, "Lab B": {1, 3, 5}, "Lab C": {1, 2, 3, 4, 5, 6, 7}}
COMING_UP_DAY_COUNT = 14

student_names = st.sampled_from(STUDENT_NAMES)
class_names = st.sampled_from(list(WEEKDAYS_BY_CLASS))
time_ranges = st.sampled_from(TIME_RANGES)
weekday_sets = st.frozensets(st.integers(1, 7), min_size=1)
day_offsets = st.sampled_from([0, 1, 2, 3, 7])
minute_counts = st.sampled_from([15, 30, 45, 90, 180])
indexes = st.integers(0, 5)


def select_item(items, index):
    """Return None if `items` is empty."""
    return items[index % len(items)] if items else None


class MachineBase(RuleBasedStateMachine):
    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        self.savepoint_id = transaction.savepoint()
        clock.move_to(START_TIME, tick=False)
        self.driver = AcademyDriver()
        self.reference = ReferenceTimetable()
        self.absence_log = AbsenceLog()
        for (name, weekdays), times in zip(WEEKDAYS_BY_CLASS.items(), TIME_RANGES, strict=False):
            self.create_class(name, Schedule(self.get_date(), frozenset(weekdays), times))

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def get_date(self, day_offset=0):
        return self.driver.academy.get_local_date() + timedelta(days=day_offset)

    def build_class_body(self, class_name, schedule):
        return {
            "name": class_name,
            "teacher_id": self.driver.teacher.id,
            "weekdays": sorted(schedule.weekdays),
            "start_time": schedule.times[0],
            "end_time": schedule.times[1],
        }

    def create_class(self, class_name, schedule):
        self.driver.class_ids[class_name] = uuid4()
        ids = {
            "id": self.driver.class_ids[class_name],
            "course_id": self.driver.courses["Python"].id,
        }
        assert self.driver.send_write(
            "post", "/classes", ids | self.build_class_body(class_name, schedule)
        )
        self.reference.schedules[class_name].append(schedule)

    @rule(minute_count=minute_counts)
    def advance_minutes(self, minute_count):
        self.advance_clock(timezone.now() + timedelta(minutes=minute_count))

    @rule(day_count=st.sampled_from([1, 2]))
    def advance_days(self, day_count):
        zone = self.driver.academy.get_zone()
        self.advance_clock(datetime.combine(self.get_date(day_count), OPENING_TIME, zone))

    def advance_clock(self, target_time):
        """Run the cutoff job at the end of each lesson until `target_time`, and again then."""
        lessons = self.driver.list_announced_lessons()
        ending_lessons = [lesson for lesson in lessons if lesson["ends_at"] <= target_time]
        for lesson in ending_lessons:
            self.absence_log.record_lesson_end(lesson)
        for job_time in [*sorted({lesson["ends_at"] for lesson in ending_lessons}), target_time]:
            self.clock.move_to(job_time.timestamp(), tick=False)
            run_cutoff()

    @invariant()
    def check_expected_lessons(self):
        """The reference starts tomorrow, since a change's effect on today depends on the hour."""
        lessons = self.driver.list_announced_lessons()
        screen_checks.check_today_matches_coming_up(self.driver, lessons)
        announced_lessons = {
            (item["student_name"], item["class_name"], starts_at.date(), f"{starts_at:%H:%M}")
            for item in lessons
            if (starts_at := item["starts_at"]).date() > self.get_date()
            and item["status"] != "closed"
        }
        last_date = self.get_date(COMING_UP_DAY_COUNT - 1)
        assert announced_lessons == self.reference.list_expected_lessons(
            self.get_date(1), last_date
        )

    @invariant()
    def check_absences_and_alerts(self):
        self.absence_log.check_absences()
        self.absence_log.check_alerts()

    # A rule instead of an invariant, because it sends too many requests for every step.
    @rule(student_name=student_names, day_offset=st.sampled_from([0, -3]))
    def compare_student_screens(self, student_name, day_offset):
        month = f"{self.get_date(day_offset):%Y-%m}"
        screen_checks.check_month_matches_history(self.driver, student_name, month)
        screen_checks.check_home_matches_profile(self.driver, student_name)
        student = self.driver.students[student_name]
        if student_name not in self.reference.archived_names and student.enrollments.exists():
            screen_checks.check_grading_matches_today(self.driver, student_name)
