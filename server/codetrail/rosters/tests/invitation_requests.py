import re

from django.core import mail


def invite_group(client, group="not_invited"):
    return client.post("/guardian-invitations", {"group": group})


def invite_guardian(client, student, email="grace@example.com"):
    return client.post(f"/students/{student.id}/guardian-invitations", {"email": email})


def list_statuses(client):
    return [row["status"] for row in client.get("/guardian-invitations").json()["results"]]


def list_recipients():
    return sorted(message.to[0] for message in mail.outbox)


def get_latest_codes():
    """Return the codes in the latest e-mail, by student name."""
    body = mail.outbox[-1].body
    return dict(re.findall(r"^(.+): (\w{8}) \(until", body, re.MULTILINE))


def redeem_code(client, code):
    return client.post("/invite-codes/redeem", {"code": code, "relation": "Mother"})
