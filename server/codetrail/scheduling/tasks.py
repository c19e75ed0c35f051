from celery import shared_task
from django.db import transaction

from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.services.lessons import generate_lessons


@shared_task
def generate_upcoming_lessons() -> None:
    classes = CourseClass.objects.filter(archived=False)
    for class_id in classes.values_list("id", flat=True):
        with transaction.atomic():
            # Reload under the lock: the class can be edited or archived while the task runs.
            course_class = classes.select_for_update(no_key=True).filter(id=class_id).first()
            if course_class is not None:
                generate_lessons(course_class=course_class)
