"""The learning history. It reads the seeded attendance, so that no missed lesson is graded."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from itertools import pairwise
from random import Random
from uuid import UUID

from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import ATTENDED_STATUSES, Attendance
from codetrail.courses.models import Unit
from codetrail.dashboards.selectors.stalled_units import MIN_LESSONS_ON_UNIT
from codetrail.learning.grades import FeedbackContent, Grades, ProblemGrade, UnitGrades
from codetrail.learning.models import Feedback, FeedbackReceipt, GradeEntry, UnitStatus
from codetrail.learning.services.entry_storage import save_entries
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student
from dev.seed.learning_texts import FEEDBACK_TEXTS, PROBLEM_TITLES
from dev.seed.student_lessons import group_student_lessons

LESSON_MINUTES = 120
LESSONS_PER_FEEDBACK = 5
LESSONS_ON_LAST_UNIT = 3
HOME_STUDY = Grades(minutes=25)
HOMEWORK = "Solve one more {unit} problem at home: https://example.com/worksheets"
SELF_PACED_UNIT_COUNTS = {
    "Hugo Berg": 4,
    "Kai Sato": 2,
    "Lena Novak": 3,
    "Mateo Ruiz": 2,
    "Ravi Shah": 3,
    "Uma Lind": 4,
}

# This student has completed every unit, and so has a certificate.
CERTIFIED_STUDENT_NAME = "Jun Park"
# Each of these students has one reason for "Needs attention".
STALLED_STUDENT_NAME = "Kai Sato"
LOW_ATTITUDE_STUDENT_NAME = "Owen Lim"
FEEDBACK_GAP_STUDENT_NAME = "Ella Nam"
# The latest lessons of this class are ungraded.
UNGRADED_CLASS_NAME = "Olympiad Prep"
FEATURED_STUDENT_NAME = "Mina Park"
FEATURED_SCORES = [95, 88, 78, 55, 85]
FEATURED_STREAK_LENGTH = 3
MIN_FEATURED_WEEK_STREAK = 6
FEATURED_FEEDBACK = FeedbackContent(
    comment="Mina found the bug in her guessing game by herself, then explained it to the class.",
    attitude=5,
    strengths="Careful debugging",
    improvements="Loop ranges",
)


def seed_learning(*, academy: Academy) -> None:
    today = academy.get_local_date()
    absences = Attendance.objects.filter(student__academy=academy).exclude(
        status__in=ATTENDED_STATUSES
    )
    missed_days = set(absences.values_list("student_id", "lesson__date"))
    consented_students = set(academy.students.filter(consents__isnull=False))
    grades_by_entry = {}
    past_lessons = academy.lessons.filter(date__lt=today).exclude(
        course_class__name=UNGRADED_CLASS_NAME, date__gte=today - timedelta(weeks=1)
    )
    for (student, course_id), lessons in group_student_lessons(academy, past_lessons).items():
        if student not in consented_students:
            continue
        classes_by_date = {lesson.date: lesson.course_class for lesson in lessons}
        dates = [day for day in classes_by_date if (student.id, day) not in missed_days]
        units = _list_reached_units(student, course_id)
        history = _build_history(student=student, units=units, dates=dates)
        if student.name == FEATURED_STUDENT_NAME:
            _add_featured_results(history, today=today)
        for entry_date, grades in history.items():
            course_class = classes_by_date.get(entry_date, lessons[-1].course_class)
            grades_by_entry[_build_entry(student, course_class, entry_date)] = grades
    with timezone.override(academy.get_zone()):
        save_entries(grades_by_entry)
    _seed_receipts(academy=academy)


def _list_reached_units(student: Student, course_id: UUID) -> list[Unit]:
    """A class moves together, and each self-paced student is on a different unit."""
    units = list(Unit.objects.filter(course=course_id, title__in=PROBLEM_TITLES))
    return units[: SELF_PACED_UNIT_COUNTS.get(student.name)]


def _build_entry(student: Student, course_class: CourseClass, entry_date: date) -> GradeEntry:
    zone = student.academy.get_zone()
    return GradeEntry(
        student=student,
        course_class=course_class,
        date=entry_date,
        updated_by_id=course_class.teacher_id,
        updated_at=datetime.combine(entry_date, course_class.end_time, zone),
    )


def _build_history(*, student: Student, units: list[Unit], dates: list[date]) -> dict[date, Grades]:
    """Divide `dates` among `units`, of which only the last can still be in progress."""
    random = Random(student.name)
    history: dict[date, Grades] = {}
    dates_by_unit = _divide_dates(student, dates, len(units))
    for index, score in enumerate(_choose_scores(student, len(units), random)):
        unit = units[index]
        is_completed = unit != units[-1] or student.name == CERTIFIED_STUDENT_NAME
        unit_dates = dates_by_unit[index]
        for lesson_index, lesson_date in enumerate(unit_dates):
            problem = _build_problem(unit, lesson_index / len(unit_dates), score, random)
            unit_grades = UnitGrades(unit_id=unit.id, problems=[problem])
            if lesson_index == 0:
                unit_grades.status = UnitStatus.IN_PROGRESS
            if lesson_date == unit_dates[-1] and is_completed:
                unit_grades.status = UnitStatus.COMPLETED
                unit_grades.score = score
            remaining_count = len(dates) - len(history) - 1
            is_gap = remaining_count == 0 and student.name == FEEDBACK_GAP_STUDENT_NAME
            has_feedback = remaining_count % LESSONS_PER_FEEDBACK == 0 and not is_gap
            history[lesson_date] = Grades(
                minutes=LESSON_MINUTES,
                unit_id=unit.id,
                units=[unit_grades],
                feedback=_build_feedback(student, unit, random) if has_feedback else None,
                homework=HOMEWORK.format(unit=unit.title) if remaining_count == 0 else "",
            )
    return history


def _divide_dates(student: Student, dates: list[date], unit_count: int) -> list[list[date]]:
    """Give the latest `dates` to the last unit, and divide the others evenly."""
    is_stalled = student.name == STALLED_STUDENT_NAME
    earlier_count = len(dates) - (MIN_LESSONS_ON_UNIT if is_stalled else LESSONS_ON_LAST_UNIT)
    start_indexes = [earlier_count * index // max(unit_count - 1, 1) for index in range(unit_count)]
    return [dates[start:end] for start, end in pairwise([*start_indexes, len(dates)])]


def _choose_scores(student: Student, unit_count: int, random: Random) -> list[int]:
    if student.name == FEATURED_STUDENT_NAME:
        return FEATURED_SCORES
    average_score = random.randint(68, 88)
    return [average_score + random.randint(-14, 12) for _ in range(unit_count)]


def _build_problem(unit: Unit, unit_fraction: float, score: int, random: Random) -> ProblemGrade:
    """Choose the title at `unit_fraction` of the unit's list, with an accuracy near `score`."""
    titles = PROBLEM_TITLES[unit.title].split(", ")
    attempts = random.randint(2, 5)
    accuracy = (score - random.randint(0, 15)) / 100
    return ProblemGrade(
        title=titles[int(unit_fraction * len(titles))],
        attempts=attempts,
        correct=round(attempts * accuracy),
    )


