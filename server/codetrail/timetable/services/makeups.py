from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from codetrail.core.errors import ConflictError
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.models import Lesson
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import Student
from codetrail.timetable.selectors.makeups import list_due_makeups


@transaction.atomic
def waive_makeup(*, student: Student, lesson_id: UUID) -> None:
    lock_timetable(academy_id=student.academy_id)
    if not student.makeup_waivers.filter(lesson=lesson_id).exists():
        check_makeup_due(student=student, lesson_id=lesson_id)
        student.makeup_waivers.create(lesson_id=lesson_id)
        emit_roster_changed(academy_id=student.academy_id)


@transaction.atomic
def delete_makeup_waiver(*, student: Student, lesson_id: UUID) -> None:
    lesson = get_object_or_404(Lesson.all_objects, id=lesson_id)
    student.makeup_waivers.filter(lesson=lesson).delete()
    emit_roster_changed(academy_id=student.academy_id)


def check_makeup_due(*, student: Student, lesson_id: UUID) -> None:
    if all(makeup.lesson.id != lesson_id for makeup in list_due_makeups(student=student)):
        raise ConflictError(_("This lesson is already made up or waived, or needs no make-up."))
