from tests.support import (
    NEW_PASSWORD,
    PASSWORD,
    get_auth_headers,
    get_concurrent_statuses,
    get_error,
    sign_in,
    sign_out,
)


def change_password(client, headers, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password", json=body, headers=headers)


def test_change_replaces_password(client, auth_headers):
    assert change_password(client, auth_headers).status_code == 204

    assert sign_in(client, password=PASSWORD).status_code == 401
    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_change_revokes_only_other_sessions(client, auth_headers):
    other_headers = get_auth_headers(sign_in(client))

    change_password(client, auth_headers)

    assert get_error(sign_out(client, other_headers)) == (401, "token_expired")
    assert sign_out(client, auth_headers).status_code == 204


def test_incorrect_current_password_changes_nothing(client, auth_headers):
    response = change_password(client, auth_headers, current_password="incorrect")

    assert get_error(response) == (403, "incorrect_password")
    assert sign_in(client, password=PASSWORD).status_code == 200


def test_short_new_password_is_rejected(client, auth_headers):
    response = change_password(client, auth_headers, new_password="short")

    assert get_error(response) == (422, "invalid_request")


def test_only_one_of_concurrent_changes_succeeds(client, auth_headers):
    statuses = get_concurrent_statuses(lambda: change_password(client, auth_headers), 3)

    assert statuses == [204, 403, 403]


def test_failures_are_limited(client, auth_headers):
    statuses = get_concurrent_statuses(
        lambda: change_password(client, auth_headers, current_password="incorrect"), 11
    )

    assert statuses == [403] * 10 + [429]
