import uuid

from django.db import models

from codetrail.core.policy_conditions import NO_ROWS
from codetrail.core.row_security import RowPolicy


class UUIDModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class RateLimitCounter(models.Model):
    key_hash = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [RowPolicy(name="rate_limit_deny", command="ALL", condition=NO_ROWS)]
