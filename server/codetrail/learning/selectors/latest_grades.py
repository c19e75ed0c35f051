from django.db.models import QuerySet, Window
from django.db.models.functions import Rank

from codetrail.learning.models import Assessment, Feedback


def get_latest_assessments() -> QuerySet[Assessment]:
    """Return each student's latest score of an unarchived unit, and the others of its publish."""
    recency = Window(Rank(), partition_by="student", order_by=["-taken_at", "-published_at"])
    return Assessment.objects.filter(unit__archived=False).annotate(rank=recency).filter(rank=1)


def get_attitude_feedback() -> QuerySet[Feedback]:
    """Return the feedback that has an attitude, the latest first."""
    return Feedback.objects.filter(attitude__isnull=False).order_by("-class_date", "-created_at")
