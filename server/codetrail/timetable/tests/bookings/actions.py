from codetrail.attendance.tests.actions import run_cutoff_job
from codetrail.scheduling.tests.factories import ClosureFactory


def post_booking(client, student, kind, lesson, original_lesson=None, *, query=""):
    body = {
        "kind": kind,
        "lesson_id": lesson.id,
        "original_lesson_id": original_lesson and original_lesson.id,
    }
    return client.post(f"/students/{student.id}/bookings{query}", body)


def delete_booking(client, booking):
    return client.delete(f"/bookings/{booking['id']}")


def close_lesson(lesson):
    return ClosureFactory(academy=lesson.academy, start_date=lesson.date)


def end_lesson(lesson, time_machine):
    time_machine.move_to(lesson.ends_at.timestamp(), tick=False)
    run_cutoff_job()
