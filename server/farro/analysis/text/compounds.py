"""Tells one food with a long name ("lemon cake") from two foods in a row ("toast coffee")."""

from collections.abc import Sequence
from itertools import takewhile

from farro.analysis.text.spans import Role, Span
from farro.analysis.vocabulary.categories import ACCOMPANIMENTS, FAMILIES, FILLINGS, FLAVORS
from farro.analysis.vocabulary.compounds import (
    CATEGORIES_BY_SUBSTITUTE,
    FILLED_HEADS,
    JOINING_TERMS,
    MODIFIER_CATEGORIES_BY_HEADS,
    SODA_FLAVORS,
)


def is_compound(modifier: Span, gap: Sequence[Span], noun: Span) -> bool:
    """`gap` holds the spans between `modifier` and `noun`."""
    if any(span.is_coordinated for span in (*gap, noun)):
        return True
    if any(span.quantity for span in gap):
        return False
    if (gap[0] if gap else noun).term in (*JOINING_TERMS, "of"):
        return True
    if any(span.starts_phrase for span in gap):
        return False
    if modifier.food is None or noun.food is None:
        return True
    if noun.food.category in CATEGORIES_BY_SUBSTITUTE.get(modifier.head_term, ()):
        return True
    if modifier.tokens[-1].is_plural or (noun.head_term == "juice" and len(noun.tokens) > 1):
        return False
    if noun.food.category in ("low_treatments", "soft_drinks") and modifier.term in SODA_FLAVORS:
        return len(modifier.tokens) == 1
    if noun.food.category == "frozen_desserts":
        return modifier.food.category in FLAVORS
    return any(
        noun.head_term in heads and modifier.food.category in categories
        for heads, categories in MODIFIER_CATEGORIES_BY_HEADS
    )


def may_be_compound(
    modifier: Span | None, gap: Sequence[Span], noun: Span, *, is_weighed: bool
) -> bool:
    """True for "brownie cookie", "Tango can of soda" and the weighed "85 g meat pastry"."""
    if not (modifier and modifier.food and noun.food):
        return False
    is_package = [span.role for span in gap[:-1]] == [Role.MEASURE] and gap[-1].term == "of"
    if not is_package and (len(gap) > 1 or any(span.starts_phrase for span in gap)):
        return False
    if (
        is_weighed
        and not modifier.tokens[-1].is_plural
        and noun.food.category not in ACCOMPANIMENTS
    ):
        return True
    categories = {modifier.food.category, noun.food.category}
    return len(categories) == 1 or any(categories <= family for family in FAMILIES)


def is_first_filling(span: Span, next_spans: Sequence[Span]) -> bool:
    """Tells whether `span` is the "ham" of "ham and leek pie"."""
    if span.food is None or span.food.category not in FILLINGS or span.tokens[-1].is_plural:
        return False
    name = takewhile(lambda other: not other.starts_phrase, next_spans)
    terms = [token.term for other in name for token in other.tokens]
    return next_spans[0].is_noun and not FILLED_HEADS.isdisjoint(terms[1:])
