from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Lower

from codetrail.accounts.models import Academy
from codetrail.courses.models import Course


def list_courses(*, academy: Academy) -> QuerySet[Course]:
    """Return the courses with `unit_count` and `class_count`, archived ones last."""
    return academy.courses.annotate(
        unit_count=Count("units", filter=Q(units__archived=False), distinct=True),
        class_count=Count("classes", filter=Q(classes__archived=False), distinct=True),
    ).order_by("archived", Lower("title"), "id")
