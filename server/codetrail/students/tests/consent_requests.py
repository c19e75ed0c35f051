def grant_consent(client, student, **values):
    body = {"guardian_name": "Grace Park", "text_version": 3, **values}
    return client.post(f"/students/{student.id}/consent", body)


def withdraw_consent(client, student):
    return client.delete(f"/students/{student.id}/consent")


def unlink_guardian(client, parent):
    return client.delete(f"/guardian-links/{parent.guardian_links.get().id}")
