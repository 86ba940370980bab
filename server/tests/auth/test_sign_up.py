import pytest
from sqlmodel import select

from farro.auth.models import Account
from tests.support import get_auth_headers, get_concurrent_statuses, get_error, sign_out, sign_up


def test_sign_up_returns_valid_token(client):
    response = sign_up(client)

    assert response.status_code == 201
    assert sign_out(client, get_auth_headers(response)).status_code == 204


def test_auth_subject_is_normalized_email(client):
    response = sign_up(client, email=" User@Example.COM ")

    assert response.json()["user"]["authSubject"] == "user@example.com"


def test_password_is_stored_as_argon2_hash(client, database):
    sign_up(client)

    assert database.scalar(select(Account.password_hash)).startswith("$argon2id$")


def test_email_is_taken_regardless_of_case(client):
    sign_up(client, email="user@example.com")

    assert get_error(sign_up(client, email="USER@example.com")) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(client):
    assert get_concurrent_statuses(lambda: sign_up(client), 4) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
def test_password_has_8_to_128_characters(client, length, expected_status):
    assert sign_up(client, password="é" * length).status_code == expected_status


@pytest.mark.parametrize("email", ["user", "a\x00b@example.com", "a@example.com\nBcc: b"])
def test_malformed_email_is_rejected(client, email):
    assert get_error(sign_up(client, email=email)) == (422, "invalid_request")


def test_validation_error_omits_rejected_password(client):
    assert "hunter2" not in sign_up(client, password="hunter2").text
