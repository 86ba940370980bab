"""Sends a reset code through real Redis, a real Celery worker and a local SMTP server."""

import re
import sys

import pytest

from dev.processes import find_free_port, run_process, wait_for_port, wait_until
from farro.config import MailSettings
from farro.mail.queue import QueueMailer
from tests.support import EMAIL, NEW_PASSWORD, sign_up

pytestmark = pytest.mark.mail_delivery


@pytest.fixture
def redis_url(tmp_path):
    """A private Redis server, so that no other worker can take the job."""
    port = find_free_port()
    with run_process(
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--dir", tmp_path]
    ):
        wait_for_port(port)
        yield f"redis://127.0.0.1:{port}"


@pytest.fixture
def mailer(redis_url, smtp_inbox):
    smtp_url = f"smtp://127.0.0.1:{smtp_inbox.port}"
    command = [sys.executable, "-m", "celery", "--app", "farro.worker", "worker", "--concurrency=1"]
    with run_process(command, {"REDIS_URL": redis_url, "SMTP_URL": smtp_url}):
        yield QueueMailer(MailSettings(redis_url=redis_url, smtp_url=smtp_url))


def test_worker_delivers_valid_code_after_smtp_failure(client, smtp_inbox):
    sign_up(client)
    smtp_inbox.remaining_failure_count = 1

    client.post("/auth/password-reset/request", json={"email": EMAIL})
    wait_until(lambda: smtp_inbox.messages)

    code = re.search(r"\b\d{6}\b", smtp_inbox.messages[0].get_content()).group()
    body = {"email": EMAIL, "code": code, "newPassword": NEW_PASSWORD}
    assert client.post("/auth/password-reset/confirm", json=body).status_code == 200
