"""Every table that references a student, directly or not, is exported or excluded with a reason."""

from django.apps import apps
from django.db import connection
from django.test.utils import CaptureQueriesContext

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.core.deletion import list_reverse_relations
from codetrail.projects.tests.factories import ProjectFactory
from codetrail.students.models import Student

EXPORTED_MODELS = {
    "attendance.AbsenceReport",
    "attendance.Attendance",
    "conversations.Conversation",
    "conversations.Message",
    "kiosks.StudentNumber",
    "learning.Assessment",
    "learning.CourseCompletion",
    "learning.Feedback",
    "learning.GradeEntry",
    "learning.Homework",
    "learning.ProblemAttempt",
    "learning.StudySession",
    "learning.UnitProgress",
    "meetings.MeetingSlot",
    "notifications.Notification",
    "projects.Project",
    "projects.ProjectPhoto",
    "scheduling.ArchivePeriod",
    "scheduling.Booking",
    "scheduling.Enrollment",
    "students.Consent",
    "students.GuardianLink",
    "students.PhotoConsent",
    "students.Student",
}
EXCLUSION_REASONS = {
    "attendance.MakeupWaiver": "Only takes an exported lesson off a list for staff.",
    "learning.FeedbackReceipt": "Records only when a guardian opened feedback.",
    "learning.GradeExclusion": "Records only that a grading sheet has no entry for the child.",
    "learning.StudentSummary": "Derived from the rows of the Scores and Feedback sheets.",
    "learning.UnitStatusChange": "The Units sheet has the status that results, with its date.",
    "learning.UnitSummary": "Derived from the rows of the Problems and Scores sheets.",
    "notifications.OutgoingEmail": "The delivery state of an alert that is itself exported.",
    "privacy.DeletionRequest": "A guardian's own request, which Settings shows in full.",
    "rosters.GuardianInvitation": "Holds the e-mail addresses of other guardians.",
    "rosters.RemovedGuardian": "Holds only the hash of another guardian's address.",
    "students.CareNote": "For staff only: it can restrict who picks the child up.",
    "students.Contact": "For staff only: it holds the numbers of other people.",
    "students.InviteCode": "A credential that links a further guardian.",
    "students.RemovedContact": "Holds only the hash of a contact's former number.",
}


def find_referencing_models(target_model):
    """Return `target_model` and every model from which foreign keys lead to it."""
    models = [target_model]
    for model in models:
        for relation in list_reverse_relations(model):
            if relation.related_model not in models:
                models.append(relation.related_model)
    return models


def test_every_table_with_child_data_is_exported_or_excluded():
    labels = [model._meta.label for model in find_referencing_models(Student)]

    assert sorted(labels) == sorted([*EXPORTED_MODELS, *EXCLUSION_REASONS])


def test_export_reads_every_exported_table(parent_client, student, enrollment):
    AttendanceFactory(student=student, lesson__course_class=enrollment.course_class)
    ProjectFactory(student=student)

    with CaptureQueriesContext(connection) as queries:
        parent_client.get(f"/students/{student.id}/export")

    statements = " ".join(query["sql"] for query in queries)
    table_names = [apps.get_model(label)._meta.db_table for label in EXPORTED_MODELS]
    assert [name for name in table_names if f'"{name}"' not in statements] == []
