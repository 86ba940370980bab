import pytest

from tests.support import get_error


@pytest.fixture
def failing_client(client):
    @client.app.post("/failure")
    def raise_unexpected_error(body: dict):
        raise KeyError(body["text"])

    return client


def test_unknown_path_gives_not_found(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_gives_method_not_allowed(client):
    assert get_error(client.get("/auth/signin")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b'{"email": "\xff"}', rb'{"email": "user@example.com", "password": "\ud800"}'],
)
def test_malformed_json_gives_invalid_request(client, content):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/signin", content=content, headers=headers)

    assert get_error(response) == (422, "invalid_request")


def test_unexpected_exception_gives_internal_error(failing_client):
    response = failing_client.post("/failure", json={"text": "lasagne"})

    assert get_error(response) == (500, "internal_error")


def test_unexpected_exception_is_logged_without_its_message(failing_client, caplog):
    failing_client.post("/failure", json={"text": "lasagne"})

    assert "KeyError" in caplog.text
    assert "lasagne" not in caplog.text
