"""Sheets of the rows that belong to one guardian, which other guardians may not see."""

from django.conf import settings
from django.utils.translation import gettext as _
from django.utils.translation import pgettext, pgettext_lazy
from django_stubs_ext import StrPromise

from codetrail.conversations.models import Message
from codetrail.core.workbooks import Sheet
from codetrail.meetings.models import MeetingSlot, MeetingStatus
from codetrail.students.models import GuardianLink, PhotoConsentStatus

LANGUAGE_NAMES = dict(settings.LANGUAGES)
MEETING_STATUS_LABELS: dict[str, StrPromise] = {
    MeetingStatus.OPEN: pgettext_lazy("status of a meeting", "Open"),
    MeetingStatus.REQUESTED: pgettext_lazy("status of a meeting", "Requested"),
    MeetingStatus.CONFIRMED: pgettext_lazy("status of a meeting", "Confirmed"),
    MeetingStatus.CANCELLED: pgettext_lazy("status of a meeting", "Cancelled"),
}
PHOTO_CONSENT_LABELS: dict[str, StrPromise] = {
    PhotoConsentStatus.UNDECIDED: pgettext_lazy("answer about photos", "Undecided"),
    PhotoConsentStatus.AGREED: pgettext_lazy("answer about photos", "Agreed"),
    PhotoConsentStatus.REFUSED: pgettext_lazy("answer about photos", "Refused"),
    PhotoConsentStatus.WITHDRAWN: pgettext_lazy("answer about photos", "Withdrawn"),
}


def build_message_sheet(link: GuardianLink) -> Sheet:
    messages = Message.objects.filter(
        conversation__parent=link.parent, conversation__student=link.student, is_removed=False
    )
    rows = messages.order_by("number").values_list(
        "created_at",
        "sender__display_name",
        "text",
        "quoted_feedback__comment",
        "quoted_project__title",
    )
    headers = [
        _("Sent"),
        pgettext("sender", "From"),
        _("Message"),
        _("Quoted feedback"),
        _("Quoted project"),
    ]
    return Sheet(_("Your messages"), headers, list(rows))


def build_meeting_sheet(link: GuardianLink) -> Sheet:
    meetings = link.parent.meetings.filter(student=link.student).order_by("starts_at")
    rows = [
        (
            meeting.starts_at,
            meeting.duration_min,
            meeting.teacher.display_name,
            _format_meeting_status(meeting),
            meeting.note,
        )
        for meeting in meetings.select_related("teacher")
    ]
    headers = [_("Start"), _("Minutes"), _("Teacher"), _("Status"), _("Your note")]
    return Sheet(_("Your meetings"), headers, rows)


def build_absence_report_sheet(link: GuardianLink) -> Sheet:
    reports = link.parent.absence_reports.filter(student=link.student).order_by("lesson__starts_at")
    rows = reports.values_list("lesson__date", "lesson__course_class__name", "reason")
    return Sheet(_("Your absence reports"), [_("Date"), _("Class"), _("Reason")], list(rows))


def build_alert_sheet(link: GuardianLink) -> Sheet:
    notifications = link.parent.notifications.filter(student=link.student).order_by("created_at")
    rows = notifications.values_list("created_at", "title", "body")
    return Sheet(_("Your alerts"), [_("Sent"), _("Title"), _("Message")], list(rows))


def build_consent_sheet(link: GuardianLink) -> Sheet:
    consents = link.parent.consents.filter(student=link.student).order_by("agreed_at")
    rows = [
        (
            consent.guardian_name,
            consent.text_version,
            consent.agreed_at,
            consent.withdrawn_at,
            LANGUAGE_NAMES.get(consent.text_language),
        )
        for consent in consents
    ]
    headers = [
        _("Guardian"),
        _("Text version"),
        pgettext("time of consent", "Agreed"),
        pgettext("time of withdrawal", "Withdrawn"),
        _("Text language"),
    ]
    return Sheet(_("Your consent"), headers, rows)


def build_photo_consent_sheet(link: GuardianLink) -> Sheet:
    answers = link.parent.photo_consents.filter(student=link.student).order_by("answered_at")
    rows = [
        (
            answer.answered_at,
            str(PHOTO_CONSENT_LABELS[answer.status]),
            answer.text_version,
            LANGUAGE_NAMES.get(answer.text_language),
        )
        for answer in answers
    ]
    headers = [_("Answered"), _("Answer"), _("Text version"), _("Text language")]
    return Sheet(_("Your photo consent"), headers, rows)


def _format_meeting_status(meeting: MeetingSlot) -> str:
    if meeting.is_declined:
        return pgettext("status of a meeting", "Declined")
    return str(MEETING_STATUS_LABELS[meeting.status])
