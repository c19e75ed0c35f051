from rest_framework import serializers


class SetupProgressSerializer(serializers.Serializer):
    has_units = serializers.BooleanField()
    has_classes = serializers.BooleanField()
    has_students = serializers.BooleanField()
    has_invited_parents = serializers.BooleanField()


class AdminOverviewSerializer(serializers.Serializer):
    course_count = serializers.IntegerField()
    class_count = serializers.IntegerField()
    staff_count = serializers.IntegerField()
    setup = SetupProgressSerializer(allow_null=True, help_text="Null for a teacher.")
