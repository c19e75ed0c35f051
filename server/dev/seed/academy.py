from datetime import timedelta

from django.contrib.auth.hashers import make_password

from codetrail.accounts.models import Academy, Role, User
from dev.seed.logins import ADMIN_EMAIL, TEACHER_EMAIL

HISTORY_DURATION = timedelta(days=183)

STAFF = [
    ("Helen Cho", ADMIN_EMAIL, Role.ADMIN),
    ("Daniel Oh", TEACHER_EMAIL, Role.TEACHER),
    ("Priya Nair", "priya.nair@example.com", Role.TEACHER),
    ("Marcus Webb", "marcus.webb@example.com", Role.TEACHER),
]


def seed_academy(*, timezone_name: str) -> Academy:
    academy = Academy.objects.create(
        name="Maple Coding Academy", timezone=timezone_name, phone_number="02-555-0134"
    )
    for name, email, role in STAFF:
        create_user(academy=academy, name=name, email=email, role=role)
    return academy


def create_user(*, academy: Academy, name: str, email: str, role: Role) -> User:
    return User.objects.create(
        academy=academy, display_name=name, email=email, role=role, password=make_password(None)
    )
