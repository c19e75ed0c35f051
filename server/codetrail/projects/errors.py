from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import InvalidInputError


class EmptyProjectError(InvalidInputError):
    code = "empty_project"

    def __init__(self, *, are_photos_allowed: bool) -> None:
        if are_photos_allowed:
            message = _("Add a photo, a link or some code.")
        else:
            message = _("Add a link or some code.")
        super().__init__(message)


class UnavailablePhotoError(InvalidInputError):
    code = "photo_unavailable"
    message = _("A photo is no longer available. Remove the new photos and add them again.")
