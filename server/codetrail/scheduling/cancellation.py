from django.db.models import BooleanField, Exists, ExpressionWrapper, OuterRef, Q

from codetrail.scheduling.models import Closure

# Derived from closures, not stored, so it also covers lessons that are created after the closure.
IS_LESSON_CLOSED = Exists(
    Closure.objects.filter(
        Q(course_class=None) | Q(course_class=OuterRef("course_class")),
        academy=OuterRef("academy"),
        start_date__lte=OuterRef("date"),
        end_date__gte=OuterRef("date"),
    )
)
# Expression for filter(), exclude() or annotate() on lessons.
IS_LESSON_CANCELLED = ExpressionWrapper(
    Q(is_removed=True) | IS_LESSON_CLOSED, output_field=BooleanField()
)
