from io import BytesIO

import pytest
from openpyxl import load_workbook

from codetrail.conversations.models import Conversation, Message
from codetrail.conversations.tests.actions import send_parent_message
from codetrail.privacy.tests.deletion_helpers import (
    complete_request,
    delete_academy,
    list_models_containing,
    request_deletion,
)
from codetrail.students.tests.factories import create_consented_parent
from tests.database import execute_sql


@pytest.fixture(autouse=True)
def _start_conversation(parent_chat, teacher_chat):
    parent_chat.send_message("=1+1")
    teacher_chat.send_message("Draw shapes.")


@pytest.fixture
def delete_parent(admin_client, parent_client, parent):
    request_id = request_deletion(parent_client).json()["id"]
    return lambda: complete_request(admin_client, request_id, confirmation=parent.display_name)


def list_exported_cells(client, student):
    workbook = load_workbook(BytesIO(client.get(f"/students/{student.id}/export").content))
    return workbook["Your messages"]["C"][1:]


def test_text_is_stored_encrypted():
    stored_texts = execute_sql("SELECT text FROM conversations_message")

    assert [b"Draw shapes." in text for text in stored_texts] == [False, False]


def test_export_has_only_the_conversation_of_its_guardian(parent_client, student):
    send_parent_message(create_consented_parent(student), student)

    cells = list_exported_cells(parent_client, student)

    assert [cell.value for cell in cells] == ["=1+1", "Draw shapes."]


def test_exported_message_is_no_formula(parent_client, student):
    assert list_exported_cells(parent_client, student)[0].data_type == "s"


def test_export_omits_a_removed_message(parent_client, teacher_chat, student):
    teacher_chat.remove_latest_message()

    assert len(list_exported_cells(parent_client, student)) == 1


def test_deleting_the_child_deletes_the_conversation(admin_client, parent_client, student):
    complete_request(admin_client, request_deletion(parent_client, student).json()["id"])

    assert (Conversation.objects.count(), Message.objects.count()) == (0, 0)


def test_deleting_the_academy_deletes_the_conversation(admin_client):
    delete_academy(admin_client)

    assert (Conversation.objects.count(), Message.objects.count()) == (0, 0)


def test_deleting_a_guardian_deletes_only_their_conversation(delete_parent, student):
    send_parent_message(create_consented_parent(student), student, "From the other guardian")

    delete_parent()

    assert [message.text for message in Message.objects.all()] == ["From the other guardian"]


def test_no_notification_names_a_deleted_guardian(delete_parent, parent):
    delete_parent()

    assert list_models_containing(parent.id, f"{parent.display_name} wrote") == set()


def test_account_of_staff_counts_a_deleted_guardian(delete_parent, teacher_client):
    delete_parent()

    assert teacher_client.get("/me").json()["deleted_guardian_count"] == 1


def test_message_of_a_deleted_teacher_stays_without_a_name(teacher_client, parent_chat):
    teacher_client.post("/me/deletion", {"confirmation": "DELETE"})

    message = parent_chat.get_latest_message()
    assert (message["text"], message["sender_name"]) == ("Draw shapes.", None)


def test_message_of_a_deactivated_teacher_keeps_its_name(admin_client, teacher, parent_chat):
    admin_client.patch(f"/staff/{teacher.id}", {"is_active": False})

    assert parent_chat.get_latest_message()["sender_name"] == "Daniel Oh"
