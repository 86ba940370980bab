"""Checks a vision model's weight against the usual portion of the food."""

from collections.abc import Sequence

from farro.analysis.estimates import FoodEstimate, Portion, PortionBasis
from farro.analysis.schemas import MAX_PORTION_G

_MIN_USABLE_WEIGHT_G = 1
_MIN_SERVING_FRACTION = 0.85
_MAX_SERVING_COUNT = 2
_ALWAYS_PLAUSIBLE_CARBS_G = 40
"""Exempts a large helping of salad or melon from `_MAX_SERVING_COUNT`."""
_RETAINED_DEVIATION = 0.25
"""The share of an implausible weight's deviation that is kept, on a logarithmic scale."""


def assess_weight(weight_g: float | None, typical_parts: Sequence[FoodEstimate]) -> Portion:
    """Keeps a plausible `weight_g`. Any other is pulled toward the typical one, and is assumed.

    `typical_parts` is a typical serving of the dish, with its main food first.
    """
    typical_g = sum_weights(typical_parts)
    if weight_g is None or not _MIN_USABLE_WEIGHT_G <= weight_g <= MAX_PORTION_G:
        return Portion(typical_g, PortionBasis.ASSUMED)

    # One cracker is a plausible serving, although people typically eat six.
    small_serving_g = min(typical_g, typical_parts[0].food.portions[0].weight_g)
    if weight_g < _MIN_SERVING_FRACTION * small_serving_g:
        return _shrink_deviation(weight_g, small_serving_g)

    typical_carbs_g = max(sum(part.carbs_g for part in typical_parts), 1)
    max_g = typical_g * max(_MAX_SERVING_COUNT, _ALWAYS_PLAUSIBLE_CARBS_G / typical_carbs_g)
    if weight_g > max_g:
        return _shrink_deviation(weight_g, max_g)
    return Portion(weight_g, PortionBasis.MEASURED)


def sum_weights(estimates: Sequence[FoodEstimate]) -> float:
    return sum(estimate.portion.weight_g for estimate in estimates)


def _shrink_deviation(weight_g: float, reference_g: float) -> Portion:
    ratio = (weight_g / reference_g) ** _RETAINED_DEVIATION
    return Portion(round(reference_g * ratio), PortionBasis.ASSUMED)
