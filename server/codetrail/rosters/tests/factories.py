import factory

from codetrail.rosters.guardian_emails import hash_guardian_email
from codetrail.rosters.models import GuardianInvitation


class GuardianInvitationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GuardianInvitation

    email = "grace@example.com"
    email_hash = factory.LazyAttribute(lambda invitation: hash_guardian_email(invitation.email))
