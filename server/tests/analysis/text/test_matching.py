import pytest


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("BANANAS", ["banana"]),
        ("crème brûlée", ["creme-brulee"]),
        ("blueberrys", ["blueberries"]),
        ("cookies", ["cookie"]),
    ],
)
def test_case_accents_and_plurals_are_ignored(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("bannana", ["banana"]),
        ("chiken sandwhich", ["chicken-sandwich"]),
        ("choclate cake", ["chocolate-cake"]),
        ("orangejuice", ["orange-juice"]),
    ],
)
def test_typo_is_corrected(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("200g pasta", ["cooked-pasta"]),
        ("100g dry pasta", ["dry-pasta"]),
        ("pasta (100g dry)", ["dry-pasta"]),
        ("pasta 100g uncooked", ["dry-pasta"]),
        ("75g raw rice", ["dry-white-rice"]),
        ("40g porridge", ["dry-oats"]),
        ("250g porridge", ["porridge"]),
        ("50g oats cooked with 200ml milk", ["dry-oats", "milk"]),
        ("raw bean sprouts", ["bean-sprouts"]),
        ("dry toast", ["white-toast"]),
        ("250g hot chocolate made from cocoa mix", ["hot-chocolate"]),
        ("100g dry pasta with tomato sauce", ["dry-pasta", "tomato-pasta-sauce"]),
    ],
)
def test_dry_and_cooked_forms_are_told_apart(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("coke", ["cola"]),
        ("coke zero", ["diet-cola"]),
        ("coke, diet", ["diet-cola"]),
        ("no sugar coke", ["diet-cola"]),
        ("zero sugar sprite", ["diet-lemon-lime-or-fruit-soda"]),
        ("red bull no sugar", ["sugar-free-red-bull"]),
        ("red bull sugar-free energy drink", ["sugar-free-red-bull"]),
        ("non diet coke", ["cola"]),
        ("full sugar coke", ["cola"]),
        ("diet cherry pepsi", ["diet-cola"]),
        ("tea no sugar", ["tea"]),
    ],
)
def test_diet_and_regular_drinks_are_told_apart(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("steak and chips", ["steak", "chips-thick-cut"]),
        ("steak and a bag of chips", ["steak", "crisps"]),
        ("chips and salsa", ["tortilla-chips", "salsa"]),
        ("tea and 2 biscuits", ["tea", "digestive-biscuit"]),
        ("beans on toast", ["baked-beans-in-tomato-sauce", "white-toast"]),
        ("glass of squash", ["fruit-squash-diluted"]),
    ],
)
def test_rest_of_the_meal_selects_the_regional_meaning(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("pasta", "dry-pasta"),
        ("coke", "diet-cola"),
        ("steak and chips", "crisps"),
    ],
)
def test_easily_mistaken_food_is_offered_as_an_alternative(analyze, text, expected_id):
    assert expected_id in [food.food_id for food in analyze(text).items[-1].alternatives]


@pytest.mark.parametrize(
    "text",
    [
        "...",
        "hello how are you",
        "I walked the dog",
        "paste it on the table",
        "the meeting was at nine",
        "my blood sugar is 5.6",
        "I need an energy boost today",
    ],
)
def test_text_without_food_gives_no_items(analyze, text):
    assert analyze(text).items == []


@pytest.mark.parametrize(
    ("text", "expected_phrase"),
    [
        ("toast and zorblax", "zorblax"),
        ("chicken zorblax", "zorblax"),
        ("100g zorblax and an apple", "100g zorblax"),
        ("toast and a bowl of something", "a bowl of something"),
        ("a happy meal", "a happy meal"),
        ("toast and 4 tabs", "4 tabs"),
        ("coffee and a picnic", "a picnic"),
        ("big mac meal", "meal"),
        ("寿司", "寿司"),
        ("🍕", "🍕"),
    ],
)
def test_possible_food_without_a_match_is_reported(analyze, text, expected_phrase):
    assert analyze(text).unrecognized_phrases == [expected_phrase]


def test_item_carries_the_catalog_figures(analyze):
    item = analyze("a banana").items[0]

    assert (item.name, item.carbs_per_100_g, item.fiber_per_100_g) == ("Banana", 22.7, 1.7)


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("kfc coleslaw", ["coleslaw"]),
        ("krispy kreme coffee", ["coffee"]),
        ("kfc and a cola", ["fried-chicken", "cola"]),
    ],
)
def test_restaurant_before_a_food_is_not_a_food_itself(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids
