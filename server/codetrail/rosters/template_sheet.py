from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from codetrail.core.workbooks import Sheet

CONTACT_NUMBERS = [1, 2]


def build_template_sheet() -> Sheet:
    """Return an empty roster. `rosters.parsing` must recognize its titles in every language."""
    titles = [
        _("Student name"),
        _("Birth date"),
        _("School level"),
        _("Class"),
        _("Course"),
        pgettext("days of the week", "Days"),
        _("Guardian e-mail"),
    ]
    for number in CONTACT_NUMBERS:
        titles += [
            _("Contact %(number)s name") % {"number": number},
            _("Contact %(number)s relation") % {"number": number},
            _("Contact %(number)s phone") % {"number": number},
        ]
    return Sheet(_("Students"), titles, rows=[])
