from functools import cached_property

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.learning.models import GradeEntry, SharedField, UnitStatus
from codetrail.learning.selectors.grade_entries import list_graded_units, read_unit_grades
from codetrail.learning.serializers.course_progress import UnitLabelSerializer
from codetrail.learning.unit_labels import build_unit_label
from codetrail.students.serializers.labels import StudentLabelField


class ProblemGradeSerializer(ResponseSerializer):
    title = serializers.CharField()
    attempts = serializers.IntegerField()
    correct = serializers.IntegerField()


class UnitGradesSerializer(ResponseSerializer):
    unit_id = serializers.UUIDField()
    status = serializers.ChoiceField(choices=UnitStatus.choices, allow_null=True)
    is_status_class_wide = serializers.BooleanField()
    score = serializers.IntegerField(allow_null=True)
    problems = ProblemGradeSerializer(many=True)


class GradeFeedbackSerializer(ResponseSerializer):
    """Also the payload of `feedback.created`."""

    id = serializers.UUIDField()
    student_id = serializers.UUIDField()
    class_date = serializers.DateField()
    comment = serializers.CharField()
    attitude = serializers.IntegerField(allow_null=True)
    strengths = serializers.CharField()
    improvements = serializers.CharField()


class GradeEntrySerializer(ResponseSerializer):
    """Also the payload of `progress.updated`."""

    id = serializers.UUIDField()
    student_id = serializers.UUIDField()
    class_id = serializers.UUIDField(source="course_class_id")
    date = serializers.DateField()
    revision = serializers.UUIDField()
    publish_id = serializers.UUIDField()
    updated_by_name = serializers.CharField(source="updated_by.display_name", allow_null=True)
    updated_at = serializers.DateTimeField()
    minutes = serializers.IntegerField(source="study_session.minutes", allow_null=True)
    xp = serializers.IntegerField(source="study_session.xp", allow_null=True)
    is_xp_typed = serializers.BooleanField()
    unit_id = serializers.UUIDField(allow_null=True, help_text="The unit of `minutes`.")
    units = serializers.SerializerMethodField()
    feedback = GradeFeedbackSerializer(allow_null=True)
    homework = serializers.CharField(source="homework.text", allow_null=True)
    done_homework_ids = serializers.SerializerMethodField()
    shared_fields = serializers.ListField(child=serializers.ChoiceField(SharedField.choices))

    def get_done_homework_ids(self, entry: GradeEntry) -> list[str]:
        return sorted(str(homework.id) for homework in entry.done_homework.all())

    @extend_schema_field(UnitGradesSerializer(many=True))
    def get_units(self, entry: GradeEntry) -> object:
        return [self._unit_serializer.to_representation(unit) for unit in read_unit_grades(entry)]

    # Creating a serializer costs more than running it, so a list's entries share one.
    @cached_property
    def _unit_serializer(self) -> UnitGradesSerializer:
        return UnitGradesSerializer()


class GradeHistoryEntrySerializer(GradeEntrySerializer):
    """An entry with the names and receipts that staff see in its history."""

    student_name = StudentLabelField(id_source="student_id", source="student.name")
    class_name = serializers.CharField(source="course_class.name")
    graded_units = serializers.SerializerMethodField()
    is_feedback_read = serializers.BooleanField()
    is_feedback_thanked = serializers.BooleanField()

    @extend_schema_field(UnitLabelSerializer(many=True))
    def get_graded_units(self, entry: GradeEntry) -> object:
        units = list_graded_units(entry)
        labels = [build_unit_label(unit=unit, course=unit.course) for unit in units]
        return UnitLabelSerializer(labels, many=True).data


class SharedProblemSerializer(ResponseSerializer):
    unit_id = serializers.UUIDField()
    title = serializers.CharField()


class SharedGradesSerializer(ResponseSerializer):
    publish_id = serializers.UUIDField()
    unit_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(choices=UnitStatus.choices, allow_null=True)
    minutes = serializers.IntegerField(allow_null=True)
    comment = serializers.CharField()
    attitude = serializers.IntegerField(allow_null=True)
    homework = serializers.CharField()
    problems = SharedProblemSerializer(many=True)


class GradeHistoryQuerySerializer(serializers.Serializer):
    class_id = serializers.UUIDField(source="course_class_id", required=False)
    student_id = serializers.UUIDField(required=False)


class ProblemTitlesSerializer(ResponseSerializer):
    titles = serializers.ListField(child=serializers.CharField())
