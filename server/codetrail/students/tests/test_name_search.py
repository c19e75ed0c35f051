import unicodedata

import pytest

from codetrail.students.name_search import matches_search


@pytest.mark.parametrize(
    ("name", "search_text"),
    [
        ("홍길동", unicodedata.normalize("NFD", "길동")),
        ("홍길동", "홍기"),
        ("Zoë Müller", "zoe"),
        ("Sam O'Neil", "o’neil"),
        ("Mina Park", " park  MINA "),
    ],
)
def test_name_matches(name, search_text):
    assert matches_search(name=name, search_text=search_text)


def test_name_without_one_search_word_does_not_match():
    assert not matches_search(name="Mina Park", search_text="mina kim")
