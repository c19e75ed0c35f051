"""State only: PostgreSQL updates foreign keys and policies when their table is renamed."""

from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("meetings", "0001_initial"),
        ("scheduling", "0001_initial"),
    ]

    operations = [
        migrations.SeparateDatabaseAndState(
            state_operations=[
                migrations.RemoveConstraint(
                    model_name="meetingslot",
                    name="meeting_slot_parent_read_open",
                ),
                migrations.AddConstraint(
                    model_name="meetingslot",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="(SELECT get_current_user_role() = 'parent') AND status = 'open' AND teacher_id IN (SELECT course_class.teacher_id FROM scheduling_courseclass AS course_class JOIN scheduling_enrollment AS enrollment ON enrollment.course_class_id = course_class.id WHERE enrollment.student_id = ANY ((SELECT get_visible_student_ids())::uuid[]))",
                        name="meeting_slot_parent_read_open",
                    ),
                ),
            ]
        )
    ]
