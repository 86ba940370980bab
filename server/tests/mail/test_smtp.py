import asyncio

import pytest
from aiosmtplib import SMTPException

from farro.config import MailSettings
from farro.mail.mailer import MailMessage
from farro.mail.smtp import deliver_message


def deliver_test_message(smtp_url):
    settings = MailSettings(
        smtp_url=smtp_url, redis_url="redis://unused.invalid", mail_from="Farro <farro@example.com>"
    )
    asyncio.run(deliver_message(MailMessage("user@example.com", "Subject", "Body"), settings))


def test_message_arrives_with_headers_and_body(smtp_inbox):
    deliver_test_message(f"smtp://127.0.0.1:{smtp_inbox.port}")

    [message] = smtp_inbox.messages
    assert message["From"] == "Farro <farro@example.com>"
    assert message["To"] == "user@example.com"
    assert message["Subject"] == "Subject"
    assert message.get_content().strip() == "Body"


def test_credentials_are_not_sent_without_tls(smtp_inbox):
    with pytest.raises(SMTPException, match="STARTTLS"):
        deliver_test_message(f"smtp://user:password@127.0.0.1:{smtp_inbox.port}")
