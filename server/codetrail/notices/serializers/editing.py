from typing import Any

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework import serializers

from codetrail.core.serializers import BoundedDateField, ClockTimeField, NameField, RelatedIdField
from codetrail.core.versions import BaseVersionField
from codetrail.notices.content import NoticeContent
from codetrail.notices.limits import MAX_ATTACHMENT_COUNT, MAX_BODY_LENGTH, MAX_CLOSURE_DAY_COUNT
from codetrail.notices.models import DATED_TYPES, LESSON_TYPES, NoticeType
from codetrail.scheduling.models import CourseClass

NON_CONTENT_FIELD_NAMES = ("id", "base_version", "attachment_ids")


class NoticeInputSerializer(serializers.Serializer):
    type = serializers.ChoiceField(NoticeType.choices)
    title = NameField()
    body = serializers.CharField(max_length=MAX_BODY_LENGTH, allow_blank=True)
    class_id = RelatedIdField(
        queryset=CourseClass.objects.all(), source="course_class", allow_null=True
    )
    event_date = BoundedDateField(allow_null=True, default=None)
    end_date = BoundedDateField(allow_null=True, default=None, help_text="A closure's last day.")
    start_time = ClockTimeField(
        allow_null=True,
        default=None,
        help_text="With `end_time`, adds a make-up or special lesson to the class.",
    )
    end_time = ClockTimeField(allow_null=True, default=None)
    attachment_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_ATTACHMENT_COUNT,
        default=list,
        error_messages={
            "max_length": gettext_lazy("A notice can have up to {max_length} attachments.")
        },
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Return the fields in NON_CONTENT_FIELD_NAMES, and the others as `content`."""
        values = {name: attrs.pop(name, None) for name in NON_CONTENT_FIELD_NAMES}
        # A one-day closure is always stored without `end_date`, so that saving it again is not
        # detected as a change of dates.
        if attrs["end_date"] == attrs["event_date"]:
            attrs["end_date"] = None
        content = NoticeContent(**attrs)
        errors = _find_date_errors(content) | _find_lesson_errors(content)
        if errors:
            raise serializers.ValidationError(errors)
        return {**values, "content": content}


class NoticeDraftSerializer(NoticeInputSerializer):
    id = serializers.UUIDField()


class NoticeEditSerializer(NoticeInputSerializer):
    base_version = BaseVersionField()


def _find_date_errors(content: NoticeContent) -> dict[str, str]:
    if content.type in DATED_TYPES and content.event_date is None:
        return {"event_date": _("Choose a date.")}
    if content.end_date is None:
        return {}
    if content.type != NoticeType.CLOSURE or content.event_date is None:
        return {"end_date": _("Only a closure can have a last day.")}
    if content.end_date < content.event_date:
        return {"end_date": _("The last day can’t be before the first.")}
    if (content.end_date - content.event_date).days >= MAX_CLOSURE_DAY_COUNT:
        message = _("A closure can last up to %(count)s days.") % {"count": MAX_CLOSURE_DAY_COUNT}
        return {"end_date": message}
    return {}


def _find_lesson_errors(content: NoticeContent) -> dict[str, str]:
    if content.start_time is None and content.end_time is None:
        return {}
    if content.type not in LESSON_TYPES:
        return {"start_time": _("Only a make-up or special class can have times.")}
    if content.course_class is None:
        return {"class_id": _("Choose the class that gets the lesson.")}
    if content.start_time is None:
        return {"start_time": _("Choose a start time.")}
    if content.end_time is None or content.end_time <= content.start_time:
        return {"end_time": _("Choose a time after the start.")}
    return {}
