from datetime import date

import factory
from django.utils import timezone

from codetrail.accounts.tests.factories import AcademyFactory, UserFactory
from codetrail.students.invite_codes import (
    INVITE_CODE_LIFETIME,
    generate_invite_code,
    hash_invite_code,
)
from codetrail.students.models import (
    CareNote,
    Consent,
    Contact,
    GuardianLink,
    InviteCode,
    PhotoConsent,
    PhotoConsentStatus,
    SchoolLevel,
    Student,
)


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


class InviteCodeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = InviteCode

    student = factory.SubFactory(StudentFactory)
    code = factory.LazyFunction(generate_invite_code)
    code_hash = factory.LazyAttribute(lambda invite_code: hash_invite_code(invite_code.code))
    expires_at = factory.LazyFunction(lambda: timezone.now() + INVITE_CODE_LIFETIME)


class ConsentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Consent

    guardian_name = "Grace Park"
    text_version = 1
    text_language = "en"


class PaperConsentFactory(ConsentFactory):
    parent = None
    text_version = None
    text_language = ""
    signed_on = date(2026, 5, 1)


class PhotoConsentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PhotoConsent

    status = PhotoConsentStatus.AGREED
    text_version = 1


class ContactFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Contact

    name = "Sunja Lee"
    relation = "Grandmother"
    phone_number = factory.Sequence(lambda index: f"+82109000{index % 10_000:04}")


class CareNoteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CareNote

    text = "Her grandmother picks her up."


def create_consented_parent(*students):
    parent = UserFactory(academy=students[0].academy)
    for student in students:
        GuardianLinkFactory(student=student, parent=parent)
        ConsentFactory(student=student, parent=parent)
    return parent
