"""The model server is a mock, built from the documented responses of Ollama and llama.cpp."""

import asyncio
import json
from base64 import b64decode

import httpx
import pytest

from farro.analysis.photo.analyzer import PhotoAnalyzer
from farro.analysis.photo.errors import (
    InvalidImageError,
    PhotoAnalysisFailedError,
    PhotoAnalysisTimeoutError,
    PhotoAnalysisUnavailableError,
)
from farro.analysis.photo.vision_model import VisionModelClient
from tests.analysis.photo.support import encode_image, get_portions

PNG_UPLOAD = encode_image("PNG")
BANANA_REPLY = '{"items": [{"name": "banana", "preparation": "raw", "grams": 120}]}'


def create_completion(content):
    return httpx.Response(200, json={"choices": [{"message": {"content": content}}]})


def create_error(status, message):
    return httpx.Response(status, json={"error": {"message": message}})


FAILURES = {
    "unknown model": create_error(404, "model 'gemma4' not found"),
    "text-only model": create_error(500, "image input is not supported"),
    "loading or overloaded": create_error(503, "Loading model"),
    "not JSON": httpx.Response(200, text="<html></html>"),
    "no choices": httpx.Response(200, json={"choices": []}),
    "null content": create_completion(None),
    "prose": create_completion("This is a banana."),
    "cut off by max_tokens": create_completion(BANANA_REPLY[:40]),
    "item without a name": create_completion('{"items": [{"food": "banana", "grams": 120}]}'),
    "unreachable": httpx.ConnectError("refused"),
    "disconnected": httpx.RemoteProtocolError("closed"),
}


class MockModelServer:
    def __init__(self):
        self.requests = []
        self.result = create_completion(BANANA_REPLY)
        self.delay_seconds = 0

    async def handle_request(self, request):
        self.requests.append(request)
        await asyncio.sleep(self.delay_seconds)
        if isinstance(self.result, Exception):
            raise self.result
        return self.result


@pytest.fixture
def model_server():
    return MockModelServer()


@pytest.fixture
def analyze_photo(estimator, model_server):
    def analyze_photo(image=PNG_UPLOAD, note="", timeout_seconds=10):
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(model_server.handle_request))
        vision_model = VisionModelClient(http_client, "http://model.invalid/v1/", "gemma4")
        analyzer = PhotoAnalyzer(vision_model, estimator, timeout_seconds)
        return asyncio.run(analyzer.analyze(image, note))

    return analyze_photo


def test_reply_is_matched_to_the_catalog(analyze_photo):
    assert get_portions(analyze_photo()) == {"banana": 120}


def test_request_asks_the_named_model_for_structured_output(analyze_photo, model_server):
    analyze_photo()

    [request] = model_server.requests
    body = json.loads(request.content)
    assert request.url.path == "/v1/chat/completions"
    assert (body["model"], body["reasoning_effort"]) == ("gemma4", "none")
    assert body["response_format"]["json_schema"]["schema"]["required"] == ["items"]


def test_request_carries_the_reencoded_photo_and_the_note(analyze_photo, model_server):
    analyze_photo(note="a small one")

    image_part, text_part = json.loads(model_server.requests[0].content)["messages"][0]["content"]
    header, payload = image_part["image_url"]["url"].split(",")
    assert (header, b64decode(payload)[:2]) == ("data:image/jpeg;base64", b"\xff\xd8")
    assert text_part["text"].endswith("a small one")


def test_invalid_image_is_not_sent(analyze_photo, model_server):
    with pytest.raises(InvalidImageError):
        analyze_photo(image=b"not an image")

    assert model_server.requests == []


@pytest.mark.parametrize("failure", FAILURES)
def test_model_failure_is_logged_without_the_meal(analyze_photo, model_server, caplog, failure):
    model_server.result = FAILURES[failure]

    with pytest.raises(PhotoAnalysisFailedError):
        analyze_photo(note="banana")

    assert [record.levelname for record in caplog.records] == ["ERROR"]
    assert "banana" not in caplog.text


def test_slow_model_times_out(analyze_photo, model_server):
    model_server.delay_seconds = 60

    with pytest.raises(PhotoAnalysisTimeoutError):
        analyze_photo(timeout_seconds=0.05)


def test_analysis_is_unavailable_without_a_model(estimator):
    with pytest.raises(PhotoAnalysisUnavailableError):
        asyncio.run(PhotoAnalyzer(None, estimator).analyze(PNG_UPLOAD, ""))
