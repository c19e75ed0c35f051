from django.core.management import BaseCommand, CommandParser
from django.db import transaction

from codetrail.accounts.models import User
from dev.seed.academy import seed_academy
from dev.seed.attendance import seed_attendance
from dev.seed.attendance_alerts import seed_attendance_alerts
from dev.seed.bookings import seed_bookings
from dev.seed.contacts import seed_contacts
from dev.seed.conversations import seed_conversations
from dev.seed.courses import seed_courses
from dev.seed.deletion_requests import seed_deletion_requests
from dev.seed.invitations import seed_invitations
from dev.seed.kiosks import seed_kiosks
from dev.seed.learning import seed_learning
from dev.seed.logins import SEEDED_LOGINS
from dev.seed.meetings import seed_meetings
from dev.seed.notices import seed_notices
from dev.seed.photo_consents import seed_photo_consents
from dev.seed.projects import seed_projects
from dev.seed.students import seed_students
from dev.seed.timetable_changes import seed_timetable_changes
from dev.seed.turnover import seed_turnover


class Command(BaseCommand):
    help = "Create the sample academy, unless one of its logins exists."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--timezone", default="Asia/Seoul", help="IANA name of the time zone.")

    @transaction.atomic
    def handle(self, *args: object, **options: object) -> None:
        if User.objects.filter(email__in=SEEDED_LOGINS).exists():
            return
        academy = seed_academy(timezone_name=str(options["timezone"]))
        seed_courses(academy=academy)
        seed_students(academy=academy)
        seed_photo_consents(academy=academy)
        seed_contacts(academy=academy)
        seed_notices(academy=academy)
        seed_attendance(academy=academy)
        seed_attendance_alerts(academy=academy)
        seed_bookings(academy=academy)
        seed_learning(academy=academy)
        seed_projects(academy=academy)
        seed_meetings(academy=academy)
        seed_conversations(academy=academy)
        seed_timetable_changes(academy=academy)
        seed_invitations(academy=academy)
        seed_deletion_requests(academy=academy)
        seed_kiosks(academy=academy)
        seed_turnover(academy=academy)
        self.stdout.write(f"Seeded {academy.name}.")
