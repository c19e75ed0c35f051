from django.db import migrations

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_message_hours"),
        ("courses", "0003_unit_position"),
        ("learning", "0007_record_earlier_completions"),
        ("scheduling", "0005_unscheduled_lessons"),
        ("students", "0004_contacts"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="assessment",
            name="assessment_read",
        ),
        migrations.RemoveConstraint(
            model_name="assessment",
            name="assessment_write",
        ),
        migrations.RemoveConstraint(
            model_name="coursecompletion",
            name="course_completion_read",
        ),
        migrations.RemoveConstraint(
            model_name="coursecompletion",
            name="course_completion_write",
        ),
        migrations.RemoveConstraint(
            model_name="feedback",
            name="feedback_read",
        ),
        migrations.RemoveConstraint(
            model_name="feedback",
            name="feedback_write",
        ),
        migrations.RemoveConstraint(
            model_name="feedbackreceipt",
            name="feedback_receipt_owner",
        ),
        migrations.RemoveConstraint(
            model_name="feedbackreceipt",
            name="feedback_receipt_staff_read",
        ),
        migrations.RemoveConstraint(
            model_name="gradeentry",
            name="grade_entry_read",
        ),
        migrations.RemoveConstraint(
            model_name="gradeentry",
            name="grade_entry_write",
        ),
        migrations.RemoveConstraint(
            model_name="gradeexclusion",
            name="grade_exclusion_staff",
        ),
        migrations.RemoveConstraint(
            model_name="homework",
            name="homework_read",
        ),
        migrations.RemoveConstraint(
            model_name="homework",
            name="homework_write",
        ),
        migrations.RemoveConstraint(
            model_name="problemattempt",
            name="problem_attempt_read",
        ),
        migrations.RemoveConstraint(
            model_name="problemattempt",
            name="problem_attempt_write",
        ),
        migrations.RemoveConstraint(
            model_name="studysession",
            name="study_session_read",
        ),
        migrations.RemoveConstraint(
            model_name="studysession",
            name="study_session_write",
        ),
        migrations.RemoveConstraint(
            model_name="unitprogress",
            name="unit_progress_read",
        ),
        migrations.RemoveConstraint(
            model_name="unitprogress",
            name="unit_progress_write",
        ),
        migrations.RemoveConstraint(
            model_name="unitstatuschange",
            name="unit_status_change_read",
        ),
        migrations.RemoveConstraint(
            model_name="unitstatuschange",
            name="unit_status_change_write",
        ),
        migrations.AddConstraint(
            model_name="assessment",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="assessment_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="assessment",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="assessment_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="coursecompletion",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="course_completion_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="coursecompletion",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="course_completion_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="feedback",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="feedback_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="feedback",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="feedback_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="feedbackreceipt",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() = 'parent') AND parent_id = (SELECT get_current_user_id()) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="feedback_receipt_owner",
            ),
        ),
        migrations.AddConstraint(
            model_name="feedbackreceipt",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="feedback_receipt_staff_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="gradeentry",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="grade_entry_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="gradeentry",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="grade_entry_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="gradeexclusion",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="grade_exclusion_staff",
            ),
        ),
        migrations.AddConstraint(
            model_name="homework",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="homework_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="homework",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="homework_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="problemattempt",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="problem_attempt_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="problemattempt",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="problem_attempt_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="studysession",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="study_session_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="studysession",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="study_session_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="unitprogress",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="unit_progress_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="unitprogress",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="unit_progress_write",
            ),
        ),
        migrations.AddConstraint(
            model_name="unitstatuschange",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                name="unit_status_change_read",
            ),
        ),
        migrations.AddConstraint(
            model_name="unitstatuschange",
            constraint=codetrail.core.row_security.RowPolicy(
                command="ALL",
                condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                name="unit_status_change_write",
            ),
        ),
    ]
