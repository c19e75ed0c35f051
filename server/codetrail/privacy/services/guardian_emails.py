"""E-mails about a deletion or an unlinking. Queue them first: they read the rows that it ends."""

from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.link_breaking import break_links
from codetrail.meetings.models import BOOKED_STATUSES, MeetingSlot
from codetrail.notifications.models import EmailKind, OutgoingEmail
from codetrail.notifications.services.email_queue import queue_emails, queue_text_email
from codetrail.privacy.models import DeletionRequest, DeletionStatus
from codetrail.students.models import GuardianLink, Student

OUTCOME_SUBJECTS = {
    DeletionStatus.DONE: "Your deletion request is done",
    DeletionStatus.REJECTED: "Your deletion request was rejected",
}


def queue_outcome_email(*, request: DeletionRequest) -> None:
    if request.parent is not None:
        _queue_email(
            request.parent,
            subject=OUTCOME_SUBJECTS[DeletionStatus(request.status)],
            template_name=f"deletion_{request.status}_email.txt",
            request=request,
            requested_data=f"{request.student.name}’s data" if request.student else "your account",
        )


def queue_student_deleted_emails(*, student: Student) -> None:
    """Notify the guardians who have no pending request. The text does not mention a request."""
    pending_requests = student.deletion_requests.filter(status=DeletionStatus.PENDING)
    for link in student.guardian_links.exclude(parent__in=pending_requests.values("parent")):
        _queue_email(
            link.parent,
            subject="Your child’s data was deleted from Codetrail",
            template_name="student_deleted_email.txt",
            student=student,
            meetings=_get_upcoming_meetings(link),
        )


def queue_unlinked_email(*, link: GuardianLink) -> None:
    """Notify a guardian who would otherwise come to a meeting. No push can reach them."""
    if meetings := _get_upcoming_meetings(link):
        _queue_email(
            link.parent,
            subject="Your meeting is cancelled",
            template_name="guardian_unlinked_email.txt",
            meetings=meetings,
        )


def queue_academy_deleted_emails(*, academy: Academy) -> None:
    """Notify guardians and staff. The e-mails belong to no academy, so its erasure keeps them."""
    subject = "Your academy was deleted from Codetrail"
    body = _render_body(academy, "academy_deleted_email.txt")
    addresses = academy.users.filter(is_active=True).values_list("email", flat=True)
    queue_emails(
        [
            OutgoingEmail(kind=EmailKind.TEXT, recipient=address, subject=subject, body=body)
            for address in addresses
        ]
    )


def _get_upcoming_meetings(link: GuardianLink) -> QuerySet[MeetingSlot]:
    meetings = link.parent.meetings.filter(
        student=link.student_id, status__in=BOOKED_STATUSES, starts_at__gt=timezone.now()
    )
    return meetings.select_related("teacher").order_by("starts_at")


def _queue_email(parent: User, *, subject: str, template_name: str, **context: object) -> None:
    academy = parent.get_academy()
    body = _render_body(academy, template_name, **context)
    queue_text_email(academy_id=academy.id, recipient=parent.email, subject=subject, body=body)


def _render_body(academy: Academy, template_name: str, **context: object) -> str:
    with timezone.override(academy.get_zone()):
        body = render_to_string(f"privacy/{template_name}", {"academy": academy, **context})
    return break_links(body.strip())
