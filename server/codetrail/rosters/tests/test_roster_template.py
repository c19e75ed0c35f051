from io import BytesIO

import pytest
from django.conf import settings
from openpyxl import load_workbook

from codetrail.rosters.tests.roster_requests import build_workbook, post_preview
from dev.catalogs import list_translated_languages

STUDENT_CELLS = [
    *["박서준", "2016년 5월 2일", "초등학교", "Scratch", "", "월, 수", "park@example.com"],
    *["김하은", "어머니", "010-2345-6789"],
    *["박도윤", "", "010-3456-7890"],
]


def preview_filled_template(client, language):
    response = client.get("/roster/template", headers={"Accept-Language": language})
    [titles] = load_workbook(BytesIO(response.content)).active.values
    return post_preview(client, build_workbook(Students=[titles, STUDENT_CELLS])).json()


@pytest.mark.parametrize("language", dict(settings.LANGUAGES))
def test_every_column_of_the_template_is_recognized(admin_client, language):
    columns = preview_filled_template(admin_client, language)["columns"]

    assert [column["field"] for column in columns] == [
        *["name", "birth_date", "school_level", "class", "course", "weekdays", "guardian_email"],
        *["contact_name", "contact_relation", "contact_phone"] * 2,
    ]


@pytest.mark.parametrize("language", list_translated_languages())
def test_translated_template_gives_the_rows_of_the_english_one(admin_client, language):
    [expected_row] = preview_filled_template(admin_client, "en")["rows"]

    [row] = preview_filled_template(admin_client, language)["rows"]

    assert row == expected_row
    assert (row["status"], len(row["added_contacts"])) == ("new", 2)
