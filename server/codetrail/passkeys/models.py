from django.db import models
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import NO_ROWS, USER_ID
from codetrail.core.row_security import RowPolicy

IS_OWNER = f"user_id = {USER_ID}"


class Passkey(UUIDModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="passkeys")
    # The name of the device that created the passkey, which often contains its owner's name.
    name = EncryptedTextField()
    credential_id = models.BinaryField(unique=True)
    public_key = models.BinaryField()
    # Always 0 for a passkey that syncs between devices.
    sign_count = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["created_at", "id"]
        constraints = [RowPolicy(name="passkey_owner", command="ALL", condition=IS_OWNER)]


class PasskeyChallenge(models.Model):
    """A single-use challenge. `user` is set for a registration and null for a sign-in."""

    value = models.BinaryField(primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [RowPolicy(name="passkey_challenge_deny", command="ALL", condition=NO_ROWS)]


class PasskeyOffer(models.Model):
    """Records that the app has offered `user` a passkey."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")

    class Meta:
        constraints = [RowPolicy(name="passkey_offer_owner", command="ALL", condition=IS_OWNER)]
