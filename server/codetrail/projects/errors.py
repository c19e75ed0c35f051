from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import InvalidInputError


class EmptyProjectError(InvalidInputError):
    code = "empty_project"
    message = _("Add a photo, a link or some code.")


class UnavailablePhotoError(InvalidInputError):
    code = "photo_unavailable"
    message = _("A photo is no longer available. Remove the new photos and add them again.")
