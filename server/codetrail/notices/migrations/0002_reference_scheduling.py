"""State only: PostgreSQL updates foreign keys and policies when their table is renamed."""

import django.db.models.deletion
from django.db import migrations, models

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("notices", "0001_initial"),
        ("scheduling", "0001_initial"),
    ]

    operations = [
        migrations.SeparateDatabaseAndState(
            state_operations=[
                migrations.AlterField(
                    model_name="notice",
                    name="course_class",
                    field=models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notices",
                        to="scheduling.courseclass",
                    ),
                ),
                migrations.AlterField(
                    model_name="notice",
                    name="closure",
                    field=models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="notice",
                        to="scheduling.closure",
                    ),
                ),
                migrations.AlterField(
                    model_name="notice",
                    name="lesson",
                    field=models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="notice",
                        to="scheduling.lesson",
                    ),
                ),
                migrations.RemoveConstraint(
                    model_name="notice",
                    name="notice_read",
                ),
                migrations.AddConstraint(
                    model_name="notice",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="academy_id = (SELECT get_current_academy_id()) AND ((SELECT get_current_user_role() IN ('teacher', 'admin')) OR (course_class_id = ANY (ARRAY(SELECT course_class_id FROM scheduling_enrollment WHERE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]))) AND EXISTS (SELECT FROM scheduling_enrollment AS enrollment WHERE enrollment.course_class_id = notices_notice.course_class_id AND (enrollment.ended_at IS NULL OR enrollment.ended_at >= published_on))) OR (course_class_id IS NULL AND EXISTS (SELECT FROM students_student AS student WHERE student.id = ANY ((SELECT get_visible_student_ids())::uuid[]) AND NOT student.archived)))",
                        name="notice_read",
                    ),
                ),
                migrations.RemoveConstraint(
                    model_name="notice",
                    name="notice_write",
                ),
                migrations.AddConstraint(
                    model_name="notice",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND academy_id = (SELECT get_current_academy_id()) AND ((SELECT get_current_user_role() = 'admin') OR (author_id = (SELECT get_current_user_id()) AND course_class_id IN (SELECT id FROM scheduling_courseclass WHERE teacher_id = (SELECT get_current_user_id()))))",
                        name="notice_write",
                    ),
                ),
            ]
        )
    ]
