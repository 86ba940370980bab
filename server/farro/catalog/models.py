"""The foods that estimates are built from."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class HouseholdPortion:
    unit: str
    """A singular, lowercase measure without a count: "cup", "slice", "large", "small bag"."""
    weight_g: float


@dataclass(frozen=True, slots=True)
class Food:
    id: str
    """Stable, because saved meals on phones refer to it."""
    name: str
    aliases: tuple[str, ...]
    emoji: str
    category: str
    carbs_per_100_g: float
    """Total carbohydrate, including fiber."""
    fiber_per_100_g: float
    typical_portion_g: float
    portions: tuple[HouseholdPortion, ...]
    """The first portion is what a bare count refers to, as in "2 eggs"."""
    alternative_ids: tuple[str, ...]
    """Foods that are easily mistaken for this one, such as its dry or diet form."""
    popularity: int
    """From 0 (rarely eaten) to 9, on a logarithmic scale."""
    source: str
    """The food table rows that the figures come from."""

    @property
    def is_dry(self) -> bool:
        """Whether this is the uncooked form of a food that absorbs water."""
        return self.id.startswith("dry-")
