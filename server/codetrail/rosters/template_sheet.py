from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from codetrail.core.workbooks import Sheet

CONTACT_ORDINALS = [1, 2]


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
    for ordinal in CONTACT_ORDINALS:
        titles += [
            _("Contact %(number)s name") % {"number": ordinal},
            _("Contact %(number)s relation") % {"number": ordinal},
            _("Contact %(number)s phone") % {"number": ordinal},
        ]
    return Sheet(_("Students"), titles, rows=[])
