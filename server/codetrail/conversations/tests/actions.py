from dataclasses import dataclass
from uuid import uuid4

from codetrail.accounts.models import User
from codetrail.students.models import Student
from tests.clients import RowSecurityClient, create_client


@dataclass(frozen=True)
class ConversationClient:
    """Sends one user's requests about the conversation of `parent` and `student`."""

    client: RowSecurityClient
    student: Student
    parent: User

    @property
    def path(self):
        return f"/students/{self.student.id}/conversations/{self.parent.id}"

    def request_page(self, **query):
        return self.client.get(self.path, query)

    def get_page(self, **query):
        return self.request_page(**query).json()

    def list_texts(self, **query):
        return [message["text"] for message in self.get_page(**query)["results"]]

    def get_latest_message(self):
        return self.get_page()["results"][0]

    def send_message(self, text="Can we practise at home?", **fields):
        return self.client.post(f"{self.path}/messages", {"id": uuid4(), "text": text, **fields})

    def remove_latest_message(self):
        return self.client.delete(f"/messages/{self.get_latest_message()['id']}")

    def mark_read(self, last_number=1):
        return self.client.post(f"{self.path}/read", {"last_number": last_number})

    def dismiss_messages(self, last_number=1):
        return self.client.put(f"{self.path}/dismissal", {"last_number": last_number})

    def undo_dismissal(self):
        return self.client.delete(f"{self.path}/dismissal")


def send_parent_message(parent, student, text="Can we practise at home?", **fields):
    return ConversationClient(create_client(parent), student, parent).send_message(text, **fields)
