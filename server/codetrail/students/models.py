from typing import Self

from django.db import models
from django.db.models import Case, Exists, OuterRef, Q, Subquery, Value, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.encrypted_fields import EncryptedDateField, EncryptedTextField
from codetrail.core.languages import MAX_LANGUAGE_CODE_LENGTH
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_PARENT,
    IS_STAFF,
    IS_VISIBLE_STUDENT,
    USER_ID,
    VISIBLE_STUDENT_IDS,
)
from codetrail.core.row_security import RowPolicy
from codetrail.students.relations import format_relation

MAX_CONTACT_COUNT = 4

IS_LINKED_PARENT = (
    f"{IS_PARENT} AND parent_id = {USER_ID} AND student_id IN"
    f" (SELECT link.student_id FROM students_guardianlink AS link WHERE link.parent_id = {USER_ID})"
)
# A policy condition on `student_id`: the academy's staff, or a guardian with both consents.
CAN_SEE_STUDENT_PHOTOS = (
    f"{IS_VISIBLE_STUDENT} AND ({IS_STAFF} OR student_id IN"
    " (SELECT photo_consent.student_id FROM students_photoconsent AS photo_consent"
    f" WHERE photo_consent.parent_id = {USER_ID} AND photo_consent.status = 'agreed'"
    " AND photo_consent.ended_at IS NULL))"
)


class SchoolLevel(models.TextChoices):
    ELEMENTARY = "elementary"
    MIDDLE = "middle"


class StudentQuerySet(models.QuerySet["Student"]):
    def annotate_active_consent(self) -> Self:
        active_consents = Consent.objects.filter_active().filter(student=OuterRef("id"))
        return self.annotate(has_active_consent=Exists(active_consents))


class Student(UUIDModel):
    academy = models.ForeignKey(Academy, models.CASCADE, related_name="students")
    name = EncryptedTextField()
    birth_date = EncryptedDateField()
    school_level = models.CharField(max_length=16, choices=SchoolLevel)
    archived = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    # Set by annotate_active_consent().
    has_active_consent: bool | None = None

    objects = StudentQuerySet.as_manager()

    class Meta:
        constraints = [
            RowPolicy(
                name="student_read",
                command="SELECT",
                condition=f"{IS_OWN_ACADEMY} AND ({IS_STAFF} OR id = ANY ({VISIBLE_STUDENT_IDS}))",
            ),
            RowPolicy(
                name="student_admin_write",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_OWN_ACADEMY}",
            ),
        ]


class ConsentStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    WITHDRAWN = "withdrawn"


class PhotoConsentStatus(models.TextChoices):
    # The guardian has no current PhotoConsent row.
    UNASKED = "unasked"
    UNDECIDED = "undecided"
    AGREED = "agreed"
    REFUSED = "refused"
    WITHDRAWN = "withdrawn"


class PhotoConsentAnswer(models.TextChoices):
    AGREE = "agree"
    REFUSE = "refuse"
    SKIP = "skip"


class PhotoPermission(models.TextChoices):
    """Whether staff may add photos for a student, by the answers of all guardians."""

    ALLOWED = "allowed"
    NOT_AGREED = "not_agreed"
    REFUSED = "refused"


class GuardianLinkQuerySet(models.QuerySet["GuardianLink"]):
    """The ORM's form of the rule that `get_visible_student_ids()` applies in row policies."""

    def annotate_consent_status(self) -> Self:
        consents = self._get_link_consents()
        status = Case(
            When(Exists(consents.filter_active()), then=Value(ConsentStatus.ACTIVE)),
            When(Exists(consents), then=Value(ConsentStatus.WITHDRAWN)),
            default=Value(ConsentStatus.PENDING),
        )
        return self.annotate(consent_status=status)

    def annotate_consent_language(self) -> Self:
        consents = self._get_link_consents().filter_active()
        return self.annotate(consent_language=Subquery(consents.values("text_language")))

    def annotate_photo_consent_status(self) -> Self:
        photo_consents = PhotoConsent.objects.filter_current().filter(
            student=OuterRef("student"), parent=OuterRef("parent")
        )
        status = Subquery(photo_consents.values("status"))
        return self.annotate(
            photo_consent_status=Coalesce(status, Value(PhotoConsentStatus.UNASKED))
        )

    def filter_withdrawn(self) -> Self:
        consents = self._get_link_consents()
        return self.filter(
            Exists(consents.exclude(withdrawn_at=None)), ~Exists(consents.filter_active())
        )

    def filter_consented(self) -> Self:
        return self.filter(Exists(self._get_link_consents().filter_active()))

    def _get_link_consents(self) -> "ConsentQuerySet":
        return Consent.objects.filter(
            student=OuterRef("student"), parent=OuterRef("parent"), is_unlinked=False
        )


class GuardianLink(UUIDModel):
    parent = models.ForeignKey(User, models.CASCADE, related_name="guardian_links")
    student = models.ForeignKey(Student, models.CASCADE, related_name="guardian_links")
    relation = EncryptedTextField()
    created_at = models.DateTimeField(default=timezone.now)
    # Set by annotate_consent_status().
    consent_status: ConsentStatus
    # Set by annotate_consent_language().
    consent_language: str | None
    # Set by annotate_photo_consent_status().
    photo_consent_status: PhotoConsentStatus

    objects = GuardianLinkQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="guardian_link_unique", fields=["parent", "student"]),
            RowPolicy(
                name="guardian_link_read",
                command="SELECT",
                condition=f"parent_id = {USER_ID} OR ({IS_STAFF} AND {IS_VISIBLE_STUDENT})",
            ),
            RowPolicy(
                name="guardian_link_admin_delete",
                command="DELETE",
                condition=f"{IS_ADMIN} AND {IS_VISIBLE_STUDENT}",
            ),
        ]

    @property
    def relation_label(self) -> str:
        return format_relation(self.relation)


