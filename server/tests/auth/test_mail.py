import socket
import ssl
from collections.abc import Iterator
from datetime import timedelta
from email.message import EmailMessage
from pathlib import Path
from smtplib import SMTPException

import pytest
import trustme
from flask.testing import FlaskClient

from legato.core.settings import Settings
from legato.models.auth import SignInChallenge
from legato.services.mail import send_mail
from tests.support.client import read_json
from tests.support.network import find_free_port
from tests.support.rows import backdate_all_rows
from tests.support.sign_in import EMAIL, MailedCode, post_code_request, request_code, submit_code
from tests.support.smtp import FakeSmtpServer, read_code
from tests.support.tasks import HeldTasks, run_task


@pytest.fixture
def authority() -> trustme.CA:
    return trustme.CA()


@pytest.fixture
def tls_server(authority: trustme.CA, settings: Settings) -> Iterator[FakeSmtpServer]:
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    with FakeSmtpServer(tls_context) as server:
        settings.smtp_port = server.port
        settings.smtp_security = "starttls"
        yield server


def test_mail_is_sent_to_a_server_with_a_trusted_certificate(
    tls_server: FakeSmtpServer,
    authority: trustme.CA,
    tmp_path: Path,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    send_mail(EMAIL, "Subject", "Body")

    assert [message["To"] for message in tls_server.messages] == [EMAIL]


def test_untrusted_certificate_is_refused(tls_server: FakeSmtpServer) -> None:
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(EMAIL, "Subject", "Body")


def test_silent_server_times_out(settings: Settings) -> None:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.smtp_port = listener.getsockname()[1]
        settings.smtp_timeout_s = 0.1

        with pytest.raises(OSError, match="timed out"):
            send_mail(EMAIL, "Subject", "Body")


@pytest.mark.parametrize(
    ("label", "expected_label"), [("bücher", "xn--bcher-kva"), ("straße", "xn--strae-oqa")]
)
def test_international_domain_receives_mail(
    client: FlaskClient, inbox: list[EmailMessage], label: str, expected_label: str
) -> None:
    post_code_request(client, f"ada@{label}.example.com")

    assert [message["To"] for message in inbox] == [f"ada@{expected_label}.example.com"]


def test_delivered_code_works_when_the_server_drops_the_connection_on_quit(
    client: FlaskClient,
    inbox: list[EmailMessage],
    smtp_server: FakeSmtpServer,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr(smtp_server, "drops_connection_on_quit", True)

    mailed_code = request_code(client, inbox)

    assert len(inbox) == 1
    assert submit_code(client, mailed_code).status_code == 200


def test_temporary_refusal_fails_the_task_without_naming_the_recipient(
    client: FlaskClient,
    smtp_server: FakeSmtpServer,
    held_tasks: HeldTasks,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr(smtp_server, "recipient_reply", f"450 {EMAIL} is greylisted")
    post_code_request(client)

    with pytest.raises(SMTPException) as failure:
        held_tasks.run_all()

    assert EMAIL not in str(failure.value)


def test_permanent_refusal_is_not_retried(
    client: FlaskClient,
    smtp_server: FakeSmtpServer,
    held_tasks: HeldTasks,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr(smtp_server, "recipient_reply", "550 No such user")
    post_code_request(client)
    held_tasks.run_all()
    backdate_all_rows(SignInChallenge, "created_at", timedelta(minutes=1))

    run_task("sign_in.enqueue_unsent_codes")

    assert held_tasks.messages == []


def test_repeated_task_sends_one_mail(client: FlaskClient, inbox: list[EmailMessage]) -> None:
    mailed_code = request_code(client, inbox)

    run_task("sign_in.send_code", mailed_code.challenge_id)

    assert len(inbox) == 1


def test_code_is_sent_by_the_retry_after_an_smtp_outage(
    client: FlaskClient, inbox: list[EmailMessage], settings: Settings, held_tasks: HeldTasks
) -> None:
    challenge_id = read_json(post_code_request(client))["challengeId"]
    working_port, settings.smtp_port = settings.smtp_port, find_free_port()
    with pytest.raises(ConnectionRefusedError):
        held_tasks.run_all()
    settings.smtp_port = working_port

    run_task("sign_in.send_code", challenge_id)

    assert submit_code(client, MailedCode(challenge_id, read_code(inbox[0]))).status_code == 200


def test_code_whose_task_was_lost_is_enqueued_again(
    client: FlaskClient, inbox: list[EmailMessage], held_tasks: HeldTasks
) -> None:
    post_code_request(client)
    held_tasks.messages.clear()
    backdate_all_rows(SignInChallenge, "created_at", timedelta(minutes=1))

    run_task("sign_in.enqueue_unsent_codes")
    held_tasks.run_all()

    assert len(inbox) == 1
