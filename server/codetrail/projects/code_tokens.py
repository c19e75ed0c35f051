"""Splits source code into tokens that the app colours. The code is never run or sent as HTML."""

from dataclasses import dataclass
from itertools import groupby

from django.db import models
from pygments.lexers import get_lexer_by_name
from pygments.token import Comment, Keyword, Name, Number, Operator, String


class CodeTokenKind(models.TextChoices):
    PLAIN = "plain"
    KEYWORD = "keyword"
    NAME = "name"
    STRING = "string"
    NUMBER = "number"
    COMMENT = "comment"


# A Pygments token type includes its subtypes, and the first match applies.
KINDS_BY_TOKEN_TYPE = {
    Comment.Preproc: CodeTokenKind.KEYWORD,
    Comment.PreprocFile: CodeTokenKind.STRING,
    Comment: CodeTokenKind.COMMENT,
    Keyword: CodeTokenKind.KEYWORD,
    Operator.Word: CodeTokenKind.KEYWORD,
    Name.Tag: CodeTokenKind.KEYWORD,
    Name.Attribute: CodeTokenKind.NAME,
    Name.Builtin: CodeTokenKind.NAME,
    Name.Class: CodeTokenKind.NAME,
    Name.Function: CodeTokenKind.NAME,
    String: CodeTokenKind.STRING,
    Number: CodeTokenKind.NUMBER,
}


@dataclass(frozen=True)
class CodeToken:
    kind: CodeTokenKind
    text: str


def tokenize_code(*, code: str, language: str) -> list[CodeToken]:
    """Adjacent tokens of one kind are merged, and tabs are expanded to spaces."""
    lexer = get_lexer_by_name(language, tabsize=4)
    groups = groupby(lexer.get_tokens(code), key=lambda token: _get_kind(token[0]))
    *tokens, last_token = [
        CodeToken(kind, "".join(text for _, text in group)) for kind, group in groups
    ]
    # Pygments appends a newline, without which some lexers misread the last line.
    last_text = last_token.text.removesuffix("\n")
    return [*tokens, CodeToken(last_token.kind, last_text)] if last_text else tokens


def _get_kind(token_type: tuple[str, ...]) -> CodeTokenKind:
    for parent_type, kind in KINDS_BY_TOKEN_TYPE.items():
        if token_type[: len(parent_type)] == parent_type:
            return kind
    return CodeTokenKind.PLAIN
