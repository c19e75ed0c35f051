"""Takes over four tables of the `courses` app, with their rows."""

import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import codetrail.core.row_security


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        # The policies in these migrations name the tables as they were before the renaming.
        ("attendance", "0001_initial"),
        ("courses", "0001_initial"),
        ("learning", "0001_initial"),
        ("meetings", "0001_initial"),
        ("notices", "0001_initial"),
        ("students", "0002_students_and_guardians"),
    ]

    operations = [
        migrations.SeparateDatabaseAndState(
            database_operations=[
                migrations.RunSQL(
                    [
                        "ALTER TABLE courses_courseclass RENAME TO scheduling_courseclass",
                        "ALTER TABLE courses_closure RENAME TO scheduling_closure",
                        "ALTER TABLE courses_enrollment RENAME TO scheduling_enrollment",
                        "ALTER TABLE courses_lesson RENAME TO scheduling_lesson",
                        "ALTER INDEX courses_les_academy_d5f785_idx RENAME TO scheduling__academy_5efe8d_idx",
                    ]
                )
            ],
            state_operations=[
                migrations.CreateModel(
                    name="CourseClass",
                    fields=[
                        (
                            "id",
                            models.UUIDField(
                                default=uuid.uuid4,
                                editable=False,
                                primary_key=True,
                                serialize=False,
                            ),
                        ),
                        ("name", models.CharField(max_length=100)),
                        (
                            "weekdays",
                            django.contrib.postgres.fields.ArrayField(
                                base_field=models.PositiveSmallIntegerField(), size=None
                            ),
                        ),
                        ("start_time", models.TimeField()),
                        ("end_time", models.TimeField()),
                        ("archived", models.BooleanField(default=False)),
                        ("lessons_generated_until", models.DateField(null=True)),
                        (
                            "academy",
                            models.ForeignKey(
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="classes",
                                to="accounts.academy",
                            ),
                        ),
                        (
                            "course",
                            models.ForeignKey(
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="classes",
                                to="courses.course",
                            ),
                        ),
                        (
                            "teacher",
                            models.ForeignKey(
                                null=True,
                                on_delete=django.db.models.deletion.SET_NULL,
                                related_name="classes",
                                to="accounts.user",
                            ),
                        ),
                    ],
                ),
                migrations.CreateModel(
                    name="Closure",
                    fields=[
                        (
                            "id",
                            models.UUIDField(
                                default=uuid.uuid4,
                                editable=False,
                                primary_key=True,
                                serialize=False,
                            ),
                        ),
                        ("start_date", models.DateField()),
                        ("end_date", models.DateField()),
                        (
                            "academy",
                            models.ForeignKey(
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="closures",
                                to="accounts.academy",
                            ),
                        ),
                        (
                            "course_class",
                            models.ForeignKey(
                                null=True,
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="+",
                                to="scheduling.courseclass",
                            ),
                        ),
                    ],
                ),
                migrations.CreateModel(
                    name="Enrollment",
                    fields=[
                        (
                            "id",
                            models.UUIDField(
                                default=uuid.uuid4,
                                editable=False,
                                primary_key=True,
                                serialize=False,
                            ),
                        ),
                        ("started_at", models.DateField()),
                        ("ended_at", models.DateField(null=True)),
                        (
                            "active",
                            models.GeneratedField(
                                db_persist=True,
                                expression=models.Q(("ended_at__isnull", True)),
                                output_field=models.BooleanField(),
                            ),
                        ),
                        ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                        (
                            "course_class",
                            models.ForeignKey(
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="enrollments",
                                to="scheduling.courseclass",
                            ),
                        ),
                        (
                            "student",
                            models.ForeignKey(
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="enrollments",
                                to="students.student",
                            ),
                        ),
                    ],
                ),
                migrations.CreateModel(
                    name="Lesson",
                    fields=[
                        (
                            "id",
                            models.UUIDField(
                                default=uuid.uuid4,
                                editable=False,
                                primary_key=True,
                                serialize=False,
                            ),
                        ),
                        (
                            "kind",
                            models.CharField(
                                choices=[
                                    ("regular", "Regular"),
                                    ("makeup", "Makeup"),
                                    ("special", "Special"),
                                ],
                                default="regular",
                                max_length=16,
                            ),
                        ),
                        ("date", models.DateField()),
                        ("starts_at", models.DateTimeField()),
                        ("ends_at", models.DateTimeField()),
                        (
                            "academy",
                            models.ForeignKey(
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="lessons",
                                to="accounts.academy",
                            ),
                        ),
                        (
                            "course_class",
                            models.ForeignKey(
                                on_delete=django.db.models.deletion.CASCADE,
                                related_name="lessons",
                                to="scheduling.courseclass",
                            ),
                        ),
                    ],
                ),
                migrations.AddConstraint(
                    model_name="courseclass",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="academy_id = (SELECT get_current_academy_id())",
                        name="course_class_read",
                    ),
                ),
                migrations.AddConstraint(
                    model_name="courseclass",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() = 'admin') AND (academy_id = (SELECT get_current_academy_id()))",
                        name="course_class_write",
                    ),
                ),
                migrations.AddConstraint(
                    model_name="closure",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="academy_id = (SELECT get_current_academy_id())",
                        name="closure_read",
                    ),
                ),
                migrations.AddConstraint(
                    model_name="closure",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (academy_id = (SELECT get_current_academy_id()))",
                        name="closure_write",
                    ),
                ),
                migrations.AddConstraint(
                    model_name="enrollment",
                    constraint=models.UniqueConstraint(
                        condition=models.Q(("ended_at__isnull", True)),
                        fields=("student", "course_class"),
                        name="enrollment_one_active_per_class",
                    ),
                ),
                migrations.AddConstraint(
                    model_name="enrollment",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="student_id IN (SELECT unnest(get_visible_student_ids()))",
                        name="enrollment_read",
                    ),
                ),
                migrations.AddConstraint(
                    model_name="enrollment",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() = 'admin') AND (student_id IN (SELECT unnest(get_visible_student_ids())))",
                        name="enrollment_write",
                    ),
                ),
                migrations.AddIndex(
                    model_name="lesson",
                    index=models.Index(
                        fields=["academy", "date"], name="scheduling__academy_5efe8d_idx"
                    ),
                ),
                migrations.AddConstraint(
                    model_name="lesson",
                    constraint=models.UniqueConstraint(
                        fields=("course_class", "date"), name="lesson_one_per_date"
                    ),
                ),
                migrations.AddConstraint(
                    model_name="lesson",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="academy_id = (SELECT get_current_academy_id())",
                        name="lesson_read",
                    ),
                ),
                migrations.AddConstraint(
                    model_name="lesson",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (academy_id = (SELECT get_current_academy_id()))",
                        name="lesson_write",
                    ),
                ),
            ],
        )
    ]
