"""Rate limits. Each takes its value from the setting `rate_limit_<value>`."""

from collections.abc import Callable
from enum import StrEnum
from typing import ParamSpec, TypeVar

from legato.core.extensions import limiter
from legato.core.settings import get_settings

P = ParamSpec("P")
R = TypeVar("R")


class RateLimit(StrEnum):
    CODE_PER_ADDRESS = "code_per_address"
    CODE_PER_CLIENT = "code_per_client"
    SIGN_IN = "sign_in"
    REFRESH = "refresh"
    WRITE = "write"
    UPLOAD = "upload"
    SEARCH = "search"
    REPORT = "report"
    RECEIPT = "receipt"


def limit_rate(
    rate_limit: RateLimit, get_key: Callable[[], str]
) -> Callable[[Callable[P, R]], Callable[P, R]]:
    """Decorate a view. All views with the same `rate_limit` share one counter per key."""
    return limiter.shared_limit(
        lambda: str(getattr(get_settings(), f"rate_limit_{rate_limit}")),
        scope=rate_limit.value,
        key_func=get_key,
    )
