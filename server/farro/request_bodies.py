"""Limits the size of request bodies and keeps uploads in memory."""

from collections.abc import Collection

from fastapi import FastAPI, UploadFile
from starlette.datastructures import Headers
from starlette.formparsers import MultiPartParser
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from farro.errors import PayloadTooLargeError

# Fits 2,000 characters that are each escaped as a surrogate pair.
MAX_JSON_BODY_BYTES = 32 * 1024
MAX_FILE_MEGABYTES = 15
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
# The margin is for the multipart headers and the note.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MAX_JSON_BODY_BYTES

FILE_TOO_LARGE_MESSAGE = f"The file is larger than {MAX_FILE_MEGABYTES} MB."
JSON_TOO_LARGE_MESSAGE = f"The request is larger than {MAX_JSON_BODY_BYTES // 1024} kB."


class BodyLimitMiddleware:
    """Stops reading a body once its declared or received size passes the limit.

    FastAPI's `max_body_size` is not used because its response is plain text.
    """

    def __init__(self, app: ASGIApp, upload_paths: Collection[str]) -> None:
        self.app = app
        self.upload_paths = upload_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if scope["path"].removeprefix(scope.get("root_path", "")) in self.upload_paths:
            max_bytes, error_message = MAX_UPLOAD_BODY_BYTES, FILE_TOO_LARGE_MESSAGE
        else:
            max_bytes, error_message = MAX_JSON_BODY_BYTES, JSON_TOO_LARGE_MESSAGE
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise PayloadTooLargeError(error_message)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise PayloadTooLargeError(error_message)
            return message

        await self.app(scope, receive_within_limit, send)


def configure_request_bodies(app: FastAPI, upload_paths: Collection[str]) -> None:
    app.add_middleware(BodyLimitMiddleware, upload_paths=upload_paths)
    # By default, Starlette writes an upload of more than 1 MB to a temporary file.
    MultiPartParser.spool_max_size = MAX_UPLOAD_BODY_BYTES


async def read_upload(upload: UploadFile) -> bytes:
    content = await upload.read()
    await upload.close()
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(FILE_TOO_LARGE_MESSAGE)
    return content
