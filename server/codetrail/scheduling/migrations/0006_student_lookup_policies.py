from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("courses", "0003_unit_position"),
        ("scheduling", "0005_unscheduled_lessons"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="booking",
            name="booking_read",
        ),
        migrations.RemoveConstraint(
            model_name="booking",
            name="booking_write",
        ),
        migrations.RemoveConstraint(
            model_name="enrollment",
            name="enrollment_read",
        ),
        migrations.RemoveConstraint(
            model_name="enrollment",
            name="enrollment_write",
        ),
        migrations.AddConstraint(
            model_name="booking",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="booking_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="booking",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="booking_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="enrollment",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="enrollment_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="enrollment",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() = 'admin') AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="enrollment_write",
            ),
        ),
    ]
