from django.db import connection

from codetrail.attendance.tests.actions import post_absence_report
from codetrail.scheduling.tests.factories import LessonFactory


def test_write_without_its_policy_is_a_server_error(parent_client, student, enrollment):
    with connection.cursor() as cursor:
        cursor.execute("DROP POLICY absence_report_owner ON attendance_absencereport")
    lesson = LessonFactory(course_class=enrollment.course_class)
    parent_client.raise_request_exception = False

    response = post_absence_report(parent_client, student, [lesson])

    assert response.status_code == 500
    assert "violates row-level security policy" in str(response.exc_info[1])
