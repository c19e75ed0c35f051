from codetrail.passkeys.tests.fake_authenticator import FakeAuthenticator
from tests.clients import RowSecurityClient, create_client


def build_registration(client, authenticator):
    options = client.post("/me/passkeys/options").json()
    return {"name": "iPhone", "credential": authenticator.create_credential(options)}


def post_registration(client, authenticator):
    return client.post("/me/passkeys", build_registration(client, authenticator))


def register_authenticator(user):
    authenticator = FakeAuthenticator()
    assert post_registration(create_client(user), authenticator).status_code == 201
    return authenticator


def build_assertion(authenticator):
    return authenticator.get_credential(RowSecurityClient().post("/auth/passkey/options").json())


def post_assertion(assertion):
    return RowSecurityClient().post("/auth/passkey/verify", assertion)


def sign_in(authenticator):
    return post_assertion(build_assertion(authenticator))
