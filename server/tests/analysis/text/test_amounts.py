import pytest


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("100g rice", [100]),
        ("100 grams of rice", [100]),
        ("0,5 kg rice", [500]),
        ("12.25 g sugar", [12.25]),
        ("8 oz steak", [226.8]),
        ("1 lb 4 oz potatoes", [567]),
        ("half a kilo of potatoes", [500]),
    ],
)
def test_weight_is_converted_to_grams(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("200ml orange juice", [209.6]),
        ("0.5 l coke", [524.1]),
        ("12 oz coke", [372]),
        ("8 fl. oz. coke", [248]),
        ("pint of lager", [576.2]),
    ],
)
def test_volume_uses_the_density_of_the_food(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("two hundred and fifty grams of rice", [250]),
        ("a hundred grams of pasta", [100]),
        ("one fifty grams of rice", [150]),
        ("one point five kilos of potatoes", [1500]),
        ("twenty five grapes", [175]),
        ("half a dozen eggs", [300]),
    ],
)
def test_number_words_are_read(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("1/2 banana", [63]),
        ("½ banana", [63]),
        ("half a banana", [63]),
        ("one and a half bananas", [189]),
        ("1 1/2 cups of rice", [237]),
        ("1½ cups of rice", [237]),
        ("1,5 cups of rice", [237]),
        ("a cup and a half of rice", [237]),
        ("three quarters of a cup of rice", [118.5]),
    ],
)
def test_fractions_are_read(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("2x weetabix", [38]),
        ("glucose tabs x3", [12]),
        ("2 slices of toast", [50]),
        ("2 x 30g cereal bars", [60]),
        ("two 12 oz cans of beer", [720]),
        ("2 cookies, 15 g each", [30]),
        ("a pack of 2 pop tarts", [108]),
        ("2-3 cookies", [75]),
    ],
)
def test_count_multiplies_the_unit(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("2 slices (60g) bread", [60]),
        ("2 slices of bread weighing 60g", [60]),
        ("3 cookies 45g", [45]),
    ],
)
def test_weight_after_a_count_is_the_total(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("large fries", [180]),
        ("a small apple", [165]),
        ("fun size snickers", [15]),
        ("a slice of pizza", [119]),
        ("half a pizza", [345.5]),
        ("12 inch pizza", [691]),
        ("grande latte", [480]),
    ],
)
def test_size_selects_the_portion(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("rice 150g chicken 100g", [150, 100]),
        ("150g rice 100g chicken", [150, 100]),
        ("rice, 150g, chicken, 120g", [150, 120]),
        ("rice: 150g\nchicken - 120g", [150, 120]),
        ("rice 150g 2 eggs", [150, 100]),
        ("2 eggs rice 150g", [100, 150]),
        ("bread 2 slices", [56]),
        ("chicken curry with rice 150g", [240, 150]),
        ("a double cheeseburger with two patties", [270]),
    ],
)
def test_amount_goes_to_the_food_it_belongs_to(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected_portions_g"),
    [
        ("a cup of coffee with milk", [240, 30]),
        ("a cup of tea milk two sugars", [240, 30, 8.4]),
        ("100g yogurt with granola", [100, 30]),
    ],
)
def test_addition_is_smaller_than_a_portion_of_its_own(get_portions, text, expected_portions_g):
    assert get_portions(text) == expected_portions_g


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("rice", True),
        ("a bowl of rice", True),
        ("a few crackers", True),
        ("slices of toast", True),
        ("a cup of rice", False),
        ("150g rice", False),
        ("an apple", False),
    ],
)
def test_portion_is_marked_when_assumed(analyze, text, expected):
    assert analyze(text).items[0].is_portion_assumed is expected


@pytest.mark.parametrize(
    "text",
    [
        "9 kg of rice",
        "100 bananas",
        "1,000 g rice",
        "1.000 g rice",
        "1/0 cup of rice",
        "-100g rice",
        "minus 100 grams of rice",
        "0 g rice",
        "1e9 g rice",
        "rice 150",
        "oats 12",
        "100g 200g rice",
        "1 cup 2 tbsp flour",
        "500g",
    ],
)
def test_impossible_or_ambiguous_amount_is_reported(analyze, text):
    response = analyze(text)

    assert response.items == []
    assert response.unrecognized_phrases == [text]
    assert response.confidence == "low"
