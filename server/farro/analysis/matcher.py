"""Chooses the catalog food that best fits a description."""

import math
from collections.abc import Collection, Iterable, Iterator, Sequence
from itertools import chain

from farro.analysis.estimates import DOUBTFUL_QUALITY, FoodMatch
from farro.analysis.food_query import FoodQuery, get_related_terms
from farro.analysis.names import FoodName, NameIndex
from farro.analysis.vocabulary.variants import DIET_TERMS, DRY_TERMS, OPTIONAL_TERMS
from farro.catalog.models import Food

# Scores are in units of term weight, which is about 0.4 for "chicken" and 1 for a rare brand.
_OPTIONAL_TERM_WEIGHT = 0.05
_DECISIVE_TERM_WEIGHT = 1.0
_OTHER_NAME_STRENGTH = 0.5
_POPULARITY_BONUS = 0.015
_NAMED_FOOD_BONUS = 0.15
_UNSTATED_TERM_PENALTY = 0.15
_OMITTED_TERM_PENALTY = 0.4
_CONTRADICTION_PENALTY = 0.6
_MIN_PARTIAL_NAME_SCORE = 0.25
_RUNNER_UP_MARGIN = 0.5
_MAX_RUNNER_UP_COUNT = 5

_PARTIAL_QUALITY = 0.6
_QUALITY_LOSS_PER_WEIGHT = 0.15


class FoodMatcher:
    def __init__(self, foods: Sequence[Food]) -> None:
        self.index = NameIndex(foods)
        self._weights = {
            **self.index.term_rarities,
            **dict.fromkeys(OPTIONAL_TERMS, _OPTIONAL_TERM_WEIGHT),
            **dict.fromkeys(DIET_TERMS | DRY_TERMS, _DECISIVE_TERM_WEIGHT),
        }
        self._names_by_rarest_term: dict[str, list[FoodName]] = {}
        for name in chain.from_iterable(self.index.names_by_food_id.values()):
            if required_terms := sorted(name.terms - OPTIONAL_TERMS):
                term = max(required_terms, key=self.index.term_rarities.__getitem__)
                self._names_by_rarest_term.setdefault(term, []).append(name)

    def match_query(self, query: FoodQuery) -> FoodMatch | None:
        """Returns `query.named_food`, or a variant of it that explains more of the context."""
        scores: dict[str, float] = {}
        for name in self._list_candidates(query):
            food_id = name.food.id
            scores[food_id] = max(self._score_name(name, query), scores.get(food_id, -math.inf))
        best_score = max(scores.values(), default=-math.inf)
        if query.named_food is None and best_score < _MIN_PARTIAL_NAME_SCORE:
            return None
        best_food, *runners_up = [
            self.index.foods_by_id[food_id]
            for food_id in sorted(scores, key=lambda food_id: (-scores[food_id], food_id))
            if scores[food_id] >= best_score - _RUNNER_UP_MARGIN
        ]
        quality = self._rate_match(query, best_food)
        return FoodMatch(best_food, quality, tuple(runners_up[:_MAX_RUNNER_UP_COUNT]))

    def find_contained_names(self, terms: Collection[str]) -> list[FoodName]:
        """Returns the names that need no other terms than `terms`, most specific first."""
        known_terms = {*terms, *get_related_terms(terms)}
        allowed_terms = known_terms | OPTIONAL_TERMS

        def get_rank(name: FoodName) -> tuple[float, int, str, list[str]]:
            weight = self._sum_weights(name.terms & known_terms)
            return -weight, -name.food.popularity, name.food.id, sorted(name.terms)

        names = (name for term in known_terms for name in self._names_by_rarest_term.get(term, ()))
        return sorted((name for name in names if name.terms <= allowed_terms), key=get_rank)

    def _list_candidates(self, query: FoodQuery) -> Iterator[FoodName]:
        named_food = query.named_food
        if named_food is None:
            yield from self.index.find_names(query.name_terms)
            return
        own_names = self.index.names_by_food_id[named_food.id]
        yield from own_names
        head_terms = {query.head_term, *(name.head_term for name in own_names)}
        search_terms = set(query.term_strengths)
        if not query.omitted_terms:
            search_terms -= query.name_terms & self.index.terms_by_food_id[named_food.id]
        for name in self.index.find_names(search_terms):
            if name.food.category == named_food.category:
                is_variant = not name.terms.isdisjoint(head_terms)
            else:
                is_variant = name.head_term == query.head_term and not name.is_list
            if is_variant and not query.is_drink_made_from(name.food):
                yield name

    def _score_name(self, name: FoodName, query: FoodQuery) -> float:
        food, strengths = name.food, query.term_strengths
        food_terms = self.index.terms_by_food_id[food.id]
        terms = self._translate_name(name, query)
        unstated_terms = terms - strengths.keys()
        evidence = [
            *(self._weights.get(term, 0) * strengths[term] for term in terms - unstated_terms),
            _OTHER_NAME_STRENGTH * self._sum_weights((query.terms & food_terms) - terms),
            _POPULARITY_BONUS * food.popularity,
            _NAMED_FOOD_BONUS * (food is query.named_food),
        ]
        penalties = [
            self._sum_weights(unstated_terms | (query.name_terms - terms - food_terms)),
            _UNSTATED_TERM_PENALTY * len(unstated_terms - OPTIONAL_TERMS),
            _OMITTED_TERM_PENALTY * len((query.omitted_terms & food_terms) - query.name_terms),
            _CONTRADICTION_PENALTY * query.is_contradicted_by(food, food_terms),
        ]
        return math.fsum(evidence) - math.fsum(penalties)

    def _translate_name(self, name: FoodName, query: FoodQuery) -> frozenset[str]:
        """Reads the name "diet cola" as "diet pepsi" when the query calls cola "pepsi"."""
        terms, named_food = name.terms, query.named_food
        if named_food and named_food.category == name.food.category:
            for synonym in self.index.names_by_food_id[named_food.id]:
                if synonym.terms < name.terms:
                    terms -= synonym.terms - query.term_strengths.keys()
                    terms |= query.name_terms
        return terms

    def _rate_match(self, query: FoodQuery, food: Food) -> float:
        food_terms = self.index.terms_by_food_id[food.id]
        if query.is_contradicted_by(food, food_terms):
            return DOUBTFUL_QUALITY
        if query.named_food is None:
            return _PARTIAL_QUALITY
        loss = _QUALITY_LOSS_PER_WEIGHT * self._sum_weights(query.terms - food_terms)
        return max(_PARTIAL_QUALITY, 1 - loss)

    def _sum_weights(self, terms: Iterable[str]) -> float:
        return math.fsum([self._weights.get(term, 0) for term in terms])
