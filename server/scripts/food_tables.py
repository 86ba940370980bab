"""Reads the public food tables and computes the figures for a catalog citation."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

# CoFID weighs carbohydrate after hydrolysis to monosaccharides, which adds water.
STARCH_HYDROLYSIS_FACTOR = 1.10
SUGAR_HYDROLYSIS_FACTOR = 1.05
TYPICAL_PORTION_DESCRIPTION = "Quantity not specified"


class CitationError(ValueError):
    """A citation is malformed or names a row that has no carbohydrate figure."""


class Composition(NamedTuple):
    carbs_per_100_g: float
    """Total carbohydrate, including fiber."""
    fiber_per_100_g: float


@dataclass
class TableRow:
    description: str
    composition: Composition
    portions: list[tuple[str, float]] = field(default_factory=list)
    """The table's description of one unit, and its weight in grams."""
    typical_portion_g: float | None = None
    report_count: int | None = None


FoodTables = dict[str, TableRow]
"""Rows by reference, such as "fndds:11111000"."""


def read_food_tables(directory: Path) -> FoodTables:
    return {
        **_read_fndds(directory / "fndds_2021_2023"),
        **_read_sr_legacy(directory / "sr_legacy_2018"),
        **_read_cofid(directory / "cofid_2021"),
        **_read_ciqual(directory / "ciqual_2025"),
    }


def get_table_row(tables: FoodTables, reference: str) -> TableRow:
    if reference not in tables:
        raise CitationError(f"no table row with a carbohydrate figure matches {reference!r}")
    return tables[reference]


def compute_composition(tables: FoodTables, source: str) -> Composition:
    """`source` is one reference, or a recipe in grams: "60 sr:20080 + 40 sr:14411 = 85".

    The number after "=" is the weight after cooking. It defaults to the sum of the ingredients.
    """
    recipe, _, cooked_weight = source.partition(" = ")
    total_g = carbs = fiber = 0.0
    for ingredient in recipe.split(" + "):
        weight, _, reference = ingredient.rpartition(" ")
        composition = get_table_row(tables, reference).composition
        weight_g = float(weight or 100)
        total_g += weight_g
        carbs += weight_g * composition.carbs_per_100_g
        fiber += weight_g * composition.fiber_per_100_g
    total_g = float(cooked_weight or total_g)
    # The tables measure each nutrient separately, so a sum can pass its bound by a rounding error.
    carbs_per_100_g = min(round(carbs / total_g, 1), 100)
    return Composition(carbs_per_100_g, min(round(fiber / total_g, 1), carbs_per_100_g))


def _read_fndds(directory: Path) -> FoodTables:
    tables = _read_usda_foods(directory, "fndds", "food_code")
    for record in _read_records(directory / "portions.csv"):
        row = tables.get(f"fndds:{record['food_code']}")
        description, weight_g = record["portion_description"], float(record["gram_weight"])
        if row and weight_g and description == TYPICAL_PORTION_DESCRIPTION:
            row.typical_portion_g = weight_g
        elif row and weight_g and description.startswith("1 "):
            row.portions.append((description.removeprefix("1 "), weight_g))
    for record in _read_records(directory / "consumption_frequency.csv"):
        if row := tables.get(f"fndds:{record['food_code']}"):
            row.report_count = sum(int(record[f"report_count_day_{day}"] or 0) for day in (1, 2))
    return tables


def _read_sr_legacy(directory: Path) -> FoodTables:
    tables = _read_usda_foods(directory, "sr", "ndb_number")
    for record in _read_records(directory / "portions.csv"):
        row = tables.get(f"sr:{record['ndb_number']}")
        if row and (unit_count := float(record["amount"])):
            weight_g = float(record["gram_weight"]) / unit_count
            row.portions.append((record["portion_description"], weight_g))
    return tables


def _read_usda_foods(directory: Path, table_name: str, code_column: str) -> FoodTables:
    return {
        f"{table_name}:{record[code_column]}": TableRow(
            record["description"],
            Composition(float(record["carbohydrate_g"]), float(record["fiber_g"] or 0)),
        )
        for record in _read_records(directory / "foods.csv")
        if record["carbohydrate_g"]
    }


def _read_cofid(directory: Path) -> FoodTables:
    tables = {}
    for record in _read_records(directory / "foods.csv"):
        hydrolyzed = _parse_amount(record["available_carbohydrate_monosaccharide_equivalent_g"])
        if hydrolyzed is None:
            continue
        starch = _parse_amount(record["starch_g"]) or 0
        fiber = _parse_amount(record["fiber_aoac_g"]) or _parse_amount(record["fiber_nsp_g"]) or 0
        available = (
            starch / STARCH_HYDROLYSIS_FACTOR + (hydrolyzed - starch) / SUGAR_HYDROLYSIS_FACTOR
        )
        composition = Composition(available + fiber, fiber)
        tables[f"cofid:{record['food_code']}"] = TableRow(record["description"], composition)
    return tables


def _read_ciqual(directory: Path) -> FoodTables:
    tables = {}
    for record in _read_records(directory / "foods.csv"):
        available = _parse_amount(record["available_carbohydrate_g"])
        if available is not None:
            fiber = _parse_amount(record["fiber_g"]) or 0
            composition = Composition(available + fiber, fiber)
            reference = f"ciqual:{record['food_code']}"
            tables[reference] = TableRow(record["description_en"], composition)
    return tables


def _parse_amount(text: str) -> float | None:
    """Returns 0 for a trace, and None for a nutrient that was not measured."""
    if text.startswith(("Tr", "traces", "<")):
        return 0
    number = re.search(r"[\d.]+", text)
    return float(number[0]) if number else None


def _read_records(path: Path) -> Iterator[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file)
