"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import hashlib
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, case, col, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from farro.errors import RateLimitedError


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime


@dataclass(frozen=True)
class RateLimit:
    subject: str
    """What is counted, and for whom: "sign-in/email/ada@example.com"."""
    max_attempts: int
    window: timedelta

    @property
    def key(self) -> str:
        """A digest, so that the table holds no email or IP address in plain text."""
        return hashlib.sha256(self.subject.encode()).hexdigest()


async def consume_attempt(database: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Counts one attempt against all `limits` and commits, or counts none and raises.

    Call it before the guarded work, so that concurrent attempts cannot exceed a limit.
    """
    for limit in limits:
        attempt_count, time_until_reset = await _increment_counter(database, limit)
        if attempt_count > limit.max_attempts:
            await database.rollback()
            raise _build_error(min(time_until_reset, limit.window))
    await database.commit()


async def refund_attempt(database: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Undoes `consume_attempt` and commits, for `limits` that count failures only."""
    for limit in limits:
        await database.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key) == limit.key, col(RateLimitCounter.attempt_count) > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )
    await database.commit()


async def _increment_counter(database: AsyncSession, limit: RateLimit) -> tuple[int, timedelta]:
    attempt_count = col(RateLimitCounter.attempt_count)
    expires_at = col(RateLimitCounter.expires_at)
    is_expired = expires_at <= func.now()
    next_expiry = func.now() + limit.window
    result = await database.exec(
        insert(RateLimitCounter)
        .values(key=limit.key, attempt_count=1, expires_at=next_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                attempt_count: case((is_expired, 1), else_=attempt_count + 1),
                expires_at: case((is_expired, next_expiry), else_=expires_at),
            },
        )
        .returning(attempt_count, expires_at - func.now())
    )
    new_attempt_count, time_until_reset = result.one()
    return new_attempt_count, time_until_reset


def _build_error(time_until_reset: timedelta) -> RateLimitedError:
    seconds = math.ceil(time_until_reset.total_seconds())
    minutes = math.ceil(seconds / 60)
    if minutes == 1:
        delay = "a minute"
    elif minutes <= 60:
        delay = f"{minutes} minutes"
    else:
        delay = f"{math.ceil(minutes / 60)} hours"
    return RateLimitedError(
        f"Too many attempts. Try again in {delay}.", {"Retry-After": str(seconds)}
    )
