"""Tells whether a food that follows a dish is already counted in it."""

from farro.analysis.text.phrases import Phrase
from farro.analysis.vocabulary import categories
from farro.analysis.vocabulary.compounds import (
    BAKED_IN_HEADS,
    CASING_HEADS,
)
from farro.analysis.vocabulary.links import LIST_LINKS, Link
from farro.catalog.models import Food

_MAX_FILLING_CARBS_G = 7
_MIN_FLOUR_CARBS_PER_100_G = 55
_MIN_RECIPE_CARBS_PER_100_G = 5


def is_ingredient(phrase: Phrase, link: Link, host: Food) -> bool:
    """`link` introduced the list that `phrase` is in."""
    food = phrase.food
    if food is None or phrase.has_amount:
        return False
    head_term = phrase.name[-1].head_term
    if host.category in categories.BAKED_SWEETS and head_term in BAKED_IN_HEADS:
        return True
    if host.category in categories.ENCASED_DISHES and food.category == "bread":
        return link in (Link.ON, Link.CONTAINS) or head_term in CASING_HEADS
    if phrase.has_article and phrase.link in LIST_LINKS:
        return False
    if link is Link.CONTAINS and _can_contain(host, food, is_first=phrase.link is link):
        return True
    is_usual = food.category in categories.INGREDIENTS_BY_CATEGORY.get(host.category, ())
    return is_usual and not _may_be_side_dish(food, host)


def _may_be_side_dish(food: Food, host: Food) -> bool:
    """Lettuce is in a burger, but onion rings are beside it, and so are the peas with a pie."""
    if host.category in categories.MIXED_DISHES:
        return host.category != "ready_meals"
    carbs_g = food.typical_portion_g * food.carbs_per_100_g / 100
    return host.category in categories.SAVORY_DISHES and carbs_g > _MAX_FILLING_CARBS_G


def _can_contain(host: Food, food: Food, *, is_first: bool) -> bool:
    """The figure for plain coffee cannot include the milk that it was "made with"."""
    if host.category not in categories.RECIPES:
        return (
            host.category in ("bread", "grains")
            and food.carbs_per_100_g > _MIN_FLOUR_CARBS_PER_100_G
            and food.category == "grains"
        )
    if host.category in categories.DRINKS and host.carbs_per_100_g < _MIN_RECIPE_CARBS_PER_100_G:
        return False
    if is_first:
        return True
    return host.category not in categories.TOPPED_FOODS and food.category not in categories.COURSES
