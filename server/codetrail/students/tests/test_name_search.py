import json
from pathlib import Path

import pytest

from codetrail.students.name_search import build_sort_key, matches_search

CASES = json.loads(Path(__file__).with_name("search_cases.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_name_matches_only_the_expected_search_texts(case):
    texts = case["matching"] + case["other"]

    matching_texts = [text for text in texts if matches_search(name=case["name"], search_text=text)]

    assert matching_texts == case["matching"]


def test_order_ignores_case_diacritics_and_punctuation():
    names = ["dora", "Do-yun", "Łucja", "Olga", "O'Neil", "Øystein", "Zoë", "가희", "강민"]

    reversed_names = names[::-1]

    assert sorted(reversed_names, key=build_sort_key) == names
