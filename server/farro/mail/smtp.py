"""Delivers a message to the SMTP server."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib

from farro.config import MailSettings
from farro.mail.mailer import MailMessage

SMTP_TIMEOUT_S = 20


async def deliver_message(message: MailMessage, settings: MailSettings) -> None:
    url = settings.smtp_url
    email = EmailMessage()
    email["From"] = settings.mail_from or f"Farro <no-reply@{url.host}>"
    email["To"] = message.recipient
    email["Subject"] = message.subject
    email["Date"] = formatdate(usegmt=True)
    email["Message-ID"] = make_msgid(domain=email["From"].addresses[0].domain)
    email.set_content(message.body)

    uses_implicit_tls = url.scheme == "smtps"
    await aiosmtplib.send(
        email,
        hostname=url.host,
        port=url.port,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=uses_implicit_tls,
        # Credentials require STARTTLS. None uses it if the server offers it.
        start_tls=True if url.username and not uses_implicit_tls else None,
        timeout=SMTP_TIMEOUT_S,
    )
