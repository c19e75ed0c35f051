from rest_framework import serializers

from codetrail.attendance.models import AttendanceStatus
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.core.serializers import ResponseSerializer

# A lesson can have make-up students in addition to its class.
MAX_BATCH_SIZE = 2 * MAX_STUDENTS_PER_CLASS


class CheckInInputSerializer(serializers.Serializer):
    student_id = serializers.UUIDField()
    lesson_id = serializers.UUIDField(
        required=False, help_text="Defaults to the student's own lesson of today."
    )


class StudentBatchInputSerializer(serializers.Serializer):
    student_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_BATCH_SIZE
    )


class ArrivalBatchInputSerializer(StudentBatchInputSerializer):
    were_on_time = serializers.BooleanField(
        help_text="Records the students as present even after the grace period."
    )


class AttendanceRecordSerializer(ResponseSerializer):
    """Also the payload of `attendance.changed`. `status` is null if nothing is recorded."""

    student_id = serializers.UUIDField()
    lesson_id = serializers.UUIDField()
    status = serializers.ChoiceField(AttendanceStatus.choices, allow_null=True)
    arrived_at = serializers.DateTimeField(allow_null=True)
    left_at = serializers.DateTimeField(allow_null=True)
