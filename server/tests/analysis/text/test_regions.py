import pytest

from farro.analysis.vocabulary.dialects import get_dialect


@pytest.mark.parametrize(
    ("text", "region", "expected_id"),
    [
        ("chips", None, "crisps"),
        ("chips", "FR", "crisps"),
        ("chips", "GB", "chips-thick-cut"),
        ("chips", "IE", "chips-thick-cut"),
        ("steak and chips", "AU", "chips-thick-cut"),
        ("burger and chips", "US", "crisps"),
        ("salsa and chips", "US", "tortilla-chips"),
        ("2 biscuits", "NZ", "digestive-biscuit"),
        ("tea and 2 biscuits", "US", "american-biscuit"),
        ("jelly", "GB", "jelly-dessert"),
        ("jelly babies", "GB", "jelly-babies"),
        ("lemonade", "GB", "fizzy-lemonade"),
        ("diet lemonade", "GB", "diet-lemon-lime-or-fruit-soda"),
        ("squash", "GB", "fruit-squash-diluted"),
        ("roasted squash", "GB", "butternut-squash"),
        ("smarties", "US", "dextrose-sweets"),
    ],
)
def test_region_selects_the_meaning_of_a_word(analyze, text, region, expected_id):
    assert analyze(text, region).items[-1].food_id == expected_id


@pytest.mark.parametrize(
    ("text", "region", "expected_g"),
    [
        ("pint of beer", "GB", 576),
        ("pint of beer", "US", 480),
        ("can of coke", "GB", 346),
        ("can of coke", "US", 372),
        ("slice of bread", "GB", 36),
        ("slice of bread", "US", 28),
    ],
)
def test_region_selects_the_size_of_a_measure(analyze, text, region, expected_g):
    assert analyze(text, region).items[0].portion_g == pytest.approx(expected_g, abs=1)


@pytest.mark.parametrize("region", ["AU", "GB", "US"])
def test_each_regional_alias_selects_its_food(analyze, region):
    expected_ids = get_dialect(region).food_ids_by_alias

    food_ids = {alias: analyze(alias, region).items[0].food_id for alias in expected_ids}

    assert food_ids == expected_ids


def test_other_meaning_is_the_first_alternative(analyze):
    assert analyze("pie", "GB").items[0].alternatives[0].food_id == "sweet-pie"
