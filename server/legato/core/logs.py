"""Logging. Query strings, bodies and SQL parameters are never logged."""

import logging
import re
import sys
import time
from typing import TextIO
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

from legato.core.log_format import JsonFormatter

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)
# Below WARNING, these log client addresses and URLs that contain purchase tokens.
QUIET_LOGGER_NAMES = ("flask-limiter", "urllib3")

request_logger = logging.getLogger("legato.request")


def add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context() and "request_id" in g:
        record.fields = {**getattr(record, "fields", {}), "request_id": g.request_id}
    return True


def create_log_handler(stream: TextIO) -> logging.Handler:
    handler = logging.StreamHandler(stream)
    handler.addFilter(add_request_id)
    handler.setFormatter(JsonFormatter())
    return handler


def configure_logging(log_level: str) -> None:
    logging.basicConfig(level=log_level, handlers=[create_log_handler(sys.stderr)])
    logging.captureWarnings(True)
    for name in QUIET_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)
    app.logger.addFilter(remove_request_path)


def remove_request_path(record: logging.LogRecord) -> bool:
    """Flask's message for an unhandled exception names the path, which is an image's secret."""
    if record.exc_info:
        record.msg, record.args = "unhandled exception", ()
    return True


def start_request() -> None:
    supplied_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = supplied_id if REQUEST_ID_PATTERN.fullmatch(supplied_id) else uuid4().hex
    g.request_started_at_s = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        # The route rather than the path, because an image's path is its secret.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_started_at_s) * 1000, 1),
    }
    request_logger.info("request", extra={"fields": fields})
    return response
