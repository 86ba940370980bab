"""Tells whether a food that follows a dish is already counted in it."""

from farro.analysis.text.phrases import Phrase
from farro.analysis.text.spans import get_span_terms
from farro.analysis.vocabulary import categories
from farro.analysis.vocabulary.compounds import (
    BAKED_IN_HEADS,
    BREAD_TYPES,
    CASING_HEADS_BY_CATEGORY,
    RAW_MATERIAL_HEADS,
)
from farro.analysis.vocabulary.links import INGREDIENT_LINKS, LIST_LINKS, Link
from farro.analysis.vocabulary.senses import DRY_FORM_IDS
from farro.catalog.models import Food

_MAX_FILLING_CARBS_G = 7
_MIN_SWEET_DRINK_CARBS_PER_100_G = 5
_MIN_MILKY_DRINK_CARBS_PER_100_G = 2.5


def is_ingredient(phrase: Phrase, link: Link, host: Food) -> bool:
    """`link` introduced the list that `phrase` is in."""
    food = phrase.food
    if food is None or phrase.has_amount:
        return False
    head_term = phrase.name[-1].head_term
    if head_term in RAW_MATERIAL_HEADS and phrase.link is link and link is not Link.WITH:
        return True
    if host.category == "fruit" and phrase.link is Link.ON and head_term in ("juice", "syrup"):
        return True
    if host.category in ("coffee_and_tea", "milk") and head_term == "milk" and phrase.link is link:
        return host.carbs_per_100_g >= _MIN_MILKY_DRINK_CARBS_PER_100_G
    if host.category == "frozen_desserts" and phrase.link is Link.ON:
        return head_term in ("chocolate", "cone")
    if host.category in categories.BAKED_SWEETS and head_term in BAKED_IN_HEADS:
        return True
    if host.category in categories.ENCASED_DISHES and food.category == "bread":
        return is_casing(phrase, host) or phrase.link in (Link.ON, Link.CONTAINS)
    if phrase.has_article and phrase.link in LIST_LINKS:
        return False
    if is_blend_of(host, food) and link in INGREDIENT_LINKS and not phrase.has_article:
        return True
    if link is Link.CONTAINS and _can_contain(host, food, is_first=phrase.link is link):
        return True
    is_usual = food.category in categories.INGREDIENTS_BY_CATEGORY.get(host.category, ())
    return is_usual and not _may_be_side_dish(food, host, has_article=phrase.has_article)


def is_blend_of(host: Food, food: Food | None) -> bool:
    """True for a smoothie and its fruit, and for porridge and its oats."""
    if food and host.id.endswith("smoothie"):
        return food.category in ("fruit", "milk", "vegetables", "yogurt")
    return food is not None and DRY_FORM_IDS.get(host.id) == food.id


def is_casing(phrase: Phrase, host: Food) -> bool:
    """True for the bread of "ham sandwich, white bread", but not "ham sandwich, garlic bread"."""
    if phrase.food is None or phrase.food.category != "bread" or phrase.has_article:
        return False
    *modifiers, head_term = get_span_terms(phrase.name)
    is_plain = BREAD_TYPES.issuperset(modifiers)
    return is_plain and head_term in CASING_HEADS_BY_CATEGORY.get(host.category, ())


def _may_be_side_dish(food: Food, host: Food, *, has_article: bool) -> bool:
    """Lettuce is in a burger, but onion rings are beside it, and so are the peas with a pie."""
    if host.category in categories.MIXED_DISHES:
        return host.category != "ready_meals"
    is_substantial = food.typical_portion_g * food.carbs_per_100_g / 100 > _MAX_FILLING_CARBS_G
    return is_substantial and (has_article or host.category in categories.SAVORY_DISHES)


def _can_contain(host: Food, food: Food, *, is_first: bool) -> bool:
    """The figure for plain coffee cannot include the milk that it was "made with"."""
    if host.category in categories.PRODUCE:
        is_recipe = food.category == host.category
    elif host.category in categories.DRINKS:
        is_recipe = host.carbs_per_100_g >= _MIN_SWEET_DRINK_CARBS_PER_100_G
    elif host.category in categories.TOPPED_FOODS:
        is_recipe = food.category == "milk"
    else:
        is_recipe = host.category in categories.RECIPES
    return is_recipe and (is_first or food.category not in categories.COURSES)
