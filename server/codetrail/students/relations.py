from django.utils.translation import gettext_lazy as _

RELATION_LABELS = {
    "Mother": _("Mother"),
    "Father": _("Father"),
    "Other guardian": _("Other guardian"),
}


def format_relation(relation: str) -> str:
    """Translate a `GuardianLink.relation` that is one of the app's choices."""
    return str(RELATION_LABELS[relation]) if relation in RELATION_LABELS else relation
