from functools import cached_property
from operator import attrgetter
from uuid import UUID

from rest_framework import serializers

from codetrail.core.serializers import cache_per_response
from codetrail.students.selectors.namesakes import get_namesake_labels


class StudentLabelField(serializers.CharField):
    """A student's name, distinct from namesakes. `id_source` is the path to the student id."""

    def __init__(
        self, *, id_source: str, source: str | None = None, allow_null: bool = False
    ) -> None:
        super().__init__(source=source, allow_null=allow_null)
        self._get_student_id = attrgetter(id_source)

    def get_attribute(self, instance: object) -> str | None:
        student_id = self._get_student_id(instance)
        return self._labels.get(student_id) or super().get_attribute(instance)

    @cached_property
    def _labels(self) -> dict[UUID, str]:
        return cache_per_response(get_namesake_labels, field=self)()
