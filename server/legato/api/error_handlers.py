"""Turns every failure into the one error shape."""

import logging
import math
import time

from flask import Flask, Response, request
from flask_limiter.errors import RateLimitExceeded
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, RequestEntityTooLarge

from legato.core.errors import ApiError, ErrorCode
from legato.core.extensions import limiter
from legato.core.http import BYTES_PER_MB, discard_body_after
from legato.schemas.base import ErrorResponse

MAX_REPORTED_FIELD_COUNT = 20
OUTAGE_RETRY_AFTER_S = 5
CODES_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    500: ErrorCode.INTERNAL_ERROR,
}

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(RateLimitExceeded, render_rate_limit_error)
    app.register_error_handler(RequestEntityTooLarge, render_body_size_error)
    app.register_error_handler(DBAPIError, render_database_error)
    app.register_error_handler(PoolTimeoutError, render_outage)
    # Flask logs an unhandled exception and passes it here as an InternalServerError.
    app.register_error_handler(HTTPException, render_http_error)


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return Response(
        body.model_dump_json(exclude_none=True), error.status, mimetype="application/json"
    )


def render_validation_error(error: ValidationError) -> Response:
    details = error.errors(include_input=False, include_url=False)[:MAX_REPORTED_FIELD_COUNT]
    fields = {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"].removeprefix("Value error, ")
        for detail in details
    }
    message = "; ".join(f"{name}: {problem}" for name, problem in fields.items())
    return render_api_error(ApiError(ErrorCode.VALIDATION_FAILED, 422, message, fields))


def render_rate_limit_error(error: RateLimitExceeded) -> Response:
    message = f"The rate limit of {error.description} is exceeded."
    response = render_api_error(ApiError(ErrorCode.RATE_LIMITED, 429, message))
    if limiter.current_limit is not None:
        retry_after_s = math.ceil(limiter.current_limit.reset_at - time.time())
        response.headers["Retry-After"] = str(max(1, retry_after_s))
    return response


def render_body_size_error(_: RequestEntityTooLarge) -> Response:
    limit_mb = (request.max_content_length or 0) // BYTES_PER_MB
    message = f"The request body exceeds the limit of {limit_mb} MB."
    response = render_api_error(ApiError(ErrorCode.PAYLOAD_TOO_LARGE, 413, message))
    discard_body_after(response)
    return response


def render_database_error(error: DBAPIError) -> Response:
    if isinstance(error, OperationalError) or error.connection_invalidated:
        return render_outage(error)
    raise error


def render_outage(error: Exception) -> Response:
    logger.warning("database unavailable: %s", str(error).partition("\n")[0])
    message = "The service is temporarily unavailable."
    response = render_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, 503, message))
    response.headers["Retry-After"] = str(OUTAGE_RETRY_AFTER_S)
    return response


def render_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    response = render_api_error(ApiError(code, status, f"{error.name}."))
    if isinstance(error, MethodNotAllowed):
        response.headers["Allow"] = ", ".join(error.valid_methods or ())
    return response
