"""Builds the catalog query for a dish."""

from collections.abc import Iterable, Sequence
from itertools import takewhile

from farro.analysis.matcher import FoodQuery
from farro.analysis.names import NEGATION_PREFIX, get_content_terms
from farro.analysis.text.dishes import Dish
from farro.analysis.text.spans import Role, Span
from farro.analysis.vocabulary.links import MEAL_TERMS


def build_query(dish: Dish) -> FoodQuery | None:
    """Returns None when `dish` is only an amount."""
    phrase = dish.phrase
    name_terms = _get_terms([phrase.head] if phrase.head else phrase.name)
    if not name_terms:
        return None
    context = _get_terms([*_get_adjectives(phrase.leading), *phrase.name, *phrase.trailing])
    for detail in dish.details:
        context += _get_terms(detail.spans)
    for omission in dish.omissions:
        context += [NEGATION_PREFIX + term for term in _get_terms(omission.spans)]
    return FoodQuery(tuple(name_terms), frozenset(context).difference(name_terms), phrase.food)


def _get_adjectives(leading: Sequence[Span]) -> Iterable[Span]:
    """In "a light serving of plain yogurt", only "plain" describes the yogurt."""
    return takewhile(
        lambda span: span.term != "of" and span.term not in MEAL_TERMS,
        (span for span in reversed(leading) if span.role is not Role.MEASURE),
    )


def _get_terms(spans: Iterable[Span]) -> list[str]:
    return get_content_terms(token for span in spans if not span.quantity for token in span.tokens)
