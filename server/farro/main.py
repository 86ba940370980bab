"""The production entry point: `uvicorn farro.main:app`."""

import logging

from farro.application import create_app
from farro.config import Settings
from farro.mail.queue import QueueMailer

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

settings = Settings()
app = create_app(settings, QueueMailer(settings))
