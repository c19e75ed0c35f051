"""SQL fragments for `RowPolicy.condition`.

Each function call is a scalar subquery, which PostgreSQL evaluates once per statement.
"""

USER_ID = "(SELECT get_current_user_id())"
ACADEMY_ID = "(SELECT get_current_academy_id())"
USER_ROLE = "(SELECT get_current_user_role())"
# The current date in the time zone of the user's academy.
LOCAL_DATE = "(SELECT nullif(current_setting('codetrail.local_date', true), '')::date)"
# For staff, the academy's students; for a parent, the linked children with that parent's consent.
VISIBLE_STUDENT_IDS = "(SELECT get_visible_student_ids())::uuid[]"

# The comparison is inside the subquery. Outside it, the planner assumes that 1% of the rows pass,
# and chooses nested loops that are quadratic when all of them do.
IS_ADMIN = "(SELECT get_current_user_role() = 'admin')"
IS_STAFF = "(SELECT get_current_user_role() IN ('teacher', 'admin'))"
IS_PARENT = "(SELECT get_current_user_role() = 'parent')"

IS_OWN_ACADEMY = f"academy_id = {ACADEMY_ID}"
# For staff, the student's own policy decides, and PostgreSQL either looks up each row's student or
# hashes the academy's students, whichever is cheaper. The condition cannot select rows through an
# index, so a query needs a filter of its own to be fast.
IS_VISIBLE_STUDENT = (
    f"CASE WHEN {IS_STAFF}"
    " THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id)"
    f" ELSE student_id = ANY ({VISIBLE_STUDENT_IDS}) END"
)
# The table is accessible only inside bypass_row_security().
NO_ROWS = "false"
