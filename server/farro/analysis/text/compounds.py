"""Tells one food with a long name ("lemon cake") from two foods in a row ("toast coffee")."""

from collections.abc import Sequence
from itertools import takewhile

from farro.analysis.text.spans import Role, Span
from farro.analysis.vocabulary.categories import FILLINGS
from farro.analysis.vocabulary.compounds import (
    CLASS_HEADS,
    FILLED_HEADS,
    JOINING_TERMS,
    MODIFIER_CATEGORIES_BY_HEADS,
)

_MAX_GAP_LENGTH = 2


def is_compound(modifier: Span, gap: Sequence[Span], noun: Span) -> bool:
    """`gap` holds the spans between `modifier` and `noun`."""
    if any(span.is_coordinated for span in (*gap, noun)):
        return True
    if any(span.quantity or span.role is Role.ARTICLE or span.term == "of" for span in gap):
        return False
    if (gap[0] if gap else noun).term in JOINING_TERMS:
        return True
    if len(gap) > _MAX_GAP_LENGTH:
        return False
    if modifier.food is None or noun.food is None or modifier.food is noun.food:
        return True
    head_term = noun.tokens[-1].term
    if modifier.food.category == noun.food.category and head_term in CLASS_HEADS:
        return modifier.tokens[-1].term != head_term
    return not modifier.tokens[-1].is_plural and any(
        head_term in heads and modifier.food.category in categories
        for heads, categories in MODIFIER_CATEGORIES_BY_HEADS
    )


def is_first_filling(span: Span, spans_after_and: Sequence[Span]) -> bool:
    """Tells whether `span` is the "ham" of "ham and leek pie"."""
    if span.food is None or span.food.category not in FILLINGS or span.tokens[-1].is_plural:
        return False
    nouns = takewhile(lambda other: other.is_noun, spans_after_and)
    terms = [token.term for noun in nouns for token in noun.tokens]
    return not FILLED_HEADS.isdisjoint(terms[1:])
