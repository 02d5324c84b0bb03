"""Sends email through the server that SMTP_URL names."""

import asyncio
import logging
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

import aiosmtplib

from aislemark.errors import UnavailableError
from aislemark.rendering import render_template
from aislemark.settings import Settings

DELIVERY_TIMEOUT_SECONDS = 12
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}

logger = logging.getLogger(__name__)


def get_sender(settings: Settings) -> Address:
    if settings.mail_sender:
        username, _, domain = settings.mail_sender.email.rpartition("@")
        return Address(settings.mail_sender.name, username, domain)
    return Address("Aislemark", "no-reply", urlsplit(settings.public_url).hostname)


def escape_subject(subject: str) -> str:
    """Removes line breaks, and breaks up RFC 2047 encoded words, which could decode to some."""
    return " ".join(subject.split()).replace("=?", "= ?")


def build_message(
    settings: Settings, recipient: str, subject: str, template_name: str, **values: object
) -> EmailMessage:
    """Returns a message with the text and HTML versions of template_name."""
    sender = get_sender(settings)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = escape_subject(subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template(f"{template_name}.txt", **values))
    message.add_alternative(render_template(f"{template_name}.html", **values), subtype="html")
    return message


async def send_message(settings: Settings, message: EmailMessage) -> None:
    """Delivers message, or raises UnavailableError.

    smtps:// uses TLS from the start. smtp:// to another machine uses STARTTLS when the server
    offers it, and requires it before sending credentials.
    """
    url = urlsplit(settings.smtp_url)
    use_tls = url.scheme == "smtps"
    if use_tls or url.hostname in LOOPBACK_HOSTS:
        start_tls: bool | None = False
    else:
        start_tls = True if url.username else None

    try:
        async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                hostname=url.hostname,
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=use_tls,
                start_tls=start_tls,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("SMTP delivery through %s failed: %r", url.hostname, error)
        raise UnavailableError(
            "mail_failed", f"We couldn't send the email to {message['To']}. Try again in a moment."
        ) from error
