"""Estimates the portion and the carbohydrate of one dish."""

import math
from dataclasses import replace

from farro.analysis.amounts import Amount
from farro.analysis.estimates import (
    DOUBTFUL_QUALITY,
    FoodEstimate,
    FoodMatch,
    Portion,
    PortionBasis,
    StatedCarbs,
)
from farro.analysis.portions import estimate_portion, get_stated_weight, is_possible_weight
from farro.analysis.text.amount_reader import read_amount
from farro.analysis.text.dishes import Dish
from farro.analysis.text.omissions import apply_omissions
from farro.analysis.text.quantities import Dimension
from farro.analysis.vocabulary.categories import MAX_ADDITION_WEIGHTS_G, TOPPINGS
from farro.analysis.vocabulary.links import Link
from farro.catalog.models import Food

_UNNAMED_CARBS_NAME = "Carbohydrate"
_MAX_TOPPING_SHARE = 0.5
_MAX_STATED_CARBS_G = 1000
_UNKNOWN_FOOD_PORTION_G = 100
_MAX_CARB_RATIO = 2.5
_MAX_DOUBTFUL_WEIGHT_SHARE = 0.4


def estimate_dish(
    dish: Dish, match: FoodMatch | None, typed_name: str
) -> FoodEstimate | StatedCarbs | None:
    """Returns None when the food is unknown, or its amount is ambiguous or impossible."""
    amount = read_amount(dish.phrase)
    if amount.carbs_g is not None or amount.carbs_per_100_g is not None:
        name = match.food.name if match else typed_name.capitalize() or _UNNAMED_CARBS_NAME
        return _estimate_stated_carbs(name, match.food if match else None, amount)
    portion = estimate_portion(match.food, amount) if match else None
    if match is None or portion is None:
        return None
    if dish.host and dish.phrase.link is not Link.ON and portion.basis is PortionBasis.ASSUMED:
        limit_g = _get_addition_limit(match.food, dish.host)
        portion = Portion(limit_g, portion.basis) if limit_g < portion.weight_g else portion
    if _may_be_carb_figure(dish, match.food, amount):
        match = replace(match, quality=DOUBTFUL_QUALITY)
    return apply_omissions(FoodEstimate(match, portion), dish)


def _may_be_carb_figure(dish: Dish, food: Food, amount: Amount) -> bool:
    """In "apple 15 g", the number is nearer to an apple's carbohydrate than to its weight."""
    if not any(span.has_dimension(Dimension.GRAMS) for span in dish.phrase.trailing):
        return False
    usual = estimate_portion(food, replace(amount, grams=None))
    if usual is None or amount.grams is None:
        return False
    usual_carbs_g = usual.weight_g * food.carbs_per_100_g / 100
    is_near_carbs = (
        usual_carbs_g / _MAX_CARB_RATIO <= amount.grams <= usual_carbs_g * _MAX_CARB_RATIO
    )
    return is_near_carbs and amount.grams <= _MAX_DOUBTFUL_WEIGHT_SHARE * usual.weight_g


def _get_addition_limit(food: Food, host: Dish) -> float:
    """The milk in "tea with milk" is not a glass of milk."""
    if host.food is None:
        return math.inf
    if limit_g := MAX_ADDITION_WEIGHTS_G.get((host.food.category, food.category)):
        return limit_g
    is_topping = food.category in TOPPINGS
    host_portion = estimate_portion(host.food, read_amount(host.phrase)) if is_topping else None
    return host_portion.weight_g * _MAX_TOPPING_SHARE if host_portion else math.inf


def _estimate_stated_carbs(name: str, food: Food | None, amount: Amount) -> StatedCarbs | None:
    portion = estimate_portion(food, amount) if food else _estimate_unknown_portion(amount)
    if portion is None:
        return None
    carbs_g = amount.carbs_g
    if carbs_g is None:
        carbs_g = (amount.milliliters or portion.weight_g) * (amount.carbs_per_100_g or 0) / 100
    is_weight_fixed = portion.basis is PortionBasis.STATED or amount.carbs_g is None
    max_carbs_g = portion.weight_g if is_weight_fixed else _MAX_STATED_CARBS_G
    if not (is_possible_weight(portion.weight_g) and 0 <= carbs_g <= max_carbs_g):
        return None
    return StatedCarbs(name, food, portion, carbs_g, is_total_stated=amount.carbs_g is not None)


def _estimate_unknown_portion(amount: Amount) -> Portion:
    weight_g = get_stated_weight(amount, None)
    if weight_g is None:
        return Portion(_UNKNOWN_FOOD_PORTION_G, PortionBasis.ASSUMED)
    return Portion(weight_g, PortionBasis.STATED)
