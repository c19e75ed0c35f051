from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.serializers.days import BookingSerializer
from codetrail.core.serializers import BoundedDateField, ResponseSerializer
from codetrail.scheduling.models import BookingKind
from codetrail.students.serializers.labels import StudentLabelField
from codetrail.timetable.selectors.makeups import MakeupCause, MakeupState
from codetrail.timetable.serializers.changes import TimetableWriteSerializer


class BookingInputSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(BookingKind.choices)
    lesson_id = serializers.UUIDField()
    original_lesson_id = serializers.UUIDField(
        allow_null=True, default=None, help_text="The lesson that is moved or made up."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["kind"] == BookingKind.EXTRA) != (attrs["original_lesson_id"] is None):
            message = _("A moved or make-up lesson replaces one lesson, and an extra lesson none.")
            raise serializers.ValidationError({"original_lesson_id": message})
        return attrs


class BookingWriteSerializer(TimetableWriteSerializer):
    booking = BookingSerializer()


class BookableLessonQuerySerializer(serializers.Serializer):
    start_date = BoundedDateField()


class BookableLessonSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="lesson.id")
    class_name = serializers.CharField(source="lesson.course_class.name")
    starts_at = serializers.DateTimeField(source="lesson.starts_at")
    ends_at = serializers.DateTimeField(source="lesson.ends_at")
    expected_count = serializers.IntegerField()


class MakeupSerializer(ResponseSerializer):
    id = serializers.CharField()
    student_id = serializers.UUIDField(source="student.id")
    student_name = StudentLabelField(id_source="student.id", source="student.name")
    lesson_id = serializers.UUIDField(source="lesson.id")
    class_name = serializers.CharField(source="lesson.course_class.name")
    date = serializers.DateField(source="lesson.date")
    cause = serializers.ChoiceField(MakeupCause.choices)
    state = serializers.ChoiceField(MakeupState.choices)
    booking = BookingSerializer(source="booked_entry.booking", allow_null=True)
    booking_status = serializers.ChoiceField(
        AttendanceStatus.choices, source="booked_entry.record.status", allow_null=True
    )
