from typing import Any

from rest_framework import serializers

from codetrail.files.uploads import UploadField
from codetrail.rosters.import_plan import PlannedRow, RowStatus
from codetrail.rosters.parsing.dates import DateOrder
from codetrail.rosters.parsing.headers import REPEATABLE_FIELDS, RosterField
from codetrail.rosters.parsing.sheets import MAX_COLUMN_COUNT
from codetrail.students.models import SchoolLevel


class RosterInputSerializer(serializers.Serializer):
    file = UploadField(required=False)
    text = serializers.CharField(
        required=False, trim_whitespace=False, help_text="Pasted cells, instead of `file`."
    )
    sheet_name = serializers.CharField(required=False, trim_whitespace=False)
    column_fields = serializers.ListField(
        child=serializers.ChoiceField(RosterField.choices),
        max_length=MAX_COLUMN_COUNT,
        required=False,
    )
    date_order = serializers.ChoiceField(DateOrder.choices, required=False)

    def validate_column_fields(self, values: list[str]) -> list[RosterField]:
        unique_values = [value for value in values if value not in REPEATABLE_FIELDS]
        if len(unique_values) != len(set(unique_values)):
            raise serializers.ValidationError(
                "Only classes and e-mail addresses can come from several columns."
            )
        return [RosterField(value) for value in values]

    def validate(self, data: dict[str, Any]) -> dict[str, Any]:
        if ("file" in data) == ("text" in data):
            raise serializers.ValidationError("Either choose a file or paste cells.")
        return data


class RosterColumnSerializer(serializers.Serializer):
    title = serializers.CharField()
    sample = serializers.CharField()
    field = serializers.ChoiceField(RosterField.choices)


class DateCandidateSerializer(serializers.Serializer):
    order = serializers.ChoiceField(DateOrder.choices)
    date = serializers.DateField()


class AmbiguousDateSerializer(serializers.Serializer):
    text = serializers.CharField()
    candidates = DateCandidateSerializer(many=True)


class RosterRowSerializer(serializers.Serializer):
    number = serializers.IntegerField()
    status = serializers.ChoiceField(RowStatus.choices)
    name = serializers.CharField()
    birth_date = serializers.DateField(source="student.birth_date", allow_null=True)
    school_level = serializers.ChoiceField(
        SchoolLevel.choices, source="student.school_level", allow_null=True
    )
    added_class_names = serializers.SerializerMethodField()
    added_emails = serializers.ListField(child=serializers.CharField())
    error_message = serializers.CharField()

    def get_added_class_names(self, row: PlannedRow) -> list[str]:
        return [course_class.name for course_class in row.added_classes]


class RosterPreviewSerializer(serializers.Serializer):
    sheet_name = serializers.CharField()
    sheet_names = serializers.ListField(child=serializers.CharField())
    columns = RosterColumnSerializer(many=True)
    has_required_columns = serializers.BooleanField()
    ambiguous_date = AmbiguousDateSerializer(allow_null=True)
    rows = RosterRowSerializer(
        many=True, help_text="Empty until the required columns and the date order are known."
    )


class RosterImportResultSerializer(serializers.Serializer):
    student_count = serializers.IntegerField()
    enrollment_count = serializers.IntegerField()
    uninvited_guardian_count = serializers.IntegerField()
