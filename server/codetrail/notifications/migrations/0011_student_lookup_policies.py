from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_message_hours"),
        ("notifications", "0010_project_type"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="notification",
            name="notification_read",
        ),
        migrations.RemoveConstraint(
            model_name="notification",
            name="notification_update",
        ),
        migrations.AddConstraint(
            model_name="notification",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="recipient_id = (SELECT get_current_user_id()) AND (student_id IS NULL OR CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END) AND (sibling_ids = '[]' OR sibling_ids <@ to_jsonb((SELECT get_visible_student_ids())::uuid[]))",
                name="notification_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="notification",
            constraint=codetrail.core.row_security.RowPolicy(
                command="UPDATE",
                condition="recipient_id = (SELECT get_current_user_id()) AND (student_id IS NULL OR CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END) AND (sibling_ids = '[]' OR sibling_ids <@ to_jsonb((SELECT get_visible_student_ids())::uuid[]))",
                name="notification_update",
            ),
        ),
    ]
