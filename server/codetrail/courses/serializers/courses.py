from rest_framework import serializers

from codetrail.core.serializers import NameField, ResponseSerializer, validate_web_url
from codetrail.core.versions import BaseVersionField
from codetrail.courses.errors import UnitLimitError
from codetrail.courses.models import MAX_UNITS_PER_COURSE, MAX_URL_LENGTH, Track


class CourseUnitSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    seq = serializers.IntegerField()
    title = serializers.CharField()
    material_url = serializers.CharField(allow_null=True)
    archived = serializers.BooleanField()
    version = serializers.CharField()


class BaseCourseSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    track = serializers.ChoiceField(Track.choices)
    ordered = serializers.BooleanField()
    archived = serializers.BooleanField()


class CourseSummarySerializer(BaseCourseSerializer):
    unit_count = serializers.IntegerField()
    class_count = serializers.IntegerField()


class CourseSerializer(BaseCourseSerializer):
    units = CourseUnitSerializer(many=True, help_text="In `seq` order, including archived units.")
    version = serializers.CharField()
    unit_order_version = serializers.CharField()


class CourseInputSerializer(serializers.Serializer):
    title = NameField()
    track = serializers.ChoiceField(Track.choices)
    ordered = serializers.BooleanField()


class CourseEditSerializer(CourseInputSerializer):
    base_version = BaseVersionField()


class NewCourseSerializer(CourseInputSerializer):
    id = serializers.UUIDField()


class UnitInputSerializer(serializers.Serializer):
    title = NameField()
    material_url = serializers.CharField(
        max_length=MAX_URL_LENGTH, allow_null=True, validators=[validate_web_url]
    )


class UnitEditSerializer(UnitInputSerializer):
    base_version = BaseVersionField()


class NewUnitSerializer(UnitInputSerializer):
    id = serializers.UUIDField()


class NewUnitListSerializer(serializers.Serializer):
    units = serializers.ListField(
        child=NewUnitSerializer(),
        allow_empty=False,
        max_length=MAX_UNITS_PER_COURSE,
        error_messages={"max_length": UnitLimitError.message},
    )


class UnitOrderSerializer(serializers.Serializer):
    unit_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_UNITS_PER_COURSE)
    base_version = BaseVersionField()
