"""Turns an estimate into the API's response."""

from collections.abc import Sequence

from farro.analysis.confidence import rate_confidence
from farro.analysis.estimates import (
    FoodEstimate,
    FoodMatch,
    MealEstimate,
    Portion,
    PortionBasis,
    StatedCarbs,
)
from farro.analysis.portions import convert_portion
from farro.analysis.schemas import AnalysisItem, AnalysisResponse, FoodAlternative
from farro.catalog.models import Food

_USUAL_ALTERNATIVE_COUNT = 3
_MAX_NAME_LENGTH = 80
_MIN_ALTERNATIVE_DIFFERENCE_G = 2
_UNCERTAIN_BASES = (PortionBasis.APPROXIMATE, PortionBasis.ASSUMED)


class ResponseBuilder:
    def __init__(self, foods: Sequence[Food]) -> None:
        self._foods_by_id = {food.id: food for food in foods}

    def build_response(self, meal: MealEstimate) -> AnalysisResponse:
        return AnalysisResponse(
            items=[
                self._build_food_item(item)
                if isinstance(item, FoodEstimate)
                else _build_stated_item(item)
                for item in meal.items
            ],
            confidence=rate_confidence(meal),
            unrecognized_phrases=list(dict.fromkeys(meal.unrecognized_phrases)),
        )

    def _build_food_item(self, estimate: FoodEstimate) -> AnalysisItem:
        food = estimate.food
        return AnalysisItem(
            name=food.name[:_MAX_NAME_LENGTH],
            portion_g=_round_weight(estimate.portion),
            carbs_per_100_g=food.carbs_per_100_g,
            food_id=food.id,
            fiber_per_100_g=food.fiber_per_100_g,
            is_portion_assumed=estimate.portion.basis in _UNCERTAIN_BASES,
            alternatives=[
                _build_alternative(estimate, other)
                for other in self._select_alternatives(estimate.match)
            ],
        )

    def _select_alternatives(self, match: FoodMatch) -> list[Food]:
        """Lists the catalog's alternatives, then the runners-up that would change the figure."""
        runner_up_ids = [
            food.id
            for food in match.runners_up
            if abs(food.carbs_per_100_g - match.food.carbs_per_100_g)
            >= _MIN_ALTERNATIVE_DIFFERENCE_G
        ]
        food_ids = list(dict.fromkeys([*match.food.alternative_ids, *runner_up_ids]))
        max_count = max(_USUAL_ALTERNATIVE_COUNT, len(match.food.alternative_ids))
        return [self._foods_by_id[food_id] for food_id in food_ids[:max_count]]


def _build_alternative(estimate: FoodEstimate, food: Food) -> FoodAlternative:
    portion = convert_portion(estimate, food)
    return FoodAlternative(
        food_id=food.id,
        name=food.name,
        portion_g=_round_weight(portion),
        carbs_per_100_g=food.carbs_per_100_g,
        fiber_per_100_g=food.fiber_per_100_g,
        is_portion_assumed=portion.basis in _UNCERTAIN_BASES,
    )


def _build_stated_item(stated: StatedCarbs) -> AnalysisItem:
    """Leaves the density unrounded, so that portion times density is the stated figure."""
    portion_g = max(_round_weight(stated.portion), stated.carbs_g)
    return AnalysisItem(
        name=stated.name[:_MAX_NAME_LENGTH],
        portion_g=portion_g,
        carbs_per_100_g=100 * (stated.carbs_g / portion_g),
        food_id=stated.food.id if stated.food else None,
        is_portion_assumed=stated.portion.basis is not PortionBasis.STATED,
        stated_carbs_g=stated.carbs_g if stated.is_total_stated else None,
    )


def _round_weight(portion: Portion) -> float:
    """Rounds a converted weight to 0.1 g, and keeps a typed weight of up to three decimals."""
    weight_g = round(portion.weight_g, 9)
    is_typed = portion.basis is PortionBasis.STATED and weight_g == round(weight_g, 3)
    return (weight_g if is_typed else round(weight_g, 1)) or portion.weight_g
