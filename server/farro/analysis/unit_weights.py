"""Finds the weight of one item, or of one household measure, of a food."""

import math
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cache

from farro.analysis.amounts import Amount
from farro.analysis.estimates import Portion, PortionBasis
from farro.analysis.names import get_content_terms
from farro.analysis.tokens import tokenize
from farro.analysis.vocabulary import measures
from farro.analysis.vocabulary.categories import DRINKS, SLICED_FOODS
from farro.catalog.models import Food, HouseholdPortion

_DENSITY_MEASURES = ("floz", "cup", "tablespoon", "teaspoon")
_SLICES_PER_WHOLE = 8
_DEFAULT_SOLID_DENSITY = 0.7


@dataclass(frozen=True, slots=True)
class _Unit:
    """A catalog portion: "large slice" has the size "large" and the noun "slice"."""

    nouns: frozenset[str]
    sizes: frozenset[str]
    weight_g: float


def get_density(food: Food) -> float:
    """Returns grams per milliliter."""
    for measure in _DENSITY_MEASURES:
        for unit in _get_units(food):
            if unit.nouns == {measure} and not unit.sizes:
                return unit.weight_g / measures.MEASURE_VOLUMES_ML[measure]
    return 1 if food.category in DRINKS else _DEFAULT_SOLID_DENSITY


def is_countable(food: Food) -> bool:
    units = _get_units(food)
    return bool(units) and units[0].nouns.isdisjoint({*_DENSITY_MEASURES, "oz", "bowl", "plate"})


def get_item_portion(food: Food, amount: Amount) -> Portion:
    """Returns the weight of one item, for an amount without a measure: "2 large eggs"."""
    units = _get_units(food)
    sizes = _get_sizes(amount)
    whole_units = [unit for unit in units if unit.nouns <= amount.name_terms | amount.context_terms]
    is_fraction = amount.count is not None and amount.count < 1
    is_sliced = bool(units) and "slice" in units[0].nouns
    is_whole = is_fraction or "whole" in sizes or (is_sliced and amount.is_plural)
    if units and units[0] not in whole_units and is_whole:
        candidates = [unit for unit in whole_units if unit.nouns or "whole" in unit.sizes]
        if not candidates and is_sliced and not amount.is_plural and food.category in SLICED_FOODS:
            return Portion(_SLICES_PER_WHOLE * units[0].weight_g, PortionBasis.ASSUMED)
    else:
        candidates = _filter_by_size(whole_units, sizes)
    named_units = [
        unit for unit in whole_units if unit.nouns - amount.name_terms - measures.MEASURES
    ]
    candidates = candidates or named_units
    if not candidates and units:
        siblings = [unit for unit in units if unit.nouns == units[0].nouns]
        candidates = _filter_by_size(siblings, sizes) or _filter_by_size(units, sizes)
    if not candidates and (is_countable(food) or (amount.count or 0) >= 1):
        candidates = units[:1] if amount.count or not amount.is_plural else []
    if candidates:
        return _select_unit(food, candidates, amount)
    return _scale_portion(food.typical_portion_g, sizes, PortionBasis.ASSUMED)


