import hashlib
import json
import os

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_DATA_FLAG = 0x40
ZERO_AAGUID = bytes(16)


class FakeAuthenticator:
    """A WebAuthn authenticator with one P-256 credential."""

    def __init__(self):
        self.origin = settings.PASSKEY_WEB_ORIGINS[0]
        self.flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG
        self.sign_count = 0
        self.user_handle = None
        self.credential_id = os.urandom(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], self.flags | ATTESTED_DATA_FLAG)
            + ZERO_AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + self._encode_public_key()
        )
        attestation = encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data})
        return self._build_credential(
            clientDataJSON=bytes_to_base64url(self._build_client_data("webauthn.create", options)),
            attestationObject=bytes_to_base64url(attestation),
        )

    def get_credential(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(options["rpId"], self.flags)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        signature = self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256()))
        return self._build_credential(
            clientDataJSON=bytes_to_base64url(client_data),
            authenticatorData=bytes_to_base64url(authenticator_data),
            signature=bytes_to_base64url(signature),
            userHandle=self.user_handle,
        )

    def _build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        return {"type": "public-key", "id": encoded_id, "rawId": encoded_id, "response": response}

    def _build_client_data(self, ceremony_type, options):
        data = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def _build_authenticator_data(self, rp_id, flags):
        rp_id_hash = hashlib.sha256(rp_id.encode()).digest()
        return rp_id_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def _encode_public_key(self):
        point = self.private_key.public_key().public_numbers()
        # COSE labels: key type EC2, algorithm ES256, curve P-256, x and y.
        return encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})
