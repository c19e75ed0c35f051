"""The files in which a release's rows, media and responses are recorded."""

from dataclasses import dataclass
from pathlib import Path

import yaml

FORMATS_DIRECTORY = Path(__file__).parent / "formats"


def read_yaml(path):
    return yaml.safe_load(path.read_text())


@dataclass(frozen=True)
class StorageFormat:
    directory: Path

    def __str__(self):
        return f"format_{self.directory.name}"

    @property
    def manifest_path(self):
        return self.directory / "manifest.yaml"

    @property
    def rows_path(self):
        return self.directory / "rows.sql"

    @property
    def deliveries_path(self):
        return self.directory / "deliveries.yaml"

    @property
    def media_directory(self):
        return self.directory / "media"

    @property
    def cases_directory(self):
        return self.directory / "cases"


def list_storage_formats():
    return [StorageFormat(directory) for directory in sorted(FORMATS_DIRECTORY.glob("*"))]
