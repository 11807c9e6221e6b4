"""Base classes of all request and response schemas."""

from functools import cache
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from legato.core.errors import ErrorCode

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """camelCase on the wire. `model_validate` also reads ORM entities and result rows."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class RequestSchema(Schema):
    # With `from_attributes`, any JSON value would pass for an object without fields.
    model_config = ConfigDict(from_attributes=False)


class QuerySchema(RequestSchema):
    """A query string or a form."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        # flask-openapi3 asks for the JSON schema on every request, which costs about 1 ms.
        return super().model_json_schema(*args, **kwargs)


class IdPath(RequestSchema):
    id: UUID


class PageQuery(QuerySchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    """Subclass it to name the schema: `class CommentPage(Page[Comment])`."""

    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(Schema):
    model_config = ConfigDict(title="Error")

    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


def omittable() -> Any:
    """Declare a PATCH field that may be left out but not be null. Read it with `exclude_unset`."""
    return Field(default_factory=lambda: None)
