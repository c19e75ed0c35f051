"""Finds text in modules and templates that bypasses the gettext catalogs."""

import ast
import builtins
import re
from collections.abc import Iterator

from django.utils.html import strip_tags

from dev.catalogs import KEYWORDS

WORD = "[A-Za-z가-힣]{2,}"
# A word beside a space, or one capitalized word. An identifier or a path has neither.
NATURAL_LANGUAGE = re.compile(rf"{WORD}[,:]? | {WORD}|^\W*[A-Z][a-z]+(-[a-z]+)*\W*$")
SQL = re.compile(r"\b(SELECT|POLICY|CHECK|AND|OR|IS|IN|set_config)\b| = ")
# " ext. " is the notation of `phonenumbers`, which must parse a displayed number again.
TECHNICAL_TEXTS = {" ext. ", "Bearer", "Codetrail", "yyyy-mm-dd hh:mm"}
TECHNICAL_ARGUMENT_NAMES = {"description", "help_text"}
BUILT_IN_EXCEPTION_NAMES = {name for name in dir(builtins) if name.endswith("Error")}
TECHNICAL_FUNCTION_NAMES = BUILT_IN_EXCEPTION_NAMES | {
    "DecryptionError",
    "FieldError",
    "ImproperlyConfigured",
    "ParamSpec",
    "ParseError",
    "TypeVar",
}
TEMPLATE_SYNTAX = re.compile(
    r"{% blocktranslate.*?endblocktranslate %}|{%.*?%}|{{.*?}}|{#.*?#}|<style>.*?</style>",
    re.DOTALL,
)


def find_module_text(source: str) -> list[str]:
    return [
        text
        for text in _generate_literals(ast.parse(source))
        if NATURAL_LANGUAGE.search(text) and not SQL.search(text) and text not in TECHNICAL_TEXTS
    ]


def find_template_words(source: str) -> list[str]:
    text = strip_tags(TEMPLATE_SYNTAX.sub(" ", source))
    return [word for word in re.findall(WORD, text) if word not in TECHNICAL_TEXTS]


def _generate_literals(node: ast.AST) -> Iterator[str]:
    """Yield the strings under `node` that are neither translated nor meant for programmers."""
    match node:
        case _ if _is_technical(node):
            return
        case ast.Constant(value=str(text)):
            yield text
        case ast.JoinedStr(values=parts):
            yield "".join(part.value if isinstance(part, ast.Constant) else "{}" for part in parts)
        case _:
            for child in _list_untranslated_children(node):
                yield from _generate_literals(child)


def _is_technical(node: ast.AST) -> bool:
    match node:
        # A docstring, an annotation, and a key or a type argument.
        case ast.Expr(value=ast.Constant()) | ast.arg() | ast.Subscript(slice=ast.Constant()):
            return True
        case ast.keyword(arg=name):
            return name in TECHNICAL_ARGUMENT_NAMES
        case ast.Call(func=ast.Attribute(value=ast.Name(id="logger" | "re"))):
            return True
        case ast.Call(func=ast.Name(id=name) | ast.Attribute(attr=name)):
            return name in TECHNICAL_FUNCTION_NAMES
    return False


def _list_untranslated_children(node: ast.AST) -> list[ast.AST]:
    match node:
        # Only constants are extracted, so an f-string in a gettext call stays untranslated.
        case ast.Call(func=ast.Name(id=name), args=arguments) if name in KEYWORDS:
            return [argument for argument in arguments if not isinstance(argument, ast.Constant)]
        case ast.Dict(values=values):
            return values
        case ast.AnnAssign(value=value):
            return [value] if value else []
    return list(ast.iter_child_nodes(node))
