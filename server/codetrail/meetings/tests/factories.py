from datetime import datetime

import factory

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.meetings.models import MeetingSlot, MeetingStatus


class MeetingSlotFactory(factory.django.DjangoModelFactory):
    """An open slot on Friday 5 June 2026 at 18:30 KST."""

    class Meta:
        model = MeetingSlot

    teacher = factory.SubFactory(UserFactory, role=Role.TEACHER)
    academy = factory.SelfAttribute("teacher.academy")
    starts_at = datetime.fromisoformat("2026-06-05T18:30:00+09:00")
    duration_min = 20


class MeetingFactory(MeetingSlotFactory):
    """A requested slot. Requires `teacher`, `parent` and `student`."""

    status = MeetingStatus.REQUESTED
    note = "How can we practise loops at home?"
