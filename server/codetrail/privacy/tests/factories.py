from datetime import date

import factory

from codetrail.privacy.models import DeletionRequest


class DeletionRequestFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DeletionRequest

    academy = factory.SelfAttribute("parent.academy")
    due_on = date(2026, 7, 1)
