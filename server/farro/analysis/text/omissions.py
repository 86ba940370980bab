"""Takes the bread out of a dish that was eaten without it."""

from dataclasses import replace

from farro.analysis.estimates import FoodEstimate, FoodMatch, PortionBasis
from farro.analysis.text.dishes import Dish
from farro.analysis.text.queries import get_description_terms
from farro.analysis.text.spans import Span
from farro.analysis.vocabulary.categories import ENCASED_DISHES
from farro.analysis.vocabulary.compounds import CASING_HEADS

_CASING_WEIGHT_SHARE = 0.35
_CASING_CARBS_PER_100_G = 50
_MIN_REMAINING_CARB_SHARE = 0.1
_DERIVED_QUALITY = 0.4


def apply_omissions(estimate: FoodEstimate, dish: Dish) -> FoodEstimate:
    if estimate.food.category not in ENCASED_DISHES:
        return estimate
    spans = [span for omission in dish.omissions for span in omission.spans]
    default_name = "bread" if "bunless" in get_description_terms(dish) else None
    name = next((span.tokens[-1].word for span in spans if _is_casing(span)), default_name)
    if name is None:
        return estimate
    if any(span.term in ("bottom", "top") for span in spans):
        return _remove_casing(estimate, f"half the {name}", _CASING_WEIGHT_SHARE / 2)
    return _remove_casing(estimate, name, _CASING_WEIGHT_SHARE)


def _remove_casing(estimate: FoodEstimate, casing_name: str, casing_share: float) -> FoodEstimate:
    """`casing_share` is the removed bread's share of the dish's weight."""
    food, portion = estimate.food, estimate.portion
    weight_share = 1 - casing_share
    casing_carb_share = casing_share * _CASING_CARBS_PER_100_G / food.carbs_per_100_g
    factor = max(1 - casing_carb_share, _MIN_REMAINING_CARB_SHARE) / weight_share
    filling = replace(
        food,
        name=f"{food.name} without {casing_name}",
        carbs_per_100_g=round(food.carbs_per_100_g * factor, 1),
        fiber_per_100_g=round(food.fiber_per_100_g * factor, 1),
        alternative_ids=(),
    )
    if portion.basis is not PortionBasis.STATED:
        portion = replace(portion, weight_g=portion.weight_g * weight_share)
    return FoodEstimate(FoodMatch(filling, _DERIVED_QUALITY), portion)


def _is_casing(span: Span) -> bool:
    return span.term in CASING_HEADS or (span.food is not None and span.food.category == "bread")