class InviteCodeQuerySet(models.QuerySet["InviteCode"]):
    def filter_redeemable(self) -> Self:
        return self.filter(used_by=None, expires_at__gt=timezone.now(), student__archived=False)


class InviteCode(UUIDModel):
    student = models.ForeignKey(Student, models.CASCADE, related_name="invite_codes")
    # Admins read `code` to share it again; redemption looks the row up by `code_hash`.
    code = EncryptedTextField()
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
    # CASCADE, because SET_NULL would make the code redeemable again.
    used_by = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    objects = InviteCodeQuerySet.as_manager()

    class Meta:
        constraints = [
            RowPolicy(
                name="invite_code_admin",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_VISIBLE_STUDENT}",
            )
        ]


class ConsentQuerySet(models.QuerySet["Consent"]):
    def filter_active(self) -> Self:
        return self.filter(withdrawn_at=None)


class Consent(UUIDModel):
    """One guardian's consent for one student. `parent` is null for a signed paper consent."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="consents")
    parent = models.ForeignKey(User, models.CASCADE, null=True, related_name="consents")
    guardian_name = EncryptedTextField()
    # Version and language of the text that the app showed. A paper consent has neither.
    text_version = models.PositiveSmallIntegerField(null=True)
    text_language = models.CharField(
        max_length=MAX_LANGUAGE_CODE_LENGTH, blank=True, db_default="", default=""
    )
    # Date of the signature on a paper consent. `agreed_at` is when the row was recorded.
    signed_on = models.DateField(null=True)
    agreed_at = models.DateTimeField(default=timezone.now)
    withdrawn_at = models.DateTimeField(null=True)
    # True after `parent` was unlinked. The row is then only a record, and affects no status.
    is_unlinked = models.BooleanField(default=False)

    objects = ConsentQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="consent_one_active_per_guardian",
                fields=["student", "parent"],
                condition=Q(withdrawn_at__isnull=True),
                nulls_distinct=False,
            ),
            RowPolicy(name="consent_linked_parent", command="ALL", condition=IS_LINKED_PARENT),
            RowPolicy(
                name="consent_staff_read",
                command="SELECT",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}",
            ),
            RowPolicy(
                name="consent_admin_write_paper",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_VISIBLE_STUDENT} AND parent_id IS NULL",
            ),
        ]


class PhotoConsentQuerySet(models.QuerySet["PhotoConsent"]):
    def filter_current(self) -> Self:
        return self.filter(ended_at=None)


class PhotoConsent(UUIDModel):
    """One guardian's answer about photos of one student. A new answer is a new row."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="photo_consents")
    parent = models.ForeignKey(User, models.CASCADE, related_name="photo_consents")
    status = models.CharField(max_length=16, choices=PhotoConsentStatus)
    # Version and language of the photo consent text that the app showed.
    text_version = models.PositiveSmallIntegerField()
    text_language = models.CharField(
        max_length=MAX_LANGUAGE_CODE_LENGTH, db_default="en", default="en"
    )
    answered_at = models.DateTimeField(default=timezone.now)
    # Set by the next answer, or when `parent` is unlinked. The row is then only a record.
    ended_at = models.DateTimeField(null=True)

    objects = PhotoConsentQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="photo_consent_one_current_per_guardian",
                fields=["student", "parent"],
                condition=Q(ended_at__isnull=True),
            ),
            RowPolicy(
                name="photo_consent_linked_parent", command="ALL", condition=IS_LINKED_PARENT
            ),
            RowPolicy(
                name="photo_consent_staff_read",
                command="SELECT",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}",
            ),
        ]


def _build_staff_policy(name: str) -> RowPolicy:
    return RowPolicy(name=name, command="ALL", condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}")


class Contact(UUIDModel):
    """A person whom staff can call about `student`. `name` and `relation` can be blank."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="contacts")
    name = EncryptedTextField()
    relation = EncryptedTextField()
    # In the storage format of phone_numbers.py.
    phone_number = EncryptedTextField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [_build_staff_policy("contact_staff")]


class RemovedContact(UUIDModel):
    """Keeps imports from adding a number that staff removed from `student` or replaced."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="removed_contacts")
    phone_digest = EncryptedTextField()

    class Meta:
        constraints = [_build_staff_policy("removed_contact_staff")]


class CareNote(UUIDModel):
    """Has its own table, because guardians can read the student's row."""

    student = models.OneToOneField(Student, models.CASCADE, related_name="care_note")
    text = EncryptedTextField()

    class Meta:
        constraints = [_build_staff_policy("care_note_staff")]


class GuardianPhone(UUIDModel):
    """A guardian's own number, for all their children.

    It is not a `Contact`, so no response to a guardian depends on a student's contacts.
    """

    parent = models.OneToOneField(User, models.CASCADE, related_name="phone")
    # In the storage format of phone_numbers.py.
    phone_number = EncryptedTextField()

    class Meta:
        constraints = [
            RowPolicy(
                name="guardian_phone_own",
                command="ALL",
                condition=f"{IS_PARENT} AND parent_id = {USER_ID}",
            ),
            # The policies of the consent table limit the subquery to the staff's academy.
            RowPolicy(
                name="guardian_phone_staff_read",
                command="SELECT",
                condition=f"{IS_STAFF} AND EXISTS (SELECT FROM students_consent AS consent"
                " WHERE consent.parent_id = students_guardianphone.parent_id"
                " AND consent.withdrawn_at IS NULL)",
            ),
        ]
