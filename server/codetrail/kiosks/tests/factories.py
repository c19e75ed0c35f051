from uuid import uuid4

import factory

from codetrail.accounts.services.sessions import hash_token
from codetrail.accounts.tests.factories import AcademyFactory
from codetrail.kiosks.models import Kiosk, StudentNumber
from codetrail.kiosks.numbers import append_check_digit, hash_number
from tests.clients import create_token_client


class KioskFactory(factory.django.DjangoModelFactory):
    """A kiosk whose token is its id."""

    class Meta:
        model = Kiosk

    id = factory.LazyFunction(uuid4)
    academy = factory.SubFactory(AcademyFactory)
    name = "Front door"
    token_hash = factory.LazyAttribute(lambda kiosk: hash_token(str(kiosk.id)))


class StudentNumberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StudentNumber

    number = factory.Sequence(lambda index: append_check_digit(str(100 + index)))
    number_hash = factory.LazyAttribute(
        lambda row: hash_number(academy_id=row.student.academy_id, number=row.number)
    )
    digit_count = factory.LazyAttribute(lambda row: len(row.number))


def create_kiosk_client(kiosk):
    return create_token_client(kiosk.id)
