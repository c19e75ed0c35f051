from django.db import models

from codetrail.core.policy_conditions import NO_ROWS
from codetrail.core.row_security import RowPolicy


class EncryptionKeyRecord(models.Model):
    """A key with which a process has been able to encrypt."""

    # In hexadecimal digits.
    key_id = models.CharField(primary_key=True, max_length=8)

    class Meta:
        constraints = [RowPolicy(name="encryption_key_deny", command="ALL", condition=NO_ROWS)]
