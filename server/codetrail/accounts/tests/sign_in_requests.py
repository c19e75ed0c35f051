import re

from django.core import mail

EMAIL = "grace@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code/request", {"email": email})


def post_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", {"email": email, "code": code})


def extract_code(email_body):
    return re.search(r"\b\d{6}\b", email_body).group()


def request_code(client, email=EMAIL):
    post_code_request(client, email)
    return extract_code(mail.outbox[-1].body)


def request_change_code(client, email):
    client.post("/auth/code/request", {"email": email, "purpose": "email_change"})
    return extract_code(mail.outbox[-1].body)
