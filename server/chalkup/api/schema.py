"""Additions to the generated OpenAPI document."""

from typing import Any

from chalkup.billing.errors import LimitReason

ERROR_SCHEMA = {
    "type": "object",
    "required": ["error"],
    "properties": {
        "error": {
            "type": "object",
            "required": ["code", "message"],
            "properties": {
                "code": {"type": "string"},
                "message": {"type": "string"},
                "reason": {
                    "description": "With `subscription_required`: the plan limit that was reached.",
                    "type": "string",
                    "enum": [reason.value for reason in LimitReason],
                },
                "fields": {
                    "type": "object",
                    "additionalProperties": {"type": "array", "items": {"type": "string"}},
                },
            },
        }
    },
}

ERROR_RESPONSE = {
    "description": "The request was refused or could not be served.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    result["components"]["schemas"]["Error"] = ERROR_SCHEMA
    result["components"]["responses"] = {"Error": ERROR_RESPONSE}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
