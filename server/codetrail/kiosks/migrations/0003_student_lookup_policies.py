from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("kiosks", "0002_number_existing_students"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="studentnumber",
            name="student_number_read",
        ),
        migrations.RemoveConstraint(
            model_name="studentnumber",
            name="student_number_write",
        ),
        migrations.AddConstraint(
            model_name="studentnumber",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="student_number_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="studentnumber",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="student_number_write",
            ),
        ),
    ]
