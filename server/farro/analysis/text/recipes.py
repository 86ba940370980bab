"""Folds foods into the dish before them when the catalog has a recipe that includes them.

"A bagel with egg, cheese and bacon" is one bacon and egg bagel.
"""

from collections.abc import Iterator, Sequence
from itertools import takewhile

from farro.analysis.matcher import FoodMatcher
from farro.analysis.names import FoodName
from farro.analysis.text.dishes import Dish
from farro.analysis.text.ingredients import is_casing, is_ingredient
from farro.analysis.text.queries import get_description_terms
from farro.analysis.text.spans import get_span_terms
from farro.analysis.vocabulary.categories import (
    CLASS_TERMS,
    DRINKS,
    ENCASED_DISHES,
    PROTEINS,
    SAVORY_DISHES,
    TOPPED_FOODS,
)
from farro.analysis.vocabulary.links import Link
from farro.analysis.vocabulary.variants import DRY_TERMS, OPTIONAL_TERMS

_MAX_PART_COUNT = 6
_MIN_REWORDED_TERM_COUNT = 3


def fold_recipes(dishes: Sequence[Dish], matcher: FoodMatcher) -> Iterator[Dish]:
    remaining = list(dishes)
    while remaining:
        dish = remaining.pop(0)
        parts = list(takewhile(_may_be_part, remaining[:_MAX_PART_COUNT]))
        if parts and dish.food and not _is_weighed_staple(dish):
            folded = _fold_packaged_meal(dish, parts) or _fold_named_recipe(dish, parts, matcher)
            for part in parts:
                if part in folded or _is_already_counted(part, dish):
                    dish.details += [part.phrase, *part.details]
                    dish.omissions += part.omissions
                    remaining.remove(part)
        yield dish


def _is_weighed_staple(dish: Dish) -> bool:
    """True for "80 g dry pasta", but not for "a 250 g serving of pasta"."""
    if dish.food is None or dish.food.category != "grains":
        return False
    terms = {token.term for span in dish.phrase.spans for token in span.tokens}
    return bool(terms & DRY_TERMS) or (dish.phrase.has_weight and "of" not in terms)


def _may_be_part(dish: Dish) -> bool:
    phrase = dish.phrase
    if _is_measured_casing(dish):
        return True
    if dish.food is None or phrase.has_amount or phrase.link in (Link.SEPARATE, Link.PURPOSE):
        return False
    return dish.host is not None or not phrase.has_article


def _is_measured_casing(dish: Dish) -> bool:
    """Tells whether `dish` is the bread of "a ham sandwich on 2 slices of rye"."""
    host_food = dish.host.food if dish.host else None
    if not dish.food or not host_food or host_food.category not in ENCASED_DISHES:
        return False
    is_under = dish.food.category == "bread" and dish.phrase.link in (Link.ON, Link.CONTAINS)
    return is_under or (dish.phrase.link is not Link.AND and is_casing(dish.phrase, host_food))


def _is_already_counted(part: Dish, dish: Dish) -> bool:
    """Tells whether `part` repeats a name of `dish`: "a jam sandwich with strawberry jam"."""
    head = part.phrase.head
    if not (head and head.food and dish.food and part.host):
        return False
    if dish.food.category == head.food.category:
        return False
    is_repeated = head.head_term in get_span_terms(dish.phrase.name)
    return dish.food.category in SAVORY_DISHES and (is_repeated or _is_measured_casing(part))


def _fold_packaged_meal(dish: Dish, parts: list[Dish]) -> list[Dish]:
    """The foods listed before "baby food" or "frozen meal" are in the same package."""
    for index, other in enumerate((dish, *parts)):
        category = other.food.category if other.food else None
        if category == "baby_food" or (category == "ready_meals" and dish.phrase.has_amount):
            dish.recipe = other.food
            return parts if category == "baby_food" else parts[:index]
    return []


def _fold_named_recipe(dish: Dish, parts: list[Dish], matcher: FoodMatcher) -> list[Dish]:
    """Sets `dish.recipe` and returns the parts that it includes."""
    terms = [term for other in (dish, *parts) for term in get_description_terms(other)]
    for name in matcher.find_contained_names(terms):
        if not _is_recipe_for(dish, name, parts[0].phrase.link):
            continue
        included = [part for part in parts if _is_named_in(part, name, dish)]
        folded = [
            part
            for part in parts
            if part in included or is_ingredient(part.phrase, Link.WITH, name.food)
        ]
        if included and parts[0] in folded:
            dish.recipe = name.food
            return folded
    return []


def _is_named_in(part: Dish, name: FoodName, dish: Dish) -> bool:
    head = part.phrase.head
    if head is None or head.food is None:
        return False
    if head.food.category in DRINKS and part.host is None:
        return False
    terms = name.terms.difference(get_span_terms(dish.phrase.name))
    # "Rice with stir fried vegetables" is not vegetable fried rice.
    modifiers = set(get_span_terms([head])) - OPTIONAL_TERMS - {head.head_term}
    if head.food.category == "frozen_desserts" and not name.has_link:
        return False
    may_be_side = head.food.category in (*SAVORY_DISHES, "potatoes")
    if (modifiers & terms or may_be_side) and not modifiers <= name.terms:
        return False
    return head.head_term in terms or CLASS_TERMS.get(head.food.category) in terms


def _is_recipe_for(dish: Dish, name: FoodName, link: Link) -> bool:
    head, category = dish.phrase.head, name.food.category
    if link is Link.COMMA:
        # "An egg, cheese and bacon bagel" is one food, but "eggs, bacon, bagel" is a list.
        is_first_filling = head is not None and not head.tokens[-1].is_plural
        is_protein = dish.food is not None and dish.food.category in PROTEINS
        is_introduced = dish.phrase.has_article and is_first_filling and is_protein
        return is_introduced and category in ("meat_dishes", "sandwiches")
    if name.food is dish.food and name.has_link:
        return True
    if head is None or head.food is None or head.head_term not in name.terms:
        return False
    is_same_category = category == head.food.category
    # "2 sausages and mash" counts sausages, not plates.
    is_counted = dish.phrase.has_quantity and head.tokens[-1].is_plural
    if is_counted and (name.is_list or name.head_term != head.head_term):
        return False
    if link is Link.CONTAINS:
        return is_same_category or category in SAVORY_DISHES
    # "Bread with banana" is not banana bread.
    is_specific = name.has_link or len(name.terms) >= _MIN_REWORDED_TERM_COUNT
    if category in SAVORY_DISHES:
        return is_specific
    if category == "frozen_desserts" and not name.has_link:
        return False
    return is_specific and is_same_category and link is Link.WITH and category not in TOPPED_FOODS
