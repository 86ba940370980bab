"""Detects a match that ignores words which remove most of a food's carbohydrate."""

from collections.abc import Sequence, Set

from farro.analysis.names import NEGATION_PREFIX, NameIndex
from farro.analysis.text.dishes import Dish
from farro.analysis.text.phrases import Phrase
from farro.analysis.text.queries import get_description_terms
from farro.analysis.text.spans import Span, get_span_terms
from farro.analysis.vocabulary import categories, variants
from farro.analysis.vocabulary.compounds import CATEGORIES_BY_SUBSTITUTE
from farro.catalog.models import Food

_MIN_STARCHY_CARBS_PER_100_G = 10
_MIN_SWEETENED_CARBS_PER_100_G = 7


def ignores_carb_reduction(dish: Dish, food: Food, meal: Sequence[Dish], names: NameIndex) -> bool:
    """True when `food` is the regular form of "keto bread", "diet mocha" or "sushi, no rice"."""
    food_terms = names.terms_by_food_id[food.id]
    terms = set(get_description_terms(dish)) - food_terms
    omitted_spans = (span for omission in dish.omissions for span in omission.spans)
    additions = [*dish.details, *(other.phrase for other in meal if other.host is dish)]
    return food_terms.isdisjoint(variants.LOW_CARB_TERMS) and (
        _replaces_starch(terms, dish, food)
        or (food_terms.isdisjoint(variants.DIET_TERMS) and _removes_sugar(terms, food))
        or any(_is_starch_substitute(addition, dish, food) for addition in additions)
        or any(_is_included_starch(span, dish, food, food_terms) for span in omitted_spans)
    )


def _replaces_starch(terms: Set[str], dish: Dish, food: Food) -> bool:
    modifiers = terms & {span.term for span in dish.phrase.name}
    return (
        not terms.isdisjoint(variants.LOW_CARB_TERMS)
        or (not terms.isdisjoint(variants.UNCOATED_TERMS) and not _is_bread_based(food))
        or any(food.category in CATEGORIES_BY_SUBSTITUTE.get(term, ()) for term in modifiers)
    )


def _removes_sugar(terms: Set[str], food: Food) -> bool:
    """False for the natural sugars of unsweetened juice, or of a latte with no sugar."""
    if food.carbs_per_100_g < _MIN_SWEETENED_CARBS_PER_100_G:
        return False
    if food.category == "juices":
        return "diet" in terms
    return food.category in categories.SWEETENED_FOODS and bool(terms & variants.SUGAR_FREE_TERMS)


def _is_included_starch(omitted: Span, dish: Dish, food: Food, food_terms: Set[str]) -> bool:
    if NEGATION_PREFIX + omitted.head_term in food_terms:
        return False
    if omitted.term in variants.STARCHY_PARTS:
        return not _is_bread_based(food)
    if omitted.food is None or omitted.food.category not in categories.STARCHES:
        return False
    # "Brown rice, not white rice" rules out another food, and `apply_omissions` removes a bun.
    is_exempt = food.category in categories.STARCHES | categories.ENCASED_DISHES
    return (omitted.head_term in food_terms and not is_exempt) or _may_include_staple(dish, food)


def _is_starch_substitute(addition: Phrase, dish: Dish, food: Food) -> bool:
    """True for the end of "tacos with keto tortillas" and "pad thai with konjac noodles"."""
    if addition.food is None:
        return False
    if addition.food.category == "bread" and food.category in categories.ENCASED_DISHES:
        return not variants.LOW_CARB_TERMS.isdisjoint(get_span_terms(addition.spans))
    return addition.food.id in variants.STAPLE_SUBSTITUTE_IDS and _may_include_staple(dish, food)


def _may_include_staple(dish: Dish, food: Food) -> bool:
    head_term = dish.phrase.name[-1].head_term
    is_mixed = food.category in categories.MIXED_DISHES - {"savory_pastries"} or head_term == "bowl"
    is_starchy = food.carbs_per_100_g >= _MIN_STARCHY_CARBS_PER_100_G
    return is_mixed and is_starchy and head_term not in variants.STARCH_FREE_HEADS


def _is_bread_based(food: Food) -> bool:
    """Bread without its crust keeps most of its carbohydrate."""
    return food.category in ("bread", "sandwiches")
