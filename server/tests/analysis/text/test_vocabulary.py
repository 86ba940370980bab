"""The word lists refer to the catalog by id and category, so a rename must not orphan them."""

from farro.analysis.vocabulary import categories, compounds, dialects, senses, variants
from farro.catalog.loader import load_catalog


def test_food_ids_exist_in_the_catalog():
    food_ids = {sense.food_id for dialect in dialects.DIALECTS for sense in dialect.senses}
    food_ids |= {*senses.DRY_FORM_IDS, *senses.DRY_FORM_IDS.values()}
    food_ids |= variants.STAPLE_SUBSTITUTE_IDS

    assert food_ids - {food.id for food in load_catalog()} == set()


def test_categories_exist_in_the_catalog():
    used_categories = set().union(
        *(value for value in vars(categories).values() if isinstance(value, frozenset)),
        *categories.FAMILIES,
        *categories.MAX_ADDITION_WEIGHTS_G,
        *categories.INGREDIENTS_BY_CATEGORY.values(),
        *compounds.CATEGORIES_BY_CLASS_NOUN.values(),
    )

    assert used_categories - {food.category for food in load_catalog()} == set()
