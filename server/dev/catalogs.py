"""Extracts and compiles the gettext catalogs with Babel, so that no system package is needed."""

from datetime import UTC, datetime
from io import BytesIO
from pathlib import Path

from babel.messages import Catalog
from babel.messages.extract import DEFAULT_KEYWORDS, extract
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po, write_po
from django.conf import settings
from django.utils.translation import templatize

KEYWORDS = DEFAULT_KEYWORDS | {
    f"{name}_lazy": DEFAULT_KEYWORDS[name] for name in ["gettext", "ngettext", "pgettext"]
}
# The current time in the header would change the catalogs on every run.
HEADER_DATE = datetime(2027, 1, 1, tzinfo=UTC)
# The validation messages of Django and DRF that input from the app can cause. Their own Korean
# has terms such as "null" and wrong particles, so this project's catalogs override it.
FRAMEWORK_MESSAGES = [
    '"{input}" is not a valid choice.',
    "A valid integer is required.",
    "Date has wrong format. Use one of these formats instead: {format}.",
    "Ensure this field has at least {min_length} characters.",
    "Ensure this field has at least {min_length} elements.",
    "Ensure this field has no more than {max_length} characters.",
    "Ensure this field has no more than {max_length} elements.",
    "Ensure this value is greater than or equal to {min_value}.",
    "Ensure this value is less than or equal to {max_value}.",
    "Enter a valid URL.",
    "Null characters are not allowed.",
    "Surrogate characters are not allowed: U+{code_point:X}.",
    "This field is required.",
    "This field may not be blank.",
    "This field may not be null.",
    "This list may not be empty.",
    "Time has wrong format. Use one of these formats instead: {format}.",
]


def list_translated_languages() -> list[str]:
    return [code for code, _ in settings.LANGUAGES if code != settings.LANGUAGE_CODE]


def list_source_paths() -> list[Path]:
    """Return the production modules and templates."""
    return sorted(
        path
        for path in (settings.BASE_DIR / "codetrail").rglob("*")
        if path.suffix in {".py", ".html", ".txt"}
        and {"tests", "migrations"}.isdisjoint(path.relative_to(settings.BASE_DIR).parts)
    )


def read_catalog(language: str) -> Catalog:
    path = _get_catalog_path(language)
    if not path.exists():
        return Catalog(
            locale=language,
            project="Codetrail",
            header_comment="",
            revision_date=HEADER_DATE,
            fuzzy=False,
        )
    with path.open("rb") as file:
        return read_po(file)


def update_catalog(language: str) -> None:
    """Add new messages without a translation, delete unused ones, and compile the catalog."""
    catalog = read_catalog(language)
    catalog.update(_extract_messages(), no_fuzzy_matching=True)
    path = _get_catalog_path(language)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        write_po(file, catalog, width=0, sort_output=True, ignore_obsolete=True)
    with path.with_suffix(".mo").open("wb") as file:
        write_mo(file, catalog)


def _extract_messages() -> Catalog:
    template = Catalog(creation_date=HEADER_DATE)
    for framework_message in FRAMEWORK_MESSAGES:
        template.add(framework_message, locations=[("dev/catalogs.py", 0)])
    for path in list_source_paths():
        source = path.read_text(encoding="utf-8")
        python_source = source if path.suffix == ".py" else _convert_template(source)
        file = BytesIO(python_source.encode())
        location = (path.relative_to(settings.BASE_DIR).as_posix(), 0)
        for _, message, comments, context in extract("python", file, KEYWORDS, ["Translators:"]):
            template.add(message, locations=[location], auto_comments=comments, context=context)
    return template


def _convert_template(source: str) -> str:
    # Python's tokenizer rejects the indentation that `templatize` keeps.
    return "\n".join(line.lstrip() for line in templatize(source).splitlines())


def _get_catalog_path(language: str) -> Path:
    return settings.BASE_DIR / "locale" / language / "LC_MESSAGES" / "django.po"
