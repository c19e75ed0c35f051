from django.core.management import BaseCommand, CommandError, CommandParser
from django.db import transaction
from django.utils import timezone

from codetrail.accounts.models import Role, User
from codetrail.accounts.services.write_locks import acquire_write_lock
from codetrail.core.errors import ApiError
from codetrail.operations.services.encryption_keys import check_encryption_keys
from codetrail.privacy.confirmation import get_confirmation_word
from codetrail.privacy.services.academy_deletion import delete_academy
from codetrail.privacy.services.deletion import delete_own_account
from codetrail.privacy.services.deletion_requests import create_deletion_request
from codetrail.students.models import Student
from codetrail.students.name_search import normalize_name


class Command(BaseCommand):
    help = "Submit a deletion that a user asked for by e-mail. It has the effect it has in the app."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", help="The address with which the user signs in.")
        subject = parser.add_mutually_exclusive_group(required=True)
        subject.add_argument("--account", action="store_true", help="The user's own account.")
        subject.add_argument("--child", metavar="NAME", help="A child who is linked to the user.")
        subject.add_argument("--academy", metavar="NAME", help="The academy of its last admin.")

    @transaction.atomic
    def handle(self, *args: object, **options: object) -> None:
        check_encryption_keys()
        user = find_user(str(options["email"]))
        acquire_write_lock(writers=User.objects.filter(id=user.id), is_exclusive=True)
        try:
            with timezone.override(user.academy.get_zone() if user.academy else None):
                if options["account"]:
                    self.delete_account(user)
                elif options["child"] is not None:
                    self.create_request(user, child=find_child(user, name=str(options["child"])))
                else:
                    self.delete_academy(user, name=str(options["academy"]))
        except ApiError as error:
            raise CommandError(f"{error.code}: {error.fields or error.message}") from error

    def delete_account(self, user: User) -> None:
        if user.role == Role.PARENT:
            self.create_request(user, child=None)
        else:
            delete_own_account(user=user, confirmation=get_confirmation_word())
            self.stdout.write("Deleted the account.")

    def create_request(self, parent: User, *, child: Student | None) -> None:
        request = create_deletion_request(
            parent=parent,
            student_id=child.id if child else None,
            confirmation=get_confirmation_word(),
        )
        self.stdout.write(f"The academy's admins must close the request by {request.due_on}.")

    def delete_academy(self, user: User, *, name: str) -> None:
        if user.role != Role.ADMIN:
            raise CommandError(f"--academy requires an admin, but the user has role={user.role}.")
        delete_academy(admin=user, confirmation=name)
        self.stdout.write("Deleted the academy.")


def find_user(email: str) -> User:
    user = User.objects.filter(email=email.strip().lower()).first()
    if user is None:
        raise CommandError(f"No account has email={email!r}.")
    return user


def find_child(parent: User, *, name: str) -> Student:
    children = Student.objects.filter(guardian_links__parent=parent)
    matches = [child for child in children if normalize_name(child.name) == normalize_name(name)]
    if len(matches) != 1:
        linked_names = [child.name for child in children]
        raise CommandError(f"--child={name!r} must match exactly one of {linked_names}.")
    return matches[0]
