import asyncio

import pytest
from fastapi import Request

from farro.errors import ServiceUnavailableError
from farro.transcription.disconnection import cancel_on_disconnect


async def handle_request(messages, duration_s):
    with cancel_on_disconnect(Request({"type": "http"}, messages.get)):
        return await asyncio.sleep(duration_s, "finished")


def test_work_finishes_while_client_is_connected():
    assert asyncio.run(handle_request(asyncio.Queue(), duration_s=0.01)) == "finished"


def test_work_is_cancelled_when_client_disconnects():
    messages = asyncio.Queue()
    messages.put_nowait({"type": "http.disconnect"})

    with pytest.raises(ServiceUnavailableError):
        asyncio.run(handle_request(messages, duration_s=10))
