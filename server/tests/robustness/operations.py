"""The API's operations, as Schemathesis reads them from the OpenAPI document."""

from typing import Any

import schemathesis
from schemathesis.core.result import Ok
from werkzeug.test import TestResponse

from legato.api.openapi import build_openapi_document

Operation = schemathesis.APIOperation[Any, Any, Any, Any]

SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())
OPERATIONS: dict[str, Operation] = {
    result.ok().definition.raw["operationId"]: result.ok()
    for result in SCHEMA.get_all_operations()
    if isinstance(result, Ok)
}
OPERATION_IDS_WITH_INPUT = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if operation.definition.raw.keys() & {"parameters", "requestBody"}
]


def is_documented_response(operation_id: str, response: TestResponse) -> bool:
    """The response is no server error and conforms to the operation's schema."""
    return response.status_code < 500 and OPERATIONS[operation_id].is_valid_response(response)
