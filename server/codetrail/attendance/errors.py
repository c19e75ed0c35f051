from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError


class MissingArrivalError(ConflictError):
    code = "missing_arrival"
    message = _("No arrival recorded")


class NoLessonTodayError(ConflictError):
    code = "no_lesson_today"
    message = _("This student has no class today. Choose one of today’s classes as a make-up.")


class LessonChoiceRequiredError(ConflictError):
    code = "lesson_choice_required"
    message = _("This student’s class isn’t on now. Choose the class that they are joining.")


class LessonNotTodayError(ConflictError):
    code = "lesson_not_today"
    message = _("This class is not today. Change other days in the student’s attendance history.")


class LessonCancelledError(ConflictError):
    code = "lesson_cancelled"
    message = _("This class is cancelled by a closure notice.")


class LessonMovedError(ConflictError):
    code = "lesson_moved"
    message = _("This lesson has been moved to another time.")


class AlreadyArrivedError(ConflictError):
    code = "already_arrived"
    message = _("This student has already arrived.")


class AlreadyRecordedError(ConflictError):
    code = "already_recorded"
    message = _("This day already has a record. Open it from the list to change it.")


class StudentNotMissingError(ConflictError):
    code = "student_not_missing"
    message = _("This student isn’t missing from a class right now.")


class NoGuardianError(ConflictError):
    code = "no_guardian"
    message = _("Nobody could be reached: no guardian gets this alert. Please phone them.")
