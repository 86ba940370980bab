import pytest

from farro.analysis.photo.vision_model import DetectedFood
from farro.catalog.loader import load_catalog
from tests.analysis.photo.support import create_detections, get_portions

RICE = next(food for food in load_catalog() if food.id == "cooked-white-rice")


@pytest.mark.parametrize(
    ("name", "grams"), [("white rice", 150), ("cola", 330), ("lettuce", 120), ("saltine", 3)]
)
def test_plausible_weight_is_kept(estimator, name, grams):
    [item] = estimator.estimate_meal(create_detections({name: grams}), "").items

    assert (item.portion_g, item.is_portion_assumed) == (grams, False)


@pytest.mark.parametrize("grams", [None, 0, -20, 0.15, 1e9])
def test_unusable_weight_becomes_the_assumed_typical_portion(estimator, grams):
    [item] = estimator.estimate_meal(create_detections({"white rice": grams}), "").items

    assert (item.portion_g, item.is_portion_assumed) == (RICE.typical_portion_g, True)


@pytest.mark.parametrize("grams", [10, 900])
def test_implausible_weight_is_pulled_toward_the_typical_portion(estimator, grams):
    [item] = estimator.estimate_meal(create_detections({"white rice": grams}), "").items

    lower_g, upper_g = sorted([grams, RICE.typical_portion_g])
    assert lower_g < item.portion_g < upper_g
    assert item.is_portion_assumed


@pytest.mark.parametrize(
    ("name", "preparation", "expected_id"),
    [
        ("Bar, protein, peanut butter", "not applicable", "protein-bar"),
        ("Soft drink, cola, zero sugar", None, "diet-cola"),
        ("white bread", "toasted", "white-toast"),
        ("oats", "cooked", "oatmeal"),
        ("oats, boiled", None, "oatmeal"),
        ("Rice, mixed grain, cooked", "boiled", "cooked-white-rice"),
        ("Burger, beef, on bun with lettuce", "grilled", "hamburger"),
        ("rice", "raw", "cooked-white-rice"),
        ("macaroni and cheese", "baked", "macaroni-cheese"),
    ],
)
def test_description_matches_one_catalog_food(estimator, name, preparation, expected_id):
    response = estimator.estimate_meal([DetectedFood(name=name, preparation=preparation)], "")

    assert list(get_portions(response)) == [expected_id]


@pytest.mark.parametrize(
    ("name", "expected_ids"),
    [
        ("Cereal, corn flakes, with milk", ["cornflakes", "milk"]),
        ("salmon and rice", ["salmon", "cooked-white-rice"]),
    ],
)
def test_weight_is_shared_between_the_foods_in_one_name(estimator, name, expected_ids):
    portions = get_portions(estimator.estimate_meal(create_detections({name: 250}), ""))

    assert list(portions) == expected_ids
    assert sum(portions.values()) == pytest.approx(250, abs=0.1)


def test_food_listed_once_for_each_piece_becomes_one_item(estimator):
    response = estimator.estimate_meal([DetectedFood(name="pancake", grams=40)] * 3, "")

    assert [item.portion_g for item in response.items] == [120]


def test_food_missing_from_the_catalog_is_reported(estimator):
    response = estimator.estimate_meal(create_detections({"zorblax": 80, "banana": 120}), "")

    assert get_portions(response) == {"banana": 120}
    assert (response.unrecognized_phrases, response.confidence) == (["zorblax"], "low")


def test_photo_without_food_gives_no_items(estimator):
    response = estimator.estimate_meal([], "")

    assert (response.items, response.confidence) == ([], "low")


def test_photo_alone_is_never_high_confidence(estimator):
    response = estimator.estimate_meal(create_detections({"boiled egg": 50}), "")

    assert response.confidence == "medium"


def test_large_carbohydrate_portion_is_low_confidence(estimator):
    response = estimator.estimate_meal(create_detections({"cheese pizza": 400}), "")

    assert response.confidence == "low"
