"""E-mails about a deletion or an unlinking. Queue them first: they read the rows that it ends."""

from functools import partial

from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from codetrail.accounts.models import Academy, User
from codetrail.core.link_breaking import break_links
from codetrail.meetings.models import BOOKED_STATUSES, MeetingSlot
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.services.email_queue import queue_text_emails
from codetrail.privacy.models import DeletionRequest, DeletionStatus
from codetrail.students.models import GuardianLink, Student

OUTCOME_SUBJECTS = {
    DeletionStatus.DONE: _("Your deletion request is done"),
    DeletionStatus.REJECTED: _("Your deletion request was rejected"),
}


def queue_outcome_email(*, request: DeletionRequest) -> None:
    if request.parent is not None:
        _queue_email(
            request.parent,
            subject=OUTCOME_SUBJECTS[DeletionStatus(request.status)],
            template_name=f"deletion_{request.status}_email.txt",
            request=request,
        )


def queue_student_deleted_emails(*, student: Student) -> None:
    """Notify the guardians who have no pending request. The text does not mention a request."""
    pending_requests = student.deletion_requests.filter(status=DeletionStatus.PENDING)
    for link in student.guardian_links.exclude(parent__in=pending_requests.values("parent")):
        _queue_email(
            link.parent,
            subject=_("Your child’s data was deleted from Codetrail"),
            template_name="student_deleted_email.txt",
            student=student,
            meetings=_get_upcoming_meetings(link),
        )


def queue_unlinked_email(*, link: GuardianLink) -> None:
    """Notify a guardian who would otherwise come to a meeting. No push can reach them."""
    if meetings := _get_upcoming_meetings(link):
        _queue_email(
            link.parent,
            subject=_("Your meeting is cancelled"),
            template_name="guardian_unlinked_email.txt",
            meetings=meetings,
        )


def queue_academy_deleted_emails(*, academy: Academy) -> None:
    """Notify guardians and staff. The e-mails belong to no academy, so its erasure keeps them."""
    subject = _("Your academy was deleted from Codetrail")
    queue_text_emails(
        academy_id=None,
        recipients=academy.users.filter(is_active=True),
        build_text=partial(_render_text, academy, subject, "academy_deleted_email.txt"),
    )


def _get_upcoming_meetings(link: GuardianLink) -> QuerySet[MeetingSlot]:
    meetings = link.parent.meetings.filter(
        student=link.student_id, status__in=BOOKED_STATUSES, starts_at__gt=timezone.now()
    )
    return meetings.select_related("teacher").order_by("starts_at")


def _queue_email(
    parent: User, *, subject: StrPromise, template_name: str, **context: object
) -> None:
    academy = parent.get_academy()
    build_text = partial(_render_text, academy, subject, template_name, **context)
    queue_text_emails(academy_id=academy.id, recipients=[parent], build_text=build_text)


def _render_text(
    academy: Academy, subject: StrPromise, template_name: str, **context: object
) -> MessageText:
    with timezone.override(academy.get_zone()):
        body = render_to_string(f"privacy/{template_name}", {"academy": academy, **context})
    return MessageText(str(subject), break_links(body.strip()))
