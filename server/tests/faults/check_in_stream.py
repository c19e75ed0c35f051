from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from threading import Event

import httpx
from django.db import connection

from codetrail.accounts.services.sessions import create_session
from codetrail.attendance.tests.factories import create_classmate
from codetrail.notifications.models import PushDevice
from dev.processes import wait_until

REQUEST_INTERVAL_SECONDS = 0.1


class CheckInStream:
    """Checks in one new student after another, and repeats a request that fails.

    Every second guardian has a push device; the alerts of the others go by e-mail.
    """

    def __init__(self, client, lesson):
        self.acknowledged_student_ids = []
        self.failure_count = 0
        self._client = client
        self._lesson = lesson

    def send_check_ins(self, stop_event):
        with closing(connection):
            student = self._create_student()
            while not stop_event.wait(REQUEST_INTERVAL_SECONDS):
                if self._send_check_in(student):
                    self.acknowledged_student_ids.append(student.id)
                    student = self._create_student()
                else:
                    self.failure_count += 1

    def wait_for_check_ins(self, check_in_count=4):
        expected_count = len(self.acknowledged_student_ids) + check_in_count
        wait_until(lambda: len(self.acknowledged_student_ids) >= expected_count)

    def _create_student(self):
        student = create_classmate(self._lesson.course_class)
        if len(self.acknowledged_student_ids) % 2 == 0:
            guardian = student.guardian_links.get().parent
            create_session(user=guardian)
            session = guardian.session_tokens.get()
            PushDevice.objects.create(session=session, token=guardian.email, platform="ios")
        return student

    def _send_check_in(self, student):
        body = {"student_id": str(student.id), "lesson_id": str(self._lesson.id)}
        try:
            return self._client.post("/attendance/arrive", json=body).is_success
        except httpx.TransportError:
            return False


@contextmanager
def run_check_in_stream(client, lesson):
    stream = CheckInStream(client, lesson)
    stop_event = Event()
    with ThreadPoolExecutor(max_workers=1) as executor:
        future = executor.submit(stream.send_check_ins, stop_event)
        try:
            yield stream
        finally:
            stop_event.set()
            future.result()
