"""The PostgreSQL connection pool and the sessions that requests use."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_S = 5
POOL_SIZE = 10
POOL_TIMEOUT_S = 10


def build_driver_url(database_url: str) -> URL:
    """Selects the psycopg driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
        hide_parameters=True,
        max_overflow=0,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_S,
    )


def open_database(engine: AsyncEngine) -> AsyncSession:
    """The session holds a connection only from a statement to the next commit or rollback."""
    return AsyncSession(engine, expire_on_commit=False)


async def get_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.app.state.engine
    return engine


EngineDependency = Annotated[AsyncEngine, Depends(get_engine)]


async def get_database(engine: EngineDependency) -> AsyncIterator[AsyncSession]:
    async with open_database(engine) as database:
        yield database


DatabaseDependency = Annotated[AsyncSession, Depends(get_database, scope="function")]
