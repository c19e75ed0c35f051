from datetime import datetime, time, timedelta

from django.utils import timezone

from codetrail.accounts.models import Academy, Role
from codetrail.meetings.models import MeetingSlot, MeetingStatus
from codetrail.notifications.models import Notification, NotificationType

DURATION_MIN = 20
# The teachers in `BOOKINGS` have no regular lesson on the weekdays of these offsets.
DAY_OFFSETS = [-19, 3, 9, 10, 16]
START_TIMES = [time(18, 10), time(18, 30), time(18, 50), time(19, 30)]
# Status, student and note, by teacher, days from today and start.
BOOKINGS = {
    ("Daniel Oh", -19, time(18, 10)): (
        MeetingStatus.CONFIRMED,
        "Ethan Yoo",
        "Is Ethan keeping up with the class?",
    ),
    ("Daniel Oh", 3, time(18, 30)): (
        MeetingStatus.CONFIRMED,
        "Mina Park",
        "How can we practise loops at home?",
    ),
    ("Daniel Oh", 9, time(18, 10)): (
        MeetingStatus.REQUESTED,
        "Ava Chen",
        "Is Ava ready for Python Advanced next term?",
    ),
    ("Daniel Oh", 9, time(18, 50)): (MeetingStatus.REQUESTED, "Leo Kim", ""),
    ("Marcus Webb", 10, time(19, 30)): (
        MeetingStatus.CONFIRMED,
        "Sara Woo",
        "We would like to plan for the regional olympiad.",
    ),
}


def seed_meetings(*, academy: Academy) -> None:
    students = {student.name: student for student in academy.students.all()}
    slots = {
        (teacher.display_name, day_offset, start_time): MeetingSlot(
            academy=academy,
            teacher=teacher,
            starts_at=_build_start(academy, day_offset, start_time),
            duration_min=DURATION_MIN,
        )
        for teacher in academy.users.filter(role=Role.TEACHER)
        for day_offset in DAY_OFFSETS
        for start_time in START_TIMES
    }
    for slot_key, (status, student_name, note) in BOOKINGS.items():
        slot = slots[slot_key]
        slot.status = status
        slot.student = students[student_name]
        slot.parent = slot.student.guardian_links.earliest("created_at").parent
        slot.note = note
    MeetingSlot.objects.bulk_create(slots.values())
    confirmed_slots = [slot for slot in slots.values() if slot.status == MeetingStatus.CONFIRMED]
    Notification.objects.bulk_create(_build_confirmation(slot) for slot in confirmed_slots)


def _build_start(academy: Academy, day_offset: int, start_time: time) -> datetime:
    slot_date = academy.get_local_date() + timedelta(days=day_offset)
    return datetime.combine(slot_date, start_time, academy.get_zone())


def _build_confirmation(slot: MeetingSlot) -> Notification:
    student = slot.get_student()
    return Notification(
        recipient=student.guardian_links.earliest("created_at").parent,
        student=student,
        type=NotificationType.MEETING,
        title=f"Meeting about {student.name} confirmed",
        body=f"{slot.starts_at:%a %-d %B, %H:%M} with {slot.teacher.display_name}. See you then.",
        target=str(slot.id),
        idempotency_key=f"meeting:{slot.id}",
        created_at=min(slot.starts_at, timezone.now()) - timedelta(days=1),
    )
