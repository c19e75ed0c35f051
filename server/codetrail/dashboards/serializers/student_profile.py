from rest_framework import serializers

from codetrail.core.serializers import ClockTimeField
from codetrail.rosters.serializers.invitations import GuardianInvitationSerializer
from codetrail.students.models import ConsentStatus
from codetrail.students.serializers.invite_codes import InviteCodeSerializer
from codetrail.students.serializers.students import StudentSerializer


class StudentEnrollmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    class_id = serializers.UUIDField(source="course_class_id")
    class_name = serializers.CharField(source="course_class.name")
    weekdays = serializers.ListField(
        source="course_class.weekdays", child=serializers.IntegerField()
    )
    start_time = ClockTimeField(source="course_class.start_time")
    end_time = ClockTimeField(source="course_class.end_time")
    started_at = serializers.DateField()
    ended_at = serializers.DateField(allow_null=True)


class StudentGuardianSerializer(serializers.Serializer):
    guardian_link_id = serializers.UUIDField(source="id")
    name = serializers.CharField(source="parent.display_name")
    email = serializers.EmailField(source="parent.email")
    relation = serializers.CharField()
    consent_status = serializers.ChoiceField(ConsentStatus.choices)


class StudentPaperConsentSerializer(serializers.Serializer):
    guardian_name = serializers.CharField()
    signed_on = serializers.DateField()


class LowScoreSerializer(serializers.Serializer):
    score = serializers.IntegerField()
    unit_id = serializers.UUIDField(source="unit.id")
    unit_title = serializers.CharField(source="unit.title")
    retest_class_id = serializers.UUIDField(
        allow_null=True, help_text="The student's current class in the unit's course."
    )


class StudentRiskFlagsSerializer(serializers.Serializer):
    absence_streak = serializers.IntegerField(allow_null=True, help_text="Null if below 2.")
    low_score = LowScoreSerializer(allow_null=True)


class StudentProfileSerializer(serializers.Serializer):
    student = StudentSerializer()
    age = serializers.IntegerField()
    is_consent_missing = serializers.BooleanField()
    is_recording_allowed = serializers.BooleanField()
    attention = StudentRiskFlagsSerializer()
    paper_consent = StudentPaperConsentSerializer(allow_null=True)
    enrollments = StudentEnrollmentSerializer(many=True)
    guardians = StudentGuardianSerializer(many=True)
    invite_codes = InviteCodeSerializer(many=True, help_text="Not e-mailed. Empty for teachers.")
    invitations = GuardianInvitationSerializer(many=True, help_text="Empty for teachers.")
