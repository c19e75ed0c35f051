import uuid

from django.db import models

from codetrail.core.policy_conditions import NO_ROWS
from codetrail.core.row_security import RowPolicy
from codetrail.core.versions import calculate_version


class UUIDModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True

    @property
    def version(self) -> str:
        fields = self._meta.concrete_fields
        return calculate_version(*(field.value_from_object(self) for field in fields))


class RateLimitCounter(models.Model):
    key_hash = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [RowPolicy(name="rate_limit_deny", command="ALL", condition=NO_ROWS)]
