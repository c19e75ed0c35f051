from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_message_hours"),
        ("courses", "0003_unit_position"),
        ("projects", "0001_projects_and_photos"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="project",
            name="project_read",
        ),
        migrations.RemoveConstraint(
            model_name="project",
            name="project_write",
        ),
        migrations.RemoveConstraint(
            model_name="projectphoto",
            name="project_photo_read",
        ),
        migrations.AddConstraint(
            model_name="project",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="project_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="project",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="project_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="projectphoto",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="project_id IS NOT NULL AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END AND ((SELECT get_current_user_role() IN ('teacher', 'admin')) OR student_id IN (SELECT photo_consent.student_id FROM students_photoconsent AS photo_consent WHERE photo_consent.parent_id = (SELECT get_current_user_id()) AND photo_consent.status = 'agreed' AND photo_consent.ended_at IS NULL)))",
                name="project_photo_read",
            ),
        ),
    ]
