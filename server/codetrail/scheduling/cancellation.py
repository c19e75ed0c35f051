from django.db.models import Exists, OuterRef, Q

from codetrail.scheduling.models import Closure

# Expression for filter(), exclude() or annotate() on lessons. Cancellation is derived from
# closures, not stored, so it also covers lessons that are created after the closure.
IS_LESSON_CANCELLED = Exists(
    Closure.objects.filter(
        Q(course_class=None) | Q(course_class=OuterRef("course_class")),
        academy=OuterRef("academy"),
        start_date__lte=OuterRef("date"),
        end_date__gte=OuterRef("date"),
    )
)
