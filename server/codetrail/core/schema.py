from typing import Any

ERROR_BODY_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {
            "type": "object",
            "description": "Message by dotted field path, such as `entries.0.score`.",
            "additionalProperties": {"type": "string"},
        },
    },
    "required": ["code", "message", "fields"],
}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}


def add_error_responses(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    """drf-spectacular hook that declares the error body as every operation's default response."""
    result["components"]["schemas"]["ErrorBody"] = ERROR_BODY_SCHEMA
    result["components"]["responses"] = {"Error": ERROR_RESPONSE}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
