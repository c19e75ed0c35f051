from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import InvalidInputError, PayloadTooLargeError


class RosterTooLargeError(PayloadTooLargeError):
    message = _("This roster is larger than 5 MB. Remove pictures and other sheets, or split it.")


class TooManyRowsError(InvalidInputError):
    code = "too_many_rows"
    message = _("This roster has more than 5,000 rows. Split it and import each part.")


class TooManyColumnsError(InvalidInputError):
    code = "too_many_columns"
    message = _(
        "This roster has more than 100 columns. Remove the columns and sheets you don’t need."
    )


class TooManyCellsError(InvalidInputError):
    code = "too_many_cells"
    message = _(
        "This workbook spans more than 10 million cells. Copy the roster to a new workbook."
    )


class WorkbookTooComplexError(InvalidInputError):
    code = "workbook_too_complex"
    message = _("This workbook has too many cells or styles. Copy the roster to a new workbook.")


class TooManySheetsError(InvalidInputError):
    code = "too_many_sheets"
    message = _("This workbook has more than 50 sheets. Save the roster in a file of its own.")


class UnreadableFileError(InvalidInputError):
    code = "unreadable_file"
    message = _(
        "We can’t read this file. Save the roster as CSV or as an Excel workbook (.xlsx)"
        " without a password."
    )


class MalformedRowError(InvalidInputError):
    code = "malformed_row"

    def __init__(self, *, row_number: int) -> None:
        super().__init__(
            _("We can’t split row %(row_number)s into cells. Look for a stray quotation mark.")
            % {"row_number": row_number}
        )


class EmptyRosterError(InvalidInputError):
    code = "empty_roster"
    message = _("There are no students in this roster.")


class NotARosterError(InvalidInputError):
    code = "not_a_roster"
    message = _(
        "This doesn’t look like a roster. It needs a column of names and one of birth dates."
    )
