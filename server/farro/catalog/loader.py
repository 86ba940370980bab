"""Reads the catalog from its CSV files, one for each category. docs/catalog.md has the format."""

import csv
from collections.abc import Iterator
from functools import cache
from pathlib import Path

from farro.catalog.models import Food, HouseholdPortion

DATA_DIRECTORY = Path(__file__).parent / "data"
LIST_SEPARATOR = "|"
ESTIMATE_PREFIX = "~"
"""Marks a weight that no food table gives."""

CatalogRow = dict[str, str]


@cache
def load_catalog() -> tuple[Food, ...]:
    return tuple(parse_food(category, row) for category, row in read_catalog_rows())


def read_catalog_rows() -> Iterator[tuple[str, CatalogRow]]:
    """Yields each row with its category."""
    for path in sorted(DATA_DIRECTORY.glob("*.csv")):
        with path.open(encoding="utf-8", newline="") as file:
            for row in csv.DictReader(file):
                yield path.stem, row


def parse_food(category: str, row: CatalogRow) -> Food:
    return Food(
        id=row["id"],
        name=row["name"],
        aliases=split_list(row["aliases"]),
        emoji=row["emoji"],
        category=category,
        carbs_per_100_g=float(row["carbs_per_100_g"]),
        fiber_per_100_g=float(row["fiber_per_100_g"]),
        typical_portion_g=_parse_weight(row["typical_portion_g"]),
        portions=tuple(parse_portion(text) for text in split_list(row["portions"])),
        alternative_ids=split_list(row["alternative_ids"]),
        popularity=int(row["popularity"]),
        source=row["source"],
    )


def split_list(text: str) -> tuple[str, ...]:
    return tuple(text.split(LIST_SEPARATOR)) if text else ()


def parse_portion(text: str) -> HouseholdPortion:
    unit, weight = text.split("=")
    return HouseholdPortion(unit, _parse_weight(weight))


def _parse_weight(text: str) -> float:
    return float(text.removeprefix(ESTIMATE_PREFIX))
