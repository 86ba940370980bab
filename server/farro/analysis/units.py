"""Reads the household portions that the catalog lists for a food."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cache

from farro.analysis.names import get_content_terms
from farro.analysis.tokens import tokenize
from farro.analysis.vocabulary import measures
from farro.analysis.vocabulary.categories import DRINKS
from farro.catalog.models import Food, HouseholdPortion

_DENSITY_MEASURES = ("floz", "cup", "tablespoon", "teaspoon")
_DEFAULT_SOLID_DENSITY = 0.7


@dataclass(frozen=True, slots=True)
class Unit:
    """A catalog portion: "large slice" has the size "large" and the noun "slice"."""

    nouns: frozenset[str]
    sizes: frozenset[str]
    weight_g: float


def get_density(food: Food) -> float:
    """Returns grams per milliliter."""
    for measure in _DENSITY_MEASURES:
        for unit in get_units(food):
            if unit.nouns == {measure} and not unit.sizes:
                return unit.weight_g / measures.MEASURE_VOLUMES_ML[measure]
    return 1 if food.category in DRINKS else _DEFAULT_SOLID_DENSITY


def is_countable(food: Food) -> bool:
    units = get_units(food)
    return bool(units) and units[0].nouns.isdisjoint({*_DENSITY_MEASURES, "oz", "bowl", "plate"})


def filter_by_size(units: Sequence[Unit], sizes: Collection[str]) -> list[Unit]:
    equivalents = [other for size in sizes for other in measures.EQUIVALENT_SIZES.get(size, ())]
    for size in (*sizes, *equivalents):
        if matches := [unit for unit in units if size in unit.sizes]:
            return matches
    return []


def get_units(food: Food) -> list[Unit]:
    return [_parse_unit(portion) for portion in food.portions]


@cache
def _parse_unit(portion: HouseholdPortion) -> Unit:
    terms = frozenset(get_content_terms(tokenize(portion.unit))) - {"size"}
    sizes = terms.intersection(measures.SIZE_FACTORS)
    return Unit(terms - sizes, sizes, portion.weight_g)
