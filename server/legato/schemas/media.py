from typing import Annotated

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from legato.models.enums import MediaKind
from legato.schemas.base import QuerySchema, Schema


class MediaUpload(QuerySchema):
    kind: MediaKind
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class Media(Schema):
    url: str
    thumbnail_url: str | None
