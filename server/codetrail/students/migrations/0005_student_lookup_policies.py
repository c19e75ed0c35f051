from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_message_hours"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="carenote",
            name="care_note_staff",
        ),
        migrations.RemoveConstraint(
            model_name="consent",
            name="consent_staff_read",
        ),
        migrations.RemoveConstraint(
            model_name="consent",
            name="consent_admin_write_paper",
        ),
        migrations.RemoveConstraint(
            model_name="contact",
            name="contact_staff",
        ),
        migrations.RemoveConstraint(
            model_name="guardianlink",
            name="guardian_link_read",
        ),
        migrations.RemoveConstraint(
            model_name="guardianlink",
            name="guardian_link_admin_delete",
        ),
        migrations.RemoveConstraint(
            model_name="invitecode",
            name="invite_code_admin",
        ),
        migrations.RemoveConstraint(
            model_name="photoconsent",
            name="photo_consent_staff_read",
        ),
        migrations.RemoveConstraint(
            model_name="removedcontact",
            name="removed_contact_staff",
        ),
        migrations.AddConstraint(
            model_name="carenote",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="care_note_staff",
            ),
        ),
        migrations.AddConstraint(
            model_name="consent",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="consent_staff_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="consent",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() = 'admin') AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END AND parent_id IS NULL",
                name="consent_admin_write_paper",
            ),
        ),
        migrations.AddConstraint(
            model_name="contact",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="contact_staff",
            ),
        ),
        migrations.AddConstraint(
            model_name="guardianlink",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="parent_id = (SELECT get_current_user_id()) OR ((SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="guardian_link_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="guardianlink",
            constraint=codetrail.core.row_security.RowPolicy(
                command="DELETE",
                condition="(SELECT get_current_user_role() = 'admin') AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="guardian_link_admin_delete",
            ),
        ),
        migrations.AddConstraint(
            model_name="invitecode",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() = 'admin') AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="invite_code_admin",
            ),
        ),
        migrations.AddConstraint(
            model_name="photoconsent",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="photo_consent_staff_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="removedcontact",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="removed_contact_staff",
            ),
        ),
    ]
