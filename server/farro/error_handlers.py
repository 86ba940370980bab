"""Turns every failure into a `{code, message}` response."""

import logging
import traceback
from http import HTTPStatus

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from farro.errors import (
    ApiError,
    ErrorResponse,
    InternalError,
    InvalidRequestError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def build_error_response(error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    code = error.code if isinstance(error, ApiError) else status.name.lower()
    body = ErrorResponse(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), status, error.headers)


class UnexpectedErrorMiddleware:
    """Responds with 500 and logs the exception's type and stack, but not its message.

    The message can quote meal text. An `Exception` handler is not enough, because Starlette
    re-raises the exception afterwards and Uvicorn logs it in full.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_response_started = False

        async def send_response(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_response)
        except Exception as error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %r in %s\n%s", type(error), scope["path"], stack)
            if not has_response_started:
                response = build_error_response(InternalError("Something went wrong. Try again."))
                await response(scope, receive, send)


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(UnexpectedErrorMiddleware)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI raises a plain 400 for a body that is not valid UTF-8 or multipart data.
        if error.status_code == HTTPStatus.BAD_REQUEST and not isinstance(error, ApiError):
            error = InvalidRequestError(error.detail)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected values are left out because they can be passwords or meal text.
        message = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
        )
        return build_error_response(InvalidRequestError(message))

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return build_error_response(
            ServiceUnavailableError("Farro is temporarily unavailable. Try again in a moment.")
        )
