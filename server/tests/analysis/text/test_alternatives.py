import pytest


@pytest.mark.parametrize(
    ("text", "food_id", "expected_g", "is_assumed"),
    [
        ("4 biscuits", "digestive-biscuit", 60, False),
        ("200 g pasta", "dry-pasta", 200, False),
        ("a cup of rice", "dry-white-rice", 185, False),
        ("a bowl of pasta", "dry-pasta", 75, True),
        ("steak and chips", "crisps", 28, True),
        ("tea with milk", "whole-milk", 30, True),
    ],
)
def test_alternative_has_the_same_amount_in_its_own_weight(
    analyze, text, food_id, expected_g, is_assumed
):
    alternatives = {food.food_id: food for food in analyze(text).items[-1].alternatives}

    assert alternatives[food_id].portion_g == expected_g
    assert alternatives[food_id].is_portion_assumed == is_assumed
