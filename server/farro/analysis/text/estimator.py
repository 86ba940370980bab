"""Estimates a meal from its description in one dialect."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import dropwhile

from farro.analysis.estimates import (
    DOUBTFUL_QUALITY,
    FoodEstimate,
    FoodMatch,
    MealEstimate,
    StatedCarbs,
)
from farro.analysis.matcher import FoodMatcher
from farro.analysis.spelling import SpellingCorrector
from farro.analysis.text.carb_reductions import ignores_carb_reduction
from farro.analysis.text.dish_estimator import estimate_dish
from farro.analysis.text.dishes import Dish
from farro.analysis.text.parser import parse_dishes
from farro.analysis.text.queries import build_query
from farro.analysis.text.senses import resolve_sense
from farro.analysis.text.spans import Role, Span
from farro.analysis.text.stated_totals import apply_stated_total
from farro.analysis.text.unexplained import find_unexplained_spans
from farro.analysis.tokens import tokenize
from farro.analysis.vocabulary.senses import Sense
from farro.catalog.models import Food

_MAX_HARMLESS_CARBS_G = 10


class TextEstimator:
    def __init__(
        self, foods: Sequence[Food], senses: Sequence[Sense], corrector: SpellingCorrector
    ) -> None:
        self._matcher = FoodMatcher(foods)
        self._senses = senses
        self._corrector = corrector

    def estimate_meal(self, text: str) -> MealEstimate:
        items: list[FoodEstimate | StatedCarbs] = []
        unrecognized_phrases: list[str] = []
        rejected_foods: list[Food] = []
        dishes, names = self._parse_dishes(text), self._matcher.index
        for dish in dishes:
            match = self._match_dish(dish)
            if match:
                match = resolve_sense(match, dish, dishes, self._senses, names)
            item = estimate_dish(dish, match, _get_text(text, dish.phrase.name))
            if item is None:
                unrecognized_phrases.append(_get_text(text, dish.phrase.spans))
                continue
            if isinstance(item, StatedCarbs):
                items.append(item)
                continue
            if ignores_carb_reduction(dish, item.food, dishes, names):
                if item.carbs_g > _MAX_HARMLESS_CARBS_G:
                    unrecognized_phrases.append(_get_dish_text(text, dish))
                    rejected_foods.append(item.food)
                    continue
                item = replace(item, match=replace(item.match, quality=DOUBTFUL_QUALITY))
            items.append(item)
            spans = find_unexplained_spans(dish.phrase, item.food, names)
            unrecognized_phrases += [_get_text(text, [span]) for span in spans]
        meal_items = tuple(apply_stated_total(items, dishes))
        return MealEstimate(meal_items, tuple(unrecognized_phrases), tuple(rejected_foods))

    def match_food(self, description: str) -> FoodMatch | None:
        """Matches text that describes a single food, such as "white rice, steamed"."""
        dishes = self._parse_dishes(description)
        main_dish = next((dish for dish in dishes if dish.phrase.food), next(iter(dishes), None))
        if main_dish is None:
            return None
        main_dish.details += [dish.phrase for dish in dishes if dish is not main_dish]
        match = self._match_dish(main_dish)
        if match and ignores_carb_reduction(main_dish, match.food, (), self._matcher.index):
            return None
        return match

    def _parse_dishes(self, text: str) -> list[Dish]:
        return parse_dishes(tokenize(text, self._corrector.correct_word), self._matcher)

    def _match_dish(self, dish: Dish) -> FoodMatch | None:
        query = build_query(dish)
        return self._matcher.match_query(query) if query else None


def _get_dish_text(text: str, dish: Dish) -> str:
    """Returns the part of `text` that covers `dish` with its adjectives, details and omissions."""
    phrases = (dish.phrase, *dish.details, *dish.omissions)
    tokens = [token for phrase in phrases for span in phrase.spans for token in span.tokens]
    return text[min(token.start for token in tokens) : max(token.end for token in tokens)]


def _get_text(text: str, spans: Sequence[Span]) -> str:
    """Returns the part of `text` that `spans` cover, without the ordinary words that lead it."""
    content = list(dropwhile(lambda span: span.role is Role.WORD, spans)) or spans
    return text[content[0].tokens[0].start : content[-1].tokens[-1].end] if content else ""
