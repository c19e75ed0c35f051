# Importing the Celery app here binds every @shared_task to it.
from config.celery import celery_app

__all__ = ["celery_app"]
