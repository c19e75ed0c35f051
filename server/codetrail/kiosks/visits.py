from dataclasses import dataclass
from datetime import datetime

from django.db import models
from django.utils import timezone

from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student


class VisitState(models.TextChoices):
    # Can check in.
    EXPECTED = "expected"
    # Has checked in so recently that another entry is a repeat.
    JUST_ARRIVED = "just_arrived"
    # Can check out.
    CHECKED_IN = "checked_in"
    LEFT = "left"


@dataclass(frozen=True)
class Visit:
    """What a kiosk shows about the student whose number was typed."""

    student: Student
    lesson: Lesson
    state: VisitState
    # The lesson's start, the arrival or the departure, whichever `state` is about.
    timestamp: datetime

    @property
    def has_lesson_started(self) -> bool:
        return self.lesson.starts_at <= timezone.now()
