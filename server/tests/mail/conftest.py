import email.policy
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture
def smtp_inbox():
    """A local SMTP server without TLS."""
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port)
    controller.start()
    yield inbox
    controller.stop()
