"""Bearer tokens, each tied to a session row."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import AwareDatetime, BaseModel, Field, SecretStr, ValidationError
from sqlmodel import and_, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from farro.auth.errors import AccountDeletedError, TokenExpiredError
from farro.auth.models import Account, AuthSession
from farro.auth.schemas import AuthResponse, User

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)


class TokenClaims(BaseModel):
    account_id: UUID = Field(alias="sub")
    session_id: UUID = Field(alias="sid")
    expires_at: AwareDatetime = Field(alias="exp")


@dataclass(frozen=True)
class Caller:
    account: Account
    session_id: UUID


async def create_session(
    database: AsyncSession, account: Account, secret: SecretStr
) -> AuthResponse:
    """Commits the session together with the pending changes in `database`."""
    session = AuthSession(account_id=account.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    database.add(session)
    await database.commit()

    claims = {"sub": str(account.id), "sid": str(session.id), "exp": session.expires_at}
    token = jwt.encode(claims, _load_key(secret))
    return AuthResponse(token=token, user=User(id=account.id, auth_subject=account.email))


async def authenticate_token(database: AsyncSession, token: str, secret: SecretStr) -> Caller:
    claims = _decode_token(token, secret)
    result = await database.exec(
        select(Account, AuthSession.id)
        .outerjoin(
            AuthSession,
            and_(AuthSession.account_id == Account.id, AuthSession.id == claims.session_id),
        )
        .where(Account.id == claims.account_id)
    )
    row = result.first()
    if row is None:
        raise AccountDeletedError
    account, session_id = row
    if session_id is None or claims.expires_at <= datetime.now(UTC):
        raise TokenExpiredError
    return Caller(account, session_id)


async def revoke_session(database: AsyncSession, session_id: UUID) -> None:
    await database.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))
    await database.commit()


def _decode_token(token: str, secret: SecretStr) -> TokenClaims:
    """Accepts an expired token, so that its holder can still learn that the account is deleted."""
    try:
        payload = jwt.decode(
            token, _load_key(secret), [JWT_ALGORITHM], options={"verify_exp": False}
        )
        return TokenClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise TokenExpiredError from error


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)
