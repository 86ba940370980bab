"""Joins neighboring foods that are one catalog name in other words.

"Chocolate light ice cream" is light chocolate ice cream, and "Cheerios cereal" is Cheerios.
"""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from farro.analysis.matcher import FoodMatcher
from farro.analysis.names import FoodName
from farro.analysis.text.spans import Role, Span, get_span_terms
from farro.analysis.vocabulary.compounds import CATEGORIES_BY_CLASS_NOUN
from farro.catalog.models import Food

_MAX_SPAN_COUNT = 7


def join_reworded_names(spans: Sequence[Span], matcher: FoodMatcher) -> Iterator[Span]:
    index = 0
    while index < len(spans):
        span, length = spans[index], 1
        for run in _list_runs(spans[index : index + _MAX_SPAN_COUNT]):
            if food := _find_food(run, matcher):
                tokens = [token for part in run for token in part.tokens]
                span, length = replace(span, role=Role.FOOD, tokens=tokens, food=food), len(run)
                break
        yield span
        index += length


def _list_runs(spans: Sequence[Span]) -> list[Sequence[Span]]:
    """Returns the prefixes of `spans` that start and end with a noun, longest first."""
    runs = []
    for index, span in enumerate(spans):
        if span.starts_phrase or not spans[0].is_noun:
            break
        if index and span.is_noun:
            runs.append(spans[: index + 1])
    return runs[::-1]


def _find_food(run: Sequence[Span], matcher: FoodMatcher) -> Food | None:
    *modifiers, last = [span for span in run if span.is_noun]
    is_list = modifiers[-1].tokens[-1].is_plural and modifiers[-1].role is Role.FOOD
    for name in matcher.find_contained_names(get_span_terms(run)):
        explained_terms = matcher.index.terms_by_food_id[name.food.id]
        is_class_noun = _is_class_noun(last, name) and last.head_term != modifiers[-1].head_term
        has_head = name.head_term == last.head_term and not name.is_list and not is_list
        if not (is_class_noun or (has_head and _is_explained(last, name, explained_terms))):
            continue
        if all(_is_explained(span, name, explained_terms) for span in modifiers):
            return name.food
    return None


def _is_class_noun(span: Span, name: FoodName) -> bool:
    return name.food.category in CATEGORIES_BY_CLASS_NOUN.get(span.head_term, ())


def _is_explained(span: Span, name: FoodName, explained_terms: frozenset[str]) -> bool:
    if span.food is name.food or (len(span.tokens) == 1 and _is_class_noun(span, name)):
        return True
    is_same_category = span.food is None or span.food.category == name.food.category
    return (explained_terms if is_same_category else name.terms).issuperset(get_span_terms([span]))
