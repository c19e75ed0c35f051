"""The Students tab. Names are encrypted, so search, ordering and paging run in Python."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import Exists, OuterRef, QuerySet

from codetrail.accounts.models import Academy
from codetrail.core.pagination import Page, PageRequest, paginate_list
from codetrail.core.row_security import bypass_row_security
from codetrail.dashboards.selectors.risk_flags import AcademyRiskFlags, get_academy_risk_flags
from codetrail.notifications.models import EmailStatus
from codetrail.scheduling.models import Enrollment
from codetrail.students.ages import calculate_known_age
from codetrail.students.models import GuardianLink, InviteCode, Student
from codetrail.students.name_search import build_sort_key, matches_search
from codetrail.students.selectors.namesakes import find_namesake_labels, get_student_names


class StudentFilter(models.TextChoices):
    ALL = "all"
    NEEDS_ATTENTION = "needs_attention"
    CONSENT_MISSING = "consent_missing"
    NO_GUARDIAN = "no_guardian"
    ARCHIVED = "archived"


class StudentDetails(NamedTuple):
    birth_date: date
    is_invited: bool
    has_guardian: bool
    has_consented_guardian: bool


@dataclass(frozen=True)
class StudentRow:
    id: UUID
    name: str
    age: int | None
    class_names: list[str]
    is_consent_missing: bool
    is_invited: bool
    has_guardian: bool
    has_consented_guardian: bool
    absence_streak: int | None
    has_low_score: bool
    has_low_attitude: bool
    has_stalled_unit: bool
    has_feedback_gap: bool


@dataclass(frozen=True)
class StudentPage(Page[StudentRow]):
    counts: dict[StudentFilter, int]


def get_student_page(
    *, academy: Academy, student_filter: StudentFilter, search_text: str, page_request: PageRequest
) -> StudentPage:
    names = get_student_names()
    # Row security has selected `names`, and no other student is listed or counted. In this block,
    # it would repeat that check for every lesson and grade, which takes most of the time.
    with bypass_row_security(savepoint=False):
        risk_flags = get_academy_risk_flags(academy=academy)
        ids_by_filter = _get_ids_by_filter(academy, set(names), risk_flags)
    matching_ids = _search_students(names, ids_by_filter[student_filter], search_text)
    page = paginate_list(matching_ids, page_request=page_request)
    return StudentPage(
        results=_build_rows(academy, page.results, names, risk_flags),
        next_cursor=page.next_cursor,
        counts={key: len(student_ids) for key, student_ids in ids_by_filter.items()},
    )


def _get_ids_by_filter(
    academy: Academy, visible_ids: set[UUID], risk_flags: AcademyRiskFlags
) -> dict[StudentFilter, set[UUID]]:
    student_ids = academy.students.values_list("id", flat=True)
    archived_ids = set(student_ids.filter(archived=True))
    has_guardian = Exists(GuardianLink.objects.filter(student=OuterRef("id")))
    unlinked_ids = set(student_ids.filter(~has_guardian, archived=False))
    return {
        StudentFilter.ALL: visible_ids - archived_ids,
        StudentFilter.NEEDS_ATTENTION: visible_ids & risk_flags.student_ids,
        StudentFilter.CONSENT_MISSING: visible_ids & risk_flags.consent_missing_ids,
        StudentFilter.NO_GUARDIAN: visible_ids & unlinked_ids,
        StudentFilter.ARCHIVED: visible_ids & archived_ids,
    }


def _search_students(
    names: dict[UUID, str], student_ids: set[UUID], search_text: str
) -> list[UUID]:
    """Return those of `student_ids` whose name matches `search_text`, ordered by name."""
    matches = [
        (build_sort_key(name), student_id)
        for student_id, name in names.items()
        if student_id in student_ids and matches_search(name=name, search_text=search_text)
    ]
    return [student_id for _, student_id in sorted(matches)]


def _build_rows(
    academy: Academy, student_ids: list[UUID], names: dict[UUID, str], risk_flags: AcademyRiskFlags
) -> list[StudentRow]:
    details = _get_details(student_ids)
    labels = find_namesake_labels(names, labelled_names=[names[id_] for id_ in student_ids])
    today = academy.get_local_date()
    enrollments = Enrollment.objects.filter(student_id__in=student_ids)
    class_names = get_class_names(enrollments.filter_unfinished(today))
    return [
        StudentRow(
            id=student_id,
            name=labels.get(student_id, names[student_id]),
            age=calculate_known_age(birth_date=details[student_id].birth_date, today=today),
            class_names=class_names[student_id],
            is_consent_missing=student_id in risk_flags.consent_missing_ids,
            is_invited=details[student_id].is_invited,
            has_guardian=details[student_id].has_guardian,
            has_consented_guardian=details[student_id].has_consented_guardian,
            absence_streak=risk_flags.absence_streaks.get(student_id),
            has_low_score=student_id in risk_flags.learning.low_score_ids,
            has_low_attitude=student_id in risk_flags.learning.low_attitude_streaks,
            has_stalled_unit=student_id in risk_flags.learning.stalled_units,
            has_feedback_gap=student_id in risk_flags.learning.feedback_gaps,
        )
        for student_id in student_ids
        # A concurrent request can delete a student between the queries.
        if student_id in details
    ]


def _get_details(student_ids: list[UUID]) -> dict[UUID, StudentDetails]:
    invite_codes = (
        InviteCode.objects.filter_redeemable()
        .filter(student=OuterRef("id"))
        .exclude(invitation__outgoing_email__status__in=[EmailStatus.PENDING, EmailStatus.FAILED])
    )
    links = GuardianLink.objects.filter(student=OuterRef("id"))
    rows = Student.objects.filter(id__in=student_ids).values_list(
        "id", "birth_date", Exists(invite_codes), Exists(links), Exists(links.filter_consented())
    )
    return {student_id: StudentDetails(*values) for student_id, *values in rows}


def get_class_names(enrollments: QuerySet[Enrollment]) -> defaultdict[UUID, list[str]]:
    """Return the sorted class names of `enrollments` by student id."""
    rows = enrollments.order_by("course_class__name").values_list(
        "student_id", "course_class__name"
    )
    class_names: defaultdict[UUID, list[str]] = defaultdict(list)
    for student_id, class_name in rows.distinct():
        class_names[student_id].append(class_name)
    return class_names
