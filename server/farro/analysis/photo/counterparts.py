"""Finds the foods in a photo that a food in the user's note refers to."""

from collections.abc import Sequence

from farro.analysis.estimates import FoodEstimate
from farro.analysis.names import get_head_term, tokenize_name
from farro.analysis.tokens import Token
from farro.analysis.vocabulary.links import Link
from farro.catalog.models import Food


def find_counterparts(food: Food, detected: Sequence[FoodEstimate]) -> list[FoodEstimate]:
    """Returns the estimates of `food` itself, or else of the first variant of it."""
    detected_foods = [estimate.food for estimate in detected]
    variants = (candidate for candidate in detected_foods if _is_variant(food, candidate))
    counterpart = food if food in detected_foods else next(variants, None)
    return [estimate for estimate in detected if estimate.food == counterpart]


def is_generic_name(note: Sequence[Token], noted: Food, detected: Food) -> bool:
    """Tells whether `note` selects `noted` only by a plain word that also fits `detected`."""
    if any(token.link is Link.WITHOUT for token in note):
        return False
    terms = get_name_terms(noted).intersection(token.term for token in note)
    plain_words = {name[0].term for name in _tokenize_names(noted) if len(name) == 1}
    fits_detected = noted != detected and terms <= get_name_terms(detected)
    return fits_detected and not terms.isdisjoint(plain_words)


def get_name_terms(food: Food) -> set[str]:
    return {token.term for name in _tokenize_names(food) for token in name if not token.link}


def _tokenize_names(food: Food) -> list[tuple[Token, ...]]:
    return [tokenize_name(name) for name in (food.name, *food.aliases)]


def _is_variant(noted: Food, detected: Food) -> bool:
    """Cauliflower rice is a variant of rice, but cream is not a variant of ice cream."""
    if noted.id in detected.alternative_ids or detected.id in noted.alternative_ids:
        return True
    noted_heads = set(map(get_head_term, _tokenize_names(noted)))
    return any(
        get_head_term(tokens) in noted_heads
        for tokens in _tokenize_names(detected)
        if len(tokens) == 1 or noted.category == detected.category
    )
