import factory

from codetrail.notifications.models import Notification, NotificationType


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    type = NotificationType.LATE
    title = "Mina Park arrived late"
    body = "Arrived 16:15 for the 16:00 class."
    idempotency_key = factory.Sequence(lambda index: f"notification:{index}")
