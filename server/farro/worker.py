"""The mail worker's entry point: `celery --app farro.worker worker`."""

from farro.config import MailSettings
from farro.mail.queue import create_celery_app

app = create_celery_app(MailSettings())
