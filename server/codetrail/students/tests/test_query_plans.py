"""The planner's view of the policies. Either fault makes the reads of a large academy quadratic."""

from codetrail.students.tests.factories import StudentFactory
from tests.database import execute_sql, use_row_security_context


def explain_select(user, table):
    with use_row_security_context(user):
        [[output]] = execute_sql(f"EXPLAIN (FORMAT JSON) SELECT * FROM {table}")
    return output["Plan"]


def test_planner_expects_staff_to_see_most_students(academy, teacher):
    StudentFactory.create_batch(100, academy=academy)
    execute_sql("ANALYZE students_student")

    assert explain_select(teacher, "students_student")["Plan Rows"] >= 50


def test_student_visibility_is_a_hash_lookup(teacher):
    assert "hashed SubPlan" in explain_select(teacher, "scheduling_enrollment")["Filter"]
