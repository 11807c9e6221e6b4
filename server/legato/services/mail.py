import smtplib
import ssl
from contextlib import closing, suppress

from email_validator import validate_email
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

    def __exit__(self, *_: object) -> None:
        """A failed QUIT must neither fail an accepted message nor replace an earlier error."""
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Raises `OSError`, the base of every SMTP, TLS and socket error."""
    # Flask-Mail's IDNA 2003 encoding would turn straße.de into strasse.de, another domain.
    address = validate_email(recipient, check_deliverability=False)
    ascii_recipient = f"{address.local_part}@{address.ascii_domain}"
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[ascii_recipient], body=body))
