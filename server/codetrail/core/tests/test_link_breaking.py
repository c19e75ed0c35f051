import pytest

from codetrail.core.link_breaking import break_links


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Win at www.prize.example", "Win at www. prize. example"),
        ("http://3221225985/prize", "http: //3221225985/prize"),
        ("tel:0255501340", "tel: 0255501340"),
        ("win@prize.example", "win@ prize. example"),
        ("상품\u3002한국", "상품\u3002 한국"),
        ("prize.\u200bexample", "prize. \u200bexample"),
    ],
)
def test_link_is_broken(text, expected_text):
    assert break_links(text) == expected_text


def test_ordinary_punctuation_is_unchanged():
    text = "St. Mary’s (Ltd.), at 16:00: “Well done...”"

    assert break_links(text) == text
