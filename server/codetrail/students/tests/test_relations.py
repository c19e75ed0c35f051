import pytest

from codetrail.students.tests.factories import GuardianLinkFactory


@pytest.mark.parametrize(
    ("relation", "expected_label"),
    [("Mother", "어머니"), ("Other guardian", "기타 보호자"), ("Aunt", "Aunt")],
)
def test_only_relations_that_the_app_offers_are_translated(
    admin_client, student, relation, expected_label
):
    GuardianLinkFactory(student=student, relation=relation)

    response = admin_client.get(f"/students/{student.id}", headers={"Accept-Language": "ko"})

    assert response.json()["guardians"][0]["relation"] == expected_label
