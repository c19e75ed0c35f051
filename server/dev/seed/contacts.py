from codetrail.accounts.models import Academy
from codetrail.students.models import CareNote, GuardianPhone
from codetrail.students.phone_numbers import calculate_phone_digest
from dev.seed.logins import PARENT_EMAIL

CARE_NOTES = {
    "Mina Park": "Peanut allergy. Her grandmother picks her up.",
    "Leo Kim": "Asthma. His inhaler is in the front pocket of his bag.",
    "Hana Seo": "Waits inside until her father comes.",
}


def seed_contacts(*, academy: Academy) -> None:
    students = {student.name: student for student in academy.students.all()}
    for name, text in CARE_NOTES.items():
        CareNote.objects.create(student=students[name], text=text)

    parent = academy.users.get(email=PARENT_EMAIL)
    GuardianPhone.objects.create(parent=parent, phone_number=_build_phone_number(0))
    for student in [students.pop("Mina Park"), students.pop("Jun Park")]:
        student.contacts.create(
            name="Sunja Lee", relation="Grandmother", phone_number=_build_phone_number(1)
        )
        student.removed_contacts.create(phone_digest=calculate_phone_digest(_build_phone_number(2)))

    for index, name in enumerate(sorted(students), start=3):
        link = students[name].guardian_links.first()
        students[name].contacts.create(
            name=link.parent.display_name if link else "",
            relation=link.relation if link else "Mother",
            phone_number=_build_phone_number(index),
        )


def _build_phone_number(index: int) -> str:
    """Return one of the numbers from 555-0100 to 555-0199, which are reserved for fiction."""
    return f"+120255501{index:02}"
