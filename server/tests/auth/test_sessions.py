import jwt
import pytest
from sqlmodel import func, select

from farro.auth.models import Account, AuthSession, PasswordResetCode
from tests.support import EMAIL, JWT_SECRET, get_auth_headers, get_error, sign_in, sign_out, sign_up


def reissue_token(headers, secret=JWT_SECRET, **overrides):
    token = headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False}) | overrides
    return {"Authorization": f"Bearer {jwt.encode(claims, jwt.Key.load(secret, 'HS256'))}"}


def test_sign_out_revokes_token(client, auth_headers):
    sign_out(client, auth_headers)

    assert get_error(sign_out(client, auth_headers)) == (401, "token_expired")


def test_sign_out_keeps_other_sessions(client, auth_headers):
    other_headers = get_auth_headers(sign_in(client))

    sign_out(client, auth_headers)

    assert sign_out(client, other_headers).status_code == 204


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not.a.token"}])
def test_missing_or_malformed_token_is_rejected(client, headers):
    assert get_error(sign_out(client, headers)) == (401, "token_expired")


def test_expired_token_is_rejected(client, auth_headers):
    headers = reissue_token(auth_headers, exp=1)

    assert get_error(sign_out(client, headers)) == (401, "token_expired")


def test_token_signed_with_another_secret_is_rejected(client, auth_headers):
    headers = reissue_token(auth_headers, secret="x" * 32)

    assert get_error(sign_out(client, headers)) == (401, "token_expired")


def test_token_reports_deleted_account(client, auth_headers):
    assert client.delete("/auth/account", headers=auth_headers).status_code == 204

    assert get_error(sign_out(client, auth_headers)) == (401, "account_deleted")


def test_expired_token_reports_deleted_account(client, auth_headers):
    client.delete("/auth/account", headers=auth_headers)

    headers = reissue_token(auth_headers, exp=1)

    assert get_error(sign_out(client, headers)) == (401, "account_deleted")


def test_token_is_not_valid_for_new_account_with_same_email(client, auth_headers):
    client.delete("/auth/account", headers=auth_headers)

    assert sign_up(client).status_code == 201
    assert get_error(sign_out(client, auth_headers)) == (401, "account_deleted")


def test_deletion_removes_all_rows_of_account(client, auth_headers, database):
    client.post("/auth/password-reset/request", json={"email": EMAIL})

    client.delete("/auth/account", headers=auth_headers)

    for table in (Account, AuthSession, PasswordResetCode):
        assert database.scalar(select(func.count()).select_from(table)) == 0


def test_deletion_keeps_other_accounts(client, auth_headers):
    other_headers = get_auth_headers(sign_up(client, email="other@example.com"))

    client.delete("/auth/account", headers=auth_headers)

    assert sign_out(client, other_headers).status_code == 204
