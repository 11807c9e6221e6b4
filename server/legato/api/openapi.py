"""Writes the OpenAPI document without needing settings: `python -m legato.api.openapi FILE`."""

import json
import sys
from pathlib import Path

from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from legato.api.error_handlers import render_validation_error
from legato.api.routing import SECURITY_SCHEME_NAME
from legato.api.v1 import SOCKET_EVENT_SCHEMAS, blueprint


def create_api() -> OpenAPI:
    app = OpenAPI(
        "legato",
        info=Info(title="Legato API", version="1"),
        security_schemes={
            SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
        },
        validation_error_callback=render_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.register_api(blueprint)
    return app


def build_openapi_document() -> dict[str, object]:
    document = create_api().api_doc
    schemas = document["components"]["schemas"]
    del schemas["ValidationErrorModel"]
    schemas.update(describe_schemas(SOCKET_EVENT_SCHEMAS))
    for schema in schemas.values():
        # flask-openapi3 lists these as components and also leaves a copy inside each schema.
        schema.pop("$defs", None)
        # Pydantic's titles repeat the field names, and would become comments in the app's types.
        for field in schema.get("properties", {}).values():
            field.pop("title", None)
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return dict(document)


def describe_schemas(schemas: list[type[BaseModel]]) -> dict[str, object]:
    _, document = models_json_schema(
        [(schema, "serialization") for schema in schemas],
        ref_template="#/components/schemas/{model}",
    )
    return dict(document.get("$defs", {}))


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
