from uuid import UUID

from django.db import models

from codetrail.accounts.models import Academy, User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_PARENT,
    IS_STAFF,
    USER_ID,
    VISIBLE_STUDENT_IDS,
)
from codetrail.core.row_security import RowPolicy
from codetrail.core.versions import calculate_version
from codetrail.files.models import StoredFile
from codetrail.scheduling.models import Closure, CourseClass, Lesson

HAS_UNARCHIVED_CHILD = (
    "EXISTS (SELECT FROM students_student AS student"
    f" WHERE student.id = ANY ({VISIBLE_STUDENT_IDS}) AND NOT student.archived)"
)
# The policy on enrollments limits both subqueries to the parent's consented children. The first
# runs once per statement and excludes other classes' notices before the second runs per row.
HAS_CHILD_IN_CLASS = (
    "course_class_id = ANY (ARRAY(SELECT course_class_id FROM scheduling_enrollment"
    f" WHERE student_id = ANY ({VISIBLE_STUDENT_IDS})))"
    " AND EXISTS (SELECT FROM scheduling_enrollment AS enrollment"
    " WHERE enrollment.course_class_id = notices_notice.course_class_id"
    " AND (enrollment.ended_at IS NULL OR enrollment.ended_at >= published_on))"
)
IS_OWN_CLASS = (
    f"course_class_id IN (SELECT id FROM scheduling_courseclass WHERE teacher_id = {USER_ID})"
)
# The policies on notices apply to this subquery, which runs once per statement, not per row.
IS_VISIBLE_NOTICE = f"notice_id IN (SELECT id FROM notices_notice WHERE {IS_OWN_ACADEMY})"


class NoticeType(models.TextChoices):
    CLOSURE = "closure"
    MAKEUP = "makeup"
    SPECIAL = "special"
    GENERAL = "general"
    TERM = "term"
    MATERIAL = "material"


LESSON_TYPES = (NoticeType.MAKEUP, NoticeType.SPECIAL)
DATED_TYPES = (NoticeType.CLOSURE, *LESSON_TYPES)


class Notice(UUIDModel):
    """An announcement to the guardians of `course_class`, or of the whole academy if null."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="notices")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, null=True, related_name="notices")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    type = models.CharField(max_length=16, choices=NoticeType)
    title = EncryptedTextField()
    body = EncryptedTextField(blank=True)
    event_date = models.DateField(null=True)
    # The inclusive end of a closure that is longer than one day.
    end_date = models.DateField(null=True)
    # Local times of the lesson that a make-up or special notice adds.
    start_time = models.TimeField(null=True)
    end_time = models.TimeField(null=True)
    closure = models.OneToOneField(Closure, models.SET_NULL, null=True, related_name="notice")
    lesson = models.OneToOneField(Lesson, models.SET_NULL, null=True, related_name="notice")
    # True after an edit removed the lesson and announced nothing in its place.
    is_called_off = models.BooleanField(default=False)
    # An edit of the class, dates or times publishes the notice again.
    published_at = models.DateTimeField()
    # The academy's date at `published_at`, which the read policy compares with enrollments.
    published_on = models.DateField()

    class Meta:
        indexes = [models.Index(fields=["academy", "-published_at"])]
        constraints = [
            RowPolicy(
                name="notice_read",
                command="SELECT",
                condition=f"{IS_OWN_ACADEMY} AND ({IS_STAFF} OR ({HAS_CHILD_IN_CLASS})"
                f" OR (course_class_id IS NULL AND {HAS_UNARCHIVED_CHILD}))",
            ),
            RowPolicy(
                name="notice_write",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_OWN_ACADEMY}"
                f" AND ({IS_ADMIN} OR (author_id = {USER_ID} AND {IS_OWN_CLASS}))",
            ),
        ]

    @property
    def is_cancelled(self) -> bool:
        return self.is_called_off or (self.lesson is not None and self.lesson.is_removed)

    @property
    def attachment_ids(self) -> list[UUID]:
        return [attachment.id for attachment in self.attachments.all()]

    @property
    def version(self) -> str:
        return calculate_version(super().version, self.attachment_ids)


class Attachment(StoredFile):
    # Null from the upload until the notice is saved.
    notice = models.ForeignKey(Notice, models.CASCADE, null=True, related_name="attachments")
    file = models.FileField(upload_to="attachments")
    name = EncryptedTextField()
    content_type = models.CharField(max_length=32)
    # The index among the notice's attachments. Uploads finish in any order.
    position = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["position", "created_at", "id"]
        constraints = [
            RowPolicy(name="attachment_read", command="SELECT", condition=IS_VISIBLE_NOTICE),
            RowPolicy(
                name="attachment_staff", command="ALL", condition=f"{IS_STAFF} AND {IS_OWN_ACADEMY}"
            ),
        ]

    @property
    def storage_key(self) -> str:
        return str(self.file)

    def list_storage_keys(self) -> list[str]:
        return [self.storage_key]


class NoticeReceipt(UUIDModel):
    """Records that a guardian has read a notice."""

    notice = models.ForeignKey(Notice, models.CASCADE, related_name="receipts")
    parent = models.ForeignKey(User, models.CASCADE, related_name="notice_receipts")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="notice_receipt_unique", fields=["notice", "parent"]),
            RowPolicy(
                name="notice_receipt_owner_read",
                command="SELECT",
                condition=f"parent_id = {USER_ID}",
            ),
            RowPolicy(
                name="notice_receipt_owner_insert",
                command="INSERT",
                condition=f"{IS_PARENT} AND parent_id = {USER_ID} AND {IS_VISIBLE_NOTICE}",
            ),
            RowPolicy(
                name="notice_receipt_staff_read",
                command="SELECT",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_NOTICE}",
            ),
            RowPolicy(
                name="notice_receipt_staff_delete",
                command="DELETE",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_NOTICE}",
            ),
        ]
