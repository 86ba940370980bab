"""Splits clauses into phrases that each hold one food with its amount and adjectives."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import pairwise

from farro.analysis.text.clauses import Clause
from farro.analysis.text.compounds import is_compound, may_be_compound
from farro.analysis.text.quantities import Dimension
from farro.analysis.text.spans import Role, Span
from farro.analysis.vocabulary.categories import (
    INGREDIENTS_BY_CATEGORY,
)
from farro.analysis.vocabulary.links import MEAL_TERMS, PARTIAL_TERMS, Link
from farro.catalog.models import Food

_TRAILING_DIMENSIONS = (
    Dimension.REPEAT_COUNT,
    Dimension.CARB_GRAMS,
    Dimension.CARB_GRAMS_PER_100_G,
)
_WEIGHT_DIMENSIONS = (Dimension.GRAMS, Dimension.OUNCES, Dimension.MILLILITERS)


@dataclass(slots=True)
class Phrase:
    link: Link
    leading: list[Span] = field(default_factory=list)
    name: list[Span] = field(default_factory=list)
    """From the first noun to the last. Empty when the clause has no noun."""
    trailing: list[Span] = field(default_factory=list)
    is_name_uncertain: bool = False
    """Whether the nouns of `name` may be a list that lacks its commas."""

    @property
    def spans(self) -> list[Span]:
        return [*self.leading, *self.name, *self.trailing]

    @property
    def head(self) -> Span | None:
        """The last catalog name that is not an ingredient of the one before it."""
        head = None
        ingredients: Collection[str] = ()
        for span in self.name:
            if span.role is Role.FOOD and span.food and span.food.category not in ingredients:
                head, ingredients = span, INGREDIENTS_BY_CATEGORY.get(span.food.category, ())
        return head

    @property
    def food(self) -> Food | None:
        return self.head.food if self.head else None

    @property
    def has_article(self) -> bool:
        return any(span.role is Role.ARTICLE for span in self.leading)

    @property
    def has_amount(self) -> bool:
        return self.has_quantity or any(span.is_amount for span in self.leading)

    @property
    def has_quantity(self) -> bool:
        return any(span.quantity for span in self.spans)

    @property
    def has_weight(self) -> bool:
        return any(span.has_dimension(*_WEIGHT_DIMENSIONS) for span in self.spans)


def split_phrases(clause: Clause, *, is_prose: bool) -> list[Phrase]:
    """In prose, lists have commas, so neighboring foods of one family are read as one name."""
    phrases = list(_group_compounds(clause, is_prose=is_prose))
    if not phrases:
        return [Phrase(clause.link, leading=clause.spans)]
    if clause.link is not Link.WITHOUT:
        phrases[0].leading = _drop_preamble(phrases[0].leading)
    ends_with_amount = any(span.quantity for span in phrases[-1].trailing)
    for phrase, next_phrase in pairwise(phrases):
        gap = next_phrase.leading
        index = _find_gap_boundary(phrase, gap, ends_with_amount=ends_with_amount)
        phrase.trailing, next_phrase.leading = gap[:index], gap[index:]
    return phrases


def _group_compounds(clause: Clause, *, is_prose: bool) -> Iterator[Phrase]:
    phrase: Phrase | None = None
    gap: list[Span] = []
    for span in clause.spans:
        if not span.is_noun:
            gap.append(span)
            continue
        if phrase is None:
            phrase = Phrase(clause.link, gap, [span])
        elif _continues_name(phrase, gap, span):
            phrase.name += [*gap, span]
        elif (
            is_prose
            and phrase.leading
            and may_be_compound(phrase.head, gap, span, is_weighed=phrase.has_weight)
        ):
            phrase.name += [*gap, span]
            phrase.is_name_uncertain = True
        else:
            yield phrase
            phrase = Phrase(Link.COMMA, gap, [span])
        gap = []
    if phrase:
        phrase.trailing = gap
        yield phrase


def _continues_name(phrase: Phrase, gap: Sequence[Span], noun: Span) -> bool:
    # "No sugar lemonade" rules out the sugar and not the lemonade.
    if phrase.link is Link.WITHOUT and phrase.name[-1].term == "sugar":
        return False
    return is_compound(phrase.head or phrase.name[-1], gap, noun)


def _drop_preamble(spans: list[Span]) -> list[Span]:
    """Drops the words that describe the occasion: "a small snack of"."""
    start_index = 0
    for index, span in enumerate(spans):
        if span.is_amount:
            break
        if span.role is Role.ARTICLE:
            start_index = index
        elif span.term in MEAL_TERMS and index < len(spans) - 1:
            start_index = index + 1
    return [
        span
        for index, span in enumerate(spans)
        if index >= start_index or span.term in PARTIAL_TERMS
    ]


def _find_gap_boundary(phrase: Phrase, gap: Sequence[Span], *, ends_with_amount: bool) -> int:
    """Returns how many of the spans between two foods belong to the first, which is `phrase`.

    An amount belongs to the food after it, unless it is a kind that follows its food ("toast x2"),
    another amount comes next ("rice 150 g 2 eggs"), or the first food still lacks one and the list
    puts amounts last ("rice 150 g chicken 100 g").
    """
    starts = [index for index, span in enumerate(gap) if span.quantity or span.role is Role.ARTICLE]
    boundary = 0
    has_amount = phrase.has_amount or phrase.has_article
    for start, end in pairwise([*starts, len(gap)]):
        span = gap[start]
        if span.quantity is None or any(other.term == "of" for other in gap[start:end]):
            break
        is_weight = span.has_dimension(*_WEIGHT_DIMENSIONS)
        has_measure = end > start + 1 and gap[start + 1].role is Role.MEASURE
        is_followed_by_amount = end < len(gap) and (is_weight or has_measure)
        is_trailing = span.has_dimension(*_TRAILING_DIMENSIONS) or is_followed_by_amount
        if not is_trailing and (has_amount or not (is_weight or ends_with_amount)):
            break
        has_each = end > start + 1 and gap[start + 1].term == "each"
        boundary = end if end < len(gap) else start + 1 + (has_measure or has_each)
        has_amount = True
    return boundary