def _build_feedback(student: Student, unit: Unit, random: Random) -> FeedbackContent:
    comment, strengths, improvements = random.choice(FEEDBACK_TEXTS)
    attitudes = [1, 2] if student.name == LOW_ATTITUDE_STUDENT_NAME else [3, 4, 4, 5, 5]
    return FeedbackContent(
        comment=comment.format(name=student.name.split()[0], unit=unit.title),
        attitude=random.choice(attitudes),
        strengths=strengths,
        improvements=improvements,
    )


def _add_featured_results(history: dict[date, Grades], *, today: date) -> None:
    last_date = max(history)
    history[last_date] = replace(history[last_date], feedback=FEATURED_FEEDBACK)
    for day_count in range(1, FEATURED_STREAK_LENGTH + 1):
        history.setdefault(today - timedelta(days=day_count), HOME_STUDY)
    for week_count in range(1, MIN_FEATURED_WEEK_STREAK):
        history.setdefault(today - timedelta(weeks=week_count, days=1), HOME_STUDY)


def _seed_receipts(*, academy: Academy) -> None:
    """Mark feedback as read, except that of the last days, and every third one as thanked."""
    read_feedback = Feedback.objects.filter(
        student__academy=academy,
        student__guardian_links__isnull=False,
        class_date__lt=academy.get_local_date() - timedelta(days=3),
    )
    rows = read_feedback.order_by(
        "student__guardian_links__parent__email", "class_date"
    ).values_list("id", "student_id", "student__guardian_links__parent", "created_at")
    FeedbackReceipt.objects.bulk_create(
        FeedbackReceipt(
            feedback_id=feedback_id,
            student_id=student_id,
            parent_id=parent_id,
            read_at=created_at + timedelta(hours=1),
            thanked_at=created_at + timedelta(hours=1) if index % 3 == 0 else None,
        )
        for index, (feedback_id, student_id, parent_id, created_at) in enumerate(rows)
    )
