from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_message_hours"),
        ("meetings", "0003_declined_requests"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="meetingslot",
            name="meeting_slot_parent_read_own",
        ),
        migrations.AddConstraint(
            model_name="meetingslot",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="parent_id = (SELECT get_current_user_id()) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="meeting_slot_parent_read_own",
            ),
        ),
    ]
