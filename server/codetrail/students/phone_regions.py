"""Derives the country in which an academy dials from its time zone."""

from functools import cache
from importlib.resources import files


def get_phone_region(timezone_name: str) -> str | None:
    """Return an ISO 3166 code, or None for a zone without a country, such as UTC."""
    return _load_regions().get(timezone_name)


@cache
def _load_regions() -> dict[str, str]:
    regions = {name: region for region, _, name, *_ in _read_records("zone.tab")}
    # Phones still report former names, such as Asia/Calcutta, which are links to the current ones.
    links = [record for record in _read_records("tzdata.zi") if record[0] == "L"]
    return {alias: regions[name] for _, name, alias in links if name in regions} | regions


def _read_records(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split() for line in lines if not line.startswith("#")]
