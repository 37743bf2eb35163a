import asyncio
import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass
from email.errors import HeaderParseError
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from typing import Protocol

from fanlight.config import Settings, SmtpSecurity
from fanlight.errors import InvalidRecipientError

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_SMTP_PORTS = {SmtpSecurity.STARTTLS: 587, SmtpSecurity.TLS: 465, SmtpSecurity.NONE: 25}
# smtplib does not negotiate 8BITMIME, so the body must be 7-bit.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit")


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """Its message holds no personal data, so it can be logged."""


class MailGateway(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send `mail`, or raise `MailDeliveryError`."""


def parse_recipient(recipient: str) -> Address:
    """Return `recipient` as exactly one mailbox, or raise `InvalidRecipientError`."""
    # The parser raises AttributeError and IndexError for some truncated input, such as "a@[b.c".
    with suppress(ValueError, HeaderParseError, AttributeError, IndexError):
        address = Address(addr_spec=recipient)
        # The parser decodes RFC 2047 encoded words, which can contain a line break.
        if address.addr_spec == recipient:
            return address
    raise InvalidRecipientError("recipient is not a single RFC 5322 address")


def build_message(mail: Mail, *, sender: str) -> EmailMessage:
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = sender
    message["To"] = parse_recipient(mail.recipient)
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    return message


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # Without a context, smtplib verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()

    async def send_mail(self, mail: Mail) -> None:
        try:
            message = build_message(mail, sender=self._settings.smtp_sender)
            await asyncio.to_thread(self._send_message, message)
        except (OSError, InvalidRecipientError) as error:
            # The relay's reply can quote the recipient, so only the error's type is kept.
            raise MailDeliveryError(
                f"delivery to smtp_host={self._settings.smtp_host} "
                f"failed with {type(error).__name__}"
            ) from None

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security is SmtpSecurity.STARTTLS:
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        port = settings.smtp_port or DEFAULT_SMTP_PORTS[settings.smtp_security]
        if settings.smtp_security is SmtpSecurity.TLS:
            return smtplib.SMTP_SSL(
                settings.smtp_host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(settings.smtp_host, port, timeout=SMTP_TIMEOUT_SECONDS)


def create_mail_gateway(settings: Settings) -> MailGateway | None:
    return SmtpMailGateway(settings) if settings.smtp_host else None
