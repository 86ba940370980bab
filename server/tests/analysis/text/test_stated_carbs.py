import pytest


@pytest.mark.parametrize(
    ("text", "expected_carbs_g"),
    [
        ("cereal bar, 22 g carbs", [22]),
        ("22g carbs cereal bar", [22]),
        ("15g carbs", [15]),
        ("carbs: 45", [45]),
        ("ten grams of carbs", [10]),
        ("soup 18,5 g carbohydrate", [18.5]),
        ("zorblax bar 22g carbs", [22]),
        ("jelly 0g carbs", [0]),
        ("180g carbs", [180]),
        ("2 cereal bars 18g carbs each", [36]),
        ("2 cookies, each cookie 11g carbs", [22]),
        ("3 cookies, 20g carbs per 2 cookies", [30]),
        ("half a pizza, whole pizza is 120g carbs", [60]),
        ("250ml smoothie 11g carbs/100ml", [27.5]),
        ("80g granola, 60g carbs per 100g", [48]),
    ],
)
def test_stated_figure_is_kept_exactly(get_carbs, text, expected_carbs_g):
    assert get_carbs(text) == expected_carbs_g


@pytest.mark.parametrize(
    ("text", "expected_carbs_g"),
    [
        ("toast with jam 30g carbs", [30]),
        ("burger and fries 70g carbs total", [70]),
        ("50 carbs for burger and fries", [50]),
        ("15g carbs and 100g rice", [15, 28]),
        ("100g rice and a cereal bar 22g carbs", [28, 22]),
        ("100g rice and 15g carbs", [28, 15]),
    ],
)
def test_figure_covers_the_foods_that_it_fits(get_carbs, text, expected_carbs_g):
    assert get_carbs(text) == expected_carbs_g


@pytest.mark.parametrize(
    "text",
    [
        "10g cereal bar with 22g carbs",
        "5000g carbs",
        "-5g carbs",
        "3 carb portions",
        "3 cookies, 20g carbs per serving",
    ],
)
def test_impossible_or_ambiguous_figure_is_reported(analyze, text):
    assert analyze(text).unrecognized_phrases == [text]


def test_only_a_stated_figure_is_marked_as_stated(analyze):
    items = analyze("a banana and a cereal bar 22g carbs").items

    assert [item.stated_carbs_g for item in items] == [None, 22]


def test_stated_figure_has_no_fiber_to_subtract(analyze):
    assert analyze("cereal bar, 22 g carbs").items[0].fiber_per_100_g is None


def test_weight_beside_a_figure_is_kept(get_portions):
    assert get_portions("yogurt 150g 12.5g carbs") == [150]


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("a protein bar 20g protein", [60]),
        ("45g protein bar", [45]),
        ("25g protein powder", [25]),
    ],
)
def test_protein_figure_is_told_from_a_weight(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g
