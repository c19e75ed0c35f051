from typing import Any

from django.utils.text import normalize_newlines
from django.utils.translation import gettext as _
from rest_framework import serializers

from codetrail.core.limits import MAX_NOTE_LENGTH
from codetrail.core.serializers import (
    NameField,
    RelatedIdField,
    ResponseSerializer,
    validate_web_url,
)
from codetrail.core.versions import BaseVersionField
from codetrail.courses.models import MAX_URL_LENGTH, Track, Unit
from codetrail.files.serializers import PictureSerializer
from codetrail.files.uploads import UploadField
from codetrail.learning.serializers.course_progress import UnitLabelSerializer
from codetrail.projects.code_tokens import CodeTokenKind
from codetrail.projects.limits import MAX_CODE_LENGTH, MAX_CODE_LINE_COUNT, MAX_PHOTO_COUNT
from codetrail.projects.models import CodeLanguage, ProjectKind
from codetrail.students.models import PhotoPermission
from codetrail.students.serializers.labels import StudentLabelField


class BaseProjectSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    student_id = serializers.UUIDField()
    title = serializers.CharField()
    unit = UnitLabelSerializer(source="unit_label")
    date = serializers.DateField()
    kind = serializers.ChoiceField(
        ProjectKind.choices, help_text="The first of link, code and photo that the project has."
    )


class ProjectSummarySerializer(BaseProjectSerializer):
    cover = PictureSerializer(allow_null=True, help_text="Null if the reader can see no photo.")


class CodeTokenSerializer(ResponseSerializer):
    kind = serializers.ChoiceField(CodeTokenKind.choices)
    text = serializers.CharField()


class ProjectSerializer(BaseProjectSerializer):
    student_name = serializers.CharField(source="student.name")
    teacher_name = serializers.CharField(
        source="teacher.display_name",
        allow_null=True,
        help_text="Null after the teacher's account is deleted.",
    )
    note = serializers.CharField()
    link = serializers.CharField()
    code = serializers.CharField()
    code_language = serializers.ChoiceField(CodeLanguage.choices, allow_null=True)
    code_tokens = CodeTokenSerializer(many=True)
    photos = PictureSerializer(many=True, help_text="Empty unless the reader may see photos.")
    version = serializers.CharField()


class ProjectUnitSerializer(UnitLabelSerializer):
    course_title = serializers.CharField(source="course.title")
    track = serializers.ChoiceField(Track.choices, source="course.track")


class ProjectFormOptionsSerializer(ResponseSerializer):
    student_name = StudentLabelField(id_source="student.id", source="student.name")
    is_archived = serializers.BooleanField(source="student.archived")
    is_recording_allowed = serializers.BooleanField()
    photo_permission = serializers.ChoiceField(PhotoPermission.choices)
    units = ProjectUnitSerializer(many=True)
    current_unit_id = serializers.UUIDField(allow_null=True)


class ProjectInputSerializer(serializers.Serializer):
    title = NameField()
    unit_id = RelatedIdField(queryset=Unit.objects.select_related("course"), source="unit")
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)
    link = serializers.CharField(max_length=MAX_URL_LENGTH, allow_blank=True)
    code = serializers.CharField(
        max_length=MAX_CODE_LENGTH, allow_blank=True, trim_whitespace=False
    )
    code_language = serializers.ChoiceField(
        CodeLanguage.choices, help_text="Ignored if `code` is blank."
    )
    photo_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT)

    def validate_link(self, link: str) -> str:
        if link:
            validate_web_url(link)
        return link

    def validate_code(self, code: str) -> str:
        # The first line keeps its indentation.
        code = normalize_newlines(code).lstrip("\n").rstrip()
        if len(code.split("\n")) > MAX_CODE_LINE_COUNT:
            message = _("Use %(count)s lines or fewer.") % {"count": MAX_CODE_LINE_COUNT}
            raise serializers.ValidationError(message)
        return code

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {
            **attrs,
            "code_language": attrs["code_language"] if attrs["code"] else None,
            "photo_ids": list(dict.fromkeys(attrs["photo_ids"])),
        }


class NewProjectSerializer(ProjectInputSerializer):
    id = serializers.UUIDField()


class ProjectEditSerializer(ProjectInputSerializer):
    base_version = BaseVersionField()


class PhotoUploadSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    file = UploadField()
