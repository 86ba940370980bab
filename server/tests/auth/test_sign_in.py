import pytest
from sqlmodel import func, update

from farro.rate_limits import RateLimitCounter
from tests.support import get_concurrent_statuses, get_error, sign_in, sign_up


def fail_sign_in(client, attempt_count, **options):
    return get_concurrent_statuses(
        lambda: sign_in(client, password="incorrect", **options), attempt_count
    )


def test_sign_in_ignores_email_case(client):
    user = sign_up(client, email="user@example.com").json()["user"]

    assert sign_in(client, email="USER@EXAMPLE.COM").json()["user"] == user


def test_sign_in_ignores_unicode_composition_of_password(client):
    sign_up(client, password="caf\u00e9 au lait")

    assert sign_in(client, password="cafe\u0301 au lait").status_code == 200


def test_incorrect_password_and_unknown_email_get_same_response(client):
    sign_up(client)

    incorrect_password = sign_in(client, password="incorrect")
    unknown_email = sign_in(client, email="unknown@example.com")

    assert get_error(incorrect_password) == (401, "invalid_credentials")
    assert (unknown_email.status_code, unknown_email.json()) == (401, incorrect_password.json())


@pytest.mark.parametrize("email", ["user@example.com", "unknown@example.com"])
def test_concurrent_failures_stop_at_limit(client, email):
    sign_up(client)

    assert fail_sign_in(client, 25, email=email) == [401] * 10 + [429] * 15


def test_failure_limit_is_shared_between_servers(client, create_client):
    sign_up(client)
    fail_sign_in(client, 10)

    response = sign_in(create_client())

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_failures_from_another_address_do_not_lock_owner_out(client):
    sign_up(client)
    fail_sign_in(client, 120, address="198.51.100.7")

    assert sign_in(client, address="192.0.2.1").status_code == 200


def test_addresses_in_one_ipv6_network_share_limit(client):
    fail_sign_in(client, 10, address="2001:db8::1")

    assert sign_in(client, address="2001:db8::2").status_code == 429


def test_failure_limit_resets_after_window(client, database):
    sign_up(client)
    fail_sign_in(client, 10)

    database.execute(update(RateLimitCounter).values(expires_at=func.now()))

    assert sign_in(client).status_code == 200


def test_successful_sign_ins_are_not_limited(client):
    sign_up(client)

    assert [sign_in(client).status_code for _ in range(11)] == [200] * 11
