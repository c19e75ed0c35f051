from django.core.files.base import ContentFile

from codetrail.files.tests.images import build_image


def add_projects(scenario):
    scenario.send_request(
        "mother", "PUT /students/{mina}/photo-consent", answer="agree", text_version=1
    )
    for key in ["maze_photo", "unattached_photo"]:
        scenario.create_record(
            key,
            "teacher",
            "POST /students/{mina}/photos",
            request_format="multipart",
            file=ContentFile(build_image(), name="upload"),
        )
    scenario.create_record(
        "maze",
        "teacher",
        "POST /students/{mina}/projects",
        title="Maze Runner",
        unit_id=scenario.ids["variables"],
        note="Ask Mina about the walls.",
        link="https://example.com/maze",
        code='print("Ouch!")',
        code_language="python",
        photo_ids=[scenario.ids["maze_photo"]],
    )

    scenario.add_case("projects", "mother", "/students/{mina}/projects")
    scenario.add_case("project", "mother", "/projects/{maze}")
