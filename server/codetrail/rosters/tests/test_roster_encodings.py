import pytest

from codetrail.rosters.tests.roster_requests import list_row_values, post_preview


def build_file(names, encoding):
    return "\n".join(["Name,Birth date", *(f"{name},2016-03-14" for name in names)]).encode(
        encoding
    )


@pytest.mark.parametrize(
    ("encoding", "names"),
    [
        ("utf-8", ["Väinö Määttä", "Ava Chen", "Leo Kim"]),
        ("utf-8", ["Łucja Żak"]),
        ("cp1252", ["Väinö Määttä", "Zoë Müller"]),
        ("cp949", ["박서준", "김하은", "이지우"]),
        ("shift_jis", ["山田太郎", "佐藤さくら"]),
        ("cp1251", ["Иван Петров", "Мария Смирнова"]),
    ],
)
def test_names_are_decoded(admin_client, encoding, names):
    assert list_row_values(admin_client, build_file(names, encoding), "name") == names


def test_accent_after_200_kilobytes_of_ascii_is_decoded(admin_client):
    lines = [f"Ava,2016-03-14,{'note ' * 20_000}"] * 3
    roster = "\n".join(["Name,DOB,Note", *lines, "Zoë,2016-03-14"]).encode()

    assert list_row_values(admin_client, roster, "name")[-1] == "Zoë"


@pytest.mark.parametrize(
    ("name", "encoding", "is_uncertain"),
    [
        ("Zoe Muller", "ascii", False),
        ("Zoë Müller", "utf-8", False),
        ("Zoë Müller", "utf-8-sig", False),
        ("Zoë Müller", "utf-16", False),
        ("Zoë Müller", "cp1252", True),
    ],
)
def test_only_a_code_page_is_uncertain(admin_client, name, encoding, is_uncertain):
    preview = post_preview(admin_client, build_file([name], encoding)).json()

    assert preview["is_encoding_uncertain"] is is_uncertain
