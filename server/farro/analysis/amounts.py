"""An amount of food as the user gave it, before conversion to grams."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Amount:
    """A value is None when it was not given, and NaN when it was malformed or contradictory."""

    count: float | None = None
    measure: str | None = None
    is_measure_plural: bool = False
    part_noun: str | None = None
    """A noun that is a measure only for some foods: "2 kernels of popcorn"."""
    sizes: tuple[str, ...] = ()
    grams: float | None = None
    ounces: float | None = None
    milliliters: float | None = None
    is_weight_total: bool = False
    """Whether the weight or volume is known to cover all of `count`: "2 x 30 g"."""
    inches: float | None = None
    carbs_g: float | None = None
    carbs_per_100_g: float | None = None
    is_approximate: bool = False
    has_article: bool = False
    is_plural: bool = False
    """Whether the food's name is in the plural."""
    name_terms: frozenset[str] = frozenset()
    context_terms: frozenset[str] = frozenset()
    """The other terms of the description, which choose between portions of one measure."""

    @property
    def has_weight_or_volume(self) -> bool:
        return (self.grams, self.ounces, self.milliliters) != (None, None, None)
