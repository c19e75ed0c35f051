from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from codetrail.core.serializers import NameField, NonFutureDateField

MAX_BATCH_SIZE = 500


class PaperConsentItemSerializer(serializers.Serializer):
    student_id = serializers.UUIDField()
    guardian_name = NameField()


class PaperConsentBatchSerializer(serializers.Serializer):
    signed_on = NonFutureDateField()
    consents = serializers.ListField(
        child=PaperConsentItemSerializer(),
        min_length=1,
        max_length=MAX_BATCH_SIZE,
        error_messages={
            "min_length": _("Choose at least one student."),
            "max_length": _("Choose up to {max_length} students at a time."),
        },
    )


class PaperConsentInputSerializer(serializers.Serializer):
    guardian_name = NameField()
    signed_on = NonFutureDateField()
