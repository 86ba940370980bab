from tests.support import get_error, sign_out


def verify_session(client, headers):
    return client.get("/auth/session", headers=headers)


def test_session_check_keeps_token_valid(client, auth_headers):
    statuses = [verify_session(client, auth_headers).status_code for _ in range(2)]

    assert statuses == [204, 204]


def test_session_check_reports_revoked_token(client, auth_headers):
    sign_out(client, auth_headers)

    assert get_error(verify_session(client, auth_headers)) == (401, "token_expired")


def test_session_check_reports_deleted_account(client, auth_headers):
    client.delete("/auth/account", headers=auth_headers)

    assert get_error(verify_session(client, auth_headers)) == (401, "account_deleted")
