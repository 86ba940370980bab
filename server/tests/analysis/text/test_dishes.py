import pytest


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        (
            "2 slices of toast with jam and a glass of orange juice",
            ["white-toast", "jam", "orange-juice"],
        ),
        ("pizza and dessert which was cake", ["cheese-pizza", "cake"]),
        ("ice cream with some cream", ["vanilla-ice-cream", "cream"]),
        ("toast and jam", ["white-toast", "jam"]),
        ("toast/banana", ["white-toast", "banana"]),
        ("burger with onion rings", ["hamburger", "onion-rings"]),
        ("bread with banana", ["white-bread", "banana"]),
        ("cookie with a snickers", ["cookie", "snickers"]),
        ("chicken biryani with raita", ["chicken-biryani", "raita"]),
        ("2 sausages and mash", ["pork-sausage", "mashed-potato"]),
    ],
)
def test_listed_foods_are_separate_items(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("two eggs bacon toast coffee", ["egg", "bacon", "white-toast", "coffee"]),
        ("burger fries coke", ["hamburger", "french-fries", "cola"]),
        ("oats milk banana", ["dry-oats", "milk", "banana"]),
        ("apple orange juice", ["apple", "orange-juice"]),
        (
            "I had two slices of toast butter jam and some tea.",
            ["white-toast", "butter", "jam", "tea"],
        ),
    ],
)
def test_list_needs_no_punctuation(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("mac and cheese", ["macaroni-cheese"]),
        ("200g macaroni and cheese", ["macaroni-cheese"]),
        ("fish and chips", ["fish-and-chips"]),
        ("ham and cheese sandwich", ["ham-and-cheese-sandwich"]),
        ("salt and vinegar crisps", ["flavoured-crisps"]),
        ("half and half", ["half-and-half"]),
    ],
)
def test_name_with_a_link_is_one_item(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("chocolate light ice cream", ["light-chocolate-ice-cream"]),
        ("penne pasta", ["cooked-pasta"]),
        ("2 eggo waffles", ["frozen-waffle"]),
        ("caramel frappuccino", ["frappuccino"]),
        ("a can of sports drink, Powerade", ["powerade"]),
    ],
)
def test_reworded_name_is_one_item(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("burger with lettuce and tomato", ["hamburger"]),
        ("ham sandwich on 2 slices of rye", ["ham-sandwich"]),
        ("a bagel with egg and bacon", ["bacon-and-egg-bagel"]),
        ("carrot cake with icing", ["carrot-cake"]),
        ("porridge made with 40g oats and 200ml milk", ["dry-oats", "milk"]),
        ("coffee and toast, with sugar in the coffee", ["coffee", "white-toast", "sugar"]),
    ],
)
def test_ingredients_are_not_counted_twice(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("a banana and then another banana", ["banana", "banana"]),
        ("rice, dal, rice", ["cooked-white-rice", "dal", "cooked-white-rice"]),
        ("toast with jam, toast with butter", ["white-toast", "jam", "white-toast", "butter"]),
    ],
)
def test_second_helping_is_counted(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("chicken curry without rice", ["chicken-curry"]),
        ("curry, no rice, one naan", ["chicken-curry", "naan"]),
        ("pasta instead of rice", ["cooked-pasta"]),
        ("burger but no fries", ["hamburger"]),
        ("salad without onion and tomato", ["green-salad"]),
        ("burger no pickles and fries", ["hamburger", "french-fries"]),
    ],
)
def test_negated_food_is_left_out(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("not much rice", ["cooked-white-rice"]),
        ("I'm not sure maybe two slices of toast", ["white-toast"]),
    ],
)
def test_hedge_is_not_a_negation(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_carbs_g"),
    [
        ("burger no bun", 4.6),
        ("Hamburger, no bun", 4.6),
        ("hot dog without the bun", 6.2),
    ],
)
def test_dish_without_its_bread_loses_most_carbs(get_carbs, text, expected_carbs_g):
    assert get_carbs(text) == [pytest.approx(expected_carbs_g, abs=0.5)]


def test_times_and_doses_are_not_amounts(get_portions):
    assert get_portions("at 8 I took 4 units and had an apple") == [200]


def test_text_after_the_fortieth_food_is_reported(analyze):
    response = analyze("10g rice, " * 40 + "2 eggs, toast")

    assert len(response.items) == 40
    assert response.unrecognized_phrases == ["2 eggs, toast"]


@pytest.mark.parametrize(
    ("text", "expected_phrase"),
    [
        ("a muffin but I only ate half", "half"),
        ("two no three slices of toast", "three slices of toast"),
    ],
)
def test_correction_of_an_amount_is_reported(analyze, text, expected_phrase):
    assert analyze(text).unrecognized_phrases == [expected_phrase]
