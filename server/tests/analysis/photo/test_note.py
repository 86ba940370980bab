import pytest

from tests.analysis.photo.support import create_detections, get_portions

RICE_AND_COLA = create_detections({"white rice": 150, "cola": 330})


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("200 g rice", {"cooked-white-rice": 200, "cola": 330}),
        ("900 g rice", {"cooked-white-rice": 900, "cola": 330}),
        ("75 g dry rice", {"dry-white-rice": 75, "cola": 330}),
        ("cauliflower rice", {"cauliflower-rice": 150, "cola": 330}),
        ("diet coke", {"cooked-white-rice": 150, "diet-cola": 330}),
        ("coke with no sugar", {"cooked-white-rice": 150, "diet-cola": 330}),
        ("sugar free", {"cooked-white-rice": 150, "diet-cola": 330}),
        ("no rice", {"cola": 330}),
        ("didn't drink the coke", {"cooked-white-rice": 150}),
        ("no rice or coke", {}),
        ("and 100 g couscous", {"cooked-couscous": 100, "cooked-white-rice": 150, "cola": 330}),
        ("lunch at work", {"cooked-white-rice": 150, "cola": 330}),
    ],
)
def test_note_overrides_the_model(estimator, note, expected):
    assert get_portions(estimator.estimate_meal(RICE_AND_COLA, note)) == expected


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("200 g", {"cooked-brown-rice": 200}),
        ("200 g rice", {"cooked-brown-rice": 200}),
        ("200 g white rice", {"cooked-white-rice": 200}),
        ("not white rice", {"cooked-brown-rice": 150}),
    ],
)
def test_detected_variant_is_kept_unless_the_note_contradicts_it(estimator, note, expected):
    response = estimator.estimate_meal(create_detections({"brown rice": 150}), note)

    assert get_portions(response) == expected


@pytest.mark.parametrize("note", ["no bun", "burger without the bun"])
def test_omitted_bun_is_subtracted_from_a_detected_burger(estimator, note):
    [item] = estimator.estimate_meal(create_detections({"hamburger": 200}), note).items

    assert item.carbs_per_100_g < 5


@pytest.mark.parametrize(
    ("weights_by_name", "note", "expected"),
    [
        ({"white bread": 56, "banana": 120}, "keto bread", {"banana": 120}),
        ({"white bread": 56}, "low carb", {}),
        ({"cheesecake": 100, "banana": 120}, "sugar free", {"banana": 120}),
        ({"keto bread": 56, "banana": 120}, "", {"banana": 120}),
    ],
)
def test_regular_form_of_a_low_carb_food_is_reported(estimator, weights_by_name, note, expected):
    response = estimator.estimate_meal(create_detections(weights_by_name), note)

    assert get_portions(response) == expected
    assert len(response.unrecognized_phrases) == 1


def test_stated_carbs_replace_that_food(estimator):
    rice, cola = estimator.estimate_meal(RICE_AND_COLA, "rice 30 g carbs").items

    assert rice.portion_g * rice.carbs_per_100_g / 100 == pytest.approx(30)
    assert cola.portion_g == 330


def test_stated_total_is_not_added_to_the_detected_foods(estimator):
    response = estimator.estimate_meal(RICE_AND_COLA, "45 g carbs")

    assert [item.portion_g * item.carbs_per_100_g / 100 for item in response.items] == [45]
    assert response.unrecognized_phrases == ["Cooked white rice", "Cola"]


def test_food_that_replaces_a_different_one_reports_it(estimator):
    response = estimator.estimate_meal(RICE_AND_COLA, "it's couscous")

    assert get_portions(response) == {"cooked-couscous": 150, "cola": 330}
    assert response.unrecognized_phrases == ["Cooked white rice"]


def test_unclear_negation_keeps_the_food_and_is_reported(estimator):
    response = estimator.estimate_meal(RICE_AND_COLA, "I didn't finish the rice")

    assert get_portions(response) == {"cooked-white-rice": 150, "cola": 330}
    assert response.unrecognized_phrases == ["didn't finish"]


def test_food_that_the_model_did_not_list_lowers_confidence(estimator):
    response = estimator.estimate_meal(create_detections({"white bread": 56}), "ham sandwich")

    assert response.confidence == "low"


def test_note_is_used_when_the_model_finds_nothing(estimator):
    assert get_portions(estimator.estimate_meal([], "120 g banana")) == {"banana": 120}
