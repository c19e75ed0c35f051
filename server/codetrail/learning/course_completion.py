from collections.abc import Collection, Mapping
from uuid import UUID

from codetrail.learning.models import UnitStatus


def find_certified_unit_ids(
    *,
    course_unit_ids: Collection[UUID],
    recorded_unit_ids: Collection[UUID],
    statuses: Mapping[UUID, str],
) -> set[UUID]:
    """Return the units that a student's certificate covers. Without any, there is no certificate.

    A course is completed if all of its unarchived `course_unit_ids` are. It is also completed if
    all `recorded_unit_ids` of its `CourseCompletion` are, whatever units it has gained since.
    """
    certified_ids: set[UUID] = set()
    for unit_ids in (course_unit_ids, recorded_unit_ids):
        if all(statuses.get(unit_id) == UnitStatus.COMPLETED for unit_id in unit_ids):
            certified_ids.update(unit_ids)
    return certified_ids
