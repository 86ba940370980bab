"""Queues mail in Redis for the Celery worker, which retries failed deliveries."""

import asyncio
from dataclasses import asdict

from aiosmtplib import SMTPException
from celery import Celery

from farro.config import MailSettings
from farro.mail.mailer import MailMessage
from farro.mail.smtp import deliver_message

SEND_MAIL_TASK = "farro.send_mail"
# The delays double from 1 s and total 8.5 minutes, within a reset code's lifetime.
MAX_RETRIES = 9


def create_celery_app(settings: MailSettings) -> Celery:
    """Connects to Redis on first use."""
    app = Celery("farro", broker=str(settings.redis_url))

    @app.task(
        name=SEND_MAIL_TASK,
        shared=False,
        acks_late=True,
        autoretry_for=(SMTPException, OSError),
        max_retries=MAX_RETRIES,
        retry_backoff=True,
        retry_jitter=False,
    )
    def send_mail(recipient: str, subject: str, body: str) -> None:
        asyncio.run(deliver_message(MailMessage(recipient, subject, body), settings))

    return app


class QueueMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._celery_app = create_celery_app(settings)

    def send_message(self, message: MailMessage) -> None:
        # `kwargsrepr` keeps the reset code out of the worker's logs and events.
        self._celery_app.send_task(SEND_MAIL_TASK, kwargs=asdict(message), kwargsrepr="<redacted>")
