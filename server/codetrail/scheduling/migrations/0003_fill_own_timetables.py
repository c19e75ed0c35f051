from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Exists, F, OuterRef, Q, Subquery


def copy_class_courses(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    classes = apps.get_model("scheduling", "CourseClass").objects
    course_id = Subquery(classes.filter(id=OuterRef("course_class")).values("course"))
    apps.get_model("scheduling", "Enrollment").objects.update(course=course_id)


def book_unenrolled_excuses(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Keep on its roster a student who was excused in advance without an enrollment."""
    enrollments = apps.get_model("scheduling", "Enrollment").objects.filter(
        Q(ended_at=None) | Q(ended_at__gte=OuterRef("lesson__date")),
        student=OuterRef("student"),
        course_class=OuterRef("lesson__course_class"),
        started_at__lte=OuterRef("lesson__date"),
    )
    excuses = apps.get_model("attendance", "Attendance").objects.filter(
        ~Exists(enrollments), status="excused", changed_at__lt=F("lesson__starts_at")
    )
    rows = excuses.values(
        "student_id",
        "lesson_id",
        course_id=F("lesson__course_class__course"),
        created_at=F("changed_at"),
    )
    booking_model = apps.get_model("scheduling", "Booking")
    booking_model.objects.bulk_create(booking_model(kind="extra", **row) for row in rows)


class Migration(migrations.Migration):
    dependencies = [
        ("attendance", "0002_reference_scheduling"),
        ("scheduling", "0002_own_timetables"),
    ]

    operations = [
        migrations.RunPython(copy_class_courses),
        migrations.RunPython(book_unenrolled_excuses),
    ]
