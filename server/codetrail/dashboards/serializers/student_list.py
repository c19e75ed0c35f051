from rest_framework import serializers

from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.pagination import PageQuerySerializer
from codetrail.core.serializers import PageSerializer, ResponseSerializer
from codetrail.dashboards.selectors.student_list import StudentFilter


class StudentPageQuerySerializer(PageQuerySerializer):
    filter = serializers.ChoiceField(
        StudentFilter.choices, source="student_filter", default=StudentFilter.ALL.value
    )
    search = serializers.CharField(
        source="search_text", max_length=MAX_NAME_LENGTH, allow_blank=True, default=""
    )


class StudentRowSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    age = serializers.IntegerField(allow_null=True)
    class_names = serializers.ListField(child=serializers.CharField())
    is_consent_missing = serializers.BooleanField()
    is_invited = serializers.BooleanField(help_text="Has an unused code. False for teachers.")
    has_guardian = serializers.BooleanField()
    has_consented_guardian = serializers.BooleanField(help_text="Not counting paper consent.")
    absence_streak = serializers.IntegerField(allow_null=True, help_text="Null if below 2.")
    has_low_score = serializers.BooleanField()
    has_low_attitude = serializers.BooleanField()
    has_stalled_unit = serializers.BooleanField()
    has_feedback_gap = serializers.BooleanField()


class StudentCountsSerializer(ResponseSerializer):
    """The number of students under each filter, whatever the search text."""

    all = serializers.IntegerField()
    needs_attention = serializers.IntegerField()
    consent_missing = serializers.IntegerField()
    no_guardian = serializers.IntegerField()
    archived = serializers.IntegerField()


class StudentPageSerializer(PageSerializer):
    results = StudentRowSerializer(many=True)
    counts = StudentCountsSerializer()
