"""Phrases in which the food comes with readings, doses and remarks."""

import pytest


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("glucose 3.5 had apple juice", ["apple-juice"]),
        ("sugars low, 3 jelly babies", ["jelly-babies"]),
        ("was 58 had a juice box", ["juice-box"]),
        ("skipped breakfast had a banana", ["banana"]),
        ("not hungry so just a yogurt", ["yogurt"]),
        ("yogurt for pudding", ["yogurt"]),
    ],
)
def test_remark_neither_adds_nor_removes_a_food(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("burger and bun", ["hamburger"]),
        ("ham sandwich (2 slices bread)", ["ham-sandwich"]),
        ("porridge (40g oats, 200ml milk)", ["dry-oats", "milk"]),
        ("smoothie: 1 banana, 200ml milk", ["banana", "milk"]),
        ("an egg, cheese and bacon bagel", ["bacon-and-egg-bagel"]),
    ],
)
def test_dish_and_its_parts_are_counted_once(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("cake with ice cream", ["cake", "vanilla-ice-cream"]),
        ("ice cream with strawberries", ["vanilla-ice-cream", "strawberries"]),
        ("tacos with rice and beans", ["beef-taco", "rice-and-beans"]),
        ("beef stew with mashed potato", ["beef-stew", "mashed-potato"]),
        ("ham sandwich, garlic bread", ["ham-sandwich", "garlic-bread"]),
    ],
)
def test_side_dish_is_counted(get_food_ids, text, expected_ids):
    assert get_food_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("a banana and a half", [189]),
        ("1. banana 2. yogurt", [126, 170]),
        ("2 yogurts 125g", [250]),
        ("2 yogurts 250g", [250]),
        ("2 yogurts, 125g total", [125]),
        ("2 x 60g yogurts", [120]),
        ("double portion of rice", [236]),
        ("a pudding cup", [110]),
        ("a banana and then 1 banana", [126, 126]),
        ("1/8 pie", [150]),
    ],
)
def test_informal_amount_is_read(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_phrase"),
    [
        ("split a brownie", "split"),
        ("couldn't finish the pasta", "couldn't finish"),
        ("chicken and rice but I didn't eat the rice", "rice"),
    ],
)
def test_food_that_was_not_all_eaten_is_reported(analyze, text, expected_phrase):
    assert analyze(text).unrecognized_phrases == [expected_phrase]


def test_size_of_the_meal_is_not_applied_to_its_food(get_portions):
    assert get_portions("a big breakfast of 2 toast") == [50]
