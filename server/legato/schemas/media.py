from flask_openapi3.models import FileStorage

from legato.models.enums import MediaKind
from legato.schemas.base import QuerySchema, Schema


class MediaUpload(QuerySchema):
    kind: MediaKind
    file: FileStorage


class Media(Schema):
    url: str
    thumbnail_url: str | None
