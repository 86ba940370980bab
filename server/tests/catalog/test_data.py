"""Integrity of the catalog's data files. scripts.check_catalog compares them with the tables."""

import re
from collections import Counter

import pytest

from farro.catalog.loader import load_catalog

FOODS = load_catalog()
FOODS_BY_PHRASE = {phrase: food for food in FOODS for phrase in (food.name.lower(), *food.aliases)}
TABLE_JARGON_PATTERN = re.compile(r"\b(NFS|NS|restructured|reconstituted|unenriched)\b|and/or")
REFERENCE = r"(fndds|sr|cofid|ciqual):[\d-]+"
SOURCE_PATTERN = re.compile(rf"{REFERENCE}|[\d.]+ {REFERENCE}( \+ [\d.]+ {REFERENCE})*( = \d+)?")


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def find_invalid_ids(is_valid):
    return [food.id for food in FOODS if not is_valid(food)]


def test_catalog_has_at_least_2000_foods():
    assert len(FOODS) >= 2000


def test_ids_are_unique():
    assert find_duplicates(food.id for food in FOODS) == []


def test_no_name_or_alias_belongs_to_two_foods():
    phrases = (phrase for food in FOODS for phrase in {food.name.lower(), *food.aliases})

    assert find_duplicates(phrases) == []


def test_names_fit_in_a_meal_item():
    assert find_invalid_ids(lambda food: 0 < len(food.name) <= 80) == []


def test_names_have_no_table_jargon():
    assert find_invalid_ids(lambda food: not TABLE_JARGON_PATTERN.search(food.name)) == []


def test_every_food_has_an_emoji():
    assert find_invalid_ids(lambda food: re.fullmatch(r"[^\x00-\x7f]{1,2}", food.emoji)) == []


def test_fiber_is_part_of_carbohydrate():
    assert find_invalid_ids(lambda f: 0 <= f.fiber_per_100_g <= f.carbs_per_100_g <= 100) == []


def test_typical_portions_are_in_range():
    assert find_invalid_ids(lambda food: 0 < food.typical_portion_g <= 800) == []


def test_every_food_has_household_portions_in_range():
    def has_valid_portions(food):
        return food.portions and all(0 < portion.weight_g <= 5000 for portion in food.portions)

    assert find_invalid_ids(has_valid_portions) == []


def test_units_are_unique_within_a_food():
    assert find_invalid_ids(lambda f: not find_duplicates(p.unit for p in f.portions)) == []


def test_units_can_follow_a_count():
    assert find_invalid_ids(lambda f: all(re.match("[a-z]", p.unit) for p in f.portions)) == []


def test_alternatives_are_other_catalog_foods():
    ids = {food.id for food in FOODS}

    def has_valid_alternatives(food):
        return ids.issuperset(food.alternative_ids) and food.id not in food.alternative_ids

    assert find_invalid_ids(has_valid_alternatives) == []


def test_every_food_cites_table_rows():
    assert find_invalid_ids(lambda food: SOURCE_PATTERN.fullmatch(food.source)) == []


@pytest.mark.parametrize(
    ("phrase", "expected_id", "expected_alternative_id"),
    [
        ("rice", "cooked-white-rice", "dry-white-rice"),
        ("pasta", "cooked-pasta", "dry-pasta"),
        ("porridge", "porridge", "dry-oats"),
        ("toast", "white-toast", "wholemeal-toast"),
        ("coke", "cola", "diet-cola"),
        ("flapjack", "oat-flapjack", "pancakes"),
    ],
)
def test_plain_word_names_the_usual_food_and_offers_its_alternative(
    phrase, expected_id, expected_alternative_id
):
    food = FOODS_BY_PHRASE[phrase]

    assert food.id == expected_id
    assert expected_alternative_id in food.alternative_ids
