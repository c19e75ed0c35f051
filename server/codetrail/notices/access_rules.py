"""What staff may write. The `notice_write` policy enforces the same rules without a message."""

from django.utils.translation import gettext as _

from codetrail.accounts.models import Role, User
from codetrail.core.errors import ForbiddenError, InvalidInputError
from codetrail.notices.models import Notice
from codetrail.scheduling.models import CourseClass


def check_can_post(*, user: User, course_class: CourseClass | None) -> None:
    if user.role != Role.ADMIN and not _is_class_teacher(user, course_class):
        raise InvalidInputError(fields={"class_id": _("Choose one of your own classes.")})


def can_edit_notice(*, user: User, notice: Notice) -> bool:
    if user.role == Role.ADMIN:
        return True
    return notice.author_id == user.id and _is_class_teacher(user, notice.course_class)


def check_can_edit(*, user: User, notice: Notice) -> None:
    if not can_edit_notice(user=user, notice=notice):
        raise ForbiddenError(_("You can change only your own notices to your own classes."))


def _is_class_teacher(user: User, course_class: CourseClass | None) -> bool:
    return course_class is not None and course_class.teacher_id == user.id
