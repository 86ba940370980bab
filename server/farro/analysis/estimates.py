"""The result of the pipeline that text and photos share, before it becomes a response."""

from dataclasses import dataclass
from enum import Enum, auto

from farro.analysis.amounts import Amount
from farro.catalog.models import Food

DOUBTFUL_QUALITY = 0.3
"""A match of at most this quality makes the whole meal's confidence low."""


@dataclass(frozen=True, slots=True)
class FoodMatch:
    food: Food
    quality: float
    """From 0 to 1, where 1 means that the food's names account for the whole description."""
    runners_up: tuple[Food, ...] = ()


class PortionBasis(Enum):
    """The evidence for a portion's weight, from strongest to weakest."""

    STATED = auto()
    """A weight or a volume."""
    MEASURED = auto()
    """A count or a household measure that the catalog has a weight for."""
    APPROXIMATE = auto()
    """An imprecise amount, such as a bowl or a few."""
    ASSUMED = auto()
    """No amount."""


@dataclass(frozen=True, slots=True)
class Portion:
    weight_g: float
    basis: PortionBasis
    amount: Amount | None = None
    """The user's amount, if `weight_g` was converted from it."""


@dataclass(frozen=True, slots=True)
class FoodEstimate:
    """A portion of a catalog food."""

    match: FoodMatch
    portion: Portion

    @property
    def food(self) -> Food:
        return self.match.food

    @property
    def carbs_g(self) -> float:
        return self.portion.weight_g * self.food.carbs_per_100_g / 100


@dataclass(frozen=True, slots=True)
class StatedCarbs:
    """A carbohydrate figure that the user gave, with or without a catalog food."""

    name: str
    food: Food | None
    portion: Portion
    carbs_g: float
    is_total_stated: bool = True
    """False when the figure was given per 100 g, so that it depends on the portion."""


@dataclass(frozen=True, slots=True)
class MealEstimate:
    items: tuple[FoodEstimate | StatedCarbs, ...]
    unrecognized_phrases: tuple[str, ...] = ()
    rejected_foods: tuple[Food, ...] = ()
    """The regular forms of the unrecognized low-carbohydrate foods: bread for "keto bread"."""
