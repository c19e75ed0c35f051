import io

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook


def post_roster(client, path, roster, **options):
    """Send `roster` as a file if it is bytes, and otherwise as pasted text."""
    if isinstance(roster, bytes):
        source = {"file": SimpleUploadedFile("roster", roster)}
    else:
        source = {"text": roster}
    return client.post(path, {**source, **options}, format="multipart")


def post_preview(client, roster, **options):
    return post_roster(client, "/roster/preview", roster, **options)


def post_import(client, roster, **options):
    return post_roster(client, "/roster/import", roster, **options)


def list_row_values(client, roster, key, **options):
    return [row[key] for row in post_preview(client, roster, **options).json()["rows"]]


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_numbered_roster(indexes):
    lines = [f"Student {index},2016-03-14,guardian{index}@example.com" for index in indexes]
    return "\n".join(["Name,Birth date,Guardian e-mail", *lines])
