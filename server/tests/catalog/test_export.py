import json
from dataclasses import replace

from farro.catalog.export import serialize_catalog
from farro.catalog.loader import parse_food
from farro.catalog.models import HouseholdPortion

TOAST = parse_food(
    "bread",
    {
        "id": "white-toast",
        "name": "White toast",
        "aliases": "toast|toasted bread",
        "emoji": "🍞",
        "carbs_per_100_g": "54.1",
        "fiber_per_100_g": "2.5",
        "typical_portion_g": "~50",
        "portions": "slice=25|thick slice=~39",
        "alternative_ids": "",
        "popularity": "8",
        "source": "fndds:51101010",
    },
)


def test_export_has_the_fields_that_the_app_reads():
    assert json.loads(serialize_catalog([TOAST])) == [
        {
            "id": "white-toast",
            "name": "White toast",
            "aliases": ["toast", "toasted bread"],
            "emoji": "🍞",
            "carbsPer100G": 54.1,
            "fiberPer100G": 2.5,
            "typicalPortionG": 50,
            "portions": [{"unit": "slice", "weightG": 25}, {"unit": "thick slice", "weightG": 39}],
            "alternativeIds": [],
            "popularity": 8,
        }
    ]


def test_export_keeps_the_first_of_units_with_equal_weight():
    portions = (HouseholdPortion("large slice", 39), HouseholdPortion("thick slice", 39))

    [exported] = json.loads(serialize_catalog([replace(TOAST, portions=portions)]))

    assert exported["portions"] == [{"unit": "large slice", "weightG": 39}]


def test_export_puts_each_food_on_its_own_line():
    assert len(serialize_catalog([TOAST, TOAST, TOAST]).splitlines()) == 5
