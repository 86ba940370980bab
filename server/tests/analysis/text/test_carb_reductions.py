import pytest


@pytest.mark.parametrize(
    "text",
    [
        "keto bread 2 slices",
        "low carb tortilla",
        "cookies, keto",
        "keto bar",
        "ham sandwich on keto bread",
        "coconut flour muffin",
        "brownie made with almond flour",
        "pizza with cauliflower crust",
        "cauliflower gnocchi",
        "crustless pizza",
        "100g sugar-free cheesecake",
        "diet milkshake",
        "bubble tea no pearls",
        "100g pizza without the crust",
        "sushi no rice",
        "pho without noodles",
        "full english no toast",
    ],
)
def test_low_carb_food_without_a_match_is_unrecognized(analyze, text):
    response = analyze(text)

    assert response.items == []
    assert response.unrecognized_phrases == [text]


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("quesadilla with a low carb tortilla", []),
        ("pad thai with shirataki noodles", ["konjac-noodles"]),
        ("cottage pie with cauliflower mash", ["cauliflower-rice"]),
    ],
)
def test_dish_whose_starch_is_replaced_is_not_counted(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("almond flour pancakes", "almond-flour-pancakes"),
        ("pancakes made with almond flour", "almond-flour-pancakes"),
        ("cauliflower fried rice", "cauliflower-fried-rice"),
        ("chipotle burrito bowl no rice", "burrito-bowl-without-rice"),
        ("zero sugar sweet tea", "diet-iced-tea"),
    ],
)
def test_low_carb_form_is_selected_when_the_catalog_has_it(get_food_ids, text, expected_id):
    assert get_food_ids(text) == [expected_id]


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("latte no sugar", ["latte"]),
        ("unsweetened orange juice", ["orange-juice"]),
        ("crustless ham sandwich", ["ham-sandwich"]),
        ("chana masala no rice", ["chana-masala"]),
        ("orange chicken with cauliflower rice", ["orange-chicken", "cauliflower-rice"]),
        ("brown rice, not white rice", ["cooked-brown-rice"]),
        ("muffin with coffee no sugar", ["muffin", "coffee"]),
        ("keto bread and a banana", ["banana"]),
    ],
)
def test_food_that_keeps_its_carbohydrate_is_counted(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


def test_small_figure_is_kept_at_low_confidence(analyze):
    response = analyze("1 tbsp keto ketchup")

    assert [item.food_id for item in response.items] == ["ketchup"]
    assert response.confidence == "low"


def test_stated_carbs_of_a_low_carb_food_are_kept(get_carbs):
    assert get_carbs("low carb tortilla, 19 g carbs") == [19]


@pytest.mark.parametrize("text", ["bunless cheeseburger", "turkey sandwich lettuce wrapped"])
def test_bread_is_subtracted_from_a_bunless_dish(get_carbs, text):
    [carbs_g] = get_carbs(text)

    assert carbs_g < 12
