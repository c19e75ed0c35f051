from dataclasses import dataclass
from uuid import uuid4

from codetrail.learning.models import GradeEntry, GradeExclusion
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student
from tests.clients import RowSecurityClient

TODAY = "2026-06-01"
PROBLEM = {"title": "Countdown", "attempts": 6, "correct": 1}
FEEDBACK = {"comment": "Good.", "attitude": 4, "strengths": "Focus", "improvements": "Ranges"}


def build_full_entry(unit):
    unit_grades = {"unit_id": unit.id, "status": "completed", "score": 92, "problems": [PROBLEM]}
    return {
        "minutes": 120,
        "xp": 180,
        "units": [unit_grades],
        "feedback": FEEDBACK,
        "homework": "Finish the maze.",
    }


@dataclass(frozen=True)
class GradePublisher:
    client: RowSecurityClient
    course_class: CourseClass
    student: Student

    def post_entries(self, entries, *, date=TODAY, publish_id=None, shared=None, **fields):
        """The `base_version` of `shared` defaults to the stored version."""
        body = {"id": publish_id or uuid4(), "date": date, "entries": entries, **fields}
        if shared is not None:
            body["shared"] = {"base_version": self.get_sheet(date)["shared_version"], **shared}
        return self.client.post(f"/classes/{self.course_class.id}/grades", body)

    def post_entry(self, *, date=TODAY, publish_id=None, **values):
        """Publish for `student`. `base_revision` defaults to the stored entry's revision."""
        key = {"student": self.student, "course_class": self.course_class, "date": date}
        revision = (
            GradeEntry.objects.filter(**key).values_list("revision", flat=True).first()
            or GradeExclusion.objects.filter(**key).values_list("id", flat=True).first()
        )
        entry = {"student_id": self.student.id, "base_revision": revision, **values}
        return self.post_entries([entry], date=date, publish_id=publish_id)

    def post_unit(self, unit, *, date=TODAY, **values):
        return self.post_entry(date=date, units=[{"unit_id": unit.id, **values}])

    def get_sheet(self, date=TODAY):
        query = {"class_id": self.course_class.id, "date": date}
        return self.client.get("/grading", query).json()["sheet"]

    def get_row(self, date=TODAY):
        """Return `student` as the sheet of `date` lists them."""
        rows = self.get_sheet(date)["students"]
        return next(row for row in rows if row["id"] == str(self.student.id))
