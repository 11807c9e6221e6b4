"""Translates `Settings` into the configuration keys of Flask and its extensions."""

from datetime import timedelta

from jwt import Key
from pydantic_core import from_json

from legato.core.http import MAX_JSON_BODY_BYTES
from legato.core.settings import SETTINGS_CONFIG_KEY, Settings

REDIS_TIMEOUT_S = 1
REDIS_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_S, "socket_timeout": REDIS_TIMEOUT_S}
IDLE_TRANSACTION_TIMEOUT_S = 120


def build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        SETTINGS_CONFIG_KEY: settings,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": build_engine_options(settings),
        "JWT_SECRET_KEY": Key.from_secret(settings.secret_key.get_secret_value(), "HS256"),
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(seconds=settings.access_token_lifetime_s),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(seconds=settings.refresh_token_lifetime_s),
        "JWT_COOKIE_CSRF_PROTECT": False,
        # Instances' clocks differ slightly, and a token from a faster one is not "immature".
        "JWT_DECODE_LEEWAY": 2,
        "MAIL_SERVER": settings.smtp_host,
        "MAIL_PORT": settings.smtp_port,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "MAIL_DEBUG": False,
        "MAIL_SUPPRESS_SEND": False,
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": REDIS_OPTIONS,
        # While Redis is down, each instance counts on its own.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Only the first request that finds Redis down falls back. Without this, the others that
        # are waiting for Redis at that moment fail with 500.
        "RATELIMIT_SWALLOW_ERRORS": True,
    }


def build_engine_options(settings: Settings) -> dict[str, object]:
    statement_timeout_ms = round(settings.database_statement_timeout_s * 1000)
    server_options = {
        "statement_timeout": statement_timeout_ms,
        "idle_in_transaction_session_timeout": IDLE_TRANSACTION_TIMEOUT_S * 1000,
        "timezone": "UTC",
        # Compilation takes longer than any query of ours runs.
        "jit": "off",
    }
    return {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": settings.database_statement_timeout_s,
        "hide_parameters": True,
        # Several times faster than the standard library on a page of moments.
        "json_deserializer": from_json,
        "connect_args": {
            "connect_timeout": settings.database_connect_timeout_s,
            "tcp_user_timeout": statement_timeout_ms,
            "options": " ".join(f"-c {name}={value}" for name, value in server_options.items()),
            # Planning the visibility predicate takes longer than running it. psycopg discards a
            # connection's prepared statements on rollback, so even reads end with a commit.
            "prepare_threshold": 2,
        },
    }
