"""The input of a publish. A null or omitted value is blank and saves nothing."""

from typing import Any

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise
from rest_framework import serializers

from codetrail.core.errors import InvalidInputError
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.core.serializers import NameField, NonFutureDateField, RelatedIdField
from codetrail.core.translation import interpolate_lazy
from codetrail.core.versions import BaseVersionField
from codetrail.courses.models import Unit
from codetrail.learning.grades import (
    EntryInput,
    FeedbackContent,
    Grades,
    ProblemGrade,
    SharedInput,
    SharedValues,
    UnitGrades,
    UnitProblem,
)
from codetrail.learning.models import SharedField, UnitStatus

MAX_FEEDBACK_LENGTH = 2000
MAX_HOMEWORK_LENGTH = 500
MAX_DONE_HOMEWORK_PER_ENTRY = 100
MAX_UNITS_PER_ENTRY = 200
MAX_PROBLEMS_PER_UNIT = 50
# The units and problems of all entries together.
MAX_RESULTS_PER_PUBLISH = 5000
COMMENT_LENGTH_MESSAGE = interpolate_lazy(
    _("A comment needs 1–%(count)s characters."), count=f"{MAX_FEEDBACK_LENGTH:,}"
)


class TooManyResultsError(InvalidInputError):
    code = "too_many_results"
    message = interpolate_lazy(
        _(
            "You can publish %(count)s units and problems at a time."
            " Leave some students out, and publish them afterwards."
        ),
        count=f"{MAX_RESULTS_PER_PUBLISH:,}",
    )


def _build_integer_field(
    range_message: StrPromise, *, minimum: int = 0, maximum: int, help_text: str | None = None
) -> serializers.IntegerField:
    message = interpolate_lazy(range_message, min=minimum, max=f"{maximum:,}")
    return serializers.IntegerField(
        min_value=minimum,
        max_value=maximum,
        allow_null=True,
        default=None,
        help_text=help_text,
        error_messages={
            "invalid": _("Enter a whole number."),
            "min_value": message,
            "max_value": message,
        },
    )


class ProblemGradeInputSerializer(serializers.Serializer):
    title = NameField(allow_blank=True)
    attempts = _build_integer_field(_("Attempts must be %(min)s–%(max)s."), maximum=999)
    correct = _build_integer_field(_("Correct must be %(min)s–%(max)s."), maximum=999)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["attempts"] is None and attrs["correct"] is None:
            return attrs
        if attrs["attempts"] is None:
            raise serializers.ValidationError({"attempts": _("Enter the number of attempts.")})
        if attrs["correct"] is None:
            raise serializers.ValidationError({"correct": _("Enter how many were correct.")})
        if attrs["correct"] > attrs["attempts"]:
            raise serializers.ValidationError({"correct": _("Correct cannot exceed attempts.")})
        if not attrs["title"]:
            raise serializers.ValidationError({"title": _("Enter the problem’s title.")})
        return attrs


class UnitGradesInputSerializer(serializers.Serializer):
    unit_id = serializers.UUIDField()
    status = serializers.ChoiceField(choices=UnitStatus.choices, allow_null=True, default=None)
    is_status_class_wide = serializers.BooleanField(
        default=False, help_text="A class-wide status never lowers the student's status."
    )
    score = _build_integer_field(_("Score must be %(min)s–%(max)s."), maximum=100)
    problems = serializers.ListSerializer[Any](
        child=ProblemGradeInputSerializer(), max_length=MAX_PROBLEMS_PER_UNIT, default=list
    )

    def validate(self, attrs: dict[str, Any]) -> UnitGrades:
        problems = [problem for problem in attrs["problems"] if problem["attempts"] is not None]
        return UnitGrades(
            unit_id=attrs["unit_id"],
            status=attrs["status"],
            is_status_class_wide=attrs["is_status_class_wide"] and attrs["status"] is not None,
            score=attrs["score"],
            problems=[ProblemGrade(**problem) for problem in problems],
        )


class GradeFeedbackInputSerializer(serializers.Serializer):
    comment = serializers.CharField(
        max_length=MAX_FEEDBACK_LENGTH,
        error_messages=dict.fromkeys(["required", "blank", "max_length"], COMMENT_LENGTH_MESSAGE),
    )
    attitude = _build_integer_field(_("Attitude must be %(min)s–%(max)s."), minimum=1, maximum=5)
    strengths = serializers.CharField(max_length=MAX_FEEDBACK_LENGTH, allow_blank=True, default="")
    improvements = serializers.CharField(
        max_length=MAX_FEEDBACK_LENGTH, allow_blank=True, default=""
    )

    def validate(self, attrs: dict[str, Any]) -> FeedbackContent:
        return FeedbackContent(**attrs)


