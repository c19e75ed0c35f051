from uuid import uuid4

from django.core import mail

from codetrail.accounts.tests.sign_in_requests import extract_code
from tests.clients import RowSecurityClient, create_token_client
from tests.upgrade.observations import get_json


def generate_id():
    return str(uuid4())


class Scenario:
    """Sends requests as named users, and collects the cases to record after the last write."""

    def __init__(self, time_machine):
        self.time_machine = time_machine
        self.ids = {}
        self.tokens = {}
        self.cases = {}

    def move_clock(self, local_time):
        self.time_machine.move_to(f"{local_time}+09:00", tick=False)

    def create_client(self, user):
        return create_token_client(self.tokens[user]) if user else RowSecurityClient()

    def send_request(self, user, route, request_format="json", **body):
        """Send `route`, such as "PUT /units/{loops}", whose placeholders are keys of `ids`."""
        # Distinct timestamps give every list a defined order.
        self.time_machine.shift(1)
        method, path = route.format(**self.ids).split()
        client_method = getattr(self.create_client(user), method.lower())
        response = client_method(path, body, format=request_format)
        assert response.status_code < 300, f"{route} returned {response.content}."
        return response.json() if response.content else None

    def create_record(self, key, user, route, **body):
        self.ids[key] = generate_id()
        return self.send_request(user, route, id=self.ids[key], **body)

    def request_code(self, user):
        """Return the body with which `user` can sign in."""
        email = f"{user}@example.com"
        self.send_request(None, "POST /auth/code/request", email=email)
        return {"email": email, "code": extract_code(mail.outbox[-1].body)}

    def sign_in(self, user):
        session = self.send_request(None, "POST /auth/code/verify", **self.request_code(user))
        self.tokens[user] = session["token"]
        self.ids[user] = self.send_request(user, "GET /me")["id"]

    def add_case(self, name, user, path, function=get_json, **arguments):
        self.cases[name] = {
            "user": user,
            "function": function.__name__,
            "arguments": {"path": path.format(**self.ids), **arguments},
        }
