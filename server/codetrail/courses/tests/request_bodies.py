from uuid import uuid4


def build_course_body(**overrides):
    return {"id": uuid4(), "title": "Web Basics", "track": "web", "ordered": True, **overrides}


def build_unit_body(**overrides):
    return {"id": uuid4(), "title": "Loops", "material_url": None, **overrides}
