import pytest

from tests.support import (
    get_auth_headers,
    get_concurrent_statuses,
    get_error,
    post_text,
    sign_out,
    sign_up,
)

GUARDED_PATHS = ["/analyse/text", "/analyse/image", "/transcribe"]


@pytest.mark.parametrize("path", GUARDED_PATHS)
def test_route_rejects_revoked_token(client, auth_headers, path):
    sign_out(client, auth_headers)

    assert get_error(client.post(path, headers=auth_headers)) == (401, "token_expired")


@pytest.mark.parametrize("path", GUARDED_PATHS)
def test_limit_is_shared_between_routes_and_servers(client, create_client, auth_headers, path):
    post_text(client, auth_headers)

    response = create_client(analysis_rate_limit_per_minute=1).post(path, headers=auth_headers)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_concurrent_requests_stop_at_limit(create_client, auth_headers):
    client = create_client(analysis_rate_limit_per_minute=5)

    statuses = get_concurrent_statuses(lambda: post_text(client, auth_headers), 30)

    assert statuses == [200] * 5 + [429] * 25


def test_each_account_has_its_own_limit(create_client, auth_headers):
    client = create_client(analysis_rate_limit_per_minute=1)
    other_headers = get_auth_headers(sign_up(client, email="other@example.com"))
    post_text(client, auth_headers)

    assert post_text(client, other_headers).status_code == 200
