"""Finds the words of a dish that its match leaves out and that may be another food."""

from collections.abc import Iterator

from farro.analysis.names import NameIndex
from farro.analysis.text.phrases import Phrase
from farro.analysis.text.spans import Role, Span
from farro.analysis.vocabulary.categories import ENCASED_DISHES
from farro.analysis.vocabulary.compounds import SET_MEAL_TERMS
from farro.analysis.vocabulary.links import PARTIAL_TERMS
from farro.catalog.models import Food


def find_unexplained_spans(phrase: Phrase, food: Food, names: NameIndex) -> Iterator[Span]:
    food_terms = names.terms_by_food_id[food.id]
    head = phrase.head
    is_before_head = head is not None
    for span in phrase.name:
        is_before_head = is_before_head and span is not head
        if span.role is Role.UNKNOWN:
            # A word from any catalog name passes as an adjective: "wholemeal pizza".
            if span.term not in (names.names_by_term if is_before_head else food_terms):
                yield span
        elif span.role is Role.FOOD and span.food and phrase.is_name_uncertain:
            is_other_food = span is not head and span.food.category != food.category
            if is_other_food and span.head_term not in food_terms:
                yield span
    yield from (span for span in (*phrase.leading, *phrase.trailing) if span.term in PARTIAL_TERMS)
    if food.category in ENCASED_DISHES:
        yield from (span for span in phrase.trailing[:1] if span.term in SET_MEAL_TERMS)
