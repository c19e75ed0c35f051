from typing import Any

import webauthn
from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils.translation import gettext as _
from webauthn.helpers import (
    options_to_json_dict,
    parse_client_data_json,
    parse_registration_credential_json,
)
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from codetrail.accounts.models import User
from codetrail.core.errors import InvalidInputError
from codetrail.passkeys.association import list_allowed_origins
from codetrail.passkeys.errors import PasskeyRegistrationError, convert_webauthn_errors
from codetrail.passkeys.models import Passkey, PasskeyOffer
from codetrail.passkeys.services.challenges import (
    CHALLENGE_TIMEOUT_MS,
    consume_challenge,
    create_challenge,
)

MAX_PASSKEY_COUNT = 20
# The WebAuthn specification's limit.
MAX_CREDENTIAL_ID_SIZE = 1023
ALGORITHMS = [
    COSEAlgorithmIdentifier.ECDSA_SHA_256,
    COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256,
]


def claim_passkey_offer(*, user: User) -> bool:
    """Return True on the first call for `user`, unless the account already has a passkey."""
    _offer, is_created = PasskeyOffer.objects.get_or_create(user=user)
    return is_created and not user.passkeys.exists()


def create_registration_options(*, user: User) -> dict[str, Any]:
    _check_passkey_limit(user=user)
    options = webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_DOMAIN,
        rp_name="Codetrail",
        user_id=user.auth_subject.encode(),
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=create_challenge(user=user),
        timeout=CHALLENGE_TIMEOUT_MS,
        supported_pub_key_algs=ALGORITHMS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id))
            for passkey in user.passkeys.all()
        ],
    )
    return options_to_json_dict(options)


def register_passkey(*, user: User, name: str, credential: dict[str, Any]) -> Passkey:
    _check_passkey_limit(user=user)
    with convert_webauthn_errors(PasskeyRegistrationError):
        attestation = parse_registration_credential_json(credential)
        challenge = parse_client_data_json(attestation.response.client_data_json).challenge
    if not consume_challenge(value=challenge, user=user):
        raise PasskeyRegistrationError
    with convert_webauthn_errors(PasskeyRegistrationError):
        registration = webauthn.verify_registration_response(
            credential=attestation,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_DOMAIN,
            expected_origin=list_allowed_origins(),
            require_user_verification=True,
            supported_pub_key_algs=ALGORITHMS,
        )
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_SIZE:
        raise PasskeyRegistrationError
    try:
        with transaction.atomic():
            return user.passkeys.create(
                name=name,
                credential_id=registration.credential_id,
                public_key=registration.credential_public_key,
                sign_count=registration.sign_count,
            )
    except IntegrityError as error:
        raise PasskeyRegistrationError from error


def _check_passkey_limit(*, user: User) -> None:
    if user.passkeys.count() >= MAX_PASSKEY_COUNT:
        raise InvalidInputError(
            _("You can have %(limit)s passkeys. Remove one first.") % {"limit": MAX_PASSKEY_COUNT}
        )
