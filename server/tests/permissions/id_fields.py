"""Finds the id fields of a route in the OpenAPI file, and accesses them in a `RouteInput`."""

from dataclasses import dataclass
from functools import reduce
from operator import getitem

from tests.openapi import API_SCHEMA


@dataclass(frozen=True)
class IdField:
    # The attribute of `RouteInput`: "path_parameters" or "data".
    location: str
    # Such as ("entries", 0, "student_id").
    keys: tuple[str | int, ...]

    @property
    def name(self):
        return ".".join(str(key) for key in self.keys)

    @property
    def is_client_generated(self):
        return self.keys[-1] == "id"

    def get_value(self, route_input):
        """Return None if `route_input` omits the field."""
        try:
            return self._get_container(route_input)[self.keys[-1]]
        except LookupError:
            return None

    def set_value(self, route_input, value):
        self._get_container(route_input)[self.keys[-1]] = value

    def _get_container(self, route_input):
        return reduce(getitem, self.keys[:-1], getattr(route_input, self.location) or {})


def list_id_fields(route):
    method, path = route.split()
    operation = API_SCHEMA.raw_schema["paths"][path][method.lower()]
    id_fields = []
    for parameter in operation.get("parameters", []):
        location = "path_parameters" if parameter["in"] == "path" else "data"
        for keys in _find_uuid_keys(parameter["schema"], (parameter["name"],)):
            id_fields.append(IdField(location, keys))
    for content in operation.get("requestBody", {}).get("content", {}).values():
        for keys in _find_uuid_keys(content["schema"], ()):
            id_fields.append(IdField("data", keys))
    return id_fields


def _find_uuid_keys(schema, keys):
    if "$ref" in schema:
        schema = API_SCHEMA.raw_schema["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if schema.get("format") == "uuid":
        yield keys
    if "items" in schema:
        yield from _find_uuid_keys(schema["items"], (*keys, 0))
    for name, property_schema in schema.get("properties", {}).items():
        yield from _find_uuid_keys(property_schema, (*keys, name))
    for keyword in ["allOf", "anyOf", "oneOf"]:
        for subschema in schema.get(keyword, []):
            yield from _find_uuid_keys(subschema, keys)
