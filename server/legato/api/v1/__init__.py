"""Importing a module declares its routes on the shared blueprint."""

from pydantic import BaseModel

import legato.api.v1.auth  # noqa: F401
from legato.api.routing import blueprint

__all__ = ["SOCKET_EVENT_SCHEMAS", "blueprint"]

# No operation refers to these, so the OpenAPI document lists them explicitly.
SOCKET_EVENT_SCHEMAS: list[type[BaseModel]] = []
