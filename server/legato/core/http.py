"""HTTP behaviour common to the API and the web pages."""

from contextlib import suppress

from flask import Response, request
from flask.json.provider import DefaultJSONProvider

BYTES_PER_MB = 1024 * 1024
MAX_JSON_BODY_BYTES = 4 * BYTES_PER_MB
DISCARD_CHUNK_BYTES = 64 * 1024

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting is too deep") from error


def reject_oversized_chunked_json() -> None:
    """Werkzeug cuts a body without Content-Length at the limit, and raises only on a later read."""
    if request.is_json and request.content_length is None:
        request.get_data()
        request.stream.read(1)


def discard_body_after(response: Response) -> None:
    """Read the rest of the request's body once `response` is sent.

    Most clients read no response before they have sent the whole body, and gunicorn discards it
    in 1 KB reads, which takes seconds for a large one.
    """
    stream = request.input_stream

    def discard_body() -> None:
        with suppress(OSError):
            while stream.read(DISCARD_CHUNK_BYTES):
                pass

    # Without this flag, the stream is the raw socket and has no end.
    if request.environ.get("wsgi.input_terminated"):
        response.call_on_close(discard_body)


def add_security_headers(response: Response) -> Response:
    """Add each default header that the view has not set."""
    present_names = {name for name, _ in response.headers}
    response.headers.extend(
        [header for header in DEFAULT_HEADERS.items() if header[0] not in present_names]
    )
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
