import pytest

from codetrail.kiosks.selectors.student_numbers import find_student, find_student_number
from codetrail.students.models import Student

pytestmark = [pytest.mark.django_db, pytest.mark.xdist_group("upgrade")]


def test_every_student_has_a_number_after_upgrade():
    assert {len(find_student_number(student=student)) for student in Student.objects.all()} == {4}


def test_number_identifies_its_student_after_upgrade():
    student = Student.objects.filter(archived=False).first()

    number = find_student_number(student=student)

    assert find_student(academy=student.academy, number=number) == student
