import pytest
from django.conf import settings

from dev.catalogs import list_source_paths
from tests.untranslated_text import find_module_text, find_template_words

# The text of these modules is for operators, programmers or other programs.
TECHNICAL_PATH_PATTERNS = [
    "core/encryption.py",
    "core/log_formatter.py",
    "core/schema.py",
    "notifications/push/relay.py",
    "operations/management/commands/*",
    "operations/services/encryption_keys.py",
]


def find_file_text(path):
    source = path.read_text(encoding="utf-8")
    return find_module_text(source) if path.suffix == ".py" else find_template_words(source)


def test_no_user_facing_text_is_outside_the_catalogs():
    findings = [
        f"{path.relative_to(settings.BASE_DIR)}: {text}"
        for path in list_source_paths()
        if not any(map(path.match, TECHNICAL_PATH_PATTERNS))
        for text in find_file_text(path)
    ]

    assert findings == []


@pytest.mark.parametrize(
    ("source", "expected_text"),
    [
        ('message = "Try again."', "Try again."),
        ('LABELS: list[str] = ["Make-up"]', "Make-up"),
        ('title = f"{count} lessons"', "{} lessons"),
        ('title = _(f"{name} arrived")', "{} arrived"),
        ('title = _("%(name)s left") % {"name": "your child"}', "your child"),
        ('raise NotFoundError("No such class.")', "No such class."),
        ('message = "다시 시도해 주세요."', "다시 시도해 주세요."),
    ],
)
def test_untranslated_literal_is_reported(source, expected_text):
    assert find_module_text(source) == [expected_text]


@pytest.mark.parametrize(
    "source",
    [
        'title = ngettext("%(count)s lesson", "%(count)s lessons", count)',
        '"""Return the rows."""',
        'logger.error("The row is corrupt.")',
        'raise ValueError(f"User {user_id} has no academy.")',
        'field = CharField(help_text="Null if unset.")',
        'cursor.execute("SELECT id FROM students_student")',
        'code = "edit_conflict"',
    ],
)
def test_translated_or_technical_literal_is_accepted(source):
    assert find_module_text(source) == []


def test_only_template_text_outside_translate_tags_is_reported():
    source = """
        <h1 class="title">{% translate "Privacy policy" %}</h1>
        <p>{% blocktranslate trimmed %}Write to {{ email }}.{% endblocktranslate %}</p>
        <p>Thank you</p>
    """

    assert find_template_words(source) == ["Thank", "you"]
