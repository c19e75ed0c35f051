from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from django.db.models import Q

from codetrail.learning.models import Assessment, ProblemAttempt, UnitSummary
from codetrail.learning.problems import AttemptRecord
from codetrail.learning.scores import ScoreRecord
from codetrail.learning.selectors.records import ATTEMPT_RECORD_FIELDS, SCORE_RECORD_FIELDS
from codetrail.learning.unit_metrics import UnitMetrics, calculate_unit_metrics

# A student id and a unit id.
SummaryKey = tuple[UUID, UUID]


def rebuild_unit_summaries(keys: Collection[SummaryKey]) -> None:
    """Derive the summaries of `keys` from the stored results. The caller serializes the writes."""
    summaries = []
    is_obsolete = Q()
    for (student_id, unit_id), metrics in _calculate_metrics(keys).items():
        if metrics is None:
            is_obsolete |= Q(student=student_id, unit=unit_id)
        else:
            summary = UnitSummary(student_id=student_id, unit_id=unit_id, **metrics._asdict())
            summaries.append(summary)
    if is_obsolete:
        UnitSummary.objects.filter(is_obsolete).delete()
    UnitSummary.objects.bulk_create(
        summaries,
        update_conflicts=True,
        unique_fields=["student", "unit"],
        update_fields=UnitMetrics._fields,
    )


def _calculate_metrics(keys: Collection[SummaryKey]) -> dict[SummaryKey, UnitMetrics | None]:
    scope = Q(
        student__in={student_id for student_id, _ in keys},
        unit__in={unit_id for _, unit_id in keys},
    )
    attempt_records = defaultdict(list)
    attempts = ProblemAttempt.objects.filter(scope)
    for student_id, unit_id, *values in attempts.values_list("student_id", *ATTEMPT_RECORD_FIELDS):
        attempt_records[student_id, unit_id].append(AttemptRecord(unit_id, *values))
    score_records = defaultdict(list)
    assessments = Assessment.objects.filter(scope)
    for student_id, unit_id, *values in assessments.values_list("student_id", *SCORE_RECORD_FIELDS):
        score_records[student_id, unit_id].append(ScoreRecord(unit_id, *values))
    return {
        key: calculate_unit_metrics(
            attempt_records=attempt_records[key], score_records=score_records[key]
        )
        for key in keys
    }
