import pytest

from farro.analysis.text_analyzer import TextAnalyzer
from farro.catalog.loader import load_catalog


@pytest.fixture(scope="session")
def analyze():
    return TextAnalyzer(load_catalog()).analyze


@pytest.fixture(scope="session")
def get_food_ids(analyze):
    return lambda text: [item.food_id for item in analyze(text).items]


@pytest.fixture(scope="session")
def get_portions(analyze):
    return lambda text: [item.portion_g for item in analyze(text).items]


@pytest.fixture(scope="session")
def get_carbs(analyze):
    def get_item_carbs(text):
        items = analyze(text).items
        return [round(item.portion_g * item.carbs_per_100_g / 100, 1) for item in items]

    return get_item_carbs
