"""Server-relative URLs of uploaded files."""

from uuid import UUID

from legato.models.enums import MediaKind

URL_PREFIXES = {MediaKind.IMAGE: "/v1/media/images/", MediaKind.TRACK: "/v1/media/tracks/"}


def get_media_url(media_id: UUID, kind: MediaKind) -> str:
    return f"{URL_PREFIXES[kind]}{media_id}"


def get_image_url(media_id: UUID | None) -> str | None:
    return get_media_url(media_id, MediaKind.IMAGE) if media_id else None


def get_thumbnail_url(media_id: UUID | None) -> str | None:
    return f"{get_image_url(media_id)}/thumbnail" if media_id else None


def get_track_url(media_id: UUID | None) -> str | None:
    return get_media_url(media_id, MediaKind.TRACK) if media_id else None


def parse_media_url(url: str, kind: MediaKind) -> UUID | None:
    try:
        media_id = UUID(url.removeprefix(URL_PREFIXES[kind]))
    except ValueError:
        return None
    return media_id if url == get_media_url(media_id, kind) else None
