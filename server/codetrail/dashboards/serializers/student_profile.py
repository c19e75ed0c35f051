from django.conf import settings
from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.learning.serializers.course_progress import StudentCourseSerializer
from codetrail.rosters.serializers.invitations import GuardianInvitationSerializer
from codetrail.scheduling.serializers.enrollments import WeeklySlotSerializer
from codetrail.students.models import ConsentStatus, PhotoConsentStatus
from codetrail.students.serializers.contacts import CareNoteSerializer, ContactEntrySerializer
from codetrail.students.serializers.invite_codes import InviteCodeSerializer
from codetrail.students.serializers.students import StudentSerializer
from codetrail.timetable.serializers.bookings import MakeupSerializer


class StudentEnrollmentSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="enrollment.id")
    class_id = serializers.UUIDField(source="enrollment.course_class_id")
    class_name = serializers.CharField(source="enrollment.course_class.name")
    teacher_name = serializers.CharField(
        source="enrollment.course_class.teacher.display_name", allow_null=True
    )
    course_id = serializers.UUIDField(source="enrollment.course_id")
    course_title = serializers.CharField(source="enrollment.course.title")
    own_weekdays = serializers.ListField(
        source="enrollment.weekdays",
        child=serializers.IntegerField(),
        allow_null=True,
        help_text="Null is every day on which the class meets.",
    )
    started_at = serializers.DateField(source="first_date")
    ended_at = serializers.DateField(source="last_date", allow_null=True)
    leaves_on = serializers.DateField(
        source="enrollment.ended_at",
        allow_null=True,
        help_text="The last day that staff set. `ended_at` is also limited by the class's.",
    )
    is_finished = serializers.BooleanField()
    slots = WeeklySlotSerializer(many=True, help_text="The times from today on.")


class StudentGuardianSerializer(ResponseSerializer):
    guardian_link_id = serializers.UUIDField(source="id")
    parent_id = serializers.UUIDField()
    name = serializers.CharField(source="parent.display_name")
    email = serializers.EmailField(source="parent.email")
    relation = serializers.CharField(source="relation_label")
    consent_status = serializers.ChoiceField(ConsentStatus.choices)
    consent_language = serializers.ChoiceField(
        settings.LANGUAGES, allow_null=True, help_text="Null unless the consent is active."
    )
    photo_consent_status = serializers.ChoiceField(PhotoConsentStatus.choices)


class StudentPaperConsentSerializer(ResponseSerializer):
    guardian_name = serializers.CharField()
    signed_on = serializers.DateField()


class LowScoreSerializer(ResponseSerializer):
    score = serializers.IntegerField()
    unit_id = serializers.UUIDField(source="unit.id")
    unit_title = serializers.CharField(source="unit.title")
    retest_class_id = serializers.UUIDField(
        allow_null=True, help_text="The student's current class in the unit's course."
    )


class StalledUnitSerializer(ResponseSerializer):
    unit_id = serializers.UUIDField()
    unit_title = serializers.CharField()
    lesson_count = serializers.IntegerField()


class FeedbackGapSerializer(ResponseSerializer):
    """The attended lessons since the last feedback. `class_id` and `date` are the latest one's."""

    lesson_count = serializers.IntegerField()
    class_id = serializers.UUIDField(source="latest_lesson.course_class_id")
    date = serializers.DateField(source="latest_lesson.date")


class StudentRiskFlagsSerializer(ResponseSerializer):
    absence_streak = serializers.IntegerField(allow_null=True, help_text="Null if below 2.")
    low_score = LowScoreSerializer(allow_null=True)
    low_attitude_streak = serializers.IntegerField(allow_null=True, help_text="Null if below 3.")
    stalled_unit = StalledUnitSerializer(allow_null=True)
    feedback_gap = FeedbackGapSerializer(allow_null=True)


class StudentProfileSerializer(ResponseSerializer):
    student = StudentSerializer()
    student_number = serializers.CharField(allow_null=True, help_text="Null if it is unreadable.")
    age = serializers.IntegerField(allow_null=True)
    is_consent_missing = serializers.BooleanField()
    is_recording_allowed = serializers.BooleanField()
    has_records = serializers.BooleanField(help_text="False if an admin can delete the student.")
    attention = StudentRiskFlagsSerializer()
    paper_consent = StudentPaperConsentSerializer(allow_null=True)
    care_note = CareNoteSerializer()
    courses = StudentCourseSerializer(many=True, help_text="The current and future courses.")
    recent_attendance_rate = serializers.IntegerField(
        allow_null=True, help_text="The percentage of the last 30 days."
    )
    last_feedback_date = serializers.DateField(allow_null=True)
    contacts = ContactEntrySerializer(many=True)
    can_add_contact = serializers.BooleanField()
    enrollments = StudentEnrollmentSerializer(many=True)
    due_makeups = MakeupSerializer(many=True)
    guardians = StudentGuardianSerializer(many=True)
    invite_codes = InviteCodeSerializer(many=True, help_text="Not e-mailed. Empty for teachers.")
    invitations = GuardianInvitationSerializer(many=True, help_text="Empty for teachers.")
