import pytest
from hypothesis import given
from hypothesis import strategies as st

from codetrail.projects.code_tokens import tokenize_code
from codetrail.projects.models import CodeLanguage


def list_tokens(code, language):
    return [(token.kind, token.text) for token in tokenize_code(code=code, language=language)]


def test_python_is_split_by_kind():
    assert list_tokens('if x: print("Hi", 2)  # Greet', "python") == [
        ("keyword", "if"),
        ("plain", " x: "),
        ("name", "print"),
        ("plain", "("),
        ("string", '"Hi"'),
        ("plain", ", "),
        ("number", "2"),
        ("plain", ")  "),
        ("comment", "# Greet"),
    ]


@pytest.mark.parametrize(
    ("language", "code", "expected_token"),
    [
        ("cpp", "#include <vector>", ("string", "<vector>")),
        ("cpp", "x++; // Count", ("comment", "// Count")),
        ("html", "<h1>Hi</h1>", ("keyword", "h1")),
        ("css", "p { color: red; }", ("keyword", "color")),
        ("javascript", "const x = 1;", ("keyword", "const")),
        ("text", "if x", ("plain", "if x")),
    ],
)
def test_language_selects_the_lexer(language, code, expected_token):
    assert expected_token in list_tokens(code, language)


def test_tab_becomes_four_spaces():
    assert list_tokens("\tx", "text") == [("plain", "    x")]


@pytest.mark.parametrize("language", CodeLanguage.values)
@given(code=st.text("ab1 \n\"'`#/*<>&(){};:=\\한😀"))
def test_tokens_concatenate_to_the_code(language, code):
    code = code.strip()

    assert "".join(text for _, text in list_tokens(code, language)) == code
