from rest_framework import serializers

from codetrail.accounts.models import STAFF_ROLES, User
from codetrail.core.months import MonthField
from codetrail.core.pagination import PageQuerySerializer
from codetrail.core.serializers import PageSerializer, RelatedIdField, ResponseSerializer
from codetrail.dashboards.selectors.month_students import MonthGroup
from codetrail.students.serializers.labels import StudentLabelField


class AttendanceRateSerializer(ResponseSerializer):
    attended_count = serializers.IntegerField()
    expected_count = serializers.IntegerField()
    rate = serializers.IntegerField(allow_null=True)


class MonthTotalsSerializer(ResponseSerializer):
    student_count = serializers.IntegerField(help_text="At the end of the month, or today.")
    joined_count = serializers.IntegerField()
    left_count = serializers.IntegerField()
    attendance = AttendanceRateSerializer()
    connected_count = serializers.IntegerField(
        help_text="Those of `student_count` for whom a guardian has consented in the app."
    )
    connected_percent = serializers.IntegerField(allow_null=True)


class TeacherBacklogSerializer(ResponseSerializer):
    teacher_id = serializers.UUIDField(source="teacher.id", allow_null=True)
    teacher_name = serializers.CharField(source="teacher.display_name", allow_null=True)
    lesson_count = serializers.IntegerField()


class GradingBacklogSerializer(ResponseSerializer):
    """The number of ungraded lessons in a month."""

    lesson_count = serializers.IntegerField()
    teachers = TeacherBacklogSerializer(many=True)


class AcademyMonthSerializer(ResponseSerializer):
    month = MonthField()
    totals = MonthTotalsSerializer()
    backlog = GradingBacklogSerializer()


class MonthStudentQuerySerializer(PageQuerySerializer):
    group = serializers.ChoiceField(MonthGroup.choices, default=MonthGroup.STUDENTS.value)


class MonthStudentSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="student.id")
    name = StudentLabelField(id_source="student.id")
    class_names = serializers.ListField(child=serializers.CharField())
    joined_on = serializers.DateField(source="student.joined_on", allow_null=True)
    left_on = serializers.DateField(source="student.left_on", allow_null=True)
    is_connected = serializers.BooleanField(source="student.is_connected")
    attendance = AttendanceRateSerializer(source="student.attendance")


class MonthStudentPageSerializer(PageSerializer):
    results = MonthStudentSerializer(many=True)
    totals = MonthTotalsSerializer()


class UngradedLessonQuerySerializer(PageQuerySerializer):
    teacher_id = RelatedIdField(
        queryset=User.objects.filter(role__in=STAFF_ROLES), source="teacher", required=False
    )
    has_no_teacher = serializers.BooleanField(
        default=False, help_text="In place of `teacher_id`, for the classes without a teacher."
    )


class UngradedLessonSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="lesson.id")
    class_id = serializers.UUIDField(source="lesson.course_class_id")
    class_name = serializers.CharField(source="lesson.course_class.name")
    teacher_name = serializers.CharField(source="teacher.display_name", allow_null=True)
    date = serializers.DateField(source="lesson.date")
    ungraded_student_count = serializers.IntegerField()


class UngradedLessonPageSerializer(PageSerializer):
    results = UngradedLessonSerializer(many=True)
    backlog = GradingBacklogSerializer(help_text="Of all teachers, whatever the filter.")
