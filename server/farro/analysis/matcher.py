"""Chooses the catalog food that best fits a description."""

import math
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass

from farro.analysis.estimates import FoodMatch
from farro.analysis.names import NEGATION_PREFIX, FoodName, NameIndex
from farro.analysis.vocabulary.categories import DRINKS
from farro.analysis.vocabulary.variants import DIET_TERMS, DRY_TERMS, OPTIONAL_TERMS, RELATED_TERMS
from farro.catalog.models import Food

DOUBTFUL_QUALITY = 0.3

_PARTIAL_QUALITY = 0.6
_QUALITY_LOSS_PER_WEIGHT = 0.15
_CONTEXT_STRENGTH = 0.9
_RELATED_STRENGTH = 0.7
_OTHER_NAME_STRENGTH = 0.5
_MISSING_TERM_PENALTY = 1.0
_OPTIONAL_TERM_WEIGHT = 0.05
_DECISIVE_TERM_WEIGHT = 1.0
_IGNORED_DECISIVE_TERM_PENALTY = 0.6
_DROPPED_NAME_TERM_PENALTY = 1.0
_OMITTED_TERM_PENALTY = 0.4
_MISSING_TERM_COST = 0.15
_POPULARITY_BONUS = 0.015
_NAMED_FOOD_BONUS = 0.15
_MIN_PARTIAL_NAME_SCORE = 0.25
_RUNNER_UP_MARGIN = 0.35
_MAX_RUNNER_UP_COUNT = 5
_MAX_POWDER_PORTION_G = 100
_MIN_DRY_CARBS_PER_100_G = 42
_SUGAR_FREE_CARBS_PER_100_G = 1
_NEGLIGIBLE_CARBS_PER_100_G = 3


@dataclass(frozen=True, slots=True)
class FoodQuery:
    name_terms: frozenset[str]
    """The terms of the noun: "chocolate", "cake"."""
    head_term: str | None
    """A food outside the category of `named_food` matches only if its name has this head."""
    context_terms: frozenset[str] = frozenset()
    """The terms that describe it: "homemade", "icing"."""
    named_food: Food | None = None
    """The food that has `name_terms` as a name, if there is one."""
    omitted_terms: frozenset[str] = frozenset()
    """The terms that follow "without"."""
    is_powder: bool = False
    """Whether the food itself is called dry or a powder."""


