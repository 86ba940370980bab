"""Joins neighboring foods that are one catalog name in other words.

"Chocolate light ice cream" is light chocolate ice cream, and "Cheerios cereal" is Cheerios.
"""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from farro.analysis.matcher import FoodMatcher
from farro.analysis.names import FoodName, NameIndex
from farro.analysis.text.spans import Role, Span, get_span_terms
from farro.analysis.vocabulary.categories import MAINS_AND_SIDES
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
    names = matcher.index
    for name in matcher.find_contained_names(get_span_terms(run)):
        if all(_is_explained(span, name, names) for span in modifiers) and (
            _ends_in_class_noun(modifiers, last, name.food, names)
            or _ends_in_head(modifiers, last, name, names)
        ):
            return name.food
    return None


def _ends_in_class_noun(
    modifiers: Sequence[Span], last: Span, food: Food, names: NameIndex
) -> bool:
    """True for "Gatorade sports drink", but not for "apple orange juice"."""
    is_named = any(span.food and span.food.category == food.category for span in modifiers)
    if not is_named and modifiers[-1].tokens[-1].is_plural:
        return False
    is_same_kind = is_named and last.food is not None and last.food.category == food.category
    return (
        _is_class_noun(last, food, names)
        and last.head_term != modifiers[-1].head_term
        and (is_same_kind or len(last.tokens) == 1)
    )


def _ends_in_head(modifiers: Sequence[Span], last: Span, name: FoodName, names: NameIndex) -> bool:
    """False for lists such as "oats milk" and "rice chicken curry"."""
    if name.head_term != last.head_term or name.is_list:
        return False
    if modifiers[-1].role is Role.FOOD and modifiers[-1].tokens[-1].is_plural:
        return False
    has_side = any(span.food and span.food.category in MAINS_AND_SIDES for span in modifiers)
    return not (name.has_link and has_side) and _is_explained(last, name, names)


def _is_class_noun(span: Span, food: Food, names: NameIndex) -> bool:
    """Tells whether `span` only says what kind of food `food` is: "Eggo waffles"."""
    if len(span.tokens) == 1 and span.term == names.names_by_food_id[food.id][0].head_term:
        return True
    return food.category in CATEGORIES_BY_CLASS_NOUN.get(span.head_term, ())


def _is_explained(span: Span, name: FoodName, names: NameIndex) -> bool:
    food = name.food
    if span.food is food or (len(span.tokens) == 1 and _is_class_noun(span, food, names)):
        return True
    is_same_category = span.food is None or span.food.category == food.category
    terms = names.terms_by_food_id[food.id] if is_same_category else name.terms
    return terms.issuperset(get_span_terms([span]))
