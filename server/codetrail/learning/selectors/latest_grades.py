from django.db.models import QuerySet, Window
from django.db.models.functions import Rank

from codetrail.learning.models import Assessment, Feedback


def get_latest_assessments() -> QuerySet[Assessment]:
    """Return the scores of each student's latest scored day, except those retested that day."""
    assessments = Assessment.objects.filter(unit__archived=False).annotate(
        day_rank=Window(Rank(), partition_by="student", order_by="-taken_at"),
        publish_rank=Window(
            Rank(), partition_by=["student", "unit", "taken_at"], order_by="-published_at"
        ),
    )
    return assessments.filter(day_rank=1, publish_rank=1)


def get_attitude_feedback() -> QuerySet[Feedback]:
    """Return the feedback that has an attitude, the latest first."""
    return Feedback.objects.filter(attitude__isnull=False).order_by("-class_date", "-created_at")
