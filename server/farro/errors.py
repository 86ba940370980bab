"""The errors that every package shares, and their OpenAPI descriptions."""

from collections import defaultdict
from http import HTTPStatus
from typing import Any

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


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


BODY_ERRORS = (InvalidRequestError, PayloadTooLargeError)
SERVER_ERRORS: tuple[type[ApiError], ...] = (InternalError, ServiceUnavailableError)

RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds until the limit resets.", "schema": {"type": "integer"}}
}


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Builds a route's OpenAPI `responses`, adding the errors that any route can return."""
    codes_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error_type in error_types + SERVER_ERRORS:
        codes_by_status[error_type.status.value].append(f"`{error_type.code}`")

    responses: dict[int | str, dict[str, Any]] = {
        status: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status, codes in sorted(codes_by_status.items())
    }
    if RateLimitedError in error_types:
        responses[RateLimitedError.status]["headers"] = RETRY_AFTER_HEADER
    return responses
