import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from legato.core.settings import get_settings


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify certificates."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.smtp_host, settings.smtp_port)
        host: smtplib.SMTP
        if settings.smtp_security == "tls":
            tls_context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=settings.smtp_timeout_s, context=tls_context)
        else:
            host = smtplib.SMTP(*address, timeout=settings.smtp_timeout_s)
        try:
            if settings.smtp_security == "starttls":
                host.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Raises `OSError`, the base of every SMTP, TLS and socket error."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))
