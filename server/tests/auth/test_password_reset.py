import re
from datetime import UTC, datetime

import pytest
from sqlmodel import update

from farro.auth.models import PasswordResetCode
from tests.support import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    get_auth_headers,
    get_concurrent_statuses,
    get_error,
    sign_in,
    sign_out,
    sign_up,
)

pytestmark = pytest.mark.usefixtures("auth_headers")


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset/request", json={"email": email})


def request_code(client, mailer, email=EMAIL):
    request_reset(client, email)
    return re.search(r"\b\d{6}\b", mailer.messages[-1].body).group()


def confirm_reset(client, code, email=EMAIL, address="192.0.2.1"):
    return client.post(
        "/auth/password-reset/confirm",
        json={"email": email, "code": code, "newPassword": NEW_PASSWORD},
        headers={"X-Forwarded-For": address},
    )


def fail_reset(client, correct_code, attempt_count, **options):
    code = f"{(int(correct_code) + 1) % 1_000_000:06}"
    return get_concurrent_statuses(lambda: confirm_reset(client, code, **options), attempt_count)


def test_code_is_sent_only_to_existing_account(client, mailer):
    request_reset(client, "USER@example.com")
    request_reset(client, "unknown@example.com")

    assert [message.recipient for message in mailer.messages] == ["user@example.com"]


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_request_responses_do_not_depend_on_account(client, email):
    assert [request_reset(client, email).status_code for _ in range(6)] == [202] * 5 + [429]


def test_queue_outage_is_logged_without_revealing_account(client, mailer, caplog):
    mailer.error = ConnectionRefusedError()

    assert request_reset(client).status_code == 202
    assert "ConnectionRefusedError" in caplog.text


def test_reset_replaces_password(client, mailer):
    confirm_reset(client, request_code(client, mailer))

    assert sign_in(client, password=PASSWORD).status_code == 401
    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_replaces_all_sessions_with_new_one(client, mailer, auth_headers):
    response = confirm_reset(client, request_code(client, mailer))

    assert get_error(sign_out(client, auth_headers)) == (401, "token_expired")
    assert sign_out(client, get_auth_headers(response)).status_code == 204


def test_code_works_once(client, mailer):
    code = request_code(client, mailer)

    assert get_concurrent_statuses(lambda: confirm_reset(client, code), 3) == [200, 400, 400]


def test_expired_code_is_rejected(client, mailer, database):
    code = request_code(client, mailer)

    database.execute(update(PasswordResetCode).values(expires_at=datetime.now(UTC)))

    assert get_error(confirm_reset(client, code)) == (400, "invalid_reset_code")


def test_new_code_replaces_previous_one(client, mailer):
    previous_code = request_code(client, mailer)
    new_code = request_code(client, mailer)

    assert confirm_reset(client, previous_code).status_code == 400
    assert confirm_reset(client, new_code).status_code == 200


@pytest.mark.parametrize("email", ["other@example.com", "unknown@example.com"])
def test_code_is_rejected_for_another_email(client, mailer, email):
    sign_up(client, email="other@example.com")
    code = request_code(client, mailer)

    assert get_error(confirm_reset(client, code, email)) == (400, "invalid_reset_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, mailer, failure_count, expected_status):
    code = request_code(client, mailer)
    fail_reset(client, code, failure_count)

    assert confirm_reset(client, code).status_code == expected_status


def test_new_code_works_after_previous_one_is_exhausted(client, mailer):
    fail_reset(client, request_code(client, mailer), 5)

    assert confirm_reset(client, request_code(client, mailer)).status_code == 200


def test_failure_limit_spans_codes_and_addresses(client, mailer):
    for address in ("198.51.100.1", "198.51.100.2"):
        fail_reset(client, request_code(client, mailer), 10, address=address)

    assert get_error(confirm_reset(client, request_code(client, mailer))) == (429, "rate_limited")
