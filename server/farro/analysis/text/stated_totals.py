"""Decides whether a carbohydrate figure at the end is for the last food or for the whole meal."""

from collections.abc import Sequence

from farro.analysis.estimates import FoodEstimate, Portion, PortionBasis, StatedCarbs
from farro.analysis.portions import is_possible_weight

_MIN_EXCESS_RATIO = 1.8


def apply_stated_total(
    items: Sequence[FoodEstimate | StatedCarbs], *, is_called_total: bool
) -> Sequence[FoodEstimate | StatedCarbs]:
    """In "toast with jam, 30 g carbs", the figure is far more than the jam alone would have."""
    estimates = [item for item in items[:-1] if isinstance(item, FoodEstimate)]
    stated = items[-1] if items else None
    if not isinstance(stated, StatedCarbs) or not stated.is_total_stated or stated.food is None:
        return items
    if not estimates or len(estimates) < len(items) - 1:
        return items
    last_carbs_g = stated.portion.weight_g * stated.food.carbs_per_100_g / 100
    meal_carbs_g = last_carbs_g + sum(estimate.carbs_g for estimate in estimates)
    fits_meal = stated.carbs_g > max(
        _MIN_EXCESS_RATIO * last_carbs_g, (last_carbs_g + meal_carbs_g) / 2
    )
    weight_g = sum(item.portion.weight_g for item in items)
    if not (is_called_total or fits_meal) or not is_possible_weight(weight_g):
        return items
    name = ", ".join([*(estimate.match.food.name for estimate in estimates), stated.name])
    return [StatedCarbs(name, None, Portion(weight_g, PortionBasis.ASSUMED), stated.carbs_g)]
