"""Periodically deletes expired sessions, reset codes and rate limit counters."""

import asyncio
import logging

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, delete, func, select

from farro.auth.models import AuthSession, PasswordResetCode
from farro.database import open_database
from farro.rate_limits import RateLimitCounter

CLEANUP_INTERVAL_S = 15 * 60

logger = logging.getLogger(__name__)


async def delete_expired_rows(engine: AsyncEngine) -> None:
    async with open_database(engine) as database:
        for table, primary_key in (
            (AuthSession, col(AuthSession.id)),
            (PasswordResetCode, col(PasswordResetCode.account_id)),
            (RateLimitCounter, col(RateLimitCounter.key)),
        ):
            # Skipping locked rows avoids a deadlock with a request that renews a counter.
            expired_keys = (
                select(primary_key)
                .where(table.expires_at <= func.now())
                .with_for_update(skip_locked=True)
            )
            await database.exec(delete(table).where(primary_key.in_(expired_keys)))
            await database.commit()


async def run_periodic_cleanup(engine: AsyncEngine) -> None:
    while True:
        await asyncio.sleep(CLEANUP_INTERVAL_S)
        try:
            await delete_expired_rows(engine)
        except SQLAlchemyError:
            logger.exception("Deleting expired rows failed")
