from codetrail.meetings.models import MeetingSlot


def post_offer(client, teacher, **overrides):
    offer = {
        "teacher_id": teacher.id,
        "date": "2026-06-05",
        "start_time": "18:00",
        "end_time": "19:00",
        "duration_min": 20,
    }
    return client.post("/meeting-slots", offer | overrides)


def post_request(client, slot, student, note=""):
    return client.post(
        f"/meeting-slots/{slot.id}/request", {"student_id": student.id, "note": note}
    )


def delete_request(client, slot):
    return client.delete(f"/meeting-slots/{slot.id}/request")


def post_decision(client, meeting, decision):
    """`decision` is "confirm" or "cancel"."""
    return client.post(
        f"/meeting-slots/{meeting.id}/{decision}", {"student_id": meeting.student_id}
    )


def get_status(slot):
    return MeetingSlot.objects.get(id=slot.id).status


def set_status(slot, status):
    MeetingSlot.objects.filter(id=slot.id).update(status=status)
