"""Indexes the catalog's names and aliases by their terms."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import chain, pairwise

from farro.analysis.tokens import Token, tokenize
from farro.analysis.vocabulary.links import Link
from farro.analysis.vocabulary.variants import STOP_TERMS
from farro.catalog.models import Food

NEGATION_PREFIX = "no:"


@dataclass(frozen=True, slots=True, eq=False)
class FoodName:
    food: Food
    terms: frozenset[str]
    head_term: str
    """The noun that the other terms modify: "cake" in "carrot cake with icing"."""
    has_link: bool
    is_list: bool
    """Whether the name joins several foods: "fish and chips"."""


@cache
def tokenize_name(name: str) -> tuple[Token, ...]:
    """Only for the catalog's names, because the cache is unbounded."""
    return tuple(tokenize(name))


def get_content_terms(tokens: Iterable[Token]) -> list[str]:
    """Omits links and articles, and prefixes the terms that follow "without"."""
    terms, prefix = [], ""
    for token in tokens:
        if token.link:
            prefix = NEGATION_PREFIX if token.link is Link.WITHOUT else ""
        elif token.term not in STOP_TERMS:
            terms.append(prefix + token.term)
    return terms


def get_head_term(tokens: Sequence[Token]) -> str:
    for token, next_token in pairwise(tokens):
        if next_token.link not in (None, Link.AND, Link.OR):
            return token.term
    return tokens[-1].term


class NameIndex:
    def __init__(self, foods: Sequence[Food]) -> None:
        self.foods_by_id = {food.id: food for food in foods}
        self.foods_by_phrase: dict[tuple[str, ...], Food] = {}
        self.names_by_term: dict[str, list[FoodName]] = defaultdict(list)
        self.names_by_food_id: dict[str, list[FoodName]] = defaultdict(list)
        self.plural_modifiers: set[tuple[str, str]] = set()
        """Each plural that comes before another term in a name: ("sports", "drink")."""
        by_popularity = sorted(foods, key=lambda food: -food.popularity)
        for food in by_popularity:
            self._add_name(food, food.name)
        for food in by_popularity:
            for alias in food.aliases:
                self._add_name(food, alias)

        self.phrase_prefixes = frozenset(
            phrase[:length]
            for phrase in self.foods_by_phrase
            for length in range(1, len(phrase) + 1)
        )
        self.terms_by_food_id = {
            food_id: frozenset(term for name in names for term in name.terms)
            for food_id, names in self.names_by_food_id.items()
        }
        food_counts = Counter(term for terms in self.terms_by_food_id.values() for term in terms)
        self.term_rarities = {
            term: math.log(len(foods) / count) / math.log(len(foods) + 1)
            for term, count in food_counts.items()
        }
        """Inverse document frequencies, from 0 to 1."""

    def find_names(self, terms: Iterable[str]) -> Iterable[FoodName]:
        """Returns each name that has one of `terms`, in a deterministic order."""
        return dict.fromkeys(
            chain.from_iterable(self.names_by_term.get(term, ()) for term in sorted(terms))
        )

    def _add_name(self, food: Food, text: str) -> None:
        tokens = tokenize_name(text)
        phrase = tuple(token.term for token in tokens if token.link is not Link.COMMA)
        self.foods_by_phrase.setdefault(phrase, food)
        self.foods_by_phrase.setdefault(tuple(token.term for token in tokens), food)
        name = FoodName(
            food=food,
            terms=frozenset(get_content_terms(tokens)),
            head_term=get_head_term(tokens),
            has_link=any(token.link for token in tokens),
            is_list=len(tokens) > 1 and tokens[-2].link is Link.AND,
        )
        self.names_by_food_id[food.id].append(name)
        self.plural_modifiers.update(
            (token.word, next_token.term)
            for token, next_token in pairwise(tokens)
            if token.is_plural
        )
        for term in name.terms:
            self.names_by_term[term].append(name)
