"""Resolves names with two meanings: chips or crisps, dry or cooked."""

from collections.abc import Sequence
from dataclasses import replace

from farro.analysis.estimates import FoodMatch
from farro.analysis.names import NameIndex
from farro.analysis.text.amount_reader import read_amount
from farro.analysis.text.dishes import Dish
from farro.analysis.text.spans import get_span_terms
from farro.analysis.vocabulary.senses import (
    COOKED_TERMS,
    DEFAULT_SENSE_TERMS,
    DRY_FORM_IDS,
    Sense,
)
from farro.catalog.models import Food

_AMBIGUOUS_QUALITY = 0.55
_MAX_DRY_PORTION_G = 90


def resolve_sense(
    match: FoodMatch, dish: Dish, meal: Sequence[Dish], senses: Sequence[Sense], names: NameIndex
) -> FoodMatch:
    """Returns the likelier meaning. An ambiguous name lowers the quality of either."""
    head, food = dish.phrase.head, match.food
    terms = _get_terms(dish)
    is_bare_name = head is not None and len(head.tokens) == 1 and head.food is food
    is_ambiguous = is_bare_name and terms.isdisjoint(DEFAULT_SENSE_TERMS)
    senses = [sense for sense in senses if head and is_ambiguous and sense.term == head.term]
    if sense := next((sense for sense in senses if _has_evidence(sense, dish, meal)), None):
        food_id = sense.food_id
    elif _may_be_dry_weight(food, dish) and terms.isdisjoint(COOKED_TERMS):
        food_id = DRY_FORM_IDS.get(food.id, food.id)
    elif any(sense.is_common for sense in senses) or _is_name_guessed(dish):
        food_id = food.id
    else:
        return match
    quality = min(match.quality, _AMBIGUOUS_QUALITY)
    return replace(match, food=names.foods_by_id.get(food_id, food), quality=quality)


def _is_name_guessed(dish: Dish) -> bool:
    """A corrected typo may be another word, and "banana cereal" may be two foods."""
    phrase = dish.phrase
    if any(token.is_corrected for span in phrase.name for token in span.tokens):
        return True
    foods = [span.food for span in phrase.name if span.is_noun and span.food]
    return not phrase.leading and len(foods) > 1


def _has_evidence(sense: Sense, dish: Dish, meal: Sequence[Dish]) -> bool:
    categories = {other.food.category for other in meal if other.food}
    terms = _get_terms(dish).union(*(get_span_terms(other.phrase.name) for other in meal))
    return bool(sense.terms & terms or sense.categories & categories)


def _may_be_dry_weight(food: Food, dish: Dish) -> bool:
    has_dry_form = any(food_id.startswith("dry-") for food_id in food.alternative_ids)
    if food.is_dry or not (has_dry_form or food.id in DRY_FORM_IDS):
        return False
    grams = read_amount(dish.phrase).grams
    return grams is not None and grams <= _MAX_DRY_PORTION_G


def _get_terms(dish: Dish) -> set[str]:
    return {token.term for span in dish.phrase.spans for token in span.tokens}
