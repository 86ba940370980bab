"""Creates and migrates the databases of the dev entry, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from farro.database import CONNECT_TIMEOUT_S, build_driver_url

# Connects as the OS user over TCP or, where TCP needs a password, over Debian's Unix socket.
DEFAULT_DATABASE_URL = "postgresql:///farro_dev?host=localhost&host=/var/run/postgresql"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


class DatabaseSetupError(Exception):
    """Has a one-sentence message that is meant to be shown without a traceback."""


def get_database_url(database_name: str | None = None) -> str:
    """Returns DATABASE_URL or the local default, with `database_name` if one is given."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return replace_database_name(database_url, database_name) if database_name else database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_database(database_url: str) -> Connection:
    """Opens a synchronous connection in autocommit mode."""
    engine = create_engine(
        build_driver_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    return engine.connect()


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise DatabaseSetupError("DATABASE_URL must end with a database name, such as /farro_dev.")
    with _connect_to_server(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}):
            return
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        try:
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
        except DBAPIError as error:
            raise DatabaseSetupError(
                f"Cannot create the database {name}: give your PostgreSQL role the CREATEDB "
                "privilege, or set DATABASE_URL to a role that has it."
            ) from error


def get_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(get_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of a migrated database with a unique name, and drops it afterwards."""
    name = f"farro_test_{uuid4().hex}"
    database_url = get_database_url(name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def _connect_to_server(database_url: str) -> Connection:
    try:
        return connect_to_database(replace_database_name(database_url, "postgres"))
    except DBAPIError as error:
        url = make_url(database_url)
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL at {url.host or 'localhost'}:{url.port or 5432} as "
            f"{url.username or 'your OS user'}: start PostgreSQL and create that role, or set "
            "DATABASE_URL to another server."
        ) from error