class GradeEntryInputSerializer(serializers.Serializer):
    """Replaces the student's entry. An input without any value leaves the student out."""

    student_id = serializers.UUIDField()
    base_revision = serializers.UUIDField(
        allow_null=True, default=None, help_text="The student's `revision` on the sheet."
    )
    minutes = _build_integer_field(_("Minutes must be %(min)s–%(max)s."), maximum=600)
    xp = _build_integer_field(
        _("XP must be %(min)s–%(max)s."), maximum=99_999, help_text="If null, it is calculated."
    )
    units = serializers.ListSerializer[Any](
        child=UnitGradesInputSerializer(),
        max_length=MAX_UNITS_PER_ENTRY,
        default=list,
        help_text="The student spent `minutes` on the first unit, which may have no results.",
    )
    feedback = GradeFeedbackInputSerializer(allow_null=True, default=None)
    homework = serializers.CharField(max_length=MAX_HOMEWORK_LENGTH, allow_blank=True, default="")
    done_homework_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_DONE_HOMEWORK_PER_ENTRY, default=list
    )
    shared_fields = serializers.ListField(
        child=serializers.ChoiceField(choices=SharedField.choices),
        max_length=len(SharedField),
        default=list,
        help_text="The values that were taken from the sheet's shared values.",
    )

    def validate_units(self, units: list[UnitGrades]) -> list[UnitGrades]:
        if len({unit.unit_id for unit in units}) < len(units):
            raise serializers.ValidationError(_("Enter each unit only once."))
        return units

    def validate(self, attrs: dict[str, Any]) -> EntryInput:
        return EntryInput(
            student_id=attrs.pop("student_id"),
            base_revision=attrs.pop("base_revision"),
            grades=Grades(
                unit_id=attrs["units"][0].unit_id if attrs["units"] else None,
                done_homework_ids=frozenset(attrs.pop("done_homework_ids")),
                shared_fields=frozenset(attrs.pop("shared_fields")),
                **attrs,
            ),
        )


class SharedProblemInputSerializer(serializers.Serializer):
    unit_id = RelatedIdField(queryset=Unit.objects.all(), source="unit")
    title = NameField()

    def validate(self, attrs: dict[str, Any]) -> UnitProblem:
        return UnitProblem(unit_id=attrs["unit"].id, title=attrs["title"])


class SharedGradesInputSerializer(serializers.Serializer):
    """Replaces the sheet's shared values. It changes no entry."""

    base_version = BaseVersionField()
    unit_id = RelatedIdField(
        queryset=Unit.objects.all(), source="unit", required=False, allow_null=True
    )
    status = serializers.ChoiceField(choices=UnitStatus.choices, allow_null=True, default=None)
    minutes = _build_integer_field(_("Minutes must be %(min)s–%(max)s."), maximum=600)
    comment = serializers.CharField(max_length=MAX_FEEDBACK_LENGTH, allow_blank=True, default="")
    attitude = _build_integer_field(_("Attitude must be %(min)s–%(max)s."), minimum=1, maximum=5)
    homework = serializers.CharField(max_length=MAX_HOMEWORK_LENGTH, allow_blank=True, default="")
    problems = serializers.ListSerializer[Any](
        child=SharedProblemInputSerializer(), max_length=MAX_PROBLEMS_PER_UNIT, default=list
    )

    def validate(self, attrs: dict[str, Any]) -> SharedInput:
        unit = attrs.pop("unit", None)
        return SharedInput(
            base_version=attrs.pop("base_version"),
            values=SharedValues(unit_id=unit.id if unit else None, **attrs),
        )


class PublishInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="publish_id", help_text="A retry sends the same id.")
    date = NonFutureDateField(source="entry_date")
    entries = serializers.ListSerializer[Any](
        source="inputs",
        child=GradeEntryInputSerializer(),
        max_length=MAX_STUDENTS_PER_CLASS,
    )
    shared = SharedGradesInputSerializer(required=False)

    def to_internal_value(self, data: object) -> dict[str, Any]:
        # Count first, because validating the results is what takes long.
        entries = _get_list(data, "entries")
        units = [unit for entry in entries for unit in _get_list(entry, "units")]
        problem_count = sum(len(_get_list(unit, "problems")) for unit in units)
        if len(units) + problem_count > MAX_RESULTS_PER_PUBLISH:
            raise TooManyResultsError
        return dict(super().to_internal_value(data))

    def validate_entries(self, inputs: list[EntryInput]) -> list[EntryInput]:
        if len({entry_input.student_id for entry_input in inputs}) < len(inputs):
            raise serializers.ValidationError(_("Enter each student only once."))
        return inputs


def _get_list(data: object, key: str) -> list[object]:
    """Return the list at `key` of the unvalidated `data`, or an empty one for any other shape."""
    value = data.get(key) if isinstance(data, dict) else None
    return value if isinstance(value, list) else []
