"""Rewrites the catalog in a dialect, so that the rest of the pipeline needs no region."""

from collections.abc import Sequence
from dataclasses import replace

from farro.analysis.units import get_density
from farro.analysis.vocabulary.categories import DRINKS
from farro.analysis.vocabulary.dialects import Dialect
from farro.catalog.models import Food, HouseholdPortion

_AMERICAN_CAN_RANGE_G = (355, 375)


def localize_catalog(foods: Sequence[Food], dialect: Dialect) -> list[Food]:
    """Gives each regional alias to its food, with the catalog's meaning as an alternative."""
    default_ids = {alias: food.id for food in foods for alias in (food.name.lower(), *food.aliases)}
    foods_by_id = {food.id: _localize_portions(food, dialect) for food in foods}
    for alias, food_id in dialect.food_ids_by_alias.items():
        food, default_food = foods_by_id[food_id], foods_by_id[default_ids[alias]]
        if food is not default_food:
            other_aliases = tuple(other for other in default_food.aliases if other != alias)
            alternative_ids = tuple(dict.fromkeys((default_food.id, *food.alternative_ids)))
            foods_by_id[default_food.id] = replace(default_food, aliases=other_aliases)
            foods_by_id[food_id] = replace(
                food, aliases=(*food.aliases, alias), alternative_ids=alternative_ids
            )
    return list(foods_by_id.values())


def _localize_portions(food: Food, dialect: Dialect) -> Food:
    if slice_g := dialect.slice_weights_g.get(food.id):
        food = _set_unit_weight(food, ("slice", "medium slice", "regular slice"), slice_g)
    if food.category not in (*DRINKS, "frozen_desserts"):
        return food
    if dialect.pint_ml:
        food = _set_unit_weight(food, ("pint",), dialect.pint_ml * get_density(food))
    min_g, max_g = _AMERICAN_CAN_RANGE_G
    can_weights_g = [portion.weight_g for portion in food.portions if portion.unit == "can"]
    if dialect.can_ml and any(min_g <= weight_g <= max_g for weight_g in can_weights_g):
        food = _set_unit_weight(food, ("can",), dialect.can_ml * get_density(food))
    return food


def _set_unit_weight(food: Food, units: Sequence[str], weight_g: float) -> Food:
    """Also changes the typical portion if it is one of the first unit."""
    weights_g = {portion.unit: portion.weight_g for portion in food.portions}
    if weights_g.get(units[0]) == food.typical_portion_g:
        food = replace(food, typical_portion_g=weight_g)
    weights_g |= dict.fromkeys(units, weight_g)
    return replace(food, portions=tuple(HouseholdPortion(*item) for item in weights_g.items()))
