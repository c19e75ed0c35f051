from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from codetrail.accounts.models import User
from codetrail.core.client_ids import check_retried_values, get_or_create_by_id
from codetrail.core.deletion import delete_rows
from codetrail.core.errors import InvalidInputError
from codetrail.core.versions import check_version
from codetrail.courses.models import Unit
from codetrail.learning.selectors.enrolled_courses import get_gradable_course_ids
from codetrail.projects.errors import EmptyProjectError
from codetrail.projects.events import emit_photo_deleted, emit_project_changed, emit_project_deleted
from codetrail.projects.models import Project
from codetrail.projects.services.photos import set_photos
from codetrail.projects.services.pushes import (
    create_project_notifications,
    delete_project_notifications,
    update_project_notifications,
)
from codetrail.students.consent_rules import check_recording_allowed
from codetrail.students.errors import ArchivedStudentError
from codetrail.students.models import PhotoPermission, Student
from codetrail.students.selectors.photo_consents import get_photo_permissions


class ProjectFields(TypedDict):
    title: str
    unit: Unit
    note: str
    link: str
    code: str
    code_language: str | None


@transaction.atomic
def create_project(
    *,
    user: User,
    student: Student,
    id: UUID,
    photo_ids: list[UUID],
    **fields: Unpack[ProjectFields],
) -> None:
    today = user.get_academy().get_local_date()
    project, is_created = get_or_create_by_id(
        student.projects.all(), id=id, student=student, teacher=user, date=today, **fields
    )
    if not is_created:
        check_retried_values(project, photo_ids=photo_ids, **fields)
        return
    if student.archived:
        raise ArchivedStudentError
    check_recording_allowed(student=student, today=today)
    _check_unit(student, fields["unit"])
    _check_not_empty(student, fields, photo_ids)
    set_photos(user=user, project=project, photo_ids=photo_ids)
    create_project_notifications(project=project)
    emit_project_changed(project=project)


@transaction.atomic
def update_project(
    *,
    user: User,
    project_id: UUID,
    base_version: str,
    photo_ids: list[UUID],
    **fields: Unpack[ProjectFields],
) -> None:
    project = _lock_project(project_id)
    check_version(version=project.version, base_version=base_version)
    check_recording_allowed(student=project.student, today=user.get_academy().get_local_date())
    # The student can have left the course of the saved unit.
    if fields["unit"].id != project.unit_id:
        _check_unit(project.student, fields["unit"])
    _check_not_empty(project.student, fields, photo_ids)
    for field_name, value in fields.items():
        setattr(project, field_name, value)
    project.save()
    set_photos(user=user, project=project, photo_ids=photo_ids)
    update_project_notifications(project=project)
    emit_project_changed(project=project)


@transaction.atomic
def delete_project(*, project_id: UUID) -> None:
    project = _lock_project(project_id)
    if project.photos.exists():
        emit_photo_deleted(project=project)
    delete_project_notifications(project=project)
    delete_rows(Project.objects.filter(id=project.id))
    emit_project_deleted(project=project)


def _lock_project(project_id: UUID) -> Project:
    return get_object_or_404(Project.objects.select_for_update(no_key=True), id=project_id)


def _check_unit(student: Student, unit: Unit) -> None:
    if unit.course_id not in get_gradable_course_ids(student_ids=[student.id])[student.id]:
        raise InvalidInputError(fields={"unit_id": _("Choose a unit of this student’s course.")})


def _check_not_empty(student: Student, fields: ProjectFields, photo_ids: list[UUID]) -> None:
    if not (photo_ids or fields["link"] or fields["code"]):
        permission = get_photo_permissions(student_ids=[student.id])[student.id]
        raise EmptyProjectError(are_photos_allowed=permission == PhotoPermission.ALLOWED)
