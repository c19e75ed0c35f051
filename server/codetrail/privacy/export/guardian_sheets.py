"""Sheets of the rows that belong to one guardian, which other guardians may not see."""

from codetrail.conversations.models import Message
from codetrail.core.workbooks import Sheet
from codetrail.meetings.models import MeetingStatus
from codetrail.students.models import GuardianLink, PhotoConsentStatus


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
    header = ["Sent", "From", "Message", "Quoted feedback", "Quoted project"]
    return Sheet("Your messages", header, list(rows))


def build_meeting_sheet(link: GuardianLink) -> Sheet:
    meetings = link.parent.meetings.filter(student=link.student).order_by("starts_at")
    rows = [
        (
            meeting.starts_at,
            meeting.duration_min,
            meeting.teacher.display_name,
            "Declined" if meeting.is_declined else MeetingStatus(meeting.status).label,
            meeting.note,
        )
        for meeting in meetings.select_related("teacher")
    ]
    return Sheet("Your meetings", ["Start", "Minutes", "Teacher", "Status", "Your note"], rows)


def build_absence_report_sheet(link: GuardianLink) -> Sheet:
    reports = link.parent.absence_reports.filter(student=link.student).order_by("lesson__starts_at")
    rows = reports.values_list("lesson__date", "lesson__course_class__name", "reason")
    return Sheet("Your absence reports", ["Date", "Class", "Reason"], list(rows))


def build_alert_sheet(link: GuardianLink) -> Sheet:
    notifications = link.parent.notifications.filter(student=link.student).order_by("created_at")
    rows = notifications.values_list("created_at", "title", "body")
    return Sheet("Your alerts", ["Sent", "Title", "Message"], list(rows))


def build_consent_sheet(link: GuardianLink) -> Sheet:
    consents = link.parent.consents.filter(student=link.student).order_by("agreed_at")
    rows = consents.values_list("guardian_name", "text_version", "agreed_at", "withdrawn_at")
    return Sheet("Your consent", ["Guardian", "Text version", "Agreed", "Withdrawn"], list(rows))


def build_photo_consent_sheet(link: GuardianLink) -> Sheet:
    answers = link.parent.photo_consents.filter(student=link.student).order_by("answered_at")
    rows = [
        (answer.answered_at, PhotoConsentStatus(answer.status).label, answer.text_version)
        for answer in answers
    ]
    return Sheet("Your photo consent", ["Answered", "Answer", "Text version"], rows)
