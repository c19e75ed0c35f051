from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Count, FilteredRelation, Q, QuerySet, Window
from django.shortcuts import get_object_or_404

from codetrail.courses.models import Unit
from codetrail.learning.selectors.enrolled_courses import get_gradable_course_ids
from codetrail.learning.selectors.records import get_unit_statuses
from codetrail.learning.unit_labels import CourseUnitLabel, build_course_unit_label
from codetrail.learning.unit_statuses import find_current_unit_id
from codetrail.projects.models import Project
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import PhotoPermission, Student
from codetrail.students.selectors.photo_consents import get_photo_permissions


@dataclass(frozen=True)
class ProjectOverview:
    latest_project: Project | None
    project_count: int


@dataclass(frozen=True)
class ProjectFormOptions:
    student: Student
    is_recording_allowed: bool
    photo_permission: PhotoPermission
    units: list[CourseUnitLabel]
    current_unit_id: UUID | None


def list_project_summaries(*, student_id: UUID) -> QuerySet[Project]:
    """Return the student's projects newest first, with `cover`, in one query."""
    return (
        Project.objects.filter(student_id=student_id)
        .annotate(cover=FilteredRelation("photos", condition=Q(photos__position=0)))
        .select_related("cover", "unit__course")
        .defer("note", "code", "cover__encryption_key")
        .order_by("-created_at", "-id")
    )


def get_project_overview(*, student_id: UUID) -> ProjectOverview:
    projects = list_project_summaries(student_id=student_id)
    project = projects.annotate(total_count=Window(Count("id"))).first()
    return ProjectOverview(project, project.total_count if project else 0)


def get_project(*, project_id: UUID) -> Project:
    projects = Project.objects.select_related("student", "teacher", "unit__course")
    return get_object_or_404(projects.prefetch_related("photos"), id=project_id)


def get_form_options(*, student: Student, today: date) -> ProjectFormOptions:
    course_ids = get_gradable_course_ids(student_ids=[student.id])[student.id]
    units = list(
        Unit.objects.filter(course__in=course_ids, archived=False)
        .select_related("course")
        .order_by("course__title", "course_id", "seq")
    )
    return ProjectFormOptions(
        student=student,
        is_recording_allowed=is_recording_allowed(student=student, today=today),
        photo_permission=get_photo_permissions(student_ids=[student.id])[student.id],
        units=[build_course_unit_label(unit) for unit in units],
        current_unit_id=_get_current_unit_id(student, units, today),
    )


def _get_current_unit_id(student: Student, units: list[Unit], today: date) -> UUID | None:
    enrollment = student.enrollments.filter_unfinished(today).order_by("started_at").first()
    if enrollment is None:
        return None
    statuses = get_unit_statuses(student_id=student.id)
    return find_current_unit_id(units, enrollment.course_id, statuses)
