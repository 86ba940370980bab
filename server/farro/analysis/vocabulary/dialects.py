"""What food words and measures mean in each group of countries."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from farro.analysis.vocabulary.senses import (
    CHIP_SENSES,
    OTHER_SENSES,
    SWEET_PIE,
    TORTILLA_CHIPS,
    VEGETABLE_SQUASH,
    Sense,
)


@dataclass(frozen=True, eq=False)
class Dialect:
    food_ids_by_alias: Mapping[str, str] = field(default_factory=dict)
    senses: tuple[Sense, ...] = OTHER_SENSES
    """The words whose meaning still depends on the rest of the meal."""
    pint_ml: float | None = None
    can_ml: float | None = None
    """Replaces the catalog's can of 12 fl oz."""
    slice_weights_g: Mapping[str, float] = field(default_factory=dict)
    """By food ID."""


_DEFAULT = Dialect()
"""The catalog as it is written."""

_COMMONWEALTH_ALIASES = {
    "baked beans": "baked-beans-in-tomato-sauce",
    "biscuit": "digestive-biscuit",
    "jelly": "jelly-dessert",
    "lemonade": "fizzy-lemonade",
    "pie": "steak-pie",
    "pudding": "sticky-toffee-pudding",
    "sausage": "british-pork-sausage",
}
_COMMONWEALTH_SLICE_WEIGHTS_G = {
    "white-bread": 36, "brown-bread": 36, "white-toast": 33, "brown-toast": 33,
}  # fmt: skip

_BRITISH = Dialect(
    {
        **_COMMONWEALTH_ALIASES,
        **dict.fromkeys(("7up", "dr pepper", "fanta", "sprite"), "reduced-sugar-fizzy-drink"),
        "beans": "baked-beans-in-tomato-sauce",
        "chips": "chips-thick-cut",
        "squash": "fruit-squash-diluted",
    },
    senses=(SWEET_PIE, TORTILLA_CHIPS, VEGETABLE_SQUASH),
    can_ml=330,
    slice_weights_g=_COMMONWEALTH_SLICE_WEIGHTS_G,
)
_AUSTRALASIAN = Dialect(
    {
        **_COMMONWEALTH_ALIASES,
        "lemonade": "lemon-lime-or-fruit-soda",
        "lolly": "sweets",
    },
    senses=(*CHIP_SENSES, SWEET_PIE),
    slice_weights_g=_COMMONWEALTH_SLICE_WEIGHTS_G,
)
_AMERICAN = Dialect(
    {
        "flapjack": "pancakes",
        "smarties": "dextrose-sweets",
    },
    senses=(TORTILLA_CHIPS,),
    pint_ml=473,
)

DIALECTS = (_DEFAULT, _AMERICAN, _AUSTRALASIAN, _BRITISH)

_DIALECTS_BY_REGION: Mapping[str | None, Dialect] = {
    **dict.fromkeys(("GB", "GG", "GI", "IE", "IM", "JE"), _BRITISH),
    **dict.fromkeys(("AU", "NZ"), _AUSTRALASIAN),
    "US": _AMERICAN,
}


def get_dialect(region: str | None) -> Dialect:
    """`region` is an ISO 3166-1 alpha-2 code."""
    return _DIALECTS_BY_REGION.get(region, _DEFAULT)
