from rest_framework import serializers

from codetrail.students.serializers.students import PaperConsentInputSerializer

MAX_BATCH_SIZE = 500


class PaperConsentItemSerializer(PaperConsentInputSerializer):
    student_id = serializers.UUIDField()


class PaperConsentBatchSerializer(serializers.Serializer):
    consents = serializers.ListField(
        child=PaperConsentItemSerializer(),
        min_length=1,
        max_length=MAX_BATCH_SIZE,
        error_messages={
            "min_length": "Choose at least one student.",
            "max_length": f"Choose up to {MAX_BATCH_SIZE} students at a time.",
        },
    )
