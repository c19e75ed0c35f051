from config.celery import celery_app


def run_scheduled_tasks():
    celery_app.loader.import_default_modules()
    for entry in celery_app.conf.beat_schedule.values():
        celery_app.tasks[entry["task"]].apply()
