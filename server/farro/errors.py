"""Turns every failure into a `{code, message}` response."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from farro.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(HTTPException):
    """An expected failure. A subclass sets `status` and `code`."""

    status: HTTPStatus
    code: str

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(self.status, message, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = error.code if isinstance(error, ApiError) else status.name.lower()
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), status, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected values are left out because they can be passwords or meal text.
        message = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
        )
        body = ErrorResponse(code="invalid_request", message=message)
        return JSONResponse(body.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)
