from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_message_hours"),
        ("conversations", "0001_initial"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="conversation",
            name="conversation_read",
        ),
        migrations.RemoveConstraint(
            model_name="conversation",
            name="conversation_insert",
        ),
        migrations.RemoveConstraint(
            model_name="conversation",
            name="conversation_update",
        ),
        migrations.AddConstraint(
            model_name="conversation",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="(parent_id = (SELECT get_current_user_id()) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END) OR ((SELECT get_current_user_role() IN ('teacher', 'admin')) AND academy_id = (SELECT get_current_academy_id()) AND ((SELECT get_current_user_role() = 'admin') OR student_id IN (SELECT enrollment.student_id FROM scheduling_enrollment AS enrollment JOIN scheduling_courseclass AS course_class ON course_class.id = enrollment.course_class_id WHERE course_class.teacher_id = (SELECT get_current_user_id()) AND NOT enrollment.is_suspended AND least(enrollment.ended_at, course_class.last_date, 'infinity') >= (SELECT nullif(current_setting('codetrail.local_date', true), '')::date))))",
                name="conversation_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="conversation",
            constraint=codetrail.core.row_security.RowPolicy(
                command="INSERT",
                condition="(parent_id = (SELECT get_current_user_id()) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END) OR ((SELECT get_current_user_role() IN ('teacher', 'admin')) AND academy_id = (SELECT get_current_academy_id()) AND ((SELECT get_current_user_role() = 'admin') OR student_id IN (SELECT enrollment.student_id FROM scheduling_enrollment AS enrollment JOIN scheduling_courseclass AS course_class ON course_class.id = enrollment.course_class_id WHERE course_class.teacher_id = (SELECT get_current_user_id()) AND NOT enrollment.is_suspended AND least(enrollment.ended_at, course_class.last_date, 'infinity') >= (SELECT nullif(current_setting('codetrail.local_date', true), '')::date))))",
                name="conversation_insert",
            ),
        ),
        migrations.AddConstraint(
            model_name="conversation",
            constraint=codetrail.core.row_security.RowPolicy(
                command="UPDATE",
                condition="(parent_id = (SELECT get_current_user_id()) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END) OR ((SELECT get_current_user_role() IN ('teacher', 'admin')) AND academy_id = (SELECT get_current_academy_id()) AND ((SELECT get_current_user_role() = 'admin') OR student_id IN (SELECT enrollment.student_id FROM scheduling_enrollment AS enrollment JOIN scheduling_courseclass AS course_class ON course_class.id = enrollment.course_class_id WHERE course_class.teacher_id = (SELECT get_current_user_id()) AND NOT enrollment.is_suspended AND least(enrollment.ended_at, course_class.last_date, 'infinity') >= (SELECT nullif(current_setting('codetrail.local_date', true), '')::date))))",
                name="conversation_update",
            ),
        ),
    ]
