import asyncio
import json
import subprocess
from dataclasses import dataclass, replace
from email import message_from_string, policy
from pathlib import Path

import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from fanlight.gateways.mail import Mail, MailDeliveryError, create_mail_gateway
from fanlight.services.mails import deliver_mail
from tests.support.accounts import extract_reset_code, post_reset_confirmation
from tests.support.waiting import TIMEOUT_SECONDS

RELAY_SCRIPT = Path(__file__).with_name("smtp-relay.mjs")
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem"
    " -subj /CN=relay -addext subjectAltName=IP:127.0.0.1"
)
MAIL = Mail(recipient="sian@example.com", subject="Viewing", text="Siân, £5", html="<p>Siân</p>")


@dataclass
class Relay:
    process: asyncio.subprocess.Process
    port: int

    def create_gateway(self, **overrides):
        values = {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_sender": "Fanlight <crm@example.com>",
            "smtp_username": "relay-user",
            "smtp_password": "relay-password",
        }
        return create_mail_gateway(DevSettings(_env_file=None, **values | overrides))

    async def receive_message(self):
        line = await asyncio.wait_for(self.process.stdout.readline(), TIMEOUT_SECONDS)
        delivery = json.loads(line)
        message = message_from_string(delivery["source"], policy=policy.default)
        return delivery["recipients"], message


def get_part(message, subtype):
    return message.get_body([subtype]).get_content().strip()


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def security():
    return "starttls"


@pytest.fixture
async def relay(security, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    command = ["node", RELAY_SCRIPT, security, "key.pem", "certificate.pem"]
    process = await asyncio.create_subprocess_exec(
        *command, cwd=certificate_directory, stdout=subprocess.PIPE
    )
    yield Relay(process, port=int(await process.stdout.readline()))
    process.terminate()
    await process.wait()


async def test_reset_code_passes_through_smtp(relay, account_client, serve_with_mail_gateway):
    email = account_client.email
    account_client.base_url = await serve_with_mail_gateway(relay.create_gateway())

    await account_client.post("/auth/password-reset", json={"email": email})

    recipients, message = await relay.receive_message()
    code = extract_reset_code(get_part(message, "html"))
    assert recipients == [email]
    assert (await post_reset_confirmation(account_client, email, code)).status_code == 200


async def test_invitation_passes_through_smtp_with_user_text_only_in_the_body(
    relay, account_client, serve_with_mail_gateway
):
    await account_client.create_agency("Hale\r\nBcc: tom@example.com")
    account_client.base_url = await serve_with_mail_gateway(relay.create_gateway())

    await account_client.post("/agencies/invitations", json={"email": "ann@example.com"})

    recipients, message = await relay.receive_message()
    assert recipients == ["ann@example.com"]
    assert (message["Subject"], message["Bcc"]) == ("Join your team on Fanlight", None)
    assert account_client.invite_code in get_part(message, "plain")


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
async def test_mail_arrives_with_text_and_html_parts(relay, security):
    await relay.create_gateway(smtp_security=security).send_mail(MAIL)

    _recipients, message = await relay.receive_message()
    assert message["From"] == "Fanlight <crm@example.com>"
    assert (get_part(message, "plain"), get_part(message, "html")) == ("Siân, £5", "<p>Siân</p>")


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_is_refused(relay, security, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        await relay.create_gateway(smtp_security=security).send_mail(MAIL)


@pytest.mark.parametrize("security", ["none"])
async def test_relay_without_tls_is_refused_by_default(relay):
    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        await relay.create_gateway().send_mail(MAIL)


async def test_recipient_with_a_line_break_is_refused(relay):
    mail = replace(MAIL, recipient="ann\r\nBcc: tom@example.com")

    with pytest.raises(MailDeliveryError, match="InvalidRecipientError"):
        await relay.create_gateway().send_mail(mail)


async def test_failed_delivery_is_logged_without_personal_data(relay, caplog):
    await deliver_mail(relay.create_gateway(smtp_password="wrong"), MAIL)

    assert caplog.messages == [
        "Mail was not sent: delivery to smtp_host=127.0.0.1 failed with SMTPAuthenticationError"
    ]


def test_no_gateway_is_created_without_smtp_host():
    assert create_mail_gateway(DevSettings(smtp_host="", smtp_sender="")) is None


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"smtp_host": "127.0.0.1"}, "SMTP_HOST and SMTP_SENDER must be set together"),
        ({"smtp_username": "relay-user"}, "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
        ({"smtp_host": "127.0.0.1", "smtp_sender": "Fanlight"}, "SMTP_SENDER must contain"),
    ],
)
def test_incomplete_smtp_settings_are_rejected(values, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        DevSettings(_env_file=None, **values)
