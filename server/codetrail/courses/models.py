from django.db import models

from codetrail.accounts.models import Academy
from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
)
from codetrail.core.row_security import build_row_policies
from codetrail.core.versions import calculate_version

MAX_UNITS_PER_COURSE = 200
MAX_URL_LENGTH = 2000
# Also orders archived units. Without positions, one precedes the unit that took its `seq`.
UNIT_ORDERING = ("position", "seq", "-archived", "id")


class Track(models.TextChoices):
    KIDS_IT = "kids_it"
    PYTHON_INTRO = "python_intro"
    PYTHON_ADV = "python_adv"
    CPP_ALGO = "cpp_algo"
    OLYMPIAD = "olympiad"
    WEB = "web"


class Course(UUIDModel):
    academy = models.ForeignKey(Academy, models.CASCADE, related_name="courses")
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    track = models.CharField(max_length=16, choices=Track)
    # False hides the unit numbers in the app.
    ordered = models.BooleanField(default=True)
    archived = models.BooleanField(default=False)

    class Meta:
        constraints = build_row_policies("course", rows=IS_OWN_ACADEMY, writers=IS_ADMIN)

    @property
    def unit_order_version(self) -> str:
        return calculate_version(*self.units.filter(archived=False).values_list("id", flat=True))


class Unit(UUIDModel):
    academy = models.ForeignKey(Academy, models.CASCADE, related_name="+")
    course = models.ForeignKey(Course, models.CASCADE, related_name="units")
    # A course's unarchived units are numbered from 1 without gaps.
    seq = models.PositiveSmallIntegerField()
    # The index among all of the course's units, archived ones included. `seq` breaks a tie.
    position = models.PositiveIntegerField(default=0)
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    material_url = models.URLField(max_length=MAX_URL_LENGTH, null=True)
    archived = models.BooleanField(default=False)

    class Meta:
        ordering = ["seq"]
        constraints = build_row_policies("unit", rows=IS_OWN_ACADEMY, writers=IS_ADMIN)
