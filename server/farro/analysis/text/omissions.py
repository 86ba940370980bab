"""Takes the bread out of a dish that was eaten without it."""

from dataclasses import replace

from farro.analysis.estimates import DOUBTFUL_QUALITY, FoodEstimate, FoodMatch, PortionBasis
from farro.analysis.text.dishes import Dish
from farro.analysis.text.spans import Span
from farro.analysis.vocabulary.categories import ENCASED_DISHES
from farro.analysis.vocabulary.compounds import CASING_HEADS, COATING_TERMS

_CASING_WEIGHT_SHARE = 0.35
_CASING_CARBS_PER_100_G = 50
_MIN_REMAINING_CARB_SHARE = 0.1
_DERIVED_QUALITY = 0.4


def apply_omissions(estimate: FoodEstimate, dish: Dish) -> FoodEstimate:
    category = estimate.match.food.category
    spans = [span for omission in dish.omissions for span in omission.spans]
    casing = next((span for span in spans if _is_casing(span)), None)
    if casing and category in ENCASED_DISHES:
        return _remove_casing(estimate, casing)
    # The figure still includes the crust of "pizza without the crust".
    if category != "sandwiches" and any(span.term in COATING_TERMS for span in spans):
        return replace(estimate, match=replace(estimate.match, quality=DOUBTFUL_QUALITY))
    return estimate


def _remove_casing(estimate: FoodEstimate, casing: Span) -> FoodEstimate:
    """Assumes that the bread is a fixed share of the dish's weight."""
    food, portion = estimate.match.food, estimate.portion
    weight_share = 1 - _CASING_WEIGHT_SHARE
    casing_carb_share = _CASING_WEIGHT_SHARE * _CASING_CARBS_PER_100_G / food.carbs_per_100_g
    factor = max(1 - casing_carb_share, _MIN_REMAINING_CARB_SHARE) / weight_share
    filling = replace(
        food,
        name=f"{food.name} without {casing.tokens[-1].word}",
        carbs_per_100_g=round(food.carbs_per_100_g * factor, 1),
        fiber_per_100_g=round(food.fiber_per_100_g * factor, 1),
        alternative_ids=(),
    )
    if portion.basis is not PortionBasis.STATED:
        portion = replace(portion, weight_g=portion.weight_g * weight_share)
    return FoodEstimate(FoodMatch(filling, _DERIVED_QUALITY), portion)


def _is_casing(span: Span) -> bool:
    return span.term in CASING_HEADS or (span.food is not None and span.food.category == "bread")
