from django.db.models import F, QuerySet, Window
from django.db.models.functions import FirstValue

from codetrail.learning.models import Assessment, Feedback


def get_latest_assessments() -> QuerySet[Assessment]:
    """Return each student's latest score of an unarchived unit, and the others of its entry."""
    latest_entry = Window(
        FirstValue("entry"),
        partition_by="student",
        order_by=["-taken_at", "-published_at", "-entry"],
    )
    assessments = Assessment.objects.filter(unit__archived=False)
    return assessments.annotate(latest_entry=latest_entry).filter(latest_entry=F("entry"))


def get_attitude_feedback() -> QuerySet[Feedback]:
    """Return the feedback that has an attitude, the latest first."""
    return Feedback.objects.filter(attitude__isnull=False).order_by("-class_date", "-created_at")
