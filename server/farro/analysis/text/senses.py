"""Resolves names with two meanings: chips or crisps, dry or cooked."""

from collections.abc import Mapping, Sequence
from dataclasses import replace

from farro.analysis.estimates import FoodMatch
from farro.analysis.text.amount_reader import read_amount
from farro.analysis.text.dishes import Dish
from farro.analysis.vocabulary.senses import (
    COOKED_TERMS,
    DEFAULT_SENSE_TERMS,
    DRY_FORM_IDS,
    OTHER_SENSES,
    Sense,
)
from farro.catalog.models import Food

_AMBIGUOUS_QUALITY = 0.55
_MAX_DRY_PORTION_G = 90


def resolve_sense(
    match: FoodMatch, dish: Dish, meal: Sequence[Dish], foods_by_id: Mapping[str, Food]
) -> FoodMatch:
    """Returns the likelier meaning. An ambiguous name lowers the quality of either."""
    head, food = dish.phrase.head, match.food
    terms = _get_terms([dish])
    is_bare_name = head is not None and len(head.tokens) == 1 and head.food is food
    senses = [sense for sense in OTHER_SENSES if head and is_bare_name and sense.term == head.term]
    if senses and terms.isdisjoint(DEFAULT_SENSE_TERMS):
        food_id = next((sense.food_id for sense in senses if _has_evidence(sense, meal)), food.id)
    elif _may_be_dry_weight(food, dish) and terms.isdisjoint(COOKED_TERMS):
        food_id = DRY_FORM_IDS.get(food.id, food.id)
    elif _is_name_guessed(dish):
        food_id = food.id
    else:
        return match
    quality = min(match.quality, _AMBIGUOUS_QUALITY)
    return replace(match, food=foods_by_id.get(food_id, food), quality=quality)


def _is_name_guessed(dish: Dish) -> bool:
    """A corrected typo may be another word, and "banana cereal" may be two foods."""
    phrase = dish.phrase
    if any(token.is_corrected for span in phrase.name for token in span.tokens):
        return True
    foods = [span.food for span in phrase.name if span.is_noun and span.food]
    return not phrase.leading and len(foods) > 1


def _has_evidence(sense: Sense, meal: Sequence[Dish]) -> bool:
    categories = {dish.food.category for dish in meal if dish.food}
    return bool(sense.terms & _get_terms(meal) or sense.categories & categories)


def _may_be_dry_weight(food: Food, dish: Dish) -> bool:
    has_dry_form = any(food_id.startswith("dry-") for food_id in food.alternative_ids)
    if food.id.startswith("dry-") or not (has_dry_form or food.id in DRY_FORM_IDS):
        return False
    grams = read_amount(dish.phrase).grams
    return grams is not None and grams <= _MAX_DRY_PORTION_G


def _get_terms(dishes: Sequence[Dish]) -> set[str]:
    return {token.term for dish in dishes for span in dish.phrase.spans for token in span.tokens}
