from django.utils.translation import gettext as _


def format_relation(relation: str) -> str:
    """Translate a `GuardianLink.relation` that is one of the app's choices."""
    labels = {"Mother": _("Mother"), "Father": _("Father"), "Other guardian": _("Other guardian")}
    return labels.get(relation, relation)
