"""The catalog's maintenance scripts, on small food tables with invented values."""

import pytest

from scripts.add_food import FoodDraft, build_catalog_row
from scripts.check_catalog import find_mismatches
from scripts.food_tables import CitationError, compute_composition, read_food_tables
from scripts.portion_units import normalize_portions, select_count_unit

TABLE_FILES = {
    "fndds_2021_2023/foods.csv": "food_code,description,carbohydrate_g,fiber_g\n1,Grapes,20,1",
    "fndds_2021_2023/portions.csv": (
        "food_code,portion_description,gram_weight\n"
        "1,1 cup,150\n1,1 grape,7\n1,Quantity not specified,75"
    ),
    "fndds_2021_2023/consumption_frequency.csv": (
        "food_code,report_count_day_1,report_count_day_2\n1,100,90"
    ),
    "sr_legacy_2018/foods.csv": (
        "ndb_number,description,carbohydrate_g,fiber_g\n2,Flour,80,4\n3,Water,0,"
    ),
    "sr_legacy_2018/portions.csv": (
        "ndb_number,amount,portion_description,gram_weight\n2,0.5,cup,60\n2,0,tbsp,8"
    ),
    "cofid_2021/foods.csv": (
        "food_code,description,available_carbohydrate_monosaccharide_equivalent_g,starch_g,"
        "fiber_aoac_g,fiber_nsp_g\n4,Sugar,105,0,0,0\n5,Biscuit,65,44,N,3\n6,Spice,N,N,N,N"
    ),
    "ciqual_2025/foods.csv": (
        "food_code,description_en,available_carbohydrate_g,fiber_g\n"
        "7,Rusk,70,5\n8,Cheese,traces,< 0.5"
    ),
}
GRAPES = FoodDraft("fndds:1", "Grapes", "🍇")


@pytest.fixture
def tables(tmp_path):
    for name, content in TABLE_FILES.items():
        (tmp_path / name).parent.mkdir(exist_ok=True)
        (tmp_path / name).write_text(content)
    return read_food_tables(tmp_path)


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("fndds:1", (20, 1)),
        ("cofid:4", (100, 0)),
        ("cofid:5", (63, 3)),
        ("ciqual:7", (75, 5)),
        ("ciqual:8", (0, 0)),
        ("50 sr:2 + 50 sr:3", (40, 2)),
        ("50 sr:2 + 50 sr:3 = 80", (50, 2.5)),
    ],
)
def test_composition_is_total_carbohydrate_and_fiber(tables, source, expected):
    assert compute_composition(tables, source) == expected


def test_row_without_a_carbohydrate_figure_cannot_be_cited(tables):
    with pytest.raises(CitationError, match="cofid:6"):
        compute_composition(tables, "cofid:6")


@pytest.mark.parametrize(
    ("description", "expected_units"),
    [
        ("cup, cooked, diced", ["cup"]),
        ("tablespoon", ["tbsp"]),
        ("large or thick slice", ["large slice", "thick slice"]),
        ("regular slice", ["slice", "regular slice"]),
        ("small single serving bag", ["small bag"]),
        ("can (12 fl oz)", ["can", "can (12 fl oz)"]),
        ("cubic inch", []),
        ("oz yields", []),
    ],
)
def test_portion_description_becomes_short_units(description, expected_units):
    assert list(normalize_portions([(description, 20)])) == expected_units


def test_count_unit_is_not_a_family_size_item():
    assert select_count_unit({"pie": 1200, "slice": 150}, "Apple pie", 150) == "slice"


def test_new_row_takes_its_portions_from_the_table(tables):
    row = build_catalog_row(tables, GRAPES)

    assert (row["typical_portion_g"], row["portions"]) == ("75", "grape=7|cup=150")


def test_new_row_marks_weights_that_the_table_lacks(tables):
    row = build_catalog_row(tables, FoodDraft("sr:2", "Flour", "🌾", estimated_portions=["tbsp=8"]))

    assert (row["typical_portion_g"], row["portions"]) == ("~8", "tbsp=~8|cup=120")


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({}, []),
        ({"portions": "bunch=~200"}, []),
        ({"portions": "bunch=200"}, ["bunch is 200 g, which is not a portion of fndds:1"]),
        ({"carbs_per_100_g": "21"}, ["carbs_per_100_g is 21, but fndds:1 gives 20"]),
        ({"source": "fndds:9"}, ["no table row with a carbohydrate figure matches 'fndds:9'"]),
    ],
)
def test_check_reports_figures_that_differ_from_the_cited_row(tables, changes, expected):
    assert find_mismatches(tables, build_catalog_row(tables, GRAPES) | changes) == expected
