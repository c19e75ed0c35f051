from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("notifications", "0011_student_lookup_policies"),
        ("rosters", "0005_removed_guardians_and_imports"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="guardianinvitation",
            name="guardian_invitation_admin",
        ),
        migrations.RemoveConstraint(
            model_name="removedguardian",
            name="removed_guardian_admin",
        ),
        migrations.AddConstraint(
            model_name="guardianinvitation",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() = 'admin') AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="guardian_invitation_admin",
            ),
        ),
        migrations.AddConstraint(
            model_name="removedguardian",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() = 'admin') AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="removed_guardian_admin",
            ),
        ),
    ]
