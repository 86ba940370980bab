"""Rates an estimate by the error that its evidence leaves room for."""

import math

from farro.analysis.estimates import (
    DOUBTFUL_QUALITY,
    FoodEstimate,
    MealEstimate,
    PortionBasis,
    StatedCarbs,
)
from farro.analysis.schemas import Confidence

_RELATIVE_PORTION_ERRORS = {
    PortionBasis.STATED: 0.0,
    PortionBasis.MEASURED: 0.12,
    PortionBasis.APPROXIMATE: 0.25,
    PortionBasis.ASSUMED: 0.35,
}
_RELATIVE_RECIPE_ERROR = 0.08
_MIN_UNCERTAIN_CARBS_PER_100_G = 5
_MIN_HIGH_CONFIDENCE_QUALITY = 0.5
_MAX_HIGH_CONFIDENCE_ERROR_G = 6
_MAX_MEDIUM_CONFIDENCE_ERROR_G = 30


def rate_confidence(meal: MealEstimate) -> Confidence:
    estimates = [item for item in meal.items if isinstance(item, FoodEstimate)]
    min_quality = min((item.match.quality for item in estimates), default=1)
    if not meal.items or meal.unrecognized_phrases or min_quality <= DOUBTFUL_QUALITY:
        return "low"
    error_g = math.hypot(*map(_estimate_error, meal.items))
    if error_g <= _MAX_HIGH_CONFIDENCE_ERROR_G and min_quality >= _MIN_HIGH_CONFIDENCE_QUALITY:
        return "high"
    return "medium" if error_g <= _MAX_MEDIUM_CONFIDENCE_ERROR_G else "low"


def _estimate_error(item: FoodEstimate | StatedCarbs) -> float:
    """Combines the independent errors of the recipe, the portion and the match, in grams."""
    portion_error_g = item.carbs_g * _RELATIVE_PORTION_ERRORS[item.portion.basis]
    if isinstance(item, StatedCarbs):
        return 0 if item.is_total_stated else portion_error_g
    # A wrong match to a food without carbohydrate is still an error.
    min_carbs_g = item.portion.weight_g * _MIN_UNCERTAIN_CARBS_PER_100_G / 100
    return math.hypot(
        item.carbs_g * _RELATIVE_RECIPE_ERROR,
        portion_error_g,
        max(item.carbs_g, min_carbs_g) * (1 - item.match.quality),
    )
