"""The guardians that a notice is for: those to whom the `notice_read` policy shows it."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from functools import cached_property
from uuid import UUID

from codetrail.notices.models import Notice
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import Student
from codetrail.students.selectors.guardians import get_consented_guardian_ids

# By guardian id, the ids of that guardian's children whom the notice concerns.
Recipients = dict[UUID, list[UUID]]


class RecipientIndex:
    """Resolves the recipients of any number of one academy's notices in three queries."""

    def __init__(self, *, academy_id: UUID) -> None:
        self._academy_id = academy_id
        self._student_ids = Student.objects.filter(academy=academy_id).values_list("id", flat=True)
        self._guardian_ids = get_consented_guardian_ids(student_ids=self._student_ids)

    def get_notice_recipients(self, notice: Notice) -> Recipients:
        return self.get_recipients(
            class_id=notice.course_class_id, published_on=notice.published_on
        )

    def get_recipients(self, *, class_id: UUID | None, published_on: date) -> Recipients:
        if class_id is None:
            return self._academy_recipients
        student_ids = {
            student_id
            for student_id, ended_at in self._enrollments_by_class_id[class_id]
            if ended_at is None or ended_at >= published_on
        }
        return self._group_by_guardian(student_ids)

    @cached_property
    def _academy_recipients(self) -> Recipients:
        return self._group_by_guardian(self._student_ids.filter(archived=False))

    @cached_property
    def _enrollments_by_class_id(self) -> defaultdict[UUID, list[tuple[UUID, date | None]]]:
        enrollments = Enrollment.objects.filter(course_class__academy=self._academy_id)
        rows = enrollments.values_list("course_class_id", "student_id", "ended_at")
        enrollments_by_class_id = defaultdict(list)
        for class_id, student_id, ended_at in rows:
            enrollments_by_class_id[class_id].append((student_id, ended_at))
        return enrollments_by_class_id

    def _group_by_guardian(self, student_ids: Iterable[UUID]) -> Recipients:
        recipients: Recipients = {}
        for student_id in student_ids:
            for guardian_id in self._guardian_ids[student_id]:
                recipients.setdefault(guardian_id, []).append(student_id)
        return recipients
