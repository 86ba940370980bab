import pytest
from sqlmodel import func, select, update

from farro.auth.models import AuthSession, PasswordResetCode
from farro.cleanup import delete_expired_rows
from farro.rate_limits import RateLimitCounter
from tests.support import EMAIL

TABLES = [AuthSession, PasswordResetCode, RateLimitCounter]


@pytest.mark.usefixtures("auth_headers")
@pytest.mark.parametrize("expired_table", TABLES)
def test_only_expired_rows_are_deleted(client, database, expired_table):
    client.post("/auth/password-reset/request", json={"email": EMAIL})
    database.execute(update(expired_table).values(expires_at=func.now()))

    client.portal.call(delete_expired_rows, client.app.state.engine)

    empty_tables = [table for table in TABLES if not database.execute(select(table)).all()]
    assert empty_tables == [expired_table]
