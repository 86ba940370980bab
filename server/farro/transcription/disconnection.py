"""Cancels the work of a request whose client has disconnected."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import anyio
from fastapi import Request

from farro.errors import ServiceUnavailableError


@contextmanager
def cancel_on_disconnect(request: Request) -> Iterator[None]:
    """Requires a fully read body, after which the only ASGI message is `http.disconnect`."""
    with anyio.CancelScope() as scope:
        disconnection = asyncio.ensure_future(request.receive())
        disconnection.add_done_callback(lambda _: scope.cancel())
        try:
            yield
        finally:
            disconnection.cancel()
    if scope.cancelled_caught:
        raise ServiceUnavailableError("The request was cancelled.")
