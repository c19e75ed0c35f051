from uuid import uuid4

CONTACT_FIELDS = {"name": "Sunja Lee", "relation": "Grandmother", "phone_number": "010-1234-5678"}


def post_contact(client, student, **fields):
    body = {"id": uuid4(), **CONTACT_FIELDS, **fields}
    return client.post(f"/students/{student.id}/contacts", body)


def put_contact(client, contact, **fields):
    body = {**CONTACT_FIELDS, "base_version": contact.version, **fields}
    return client.put(f"/contacts/{contact.id}", body)


def delete_contact(client, contact):
    return client.delete(f"/contacts/{contact.id}?base_version={contact.version}")


def put_guardian_phone(client, phone_number="010-1234-5678"):
    return client.put("/me/phone-number", {"phone_number": phone_number})


def fetch_profile(client, student):
    return client.get(f"/students/{student.id}").json()


def fetch_contact_values(client, student, key):
    return [entry[key] for entry in fetch_profile(client, student)["contacts"]]


def put_care_note(client, student, text):
    body = {"text": text, "base_version": fetch_profile(client, student)["care_note"]["version"]}
    return client.put(f"/students/{student.id}/care-note", body)
