"""Converts an amount of a food to grams."""

import math
from dataclasses import replace

from farro.analysis.amounts import Amount
from farro.analysis.estimates import FoodEstimate, Portion, PortionBasis
from farro.analysis.schemas import MAX_PORTION_G
from farro.analysis.unit_weights import (
    get_item_portion,
    get_measure_portion,
)
from farro.analysis.units import get_density, is_countable
from farro.analysis.vocabulary.categories import DRINKS, PRODUCE
from farro.analysis.vocabulary.measures import (
    GRAMS_PER_UNIT,
    IMPRECISE_MEASURES,
    MILLILITERS_PER_UNIT,
    PACKAGE_MEASURES,
)
from farro.catalog.models import Food

_MAX_SERVING_COUNT = 4
_MAX_PLAIN_ITEM_COUNT = 12
_MAX_SMALL_ITEMS_WEIGHT_G = 650
_ASSUMED_PLURAL_COUNT = 2
_MAX_ITEM_G = 150
_MAX_PACKAGE_RATIO = 1.3


def estimate_portion(food: Food, amount: Amount) -> Portion | None:
    """Returns None when `amount` is malformed, ambiguous or impossible."""
    weight_g = get_stated_weight(amount, food)
    if weight_g is None:
        portion = _convert_household_amount(food, amount)
    elif amount.count and _is_weight_of_one_package(food, amount, weight_g):
        portion = Portion(amount.count * weight_g, PortionBasis.APPROXIMATE)
    else:
        portion = Portion(weight_g, PortionBasis.STATED)
    if not is_possible_weight(portion.weight_g):
        return None
    if amount.is_approximate and portion.basis is not PortionBasis.ASSUMED:
        return Portion(portion.weight_g, PortionBasis.APPROXIMATE, amount)
    return replace(portion, amount=amount)


def convert_portion(estimate: FoodEstimate, food: Food) -> Portion:
    """Returns the amount of `estimate` as a portion of another `food`."""
    amount = estimate.portion.amount
    is_served = amount is None or (
        amount.measure in IMPRECISE_MEASURES and not amount.has_weight_or_volume
    )
    # Nobody measures dry pasta by the bowl.
    if is_served and food.is_dry != estimate.food.is_dry:
        return Portion(food.typical_portion_g, PortionBasis.ASSUMED)
    return (amount and estimate_portion(food, amount)) or estimate.portion


def is_possible_weight(weight_g: float) -> bool:
    return 0 < weight_g <= MAX_PORTION_G


def get_stated_weight(amount: Amount, food: Food | None) -> float | None:
    if amount.grams is not None:
        return amount.grams
    density = get_density(food) if food else 1
    if amount.milliliters is not None:
        return amount.milliliters * density
    if amount.ounces is None:
        return None
    if food and food.category in DRINKS:
        return amount.ounces * MILLILITERS_PER_UNIT["floz"] * density
    return amount.ounces * GRAMS_PER_UNIT["oz"]


def _is_weight_of_one_package(food: Food, amount: Amount, weight_g: float) -> bool:
    """True for "2 cans of cola, 330 ml", and false for "2 cans of cola, 660 ml"."""
    is_packaged = amount.measure in PACKAGE_MEASURES or food.category == "yogurt"
    if not is_packaged or amount.is_weight_total or (amount.count or 1) < _ASSUMED_PLURAL_COUNT:
        return False
    package_g = _convert_household_amount(food, replace(amount, count=1)).weight_g
    return weight_g <= _MAX_PACKAGE_RATIO * package_g


def _convert_household_amount(food: Food, amount: Amount) -> Portion:
    count = 1 if amount.count is None else amount.count
    has_part = any(portion.unit == amount.part_noun for portion in food.portions)
    if measure := amount.measure or (amount.part_noun if has_part else None):
        unit = get_measure_portion(food, measure, amount)
        if amount.count is None and amount.is_measure_plural:
            return Portion(_ASSUMED_PLURAL_COUNT * unit.weight_g, PortionBasis.ASSUMED)
        return replace(unit, weight_g=count * unit.weight_g)
    if amount.count is None and not amount.sizes and amount.inches is None:
        return _assume_portion(food, amount)
    unit = get_item_portion(food, amount)
    weight_g = count * unit.weight_g
    is_ambiguous = _is_ambiguous_count(food, count, weight_g)
    return replace(unit, weight_g=math.nan if is_ambiguous else weight_g)


def _is_ambiguous_count(food: Food, count: float, weight_g: float) -> bool:
    """In "rice 30", the number may be a weight or a carbohydrate figure."""
    if not is_countable(food):
        return count > _MAX_SERVING_COUNT
    return count > _MAX_PLAIN_ITEM_COUNT and weight_g > _MAX_SMALL_ITEMS_WEIGHT_G


def _is_eaten_in_numbers(food: Food) -> bool:
    """Tells whether a plural means several items: "tacos" does, "carrots" and "Quavers" do not."""
    item = food.portions[0]
    is_produce = food.category in PRODUCE
    return (
        not is_produce
        and item.unit not in (*PACKAGE_MEASURES, *IMPRECISE_MEASURES, "bar")
        and item.weight_g <= _MAX_ITEM_G
    )


def _is_counted_in_parts(food: Food) -> bool:
    """A pizza is not one slice, and a sushi roll is not one piece."""
    unit = food.portions[0].unit
    return unit in ("scoop", "slice") or (unit == "piece" and food.name.endswith(" roll"))


def _assume_portion(food: Food, amount: Amount) -> Portion:
    weight_g = food.typical_portion_g
    if not is_countable(food):
        return Portion(weight_g, PortionBasis.ASSUMED)
    if amount.has_article and not amount.is_plural and not _is_counted_in_parts(food):
        return get_item_portion(food, amount)
    if amount.is_plural and not amount.has_article and _is_eaten_in_numbers(food):
        weight_g = max(weight_g, _ASSUMED_PLURAL_COUNT * food.portions[0].weight_g)
    return Portion(weight_g, PortionBasis.ASSUMED)
