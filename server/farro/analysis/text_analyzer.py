"""Estimates a meal from its description."""

from collections.abc import Iterator, Sequence

from farro.analysis.estimates import FoodEstimate, FoodMatch, MealEstimate, StatedCarbs
from farro.analysis.matcher import FoodMatcher
from farro.analysis.response import ResponseBuilder
from farro.analysis.schemas import AnalysisResponse
from farro.analysis.spelling import SpellingCorrector
from farro.analysis.text.clauses import split_clauses
from farro.analysis.text.dish_estimator import estimate_dish
from farro.analysis.text.dishes import Dish, group_dishes
from farro.analysis.text.phrases import split_phrases
from farro.analysis.text.queries import build_query
from farro.analysis.text.recipes import fold_recipes
from farro.analysis.text.restatements import remove_restatements
from farro.analysis.text.reworded_names import join_reworded_names
from farro.analysis.text.senses import resolve_sense
from farro.analysis.text.spans import Role, Span, label_spans
from farro.analysis.text.stated_totals import apply_stated_total
from farro.analysis.tokens import tokenize
from farro.catalog.models import Food


class TextAnalyzer:
    def __init__(self, foods: Sequence[Food]) -> None:
        self._matcher = FoodMatcher(foods)
        self._corrector = SpellingCorrector(foods)
        self._response_builder = ResponseBuilder(foods)

    def analyze(self, text: str) -> AnalysisResponse:
        return self._response_builder.build_response(self.estimate_meal(text))

    def estimate_meal(self, text: str) -> MealEstimate:
        items: list[FoodEstimate | StatedCarbs] = []
        unrecognized_phrases: list[str] = []
        dishes = self._parse_dishes(text)
        for dish in dishes:
            match = self._match_dish(dish)
            if match:
                match = resolve_sense(match, dish, dishes, self._matcher.index.foods_by_id)
            item = estimate_dish(dish, match, _get_text(text, dish.phrase.name))
            if item is None:
                unrecognized_phrases.append(_get_text(text, dish.phrase.spans))
                continue
            items.append(item)
            if isinstance(item, FoodEstimate):
                spans = self._find_unexplained_words(dish, item.match.food)
                unrecognized_phrases += [_get_text(text, [span]) for span in spans]
        is_called_total = any(s.term == "total" for dish in dishes[-1:] for s in dish.phrase.spans)
        return MealEstimate(
            tuple(apply_stated_total(items, is_called_total=is_called_total)),
            tuple(unrecognized_phrases),
        )

    def match_food(self, description: str) -> FoodMatch | None:
        """Matches text that describes a single food, such as "white rice, steamed"."""
        dishes = self._parse_dishes(description)
        main_dish = next((dish for dish in dishes if dish.phrase.food), next(iter(dishes), None))
        if main_dish is None:
            return None
        main_dish.details += [dish.phrase for dish in dishes if dish is not main_dish]
        return self._match_dish(main_dish)

    def _parse_dishes(self, text: str) -> list[Dish]:
        tokens = tokenize(text, self._corrector.correct_word)
        phrases = []
        for clause in split_clauses(label_spans(tokens, self._matcher.index)):
            clause.spans = list(join_reworded_names(clause.spans, self._matcher))
            phrases += split_phrases(clause)
        return list(fold_recipes(remove_restatements(group_dishes(phrases)), self._matcher))

    def _match_dish(self, dish: Dish) -> FoodMatch | None:
        query = build_query(dish)
        return self._matcher.match_query(query) if query else None

    def _find_unexplained_words(self, dish: Dish, food: Food) -> Iterator[Span]:
        """Skips the catalog's own adjectives and brands when they come before the food's name."""
        index = self._matcher.index
        is_before_head = dish.phrase.head is not None
        for span in dish.phrase.name:
            is_before_head = is_before_head and span is not dish.phrase.head
            known_terms = index.names_by_term if is_before_head else index.terms_by_food_id[food.id]
            if span.role is Role.UNKNOWN and span.term not in known_terms:
                yield span


def _get_text(text: str, spans: Sequence[Span]) -> str:
    """Returns the part of `text` from the first to the last span that is not an ordinary word."""
    tokens = [token for span in spans if span.role is not Role.WORD for token in span.tokens]
    return text[tokens[0].start : tokens[-1].end] if tokens else ""
