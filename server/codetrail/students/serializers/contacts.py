from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from codetrail.core.limits import MAX_NOTE_LENGTH
from codetrail.core.serializers import NameField, ResponseSerializer
from codetrail.core.unreadable_values import is_readable
from codetrail.core.versions import BaseVersionField
from codetrail.students.phone_numbers import build_call_url
from codetrail.students.selectors.contacts import ContactEntry
from codetrail.students.serializers.phone_numbers import StoredPhoneNumberField


class ContactValuesSerializer(ResponseSerializer):
    name = serializers.CharField()
    relation = serializers.CharField()
    phone_number = StoredPhoneNumberField()


class ContactSerializer(ContactValuesSerializer):
    id = serializers.UUIDField()
    version = serializers.CharField()


class ContactEntrySerializer(ContactValuesSerializer):
    call_url = serializers.SerializerMethodField(help_text="Null if the number is unreadable.")
    has_app = serializers.BooleanField(
        help_text="The number or the name is that of a guardian whose consent is active."
    )
    contact = ContactSerializer(
        allow_null=True, help_text="What staff entered. Null if only a guardian gave the number."
    )

    def get_call_url(self, entry: ContactEntry) -> str | None:
        return build_call_url(entry.phone_number) if is_readable(entry.phone_number) else None


class ContactInputSerializer(serializers.Serializer):
    name = NameField(allow_blank=True)
    relation = NameField(allow_blank=True)
    phone_number = StoredPhoneNumberField()

    def validate(self, data: dict[str, Any]) -> dict[str, Any]:
        if not data["name"] and not data["relation"]:
            raise serializers.ValidationError({"name": _("Enter a name or a relation.")})
        return data


class NewContactSerializer(ContactInputSerializer):
    id = serializers.UUIDField(source="contact_id")


class ContactEditSerializer(ContactInputSerializer):
    base_version = BaseVersionField()


class ContactDeletionQuerySerializer(serializers.Serializer):
    base_version = BaseVersionField()


class CareNoteSerializer(ResponseSerializer):
    text = serializers.CharField(help_text="Blank if the student has no note.")
    version = serializers.CharField()


class CareNoteEditSerializer(serializers.Serializer):
    text = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, help_text="Blank deletes the note."
    )
    base_version = BaseVersionField()
