from datetime import date

import factory

from codetrail.accounts.tests.factories import AcademyFactory, UserFactory
from codetrail.students.models import Consent, GuardianLink, SchoolLevel, Student


class StudentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Student

    academy = factory.SubFactory(AcademyFactory)
    name = factory.Sequence(lambda index: f"Student {index}")
    birth_date = date(2016, 3, 14)
    school_level = SchoolLevel.ELEMENTARY


class GuardianLinkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GuardianLink

    student = factory.SubFactory(StudentFactory)
    parent = factory.SubFactory(UserFactory, academy=factory.SelfAttribute("..student.academy"))
    relation = "Mother"


class ConsentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Consent

    guardian_name = "Grace Park"
    text_version = 1


class PaperConsentFactory(ConsentFactory):
    parent = None
    text_version = None
    signed_on = date(2026, 5, 1)


def create_consented_parent(*students):
    parent = UserFactory(academy=students[0].academy)
    for student in students:
        GuardianLinkFactory(student=student, parent=parent)
        ConsentFactory(student=student, parent=parent)
    return parent
