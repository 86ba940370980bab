"""Identifies the account and the network address behind a request."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from farro.auth.errors import TokenExpiredError
from farro.auth.sessions import Caller, authenticate_token
from farro.config import SettingsDependency
from farro.database import DatabaseDependency

bearer_scheme = HTTPBearer(scheme_name="BearerToken", bearerFormat="JWT", auto_error=False)


async def authenticate_caller(
    database: DatabaseDependency,
    settings: SettingsDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise TokenExpiredError
    return await authenticate_token(database, credentials.credentials, settings.jwt_secret)


async def get_client_address(request: Request) -> str:
    """Reduces an IPv6 address to its /64 network, all of which belongs to one subscriber."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


CallerDependency = Annotated[Caller, Depends(authenticate_caller)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]
