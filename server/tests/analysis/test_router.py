import logging
from io import BytesIO

import pytest
from PIL import Image

from tests.support import get_error, post_text


@pytest.fixture
def vision_client(create_client, vision_server):
    return create_client(vision_model_url=vision_server.url, vision_model_name="test-model")


def post_photo(client, headers, **fields):
    image = BytesIO()
    Image.new("RGB", (320, 240), "yellow").save(image, "JPEG")
    files = {"image": ("meal.jpg", image.getvalue(), "image/jpeg")}
    return client.post("/analyse/image", files=files, data=fields, headers=headers)


def test_text_gives_one_item_for_each_food(client, auth_headers):
    description = "2 slices of toast with jam and a glass of orange juice"

    items = post_text(client, auth_headers, description).json()["items"]

    assert [item["name"] for item in items] == ["White toast", "Jam", "Orange juice"]


def test_text_item_has_camel_case_amounts(client, auth_headers):
    [item] = post_text(client, auth_headers, "150 g cooked white rice").json()["items"]

    assert item["portionG"] == 150
    assert item["carbsPer100G"] == pytest.approx(28, abs=3)


def test_text_without_food_gives_no_items(client, auth_headers):
    response = post_text(client, auth_headers, "")

    assert response.json() == {"items": [], "confidence": "low", "unrecognizedPhrases": []}


def test_text_over_limit_is_rejected(client, auth_headers):
    assert get_error(post_text(client, auth_headers, "a" * 2001)) == (422, "invalid_request")


def test_region_applies_to_text(client, auth_headers):
    body = {"text": "chips", "region": "GB"}

    [item] = client.post("/analyse/text", json=body, headers=auth_headers).json()["items"]

    assert item["foodId"] == "chips-thick-cut"


def test_malformed_region_is_rejected(client, auth_headers):
    body = {"text": "chips", "region": "Britain"}

    response = client.post("/analyse/text", json=body, headers=auth_headers)

    assert get_error(response) == (422, "invalid_request")


def test_region_applies_to_note(vision_client, auth_headers):
    items = post_photo(vision_client, auth_headers, note="and chips", region="GB").json()["items"]

    assert [item["foodId"] for item in items] == ["chips-thick-cut", "banana"]


def test_photo_is_unavailable_without_model(client, auth_headers):
    assert get_error(post_photo(client, auth_headers)) == (503, "photo_analysis_unavailable")


def test_photo_gives_foods_that_model_detected(vision_client, auth_headers):
    items = post_photo(vision_client, auth_headers).json()["items"]

    assert [item["name"] for item in items] == ["Banana"]


def test_note_reaches_model(vision_client, vision_server, auth_headers):
    post_photo(vision_client, auth_headers, note="very ripe")

    assert "very ripe" in vision_server.request_body


def test_note_over_limit_is_rejected(client, auth_headers):
    assert get_error(post_photo(client, auth_headers, note="a" * 2001)) == (422, "invalid_request")


def test_undecodable_photo_is_rejected(vision_client, auth_headers):
    response = vision_client.post("/analyse/image", files={"image": b"text"}, headers=auth_headers)

    assert get_error(response) == (422, "invalid_image")


def test_no_transaction_is_open_during_model_call(vision_client, vision_server, auth_headers):
    post_photo(vision_client, auth_headers)

    assert vision_server.open_transaction_count == 0


def test_meal_text_is_not_logged(vision_client, auth_headers, caplog):
    with caplog.at_level(logging.DEBUG):
        post_text(vision_client, auth_headers, "one banana").raise_for_status()
        post_photo(vision_client, auth_headers, note="one banana").raise_for_status()

    assert "banana" not in caplog.text.lower()
