from rest_framework import serializers

from codetrail.accounts.models import Role
from codetrail.accounts.serializers.academies import AcademySerializer
from codetrail.core.languages import LanguageField
from codetrail.core.serializers import ResponseSerializer
from codetrail.students.serializers.phone_numbers import StoredPhoneNumberField
from codetrail.students.serializers.students import ChildSerializer


class AccountSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="user.id")
    email = serializers.EmailField(source="user.email")
    display_name = serializers.CharField(source="user.display_name")
    phone_number = StoredPhoneNumberField(allow_null=True, help_text="Only a parent can have one.")
    language = LanguageField(source="user.language")
    role = serializers.ChoiceField(Role.choices, source="user.role", allow_null=True)
    academy = AcademySerializer(source="user.academy", allow_null=True)
    children = ChildSerializer(many=True)
    student_numbers = serializers.DictField(
        child=serializers.CharField(), help_text="By child id. Omitted without consent."
    )
    is_academy_creation_open = serializers.BooleanField()
    needs_setup = serializers.BooleanField(help_text="True for an admin without any student.")
    deleted_student_count = serializers.IntegerField(
        help_text="0 except for staff, whose app discards its cached screens when this changes."
    )
    deleted_guardian_count = serializers.IntegerField(help_text="Like `deleted_student_count`.")
    taught_student_ids = serializers.ListField(
        child=serializers.UUIDField(),
        help_text="Empty except for a teacher, who reads the conversations about these students.",
    )
    server_time = serializers.DateTimeField(help_text="Has the academy's current UTC offset.")
    unread_notice_count = serializers.IntegerField(help_text="Includes late and absent alerts.")
    unread_message_counts = serializers.DictField(
        child=serializers.IntegerField(), help_text="By child id. A count of 0 is omitted."
    )
    unread_feedback_counts = serializers.DictField(
        child=serializers.IntegerField(), help_text="By child id. A count of 0 is omitted."
    )
