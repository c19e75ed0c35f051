import re

import pytest
from babel.messages.pofile import read_po
from django.conf import settings

from dev.catalogs import list_translated_languages, read_catalog

APP_CATALOG_DIRECTORY = settings.BASE_DIR.parent / "src" / "i18n" / "catalogs"
# The form of these particles depends on the preceding sound, which a name's spelling does not
# determine. A translation puts a noun between them: "{name} 학생이".
VARIABLE_PARTICLE_AFTER_PLACEHOLDER = re.compile(
    r"(\}|\)s|#)[’”)]*(이|가|은|는|을|를|과|와|으?로|이에요|예요|이?나|이?랑|이?라|아|야)(?![가-힣])"
)


def read_app_catalog(language):
    with (APP_CATALOG_DIRECTORY / f"{language}.po").open("rb") as file:
        return read_po(file)


def list_messages(language):
    """Return the messages of the server's and the app's catalog, without their headers."""
    messages = [*read_catalog(language), *read_app_catalog(language)]
    return [message for message in messages if message.id]


def list_translations(message):
    return message.string if message.pluralizable else [message.string]


def test_app_and_server_have_the_same_languages():
    app_languages = {path.stem for path in APP_CATALOG_DIRECTORY.glob("*.po")}

    assert app_languages == dict(settings.LANGUAGES).keys()


@pytest.mark.parametrize("language", list_translated_languages())
def test_every_message_is_translated(language):
    untranslated_ids = [
        message.id for message in list_messages(language) if not all(list_translations(message))
    ]

    assert untranslated_ids == []


@pytest.mark.parametrize("language", list_translated_languages())
def test_server_translations_use_only_the_placeholders_of_their_source(language):
    assert list(read_catalog(language).check()) == []


@pytest.mark.parametrize("language", list_translated_languages())
def test_server_expects_the_confirmation_word_that_the_app_shows(language):
    server_word, app_word = [
        message.string
        for message in list_messages(language)
        if message.context == "typed confirmation"
    ]

    assert server_word == app_word


def test_no_korean_particle_depends_on_a_placeholder():
    invalid_translations = [
        translation
        for message in list_messages("ko")
        for translation in list_translations(message)
        if VARIABLE_PARTICLE_AFTER_PLACEHOLDER.search(translation)
    ]

    assert invalid_translations == []


def test_only_consent_texts_and_the_certificate_are_in_formal_korean():
    paths = {
        path
        for message in read_app_catalog("ko")
        if re.search("니다|니까", message.string)
        for path, _line_number in message.locations
    }

    assert paths == {
        "src/components/consent/PhotoConsentTerms.tsx",
        "src/screens/certificate/CertificateText.tsx",
        "src/screens/family/ConsentScreen.tsx",
        "src/screens/family/ConsentTerms.tsx",
    }