def get_measure_portion(food: Food, measure: str, amount: Amount) -> Portion:
    """Returns the weight of one `measure` of `food`."""
    units = _get_units(food)
    sizes = _get_sizes(amount)
    group = next((group for group in measures.EQUIVALENT_MEASURES if measure in group), ())
    exact_units = [unit for unit in units if measure in unit.nouns]
    similar_units = [unit for unit in units if not unit.nouns.isdisjoint(group)]
    qualifiers = amount.context_terms - measures.MEASURES
    is_drink = food.category in DRINKS
    is_item = measure in measures.ITEM_MEASURES or (is_drink and measure == "cup")
    item_units = [unit for unit in units if is_item and not unit.nouns]

    candidates = _filter_by_size(exact_units, sizes)
    qualified_units = [unit for unit in similar_units if unit.nouns & qualifiers]
    if qualified_units:
        candidates = qualified_units
    elif not exact_units or is_drink or measure in measures.SHAPES:
        candidates = candidates or _filter_by_size(item_units, sizes)
    if (
        not exact_units
        and not is_drink
        and measure in (*measures.PACKAGE_MEASURES, *measures.SERVING_MEASURES)
    ):
        candidates = candidates or _filter_by_size(units, sizes)
    if candidates := candidates or exact_units:
        portion = _select_unit(food, candidates, amount)
        is_imprecise = measure in measures.IMPRECISE_MEASURES
        return Portion(portion.weight_g, PortionBasis.APPROXIMATE) if is_imprecise else portion
    if weight_g := _get_generic_weight(food, measure):
        is_exact = is_drink and measure in measures.STANDARD_MEASURES
        basis = PortionBasis.MEASURED if is_exact else PortionBasis.APPROXIMATE
        return _scale_portion(weight_g, sizes, basis)
    if similar_units:
        weight_g = _select_unit(food, similar_units, amount).weight_g
        return Portion(weight_g, PortionBasis.APPROXIMATE)
    if measure in measures.PIECE_MEASURES and is_countable(food):
        return _scale_portion(units[0].weight_g, sizes, PortionBasis.APPROXIMATE)
    return _scale_portion(food.typical_portion_g, sizes, PortionBasis.ASSUMED)


def _get_generic_weight(food: Food, measure: str) -> float | None:
    if measure in measures.MEASURE_VOLUMES_ML:
        return measures.MEASURE_VOLUMES_ML[measure] * get_density(food)
    if measure in measures.DRINK_CONTAINER_VOLUMES_ML and food.category in DRINKS:
        return measures.DRINK_CONTAINER_VOLUMES_ML[measure] * get_density(food)
    if measure in measures.BULK_MEASURE_SERVINGS:
        return measures.BULK_MEASURE_SERVINGS[measure] * food.typical_portion_g
    return measures.MORSEL_WEIGHTS_G.get(measure)


def _select_unit(food: Food, units: Sequence[_Unit], amount: Amount) -> Portion:
    """Prefers the stated size, then the fewest unstated terms, then the most typical weight."""
    sizes = _get_sizes(amount)
    stated_terms = {*amount.name_terms, *amount.context_terms, amount.measure, "medium", "regular"}
    sized_units = _filter_by_size(units, sizes)
    unit = min(
        sized_units or units,
        key=lambda unit: (
            len((unit.nouns | unit.sizes) - stated_terms),
            -len(unit.nouns & amount.context_terms),
            len(unit.nouns | unit.sizes),
            abs(math.log(unit.weight_g / food.typical_portion_g)),
        ),
    )
    return _scale_portion(unit.weight_g, () if sized_units else sizes, PortionBasis.MEASURED)


def _scale_portion(weight_g: float, sizes: Sequence[str], basis: PortionBasis) -> Portion:
    factors = (measures.SIZE_FACTORS[size] for size in sizes)
    factor = next((factor for factor in factors if factor != 1), 1)
    if factor != 1 and basis is PortionBasis.MEASURED:
        basis = PortionBasis.APPROXIMATE
    return Portion(weight_g * factor, basis)


def _filter_by_size(units: Sequence[_Unit], sizes: Collection[str]) -> list[_Unit]:
    equivalents = [other for size in sizes for other in measures.EQUIVALENT_SIZES.get(size, ())]
    for size in (*sizes, *equivalents):
        if matches := [unit for unit in units if size in unit.sizes]:
            return matches
    return []


def _get_sizes(amount: Amount) -> tuple[str, ...]:
    if amount.inches is None:
        return ("personal",) if "personal" in amount.sizes else amount.sizes
    sizes = [size for size, limit in measures.MAX_INCHES_BY_SIZE.items() if amount.inches <= limit]
    return (*amount.sizes, *sizes[:1])


def _get_units(food: Food) -> list[_Unit]:
    return [_parse_unit(portion) for portion in food.portions]


@cache
def _parse_unit(portion: HouseholdPortion) -> _Unit:
    terms = frozenset(get_content_terms(tokenize(portion.unit))) - {"size"}
    sizes = terms.intersection(measures.SIZE_FACTORS)
    return _Unit(terms - sizes, sizes, portion.weight_g)
