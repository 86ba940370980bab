"""Values and request helpers that the HTTP tests share."""

import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

EMAIL = "user@example.com"
PASSWORD = "original password"
NEW_PASSWORD = "replacement password"
JWT_SECRET = "a-test-secret-of-at-least-32-characters"

DEV_COMMAND = [sys.executable, "-m", "dev", "--host", "127.0.0.1"]
SPEECH_WAV = (Path(__file__).parent / "fixtures" / "toast_and_juice.wav").read_bytes()
SPEECH_TRANSCRIPT = "Two slices of toast with jam and a glass of orange juice"


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.error = None

    def send_message(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def sign_in(client, email=EMAIL, password=PASSWORD, address="192.0.2.1"):
    return client.post(
        "/auth/signin",
        json={"email": email, "password": password},
        headers={"X-Forwarded-For": address},
    )


def get_auth_headers(auth_response):
    return {"Authorization": f"Bearer {auth_response.json()['token']}"}


def sign_out(client, headers):
    return client.post("/auth/signout", headers=headers)


def post_text(client, headers, text="an apple"):
    return client.post("/analyse/text", json={"text": text}, headers=headers)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_concurrent_statuses(send_request, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return sorted(future.result().status_code for future in futures)
