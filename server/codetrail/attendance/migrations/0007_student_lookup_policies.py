from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_message_hours"),
        ("attendance", "0006_kiosk_sources"),
        ("scheduling", "0005_unscheduled_lessons"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="absencereport",
            name="absence_report_owner",
        ),
        migrations.RemoveConstraint(
            model_name="absencereport",
            name="absence_report_staff_read",
        ),
        migrations.RemoveConstraint(
            model_name="attendance",
            name="attendance_read",
        ),
        migrations.RemoveConstraint(
            model_name="attendance",
            name="attendance_write",
        ),
        migrations.RemoveConstraint(
            model_name="makeupwaiver",
            name="makeup_waiver_staff",
        ),
        migrations.AddConstraint(
            model_name="absencereport",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() = 'parent') AND parent_id = (SELECT get_current_user_id()) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="absence_report_owner",
            ),
        ),
        migrations.AddConstraint(
            model_name="absencereport",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="absence_report_staff_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="attendance",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="attendance_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="attendance",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="attendance_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="makeupwaiver",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="makeup_waiver_staff",
            ),
        ),
    ]
