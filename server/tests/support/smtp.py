import re
from email import message_from_bytes, policy
from email.message import EmailMessage
from ssl import SSLContext
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope

from tests.support.network import find_free_port


class FakeSmtpServer:
    """Collects the mail sent to a loopback port."""

    def __init__(self, tls_context: SSLContext | None = None) -> None:
        self.messages: list[EmailMessage] = []
        self.recipient_reply = "250 OK"
        self.drops_connection_on_quit = False
        self.port = find_free_port()
        self.controller = Controller(
            self, "127.0.0.1", self.port, ready_timeout=60, tls_context=tls_context
        )

    def __enter__(self) -> Self:
        self.controller.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.controller.stop()

    async def handle_RCPT(  # noqa: N802
        self, _server: object, _session: object, envelope: Envelope, address: str, _options: object
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    async def handle_QUIT(self, server: SMTP, _session: object, _envelope: object) -> str:  # noqa: N802
        if self.drops_connection_on_quit and server.transport:
            server.transport.close()
        return "221 Bye"


def read_code(message: EmailMessage) -> str:
    return str(re.findall(r"\b\d{6}\b", message["Subject"])[0])
