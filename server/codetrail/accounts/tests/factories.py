import factory

from codetrail.accounts.models import Academy, Role, User


class AcademyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Academy

    name = "Maple Coding Academy"
    timezone = "Asia/Seoul"
    phone_number = "02-555-0134"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    academy = factory.SubFactory(AcademyFactory)
    role = Role.PARENT
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
