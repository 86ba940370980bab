"""Builds a catalog line, taking its figures from the food tables.

Example:
    python -m scripts.add_food TABLES fndds:63107010 Banana --emoji 🍌 --append-to fruit
"""

import argparse
import csv
import math
import re
import sys
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from farro.catalog.loader import (
    DATA_DIRECTORY,
    ESTIMATE_PREFIX,
    LIST_SEPARATOR,
    CatalogRow,
    parse_portion,
)
from scripts.food_tables import (
    CitationError,
    FoodTables,
    compute_composition,
    get_table_row,
    read_food_tables,
)
from scripts.portion_units import normalize_portions, select_count_unit

DEFAULT_POPULARITY = 2
MAX_POPULARITY = 9
POPULARITY_LOG_BASE = 2.4


@dataclass
class FoodDraft:
    source: str
    name: str
    emoji: str
    aliases: Sequence[str] = ()
    alternative_ids: Sequence[str] = ()
    portion_source: str | None = None
    estimated_portions: Sequence[str] = ()
    count_unit: str | None = None
    typical_portion_g: float | None = None
    popularity: int | None = None


def build_catalog_row(tables: FoodTables, draft: FoodDraft) -> CatalogRow:
    composition = compute_composition(tables, draft.source)
    report_count = tables[draft.source].report_count if draft.source in tables else None
    popularity = _compute_popularity(report_count) if draft.popularity is None else draft.popularity
    typical_portion, portions = _build_portion_columns(tables, draft)
    return {
        "id": create_food_id(draft.name),
        "name": draft.name,
        "aliases": LIST_SEPARATOR.join(draft.aliases),
        "emoji": draft.emoji,
        "carbs_per_100_g": f"{composition.carbs_per_100_g:g}",
        "fiber_per_100_g": f"{composition.fiber_per_100_g:g}",
        "typical_portion_g": typical_portion,
        "portions": portions,
        "alternative_ids": LIST_SEPARATOR.join(draft.alternative_ids),
        "popularity": str(popularity),
        "source": draft.source,
        "portion_source": draft.portion_source or "",
    }


def create_food_id(name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return "-".join(re.findall(r"[a-z0-9]+", ascii_name.lower().replace("'", "")))


def _compute_popularity(report_count: int | None) -> int:
    if report_count is None:
        return DEFAULT_POPULARITY
    return min(round(math.log(report_count + 1, POPULARITY_LOG_BASE)), MAX_POPULARITY)


def _build_portion_columns(tables: FoodTables, draft: FoodDraft) -> tuple[str, str]:
    """Returns the `typical_portion_g` and `portions` columns."""
    row = tables.get(draft.source)
    if draft.portion_source:
        row = get_table_row(tables, draft.portion_source)
    table_weights = normalize_portions(row.portions) if row else {}
    table_typical_g = round(row.typical_portion_g, 1) if row and row.typical_portion_g else None
    estimates = {
        portion.unit: portion.weight_g for portion in map(parse_portion, draft.estimated_portions)
    }
    typical_g = draft.typical_portion_g or table_typical_g or next(iter(estimates.values()), None)
    if typical_g is None:
        raise CitationError(f"{draft.source!r} has no typical portion: pass --typical-portion-g")
    weights = (table_weights | estimates) or {"serving": typical_g}
    count_unit = draft.count_unit or select_count_unit(weights, draft.name, typical_g)
    if count_unit not in weights:
        raise CitationError(f"count unit {count_unit!r} is not one of {list(weights)}")

    def format_weight(weight_g: float) -> str:
        is_cited = weight_g == table_typical_g or weight_g in table_weights.values()
        return f"{'' if is_cited else ESTIMATE_PREFIX}{weight_g:g}"

    units = sorted(weights, key=lambda unit: unit != count_unit)
    portions = LIST_SEPARATOR.join(f"{unit}={format_weight(weights[unit])}" for unit in units)
    return format_weight(typical_g), portions


def _create_argument_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description="Prints a catalog line, and can append it.")
    categories = sorted(path.stem for path in DATA_DIRECTORY.glob("*.csv"))
    parser.add_argument("tables_directory", type=Path)
    parser.add_argument("source", help='"sr:20044", or a recipe: "60 sr:20080 + 40 sr:14411 = 85"')
    parser.add_argument("name")
    parser.add_argument("--emoji", required=True)
    parser.add_argument("--aliases", nargs="+", default=())
    parser.add_argument("--alternative-ids", nargs="+", default=())
    parser.add_argument("--portion-source", help="a similar row to take the portions from")
    parser.add_argument("--estimated-portions", nargs="+", default=(), metavar="UNIT=GRAMS")
    parser.add_argument("--count-unit", help="the unit that a bare count means")
    parser.add_argument("--typical-portion-g", type=float)
    parser.add_argument("--popularity", type=int, choices=range(MAX_POPULARITY + 1))
    parser.add_argument("--append-to", choices=categories, metavar="CATEGORY")
    return parser


def main() -> None:
    parser = _create_argument_parser()
    arguments = vars(parser.parse_args())
    tables = read_food_tables(arguments.pop("tables_directory"))
    category = arguments.pop("append_to")
    try:
        row = build_catalog_row(tables, FoodDraft(**arguments))
    except CitationError as error:
        parser.error(str(error))
    csv.writer(sys.stdout, lineterminator="\n").writerow(row.values())
    if category:
        with (DATA_DIRECTORY / f"{category}.csv").open("a", encoding="utf-8", newline="") as file:
            csv.writer(file, lineterminator="\n").writerow(row.values())


if __name__ == "__main__":
    main()
