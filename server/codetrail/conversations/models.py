from django.db import models
from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_STAFF,
    IS_VISIBLE_STUDENT,
    LOCAL_DATE,
    USER_ID,
)
from codetrail.core.row_security import RowPolicy
from codetrail.learning.models import Feedback
from codetrail.projects.models import Project
from codetrail.students.models import Student

MAX_MESSAGE_LENGTH = 2000

# The SQL form of `Enrollment.objects.filter_unfinished()`, for the classes of the current user.
IS_TAUGHT_STUDENT = (
    "student_id IN (SELECT enrollment.student_id FROM scheduling_enrollment AS enrollment"
    " JOIN scheduling_courseclass AS course_class ON course_class.id = enrollment.course_class_id"
    f" WHERE course_class.teacher_id = {USER_ID} AND NOT enrollment.is_suspended"
    f" AND least(enrollment.ended_at, course_class.last_date, 'infinity') >= {LOCAL_DATE})"
)
IS_READER = (
    f"(parent_id = {USER_ID} AND {IS_VISIBLE_STUDENT})"
    f" OR ({IS_STAFF} AND {IS_OWN_ACADEMY} AND ({IS_ADMIN} OR {IS_TAUGHT_STUDENT}))"
)
# The conversation's own policy applies to this subquery.
IS_IN_READABLE_CONVERSATION = (
    "EXISTS (SELECT FROM conversations_conversation AS conversation"
    " WHERE conversation.id = conversation_id)"
)
IS_OWN_MESSAGE = f"sender_id = {USER_ID} AND {IS_IN_READABLE_CONVERSATION}"


class Conversation(UUIDModel):
    """One guardian's messages with the staff about one child. The first message creates it."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="conversations")
    student = models.ForeignKey(Student, models.CASCADE, related_name="conversations")
    parent = models.ForeignKey(User, models.CASCADE, related_name="conversations")
    last_message_at = models.DateTimeField(default=timezone.now)
    # Each of these is a `Message.number`, or 0. The staff share one read position.
    last_number = models.PositiveIntegerField(default=0)
    parent_read_number = models.PositiveIntegerField(default=0)
    staff_read_number = models.PositiveIntegerField(default=0)
    # The messages up to this number need no answer.
    dismissed_number = models.PositiveIntegerField(default=0)
    # `save_conversation` derives these from the messages, so that a badge reads no message.
    parent_unread_count = models.PositiveIntegerField(default=0)
    staff_unread_count = models.PositiveIntegerField(default=0)
    is_unanswered = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["academy", "is_unanswered", "last_message_at"])]
        constraints = [
            models.UniqueConstraint(name="conversation_unique", fields=["parent", "student"]),
            RowPolicy(name="conversation_read", command="SELECT", condition=IS_READER),
            RowPolicy(name="conversation_insert", command="INSERT", condition=IS_READER),
            RowPolicy(name="conversation_update", command="UPDATE", condition=IS_READER),
        ]


class Message(UUIDModel):
    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="messages")
    # Counts from 1 in commit order, which timestamps do not guarantee.
    number = models.PositiveIntegerField()
    # Null after a staff member's account is deleted.
    sender = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    is_from_parent = models.BooleanField()
    text = EncryptedTextField()
    quoted_feedback = models.ForeignKey(Feedback, models.SET_NULL, null=True, related_name="+")
    quoted_project = models.ForeignKey(Project, models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    # A removed message keeps its row, without text or quote, so that a retry cannot restore it.
    is_removed = models.BooleanField(default=False)
    # True for a guardian's message until the staff's notifications are created.
    is_notification_pending = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                name="message_notification_pending",
                fields=["conversation"],
                condition=Q(is_notification_pending=True),
            )
        ]
        constraints = [
            models.UniqueConstraint(
                name="message_unique_number", fields=["conversation", "number"]
            ),
            RowPolicy(name="message_read", command="SELECT", condition=IS_IN_READABLE_CONVERSATION),
            RowPolicy(name="message_insert", command="INSERT", condition=IS_OWN_MESSAGE),
            RowPolicy(name="message_update", command="UPDATE", condition=IS_OWN_MESSAGE),
        ]

    @property
    def is_read(self) -> bool:
        if self.is_from_parent:
            return self.number <= self.conversation.staff_read_number
        return self.number <= self.conversation.parent_read_number
