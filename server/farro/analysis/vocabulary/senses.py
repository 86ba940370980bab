"""Words that name different foods in different countries."""

from typing import NamedTuple


class Sense(NamedTuple):
    """The less common meaning of a word, and the evidence for it in the rest of the meal."""

    term: str
    food_id: str
    terms: frozenset[str]
    categories: frozenset[str] = frozenset()
    is_common: bool = True
    """Whether the word stays ambiguous when there is no evidence."""


TORTILLA_CHIPS = Sense(
    "chip", "tortilla-chips", frozenset({"salsa", "guacamole", "guac", "queso"}), is_common=False
)
SWEET_PIE = Sense("pie", "sweet-pie", frozenset({"cream", "custard", "slice"}), is_common=False)
VEGETABLE_SQUASH = Sense("squash", "butternut-squash", frozenset({"g", "roasted"}), is_common=False)

CHIP_SENSES = (
    TORTILLA_CHIPS,
    Sense(
        "chip",
        "chips-thick-cut",
        frozenset({"serving", "plate", "gravy", "vinegar", "lasagne", "medium", "large"}),
        frozenset({
            "burgers", "eggs", "meat", "middle_eastern", "poultry", "savory_pastries", "seafood",
            "south_asian",
        }),
    ),
)  # fmt: skip

OTHER_SENSES = (
    Sense("bean", "baked-beans-in-tomato-sauce", frozenset({"toast", "jacket", "can", "chip"})),
    Sense("biscuit", "digestive-biscuit", frozenset({"tea", "cuppa", "chai"})),
    *CHIP_SENSES,
    Sense("jelly", "jelly-dessert", frozenset({"bowl", "pot"}), frozenset({"frozen_desserts"})),
    Sense("squash", "fruit-squash-diluted", frozenset({"glass", "pint", "ml", "bottle", "drank"})),
)  # fmt: skip

DEFAULT_SENSE_TERMS = frozenset({"bag", "handful", "packet", "oz"})
"""In the word's own phrase, one of these outweighs the evidence for its other sense."""

DRY_FORM_IDS = {"porridge": "dry-oats", "oatmeal": "dry-oats", "instant-porridge": "dry-oats"}
"""People weigh these foods before cooking, and still call them by the cooked name."""

COOKED_TERMS = frozenset({"cooked", "boiled", "steamed", "prepared", "leftover", "fried"})

STAPLE_TERMS = frozenset({"noodle", "pasta", "rice", "spaghetti"})
WEIGHING_TERMS = frozenset({"cooked", "dried", "dry", "g", "oz", "raw", "uncooked"})
"""Directly before a staple, these show that it was weighed without its sauce."""
