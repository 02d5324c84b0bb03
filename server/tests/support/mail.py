"""An SMTP server on loopback that keeps the messages it receives."""

import asyncio
import email
import email.policy
import re
from contextlib import asynccontextmanager
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP


@dataclass
class SignInMail:
    link: str
    token: str
    code: str


class MailServer:
    def __init__(self):
        self.port = None
        self.messages = []
        self.refused_recipients = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def get_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def read_sign_in_mail(self, recipient):
        text = self.get_messages(recipient)[-1].get_body(["plain"]).get_content()
        link = re.search(r"http\S+token=(\S+)", text)
        return SignInMail(link[0], link[1], re.search(r"app: (\d{6})", text)[1])


@asynccontextmanager
async def run_mail_server(ssl_context=None, **smtp_options):
    mail_server = MailServer()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mail_server, hostname="localhost", **smtp_options),
        "127.0.0.1",
        ssl=ssl_context,
        port=0,
    )
    mail_server.port = server.sockets[0].getsockname()[1]
    try:
        yield mail_server
    finally:
        server.close()
