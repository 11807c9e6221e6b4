"""Defaults for a developer's machine. Environment variables override each of them."""

from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from legato.core.settings import Settings


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    media_directory: Path = Path(__file__).parents[1] / "var" / "media"
    database_url: str = "postgresql:///legato"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 5125
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_sender: str = "Legato <no-reply@legato.example>"
    operator_name: str = "Legato Development"
    operator_email: str = "support@legato.example"
    admin_cookie_secure: bool = False
