from django.apps import apps
from django.core import mail


def request_deletion(client, student=None, confirmation="DELETE"):
    student_id = student.id if student else None
    return client.post(
        "/me/deletion-requests", {"student_id": student_id, "confirmation": confirmation}
    )


def complete_request(client, request_id, confirmation="Mina Park"):
    return client.post(f"/deletion-requests/{request_id}/complete", {"confirmation": confirmation})


def reject_request(client, request_id, reason="Please call us first."):
    return client.post(f"/deletion-requests/{request_id}/reject", {"reason": reason})


def delete_academy(client, confirmation="Maple Coding Academy"):
    return client.post("/academy/deletion", {"confirmation": confirmation})


def list_email_bodies(user):
    return [message.body for message in mail.outbox if message.to[0] == user.email]


def list_models_containing(*values):
    """Return the names of the models in which a decrypted row contains one of `values`."""
    model_names = set()
    for model in apps.get_models(include_auto_created=True):
        table_text = str(list(model.objects.values_list()))
        if any(str(value) in table_text for value in values):
            model_names.add(model.__name__)
    return model_names