class FoodMatcher:
    def __init__(self, foods: Sequence[Food]) -> None:
        self.index = NameIndex(foods)
        self._weights = {
            **self.index.term_rarities,
            **dict.fromkeys(OPTIONAL_TERMS, _OPTIONAL_TERM_WEIGHT),
            **dict.fromkeys(DIET_TERMS | DRY_TERMS, _DECISIVE_TERM_WEIGHT),
        }
        self._known_terms = frozenset({*self._weights, *RELATED_TERMS})

    def match_query(self, query: FoodQuery) -> FoodMatch | None:
        """Returns `query.named_food`, or a variant of it that explains more of the context."""
        if query.named_food and self._known_terms.isdisjoint(
            query.context_terms | query.omitted_terms
        ):
            return FoodMatch(query.named_food, 1)
        ranking = self._rank_foods(query)
        if not ranking or (query.named_food is None and ranking[0][0] < _MIN_PARTIAL_NAME_SCORE):
            return None
        best_score, best_food = ranking[0]
        runners_up = tuple(
            food
            for score, food in ranking[1 : 1 + _MAX_RUNNER_UP_COUNT]
            if score >= best_score - _RUNNER_UP_MARGIN
        )
        return FoodMatch(best_food, self._rate_match(query, best_food), runners_up)

    def find_contained_names(self, terms: Collection[str]) -> list[FoodName]:
        """Returns the names that need no other terms than `terms`, most specific first."""
        known_terms = {*terms, *_get_related_terms(terms)}
        allowed_terms = known_terms | OPTIONAL_TERMS
        names = {
            name
            for term in known_terms - OPTIONAL_TERMS
            for name in self.index.names_by_term.get(term, ())
            if name.terms <= allowed_terms
        }

        def get_rank(name: FoodName) -> tuple[float, int, str]:
            weight = math.fsum(self._weights[term] for term in name.terms & known_terms)
            return -weight, -name.food.popularity, name.food.id

        return sorted(names, key=get_rank)

    def _rank_foods(self, query: FoodQuery) -> list[tuple[float, Food]]:
        strengths = _get_term_strengths(query)
        named_food = query.named_food
        synonyms = self.index.names_by_food_id[named_food.id] if named_food else []
        head_terms = {query.head_term, *(name.head_term for name in synonyms)}
        names = {name: 0 for term in strengths for name in self.index.names_by_term.get(term, ())}
        scores: dict[str, tuple[float, Food]] = {}
        for name in names:
            food = name.food
            is_same_category = named_food is not None and food.category == named_food.category
            if named_food is None:
                is_variant = not name.terms.isdisjoint(query.name_terms)
            elif is_same_category:
                is_variant = not name.terms.isdisjoint(head_terms)
            else:
                is_variant = name.head_term == query.head_term and not name.is_list
            if is_variant and not _is_unstated_dry_form(query, name):
                score = self._score_name(
                    name, query, strengths, synonyms if is_same_category else ()
                )
                if food.id not in scores or score > scores[food.id][0]:
                    scores[food.id] = (score, food)
        return sorted(scores.values(), key=lambda entry: (-entry[0], entry[1].id))

    def _score_name(
        self,
        name: FoodName,
        query: FoodQuery,
        strengths: dict[str, float],
        synonyms: Collection[FoodName],
    ) -> float:
        """A name that contains one of `synonyms` is scored as if it contained the query's name."""
        terms = name.terms
        for synonym in synonyms:
            if synonym.terms < name.terms:
                terms = (terms - (synonym.terms - strengths.keys())).union(query.name_terms)
        food_terms = self.index.terms_by_food_id[name.food.id]
        score = _POPULARITY_BONUS * name.food.popularity
        score += _NAMED_FOOD_BONUS * (name.food is query.named_food)
        for term in terms:
            score += self._weights.get(term, 0) * strengths.get(term, -_MISSING_TERM_PENALTY)
        score -= _MISSING_TERM_COST * len(terms - strengths.keys() - OPTIONAL_TERMS)
        for term in (food_terms - terms).intersection([*query.name_terms, *query.context_terms]):
            score += self._weights[term] * _OTHER_NAME_STRENGTH
        for term in query.name_terms - terms - food_terms:
            score -= self._weights.get(term, 0) * _DROPPED_NAME_TERM_PENALTY
        score -= _OMITTED_TERM_PENALTY * len(query.omitted_terms & food_terms - query.name_terms)
        if _ignores_decisive_term(query, name.food, food_terms):
            score -= _IGNORED_DECISIVE_TERM_PENALTY
        return round(score, 6)

    def _rate_match(self, query: FoodQuery, food: Food) -> float:
        food_terms = self.index.terms_by_food_id[food.id]
        if _ignores_decisive_term(query, food, food_terms):
            return DOUBTFUL_QUALITY
        if query.named_food is None:
            return _PARTIAL_QUALITY
        unexplained_terms = (query.name_terms | query.context_terms) - food_terms
        unexplained_weight = math.fsum(self._weights.get(term, 0) for term in unexplained_terms)
        return max(_PARTIAL_QUALITY, 1 - _QUALITY_LOSS_PER_WEIGHT * unexplained_weight)


def _is_unstated_dry_form(query: FoodQuery, name: FoodName) -> bool:
    """Cocoa "made from powder" is still a drink."""
    named_food = query.named_food
    return (
        named_food is not None
        and named_food.category in DRINKS
        and named_food.carbs_per_100_g < _MIN_DRY_CARBS_PER_100_G <= name.food.carbs_per_100_g
        and named_food.typical_portion_g > _MAX_POWDER_PORTION_G
        and not query.is_powder
    )


def _ignores_decisive_term(query: FoodQuery, food: Food, food_terms: frozenset[str]) -> bool:
    """A food without carbohydrate has no diet form, and a dense one is dry already."""
    decisive_terms = set(DIET_TERMS if food.carbs_per_100_g > _NEGLIGIBLE_CARBS_PER_100_G else ())
    if _NEGLIGIBLE_CARBS_PER_100_G < food.carbs_per_100_g < _MIN_DRY_CARBS_PER_100_G:
        decisive_terms |= DRY_TERMS
    return any(
        food_terms.isdisjoint((term, *RELATED_TERMS.get(term, ())))
        for term in decisive_terms & (query.name_terms | query.context_terms)
    )


def _get_related_terms(terms: Iterable[str]) -> list[str]:
    return [related for term in terms for related in RELATED_TERMS.get(term, ())]


def _get_term_strengths(query: FoodQuery) -> dict[str, float]:
    context_terms = query.context_terms
    if query.named_food and query.named_food.carbs_per_100_g < _SUGAR_FREE_CARBS_PER_100_G:
        context_terms -= {*DIET_TERMS, NEGATION_PREFIX + "sugar"}
    return {
        **dict.fromkeys(_get_related_terms(context_terms), _RELATED_STRENGTH),
        **dict.fromkeys(context_terms, _CONTEXT_STRENGTH),
        **dict.fromkeys(query.name_terms, 1.0),
    }
