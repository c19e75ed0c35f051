"""Each factory takes `student`, and `unit` if its model has one. It creates the row's entry."""

from datetime import date

import factory
from django.utils import timezone

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.learning.models import (
    Assessment,
    Feedback,
    FeedbackReceipt,
    GradeEntry,
    Homework,
    ProblemAttempt,
    StudySession,
    UnitProgress,
    UnitStatus,
    UnitStatusChange,
    UnitSummary,
)
from codetrail.learning.services.student_summaries import rebuild_student_summaries
from codetrail.learning.services.unit_summaries import rebuild_unit_summaries
from codetrail.scheduling.tests.factories import CourseClassFactory

DEFAULT_DATE = date(2026, 6, 1)


class GradeEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GradeEntry

    course_class = factory.LazyAttribute(
        lambda entry: CourseClassFactory(course__academy=entry.student.academy, teacher=None)
    )
    date = DEFAULT_DATE


def _declare_entry(date_field):
    return factory.SubFactory(
        GradeEntryFactory,
        student=factory.SelfAttribute("..student"),
        date=factory.SelfAttribute(f"..{date_field}"),
    )


class UnitStatusChangeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UnitStatusChange

    entry = _declare_entry("date")
    status = UnitStatus.COMPLETED
    date = DEFAULT_DATE


class UnitProgressFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UnitProgress

    status = UnitStatus.COMPLETED
    reached_on = DEFAULT_DATE


class StudySessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StudySession

    entry = _declare_entry("date")
    date = DEFAULT_DATE
    minutes = 120
    xp = 120


class SummarizedRowFactory(factory.django.DjangoModelFactory):
    """Updates the summaries that derive from the row, as a publish does."""

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        row = super()._create(model_class, *args, **kwargs)
        rebuild_student_summaries([row.student_id])
        if hasattr(row, "unit_id"):
            rebuild_unit_summaries([(row.student_id, row.unit_id)])
        return row


class ProblemAttemptFactory(SummarizedRowFactory):
    class Meta:
        model = ProblemAttempt

    entry = _declare_entry("date")
    problem_title = "Guess the number"
    attempts = 2
    correct = 1
    date = DEFAULT_DATE
    solved_at = factory.LazyFunction(timezone.now)


class AssessmentFactory(SummarizedRowFactory):
    class Meta:
        model = Assessment

    entry = _declare_entry("taken_at")
    score = 80
    taken_at = DEFAULT_DATE


class UnitSummaryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UnitSummary

    first_graded_on = DEFAULT_DATE
    last_graded_on = DEFAULT_DATE
    attempt_count = 2
    correct_count = 1
    solved_count = 1


class FeedbackFactory(SummarizedRowFactory):
    class Meta:
        model = Feedback

    entry = _declare_entry("class_date")
    teacher = factory.SubFactory(
        UserFactory, role=Role.TEACHER, academy=factory.SelfAttribute("..student.academy")
    )
    class_date = DEFAULT_DATE
    comment = "Found the bug without help."
    attitude = 5
    strengths = "Careful debugging"
    improvements = "Loop ranges"


class HomeworkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Homework

    entry = _declare_entry("date")
    date = DEFAULT_DATE
    text = "Finish the maze."


class FeedbackReceiptFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FeedbackReceipt

    student = factory.SelfAttribute("feedback.student")
