import pytest

from codetrail.accounts.tests.factories import UserFactory
from codetrail.conversations.tests.actions import ConversationClient


@pytest.fixture
def parent_chat(parent_client, parent, enrollment):
    return ConversationClient(parent_client, enrollment.student, parent)


@pytest.fixture
def teacher_chat(teacher_client, parent, enrollment):
    return ConversationClient(teacher_client, enrollment.student, parent)


@pytest.fixture
def admin_chat(admin_client, parent, enrollment):
    return ConversationClient(admin_client, enrollment.student, parent)


@pytest.fixture
def other_teacher(academy):
    return UserFactory(academy=academy, role="teacher")
