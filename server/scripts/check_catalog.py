"""Checks every catalog figure against the food table rows that it cites.

Usage: python -m scripts.check_catalog TABLES_DIRECTORY
"""

import argparse
import sys
from collections.abc import Iterator
from pathlib import Path

from farro.catalog.loader import ESTIMATE_PREFIX, CatalogRow, read_catalog_rows, split_list
from scripts.food_tables import (
    CitationError,
    FoodTables,
    compute_composition,
    get_table_row,
    read_food_tables,
)


def find_mismatches(tables: FoodTables, row: CatalogRow) -> list[str]:
    try:
        return [*_check_composition(tables, row), *_check_weights(tables, row)]
    except CitationError as error:
        return [str(error)]


def _check_composition(tables: FoodTables, row: CatalogRow) -> Iterator[str]:
    for column, expected in compute_composition(tables, row["source"])._asdict().items():
        if float(row[column]) != expected:
            yield f"{column} is {row[column]}, but {row['source']} gives {expected:g}"


def _check_weights(tables: FoodTables, row: CatalogRow) -> Iterator[str]:
    reference = row["portion_source"] or row["source"]
    for portion in _list_weights(row):
        unit, weight = portion.split("=")
        if weight.startswith(ESTIMATE_PREFIX):
            continue
        table_row = get_table_row(tables, reference)
        table_weights = [table_row.typical_portion_g, *(grams for _, grams in table_row.portions)]
        if float(weight) not in {round(grams, 1) for grams in table_weights if grams}:
            yield f"{unit} is {weight} g, which is not a portion of {reference}"


def _list_weights(row: CatalogRow) -> list[str]:
    return [f"typical_portion_g={row['typical_portion_g']}", *split_list(row["portions"])]


def main() -> None:
    parser = argparse.ArgumentParser(description="Checks the catalog against the food tables.")
    parser.add_argument("tables_directory", type=Path)
    tables = read_food_tables(parser.parse_args().tables_directory)
    rows = [row for _, row in read_catalog_rows()]
    mismatches = [f"{row['id']}: {text}" for row in rows for text in find_mismatches(tables, row)]
    weights = [weight for row in rows for weight in _list_weights(row)]
    estimate_count = sum(ESTIMATE_PREFIX in weight for weight in weights)
    for mismatch in mismatches:
        print(mismatch)
    print(f"{len(rows)} foods, {len(mismatches)} mismatches")
    print(f"{estimate_count} of {len(weights)} weights are estimates and cannot be checked")
    sys.exit(1 if mismatches else 0)


if __name__ == "__main__":
    main()
