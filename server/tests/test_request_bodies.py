import json
import tempfile

import httpx
import pytest

from tests.support import get_error

MEGABYTE = 1024 * 1024
UPLOAD_ROUTES = [("/analyse/image", "image"), ("/transcribe", "audio")]


def stream_oversized_upload(client, path, headers):
    """Offers 100 chunks of 1 MB, and returns the response and the number of chunks read."""
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n'
        while chunk_count < 100:
            chunk_count += 1
            yield bytes(MEGABYTE)

    async def send_request():
        # TestClient reads a request body whole; ASGITransport streams it.
        async with httpx.AsyncClient(transport=httpx.ASGITransport(client.app)) as async_client:
            return await async_client.post(
                f"http://testserver{path}",
                content=generate_chunks(),
                headers={"Content-Type": "multipart/form-data; boundary=x", **headers},
            )

    return client.portal.call(send_request), chunk_count


@pytest.mark.parametrize(
    ("path", "expected_chunk_count"),
    [("/auth/signin", 1), ("/analyse/text", 1), ("/analyse/image", 16), ("/transcribe", 16)],
)
def test_chunked_body_is_read_only_up_to_limit(client, auth_headers, path, expected_chunk_count):
    response, chunk_count = stream_oversized_upload(client, path, auth_headers)

    assert get_error(response) == (413, "payload_too_large")
    assert chunk_count == expected_chunk_count


def test_body_with_oversized_content_length_is_not_read(client, auth_headers):
    headers = auth_headers | {"Content-Length": str(100 * MEGABYTE)}

    response, chunk_count = stream_oversized_upload(client, "/transcribe", headers)

    assert get_error(response) == (413, "payload_too_large")
    assert chunk_count == 0


def test_upload_without_token_is_not_read(client):
    response, chunk_count = stream_oversized_upload(client, "/transcribe", {})

    assert (response.status_code, chunk_count) == (401, 0)


@pytest.mark.parametrize(("path", "field_name"), UPLOAD_ROUTES)
def test_file_one_byte_over_limit_is_rejected(client, auth_headers, path, field_name):
    response = client.post(path, files={field_name: bytes(15 * MEGABYTE + 1)}, headers=auth_headers)

    assert get_error(response) == (413, "payload_too_large")


def test_largest_file_needs_no_temporary_directory(client, auth_headers, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))

    response = client.post(
        "/transcribe", files={"audio": bytes(15 * MEGABYTE)}, headers=auth_headers
    )

    assert get_error(response) == (422, "invalid_audio")


def test_longest_escaped_text_fits_json_limit(client, auth_headers):
    content = json.dumps({"text": "🍕" * 2000})
    headers = auth_headers | {"Content-Type": "application/json"}

    assert client.post("/analyse/text", content=content, headers=headers).status_code == 200
