from typing import Any
from uuid import uuid4

from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.fields import empty

from codetrail.core.serializers import ResponseSerializer
from codetrail.files.uploads import UploadField
from codetrail.rosters.import_plan import PlannedRow, RowStatus
from codetrail.rosters.parsing.dates import DateOrder
from codetrail.rosters.parsing.headers import REPEATABLE_FIELDS, RosterField
from codetrail.rosters.parsing.sheets import MAX_COLUMN_COUNT
from codetrail.rosters.serializers.invitations import GuardianInvitationSerializer
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import SchoolLevel
from codetrail.students.serializers.contacts import ContactValuesSerializer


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
                _("A name, birth date or school level can come from only one column.")
            )
        return [RosterField(value) for value in values]

    def validate(self, data: dict[str, Any]) -> dict[str, Any]:
        if ("file" in data) == ("text" in data):
            raise serializers.ValidationError(_("Either choose a file or paste cells."))
        return data


class RowNumbersField(serializers.RegexField):
    """Comma-separated, because a multipart list has one part per item and Django accepts 1,000."""

    def __init__(self, *, help_text: str) -> None:
        super().__init__(r"^[0-9]{1,8}(,[0-9]{1,8})*$", required=False, help_text=help_text)

    def run_validation(self, data: object = empty) -> set[int]:
        return {int(number) for number in super().run_validation(data).split(",")}


class RosterImportInputSerializer(RosterInputSerializer):
    id = serializers.UUIDField(
        default=uuid4, help_text="A retry with the same id returns the totals of both requests."
    )
    row_numbers = RowNumbersField(
        help_text="The rows to import, separated by commas. Defaults to those with status `new`.",
    )
    new_row_numbers = RowNumbersField(
        help_text="Those of `row_numbers` that were previewed as `new`. If one has become"
        " `doubtful` or `changed`, the response is 409 `outdated_preview`.",
    )


class RosterColumnSerializer(ResponseSerializer):
    title = serializers.CharField()
    sample = serializers.CharField()
    field = serializers.ChoiceField(RosterField.choices)
    has_unattributed_emails = serializers.BooleanField(
        help_text="The column has e-mail addresses, and its title does not say whose."
    )


class DateCandidateSerializer(ResponseSerializer):
    order = serializers.ChoiceField(DateOrder.choices)
    date = serializers.DateField()


class AmbiguousDateSerializer(ResponseSerializer):
    text = serializers.CharField()
    candidates = DateCandidateSerializer(many=True)


class RosterEnrollmentSerializer(ResponseSerializer):
    class_name = serializers.CharField(source="course_class.name")
    own_course_title = serializers.SerializerMethodField()
    own_weekdays = serializers.ListField(
        source="weekdays", child=serializers.IntegerField(), allow_null=True
    )

    def get_own_course_title(self, enrollment: Enrollment) -> str | None:
        is_own_course = enrollment.course_id != enrollment.course_class.course_id
        return enrollment.course.title if is_own_course else None


class RosterRowSerializer(ResponseSerializer):
    number = serializers.IntegerField()
    status = serializers.ChoiceField(RowStatus.choices)
    name = serializers.CharField()
    birth_date = serializers.DateField(source="student.birth_date", allow_null=True)
    school_level = serializers.ChoiceField(
        SchoolLevel.choices, source="student.school_level", allow_null=True
    )
    added_class_names = serializers.SerializerMethodField()
    added_enrollments = RosterEnrollmentSerializer(many=True)
    added_emails = serializers.ListField(child=serializers.CharField())
    added_contacts = ContactValuesSerializer(many=True)
    first_row_number = serializers.IntegerField(
        allow_null=True, help_text="An earlier row with the same student."
    )
    warnings = serializers.ListField(child=serializers.CharField())
    error_message = serializers.CharField()

    def get_added_class_names(self, row: PlannedRow) -> list[str]:
        return [enrollment.course_class.name for enrollment in row.added_enrollments]


class RosterPreviewSerializer(ResponseSerializer):
    sheet_name = serializers.CharField()
    sheet_names = serializers.ListField(child=serializers.CharField())
    columns = RosterColumnSerializer(many=True)
    has_required_columns = serializers.BooleanField()
    is_encoding_uncertain = serializers.BooleanField(help_text="The file is not Unicode.")
    ambiguous_date = AmbiguousDateSerializer(allow_null=True)
    rows = RosterRowSerializer(
        many=True, help_text="Empty until the required columns and the date order are known."
    )


class RosterImportResultSerializer(ResponseSerializer):
    student_count = serializers.IntegerField(source="totals.student_count")
    changed_student_count = serializers.IntegerField(source="totals.changed_student_count")
    enrollment_count = serializers.IntegerField(source="totals.enrollment_count")
    uninvited_guardian_count = serializers.IntegerField()
    unsent_invitations = GuardianInvitationSerializer(
        many=True, help_text="The group `not_invited`, which includes earlier imports."
    )
