"""Decides whether a carbohydrate figure is for one food or for the whole meal."""

from collections.abc import Sequence

from farro.analysis.estimates import FoodEstimate, Portion, PortionBasis, StatedCarbs
from farro.analysis.portions import is_possible_weight
from farro.analysis.text.dishes import Dish
from farro.analysis.vocabulary.links import Link

_MIN_EXCESS_RATIO = 1.8
_ADDITION_LINKS = (Link.AND, Link.SEPARATE, Link.WITH)


def apply_stated_total(
    items: Sequence[FoodEstimate | StatedCarbs], dishes: Sequence[Dish]
) -> Sequence[FoodEstimate | StatedCarbs]:
    """Replaces `items` with one item if their only stated figure covers all of them."""
    estimates = [item for item in items if isinstance(item, FoodEstimate)]
    stated = next((item for item in items if isinstance(item, StatedCarbs)), None)
    if not (stated and stated.is_total_stated and 0 < len(estimates) == len(items) - 1):
        return items
    if stated.food is None:
        # "60 g carbs for rice and chicken", but not "15 g carbs and an apple".
        is_total = stated is items[0] and dishes[1].phrase.link not in _ADDITION_LINKS
    else:
        is_called_total = any(span.term == "total" for span in dishes[-1].phrase.spans)
        is_total = stated is items[-1] and (is_called_total or _fits_meal(stated, estimates))
    weight_g = sum(item.portion.weight_g for item in items if item.food)
    if not is_total or not is_possible_weight(weight_g):
        return items
    name = ", ".join(item.food.name for item in items if item.food)
    return [StatedCarbs(name, None, Portion(weight_g, PortionBasis.ASSUMED), stated.carbs_g)]


def _fits_meal(stated: StatedCarbs, estimates: Sequence[FoodEstimate]) -> bool:
    """In "toast with jam, 30 g carbs", the figure is far more than the jam alone would have."""
    carbs_per_100_g = stated.food.carbs_per_100_g if stated.food else 0
    last_carbs_g = stated.portion.weight_g * carbs_per_100_g / 100
    meal_carbs_g = last_carbs_g + sum(estimate.carbs_g for estimate in estimates)
    return stated.carbs_g > max(_MIN_EXCESS_RATIO * last_carbs_g, (last_carbs_g + meal_carbs_g) / 2)
