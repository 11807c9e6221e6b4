"""Configuration, read from environment variables named like the fields in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, BaseModel, Field, FilePath, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SETTINGS_CONFIG_KEY = "LEGATO_SETTINGS"


def require_valid_rate_limit(rate_limit: str) -> str:
    """Flask-Limiter would log a malformed limit and then serve the route without any."""
    parse_many(rate_limit)
    return rate_limit


RateLimitText = Annotated[str, AfterValidator(require_valid_rate_limit)]


class AppleSettings(BaseModel):
    bundle_id: str
    app_id: int


class GoogleSettings(BaseModel):
    package_name: str
    service_account_file: FilePath
    push_audience: str
    push_sender_email: str


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, env_nested_delimiter="__", hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    redis_url: str | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    database_connect_timeout_s: int = Field(default=3, ge=2)
    database_statement_timeout_s: float = Field(default=10, gt=0)

    access_token_lifetime_s: int = Field(default=15 * 60, gt=0)
    refresh_token_lifetime_s: int = Field(default=90 * 24 * 3600, gt=0)
    refresh_grace_period_s: int = Field(default=5 * 60, ge=0)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_s: float = Field(default=10, gt=0)
    mail_sender: str

    # Shown on the legal pages.
    operator_name: str
    operator_email: str

    # A store is enabled by its variables, such as APPLE__BUNDLE_ID.
    apple: AppleSettings | None = None
    google: GoogleSettings | None = None
    accept_test_purchases: bool = False

    # False only where the pages are served without TLS, as on a developer's machine.
    admin_cookie_secure: bool = True

    rate_limit_code_per_address: RateLimitText = "5 per 15 minutes;20 per day"
    rate_limit_code_per_client: RateLimitText = "30 per hour"
    rate_limit_sign_in: RateLimitText = "60 per hour"
    rate_limit_refresh: RateLimitText = "600 per minute"
    rate_limit_write: RateLimitText = "10000 per hour"
    rate_limit_upload: RateLimitText = "5000 per hour"
    rate_limit_search: RateLimitText = "120 per minute"
    rate_limit_report: RateLimitText = "30 per hour"
    rate_limit_receipt: RateLimitText = "120 per hour"
    rate_limit_admin_sign_in: RateLimitText = "10 per 15 minutes"

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, _, address = database_url.partition("://")
        if scheme not in ("postgres", "postgresql", "postgresql+psycopg"):
            raise ValueError("expected a URL that starts with postgresql://")
        return f"postgresql+psycopg://{address}"

    @field_validator("media_directory")
    @classmethod
    def resolve_media_directory(cls, media_directory: Path) -> Path:
        return media_directory.resolve()


def get_settings() -> Settings:
    settings: Settings = current_app.config[SETTINGS_CONFIG_KEY]
    return settings
