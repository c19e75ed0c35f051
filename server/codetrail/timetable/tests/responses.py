"""Readers of a response that has `timetable_change`."""


def list_effect_texts(response):
    effects = response.json()["timetable_change"]["effects"]
    return [f"{effect['title']}. {effect['description']}" for effect in effects]


def get_notified_count(response):
    return response.json()["timetable_change"]["notified_guardian_count"]
