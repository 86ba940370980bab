"""Runs migrations on the `database_url` attribute of the Alembic config, or on DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

# These imports register the tables in SQLModel.metadata.
import farro.auth.models
import farro.rate_limits  # noqa: F401
from farro.config import DatabaseSettings
from farro.database import build_driver_url

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
