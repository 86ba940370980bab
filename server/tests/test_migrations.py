from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

from dev.database import get_alembic_config


def test_migrations_match_models(database):
    assert compare_metadata(MigrationContext.configure(database), SQLModel.metadata) == []


def test_downgrade_removes_all_tables(database, database_url):
    config = get_alembic_config(database_url)

    command.downgrade(config, "base")
    table_names = inspect(database).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]
