"""The sign-in check and rate limit that the analysis and transcription routes share."""

from collections.abc import Callable, Coroutine
from datetime import timedelta
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute

from farro.auth.dependencies import authenticate_caller, bearer_scheme
from farro.auth.errors import TOKEN_ERRORS
from farro.config import get_settings
from farro.database import get_engine, open_database
from farro.errors import BODY_ERRORS, RateLimitedError
from farro.rate_limits import RateLimit, consume_attempt

GUARD_ERRORS = (*TOKEN_ERRORS, *BODY_ERRORS, RateLimitedError)


class GuardedRoute(APIRoute):
    """Runs the guards before the body is read.

    FastAPI resolves dependencies after reading the body, so with a dependency an anonymous
    client could make the server buffer an upload.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_guarded_request(request: Request) -> Response:
            await _enforce_guards(request)
            return await handle_request(request)

        return handle_guarded_request


def create_guarded_router(tag: str) -> APIRouter:
    # The dependency only declares the bearer scheme in OpenAPI.
    return APIRouter(tags=[tag], route_class=GuardedRoute, dependencies=[Depends(bearer_scheme)])


async def _enforce_guards(request: Request) -> None:
    """Releases its database connection before the route's slow work starts."""
    settings = await get_settings(request)
    async with open_database(await get_engine(request)) as database:
        caller = await authenticate_caller(database, settings, await bearer_scheme(request))
        limit = RateLimit(
            f"analysis/account/{caller.account.id}",
            settings.analysis_rate_limit_per_minute,
            timedelta(minutes=1),
        )
        await consume_attempt(database, [limit])
