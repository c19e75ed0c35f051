from codetrail.core.errors import InvalidInputError


class EmptyProjectError(InvalidInputError):
    code = "empty_project"
    message = "Add a photo, a link or some code."


class UnavailablePhotoError(InvalidInputError):
    code = "photo_unavailable"
    message = "A photo is no longer available. Remove the new photos and add them again."
