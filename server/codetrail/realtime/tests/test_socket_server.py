import pytest
import socketio
from django.utils import timezone

from codetrail.accounts.events import emit_to_users
from codetrail.accounts.services.sessions import create_session
from codetrail.realtime.events import Event
from codetrail.students.events import emit_for_students
from codetrail.students.tests.factories import GuardianLinkFactory, StudentFactory
from dev.processes import run_web_process

pytestmark = [pytest.mark.real_processes, pytest.mark.django_db(transaction=True)]

TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def server_url(django_db_setup):
    with run_web_process() as web_process:
        yield web_process.url


@pytest.fixture
def connect_socket(server_url):
    clients = []

    def connect_with_token(token):
        client = socketio.SimpleClient(reconnection=False)
        clients.append(client)
        client.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        return client

    yield connect_with_token
    for client in clients:
        client.disconnect()


@pytest.fixture
def parent_socket(connect_socket, parent, student):
    client = connect_socket(create_session(user=parent))
    client.call("join", f"user:{parent.id}")
    client.call("join", f"student:{student.id}")
    return client


def emit_progress(student):
    payloads = {student.id: {"status": "completed"}}
    emit_for_students(Event.PROGRESS_UPDATED, payloads, academy_id=student.academy_id)


def test_invalid_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket("invalid")


def test_parent_receives_event_of_own_child(parent_socket, student):
    emit_progress(student)

    assert parent_socket.receive(TIMEOUT_SECONDS) == ["progress.updated", {"status": "completed"}]


def test_teacher_receives_student_event_in_user_room(connect_socket, teacher, student):
    client = connect_socket(create_session(user=teacher))
    client.call("join", f"user:{teacher.id}")

    emit_progress(student)

    assert client.receive(TIMEOUT_SECONDS)[0] == "progress.updated"


def test_parent_cannot_join_room_of_another_child(parent_socket, academy):
    assert parent_socket.call("join", f"student:{StudentFactory(academy=academy).id}") is False


def test_parent_cannot_join_room_of_another_user(parent_socket, teacher):
    assert parent_socket.call("join", f"user:{teacher.id}") is False


def test_parent_cannot_join_student_room_without_consent(connect_socket, student):
    client = connect_socket(create_session(user=GuardianLinkFactory(student=student).parent))

    assert client.call("join", f"student:{student.id}") is False


def test_joined_socket_receives_no_student_event_after_withdrawal(parent_socket, parent, student):
    parent.consents.update(withdrawn_at=timezone.now())

    emit_progress(student)
    emit_to_users(Event.ACCOUNT_CHANGED, {}, user_ids=[parent.id])

    # Events arrive in order, so the progress event would have been received first.
    assert parent_socket.receive(TIMEOUT_SECONDS)[0] == "account.changed"


def test_joined_socket_receives_no_event_after_sign_out(parent_socket, parent, student):
    parent.session_tokens.all().delete()

    emit_progress(student)

    with pytest.raises(socketio.exceptions.TimeoutError):
        parent_socket.receive(timeout=1)


def test_idle_process_acknowledges_a_refetch_reservation(parent_socket):
    assert parent_socket.call("reserve_refetch", timeout=TIMEOUT_SECONDS) is None
