"""Finds the weight of one item, or of one household measure, of a food."""

import math
from collections.abc import Sequence

from farro.analysis.amounts import Amount
from farro.analysis.estimates import Portion, PortionBasis
from farro.analysis.units import Unit, filter_by_size, get_density, get_units, is_countable
from farro.analysis.vocabulary import measures
from farro.analysis.vocabulary.categories import DRINKS, SLICED_FOODS
from farro.catalog.models import Food

_SLICES_PER_WHOLE = 8


def get_item_portion(food: Food, amount: Amount) -> Portion:
    """Returns the weight of one item, for an amount without a measure: "2 large eggs"."""
    units, sizes = get_units(food), _get_sizes(amount)
    count_unit = units[0]
    # "Large" and "large pizza" weigh the food itself, but "large slice" does not.
    whole_units = [unit for unit in units if unit.nouns <= amount.name_terms | amount.context_terms]
    if count_unit in whole_units or not _means_whole_item(amount, count_unit):
        candidates = filter_by_size(whole_units, sizes)
    else:
        candidates = [unit for unit in whole_units if unit.nouns or "whole" in unit.sizes]
        if not sizes:
            candidates = filter_by_size(candidates, ["whole"]) or candidates
        is_sliced = "slice" in count_unit.nouns and food.category in SLICED_FOODS
        if is_sliced and not candidates and not amount.is_plural:
            return Portion(_SLICES_PER_WHOLE * count_unit.weight_g, PortionBasis.ASSUMED)
    candidates = (
        candidates
        or [unit for unit in whole_units if unit.nouns - amount.name_terms - measures.MEASURES]
        or filter_by_size([unit for unit in units if unit.nouns == count_unit.nouns], sizes)
        or filter_by_size(units, sizes)
        or ([count_unit] if _is_counted(food, amount) else [])
    )
    if candidates:
        return _select_unit(food, candidates, amount)
    return _scale_portion(food.typical_portion_g, sizes, PortionBasis.ASSUMED)


def get_measure_portion(food: Food, measure: str, amount: Amount) -> Portion:
    """Returns the weight of one `measure` of `food`, from the best evidence that there is."""
    sizes = _get_sizes(amount)
    if candidates := _find_measure_units(food, measure, amount):
        portion = _select_unit(food, candidates, amount)
        is_imprecise = measure in measures.IMPRECISE_MEASURES
        return Portion(portion.weight_g, PortionBasis.APPROXIMATE) if is_imprecise else portion
    if weight_g := _get_generic_weight(food, measure):
        is_exact = food.category in DRINKS and measure in measures.STANDARD_MEASURES
        basis = PortionBasis.MEASURED if is_exact else PortionBasis.APPROXIMATE
        return _scale_portion(weight_g, sizes, basis)
    if equivalent_units := _find_equivalent_units(food, measure):
        weight_g = _select_unit(food, equivalent_units, amount).weight_g
        return Portion(weight_g, PortionBasis.APPROXIMATE)
    if measure in measures.PIECE_MEASURES and is_countable(food):
        return _scale_portion(food.portions[0].weight_g, sizes, PortionBasis.APPROXIMATE)
    return _scale_portion(food.typical_portion_g, sizes, PortionBasis.ASSUMED)


def _means_whole_item(amount: Amount, count_unit: Unit) -> bool:
    """True for "half a pizza", "a whole pizza" and "2 pizzas", which do not count slices."""
    is_fraction = amount.count is not None and amount.count < 1
    is_sliced_plural = amount.is_plural and "slice" in count_unit.nouns
    return is_fraction or is_sliced_plural or "whole" in amount.sizes


def _is_counted(food: Food, amount: Amount) -> bool:
    """False for "large Skittles" and "half the rice", which scale the typical portion."""
    if amount.count is None:
        return is_countable(food) and not amount.is_plural
    return is_countable(food) or amount.count >= 1


def _find_measure_units(food: Food, measure: str, amount: Amount) -> list[Unit]:
    units, sizes = get_units(food), _get_sizes(amount)
    is_drink = food.category in DRINKS
    exact_units = [unit for unit in units if measure in unit.nouns]
    # "A school container" of juice is its "school carton".
    qualifiers = amount.context_terms - measures.MEASURES
    equivalent_units = _find_equivalent_units(food, measure)
    qualified_units = [unit for unit in equivalent_units if unit.nouns & qualifiers]
    # "A large cup" of coffee is its "large", and "a small serving" of crisps is their "small bag".
    if (is_drink and measure == "cup") or measure in measures.SHAPES:
        substitutes = [unit for unit in units if not unit.nouns]
    elif exact_units:
        substitutes = []
    elif not is_drink and measure in (*measures.PACKAGE_MEASURES, *measures.SERVING_MEASURES):
        substitutes = units
    else:
        substitutes = [
            unit for unit in units if measure in measures.ITEM_MEASURES and not unit.nouns
        ]
    return (
        qualified_units
        or filter_by_size(exact_units, sizes)
        or filter_by_size(substitutes, sizes)
        or exact_units
    )


def _find_equivalent_units(food: Food, measure: str) -> list[Unit]:
    group = next((group for group in measures.EQUIVALENT_MEASURES if measure in group), ())
    return [unit for unit in get_units(food) if not unit.nouns.isdisjoint(group)]


def _get_generic_weight(food: Food, measure: str) -> float | None:
    if measure in measures.MEASURE_VOLUMES_ML:
        return measures.MEASURE_VOLUMES_ML[measure] * get_density(food)
    if measure in measures.DRINK_CONTAINER_VOLUMES_ML and food.category in DRINKS:
        return measures.DRINK_CONTAINER_VOLUMES_ML[measure] * get_density(food)
    if measure in measures.BULK_MEASURE_SERVINGS:
        return measures.BULK_MEASURE_SERVINGS[measure] * food.typical_portion_g
    return measures.MEASURE_WEIGHTS_G.get(measure)


def _select_unit(food: Food, units: Sequence[Unit], amount: Amount) -> Portion:
    """Prefers the stated size, then the fewest unstated terms, then the most typical weight."""
    sizes = _get_sizes(amount)
    stated_terms = {*amount.name_terms, *amount.context_terms, amount.measure, "medium", "regular"}
    sized_units = filter_by_size(units, sizes)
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


def _get_sizes(amount: Amount) -> tuple[str, ...]:
    if amount.inches is None:
        return ("personal",) if "personal" in amount.sizes else amount.sizes
    sizes = [size for size, limit in measures.MAX_INCHES_BY_SIZE.items() if amount.inches <= limit]
    return (*amount.sizes, *sizes[:1])
