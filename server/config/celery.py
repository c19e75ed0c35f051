import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

celery_app = Celery("codetrail")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.autodiscover_tasks()
celery_app.conf.beat_schedule = {
    "delete-abandoned-uploads": {
        "task": "codetrail.notices.tasks.delete_abandoned_uploads",
        "schedule": crontab(minute="35"),
    },
    "delete-abandoned-photos": {
        "task": "codetrail.projects.tasks.delete_abandoned_photos",
        "schedule": crontab(minute="40"),
    },
    "run-cutoff": {
        "task": "codetrail.attendance.tasks.run_cutoff",
        "schedule": 15,
        "options": {"expires": 15},
    },
    "deliver-pushes": {
        "task": "codetrail.notifications.tasks.deliver_pushes",
        "schedule": 5,
        "options": {"expires": 10},
    },
    "deliver-emails": {
        "task": "codetrail.notifications.tasks.deliver_emails",
        "schedule": 15,
        "options": {"expires": 15},
    },
    "notify-staff-of-pending-messages": {
        "task": "codetrail.conversations.tasks.notify_staff_of_pending_messages",
        "schedule": crontab(),
        "options": {"expires": 60},
    },
    "purge-deleted-academies": {
        "task": "codetrail.privacy.tasks.purge_deleted_academies",
        "schedule": crontab(),
        "options": {"expires": 60},
    },
    "send-deletion-reminders": {
        "task": "codetrail.privacy.tasks.send_deletion_reminders",
        "schedule": crontab(minute="10"),
    },
    "generate-upcoming-lessons": {
        "task": "codetrail.scheduling.tasks.generate_upcoming_lessons",
        "schedule": crontab(minute="20"),
    },
    # Every UTC offset is a multiple of 15 minutes, so one run is at 10:00 in each academy.
    "announce-monthly-reports": {
        "task": "codetrail.administration.tasks.announce_monthly_reports",
        "schedule": crontab(minute="*/15"),
    },
    "cancel-expired-meeting-requests": {
        "task": "codetrail.meetings.tasks.cancel_expired_meeting_requests",
        "schedule": crontab(),
        "options": {"expires": 60},
    },
    "delete-expired-passkey-challenges": {
        "task": "codetrail.passkeys.tasks.delete_expired_challenges",
        "schedule": crontab(minute="5"),
    },
    "delete-expired-credentials": {
        "task": "codetrail.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(minute="5"),
    },
}
