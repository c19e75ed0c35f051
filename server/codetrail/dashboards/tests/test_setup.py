from codetrail.courses.tests.factories import UnitFactory
from codetrail.students.tests.factories import InviteCodeFactory


def list_completed_steps(client):
    setup = client.get("/admin/overview").json()["setup"]
    return [step for step, is_done in setup.items() if is_done]


def test_course_without_units_completes_no_step(admin_client, course):
    assert list_completed_steps(admin_client) == []


def test_unit_completes_the_first_step(admin_client, course):
    UnitFactory(course=course)

    assert list_completed_steps(admin_client) == ["has_units"]


def test_class_completes_its_step(admin_client, course_class):
    assert list_completed_steps(admin_client) == ["has_classes"]


def test_invite_code_completes_the_last_step(admin_client, student):
    InviteCodeFactory(student=student)

    assert list_completed_steps(admin_client) == ["has_students", "has_invited_parents"]


def test_teacher_gets_no_checklist(teacher_client):
    assert teacher_client.get("/admin/overview").json()["setup"] is None


def test_admin_without_students_needs_setup(admin_client):
    assert admin_client.get("/me").json()["needs_setup"] is True


def test_admin_with_a_student_needs_no_setup(admin_client, student):
    assert admin_client.get("/me").json()["needs_setup"] is False
