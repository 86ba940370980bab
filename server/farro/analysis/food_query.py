"""What a description says about one food, in the terms of the catalog's names."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from farro.analysis.names import NEGATION_PREFIX
from farro.analysis.vocabulary.categories import DRINKS
from farro.analysis.vocabulary.senses import COOKED_TERMS
from farro.analysis.vocabulary.variants import DIET_TERMS, DRY_TERMS, RELATED_TERMS
from farro.catalog.models import Food

_CONTEXT_STRENGTH = 0.9
_RELATED_STRENGTH = 0.7
_SUGAR_FREE_CARBS_PER_100_G = 1
_NEGLIGIBLE_CARBS_PER_100_G = 3
_MIN_DRY_CARBS_PER_100_G = 42
_MIN_DRINK_PORTION_G = 100


@dataclass(frozen=True)
class FoodQuery:
    name_terms: frozenset[str]
    """The terms of the noun: "chocolate", "cake"."""
    head_term: str | None
    """A food outside the category of `named_food` matches only if its name has this head."""
    context_terms: frozenset[str]
    """The terms that describe it: "homemade", "icing"."""
    omitted_terms: frozenset[str]
    """The terms that follow "without"."""
    named_food: Food | None
    """The food that has `name_terms` as a name, if there is one."""
    is_powder: bool
    """Whether the food itself is called dry or a powder."""

    @cached_property
    def terms(self) -> frozenset[str]:
        return self.name_terms | self.context_terms

    @cached_property
    def term_strengths(self) -> dict[str, float]:
        """How strongly the description implies each term, from 0 to 1."""
        context_terms = self.context_terms
        # Tea with no sugar is still tea, and not unsweetened iced tea.
        if self.named_food and self.named_food.carbs_per_100_g < _SUGAR_FREE_CARBS_PER_100_G:
            context_terms -= {*DIET_TERMS, NEGATION_PREFIX + "sugar"}
        return {
            **dict.fromkeys(get_related_terms(context_terms), _RELATED_STRENGTH),
            **dict.fromkeys(context_terms, _CONTEXT_STRENGTH),
            **dict.fromkeys(self.name_terms, 1.0),
        }

    def is_contradicted_by(self, food: Food, food_terms: frozenset[str]) -> bool:
        """Tells whether `food` is the other form of something called diet, dry or cooked."""
        if food.is_dry and self.terms.isdisjoint(DRY_TERMS):
            return not self.terms.isdisjoint(COOKED_TERMS)
        if food.carbs_per_100_g <= _NEGLIGIBLE_CARBS_PER_100_G:
            return False
        decisive_terms = self.terms & DIET_TERMS
        if food.carbs_per_100_g < _MIN_DRY_CARBS_PER_100_G:
            decisive_terms |= self.terms & DRY_TERMS
        return any(
            food_terms.isdisjoint([term, *get_related_terms([term])]) for term in decisive_terms
        )

    def is_drink_made_from(self, food: Food) -> bool:
        """Cocoa "made from powder" is still a drink."""
        drink = self.named_food
        if drink is None or drink.category not in DRINKS or self.is_powder:
            return False
        is_denser = drink.carbs_per_100_g < _MIN_DRY_CARBS_PER_100_G <= food.carbs_per_100_g
        return is_denser and drink.typical_portion_g > _MIN_DRINK_PORTION_G


def get_related_terms(terms: Iterable[str]) -> list[str]:
    return [related for term in terms for related in RELATED_TERMS.get(term, ())]
