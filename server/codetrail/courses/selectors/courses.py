from django.db.models import Count, Q

from codetrail.accounts.models import Academy
from codetrail.courses.models import Course
from codetrail.students.name_search import build_sort_key


def list_courses(*, academy: Academy) -> list[Course]:
    """Return the courses with `unit_count` and `class_count`, archived ones last."""
    courses = academy.courses.annotate(
        unit_count=Count("units", filter=Q(units__archived=False), distinct=True),
        class_count=Count("classes", filter=Q(classes__archived=False), distinct=True),
    )
    return sorted(courses, key=lambda item: (item.archived, build_sort_key(item.title), item.id))
