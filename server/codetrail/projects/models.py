from uuid import UUID

from django.db import models
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import IS_OWN_ACADEMY, IS_STAFF, IS_VISIBLE_STUDENT
from codetrail.core.row_security import RowPolicy, build_row_policies
from codetrail.core.versions import calculate_version
from codetrail.courses.models import Unit
from codetrail.files.models import StoredPhoto
from codetrail.learning.unit_labels import UnitLabel, build_unit_label
from codetrail.projects.code_tokens import CodeToken, tokenize_code
from codetrail.students.models import CAN_SEE_STUDENT_PHOTOS, Student


class CodeLanguage(models.TextChoices):
    """Each value is the name of a Pygments lexer."""

    PYTHON = "python"
    CPP = "cpp"
    HTML = "html"
    CSS = "css"
    JAVASCRIPT = "javascript"
    TEXT = "text"


class ProjectKind(models.TextChoices):
    LINK = "link"
    CODE = "code"
    PHOTO = "photo"


class Project(UUIDModel):
    """Something that a student built. It has at least one photo, a link or code."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="projects")
    unit = models.ForeignKey(Unit, models.RESTRICT, related_name="projects")
    # Who added the project. Null after that account is deleted.
    teacher = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    title = EncryptedTextField()
    note = EncryptedTextField(blank=True)
    link = EncryptedTextField(blank=True)
    code = EncryptedTextField(blank=True)
    # Null if `code` is empty.
    code_language = models.CharField(max_length=16, choices=CodeLanguage, null=True)
    # The academy's date at `created_at`.
    date = models.DateField()
    created_at = models.DateTimeField(default=timezone.now)
    # Set by list_project_summaries() if the reader may see the first photo.
    cover: "ProjectPhoto | None" = None

    class Meta:
        indexes = [models.Index(fields=["student", "-created_at"])]
        constraints = build_row_policies("project", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF)

    @property
    def kind(self) -> ProjectKind:
        if self.link:
            return ProjectKind.LINK
        return ProjectKind.CODE if self.code_language else ProjectKind.PHOTO

    @property
    def unit_label(self) -> UnitLabel:
        return build_unit_label(unit=self.unit, course=self.unit.course)

    @property
    def code_tokens(self) -> list[CodeToken]:
        if self.code_language is None:
            return []
        return tokenize_code(code=self.code, language=self.code_language)

    @property
    def photo_ids(self) -> list[UUID]:
        return [photo.id for photo in self.photos.all()]

    @property
    def version(self) -> str:
        return calculate_version(super().version, self.photo_ids)


class ProjectPhoto(StoredPhoto):
    student = models.ForeignKey(Student, models.CASCADE, related_name="project_photos")
    # Null from the upload until the project is saved.
    project = models.ForeignKey(Project, models.CASCADE, null=True, related_name="photos")
    # The index among the project's photos. Uploads finish in any order.
    position = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["position"]
        constraints = [
            RowPolicy(
                name="project_photo_read",
                command="SELECT",
                condition=f"project_id IS NOT NULL AND ({CAN_SEE_STUDENT_PHOTOS})",
            ),
            RowPolicy(
                name="project_photo_staff",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_OWN_ACADEMY}",
            ),
        ]
