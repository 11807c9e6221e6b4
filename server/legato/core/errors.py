"""The error codes of the API. Clients branch on the code, never on the message."""

from enum import StrEnum


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    VALIDATION_FAILED = "validation_failed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    FORBIDDEN = "forbidden"
    GONE = "gone"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"

    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    ACCOUNT_SUSPENDED = "account_suspended"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    NICKNAME_TAKEN = "nickname_taken"
    NICKNAME_REQUIRED = "nickname_required"
    BLOCKED_TERM = "blocked_term"

    PRO_REQUIRED = "pro_required"
    CAR_LIMIT_REACHED = "car_limit_reached"
    CAR_MISSING = "car_missing"
    DRIVE_MISSING = "drive_missing"
    MEDIA_MISSING = "media_missing"


class ApiError(Exception):
    """A refusal. `fields` maps camelCase request field names to what is wrong with each."""

    def __init__(
        self, code: ErrorCode, status: int, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status = status
        self.message = message
        self.fields = fields


class FieldError(ApiError):
    """A refusal caused by one request field."""

    def __init__(self, code: ErrorCode, field: str, message: str, status: int = 422) -> None:
        super().__init__(code, status, message, {field: message})


class NotFoundError(ApiError):
    """The object does not exist, or the caller may not know that it does."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, 404, f"The {resource_name} was not found.")


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, 401, "The account has been deleted.")


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, 401, message)
