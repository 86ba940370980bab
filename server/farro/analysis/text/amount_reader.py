"""Combines the quantities, measures and sizes around a food into one amount."""

import math
from collections.abc import Sequence
from itertools import pairwise, takewhile

from farro.analysis.amounts import Amount
from farro.analysis.text.phrases import Phrase
from farro.analysis.text.quantities import Dimension
from farro.analysis.text.spans import Role, Span, get_span_terms
from farro.analysis.vocabulary.links import ITEM_FIGURE_TERMS
from farro.analysis.vocabulary.measures import MEASURE_VOLUMES_ML, MEASURES, STANDARD_MEASURES

_PER_ITEM_TERMS = frozenset({"each", "per"})
_SCALED_DIMENSIONS = (
    Dimension.GRAMS,
    Dimension.OUNCES,
    Dimension.MILLILITERS,
    Dimension.CARB_GRAMS,
)


def read_amount(phrase: Phrase) -> Amount:
    spans = phrase.spans
    values = _read_values(spans)
    measure = _find_measure(phrase)
    last_token = phrase.name[-1].tokens[-1] if phrase.name else None
    return Amount(
        count=values.get(Dimension.COUNT),
        measure=measure,
        is_measure_plural=any(
            span.term == measure and span.tokens[0].is_plural for span in phrase.leading
        ),
        part_noun=_find_part_noun(spans),
        sizes=_find_sizes(spans, measure),
        grams=values.get(Dimension.GRAMS),
        ounces=values.get(Dimension.OUNCES),
        milliliters=values.get(Dimension.MILLILITERS),
        is_weight_total=_is_weight_total(phrase),
        inches=values.get(Dimension.INCHES),
        carbs_g=values.get(Dimension.CARB_GRAMS),
        carbs_per_100_g=values.get(Dimension.CARB_GRAMS_PER_100_G),
        is_approximate=any(span.quantity.is_approximate for span in spans if span.quantity),
        has_article=phrase.has_article,
        is_plural=last_token is not None and last_token.is_plural,
        name_terms=frozenset(get_span_terms(phrase.name)),
        context_terms=frozenset(get_span_terms([*phrase.leading, *phrase.trailing])),
    )


def _read_values(spans: Sequence[Span]) -> dict[Dimension, float]:
    """Returns totals. A count multiplies the weight in "2 x 30 g", but not in "2 slices, 60 g"."""
    values: dict[Dimension, float] = {}
    multiplier = 1.0
    for index, span in enumerate(spans):
        if span.quantity is None:
            if span.is_noun or span.role is Role.MEASURE:
                multiplier = 1
            continue
        value, dimension = span.quantity.value, span.quantity.dimension
        count = values.get(Dimension.COUNT, 1)
        if dimension is Dimension.REPEAT_COUNT:
            for scaled in values.keys() & _SCALED_DIMENSIONS:
                values[scaled] *= value
            values[Dimension.COUNT] = count * value
        elif dimension is Dimension.COUNT:
            # "1 cup 2 tbsp" has two amounts for one food.
            is_second = dimension in values and _is_volume_count(spans, index)
            values[dimension] = math.nan if is_second else count * value
            multiplier *= value
        elif dimension is Dimension.ADDED_COUNT:
            values[Dimension.COUNT] = count + value
        elif _has_unknown_serving_count(spans, index):
            values[dimension] = math.nan
        else:
            if dimension in _SCALED_DIMENSIONS:
                value *= count if _is_per_item(spans, index) else multiplier
            values[dimension] = value if values.get(dimension, value) == value else math.nan
    return values


def _is_weight_total(phrase: Phrase) -> bool:
    is_multiplied = any(
        first.quantity and second.quantity
        for first, second in pairwise(
            span for span in phrase.spans if span.is_amount or span.is_noun
        )
    )
    return is_multiplied or any(span.term in ("total", *_PER_ITEM_TERMS) for span in phrase.spans)


def _is_volume_count(spans: Sequence[Span], index: int) -> bool:
    neighbors = [span.term for span in spans[index - 1 : index + 2 : 2]]
    return len(neighbors) == 2 and STANDARD_MEASURES.issuperset(neighbors)


def _is_per_item(spans: Sequence[Span], index: int) -> bool:
    """True for "15 g each", "15 g per slice", "each is 15 g" and "a whole one is 15 g"."""
    after = [token.term for span in spans[index : index + 2] for token in span.tokens]
    before = takewhile(lambda span: not (span.is_noun or span.quantity), reversed(spans[:index]))
    is_introduced = any(span.term in ITEM_FIGURE_TERMS for span in before)
    return is_introduced or not _PER_ITEM_TERMS.isdisjoint(after)


def _has_unknown_serving_count(spans: Sequence[Span], index: int) -> bool:
    """True for "3 cookies, 20 g carbs per serving"."""
    is_per_serving = spans[index].tokens[-1].term == "serving"
    has_other_amount = any(span.quantity for span in spans[:index])
    return is_per_serving and has_other_amount and all(span.term != "serving" for span in spans)


def _find_part_noun(spans: Sequence[Span]) -> str | None:
    terms = [token.term for span in spans for token in span.tokens]
    nouns = (term for term, next_term in pairwise(terms) if next_term == "of")
    return next((noun for noun in nouns if noun not in MEASURES), None)


def _find_sizes(spans: Sequence[Span], measure: str | None) -> tuple[str, ...]:
    """The size in "a cup of small grapes" does not change the cup."""
    if measure in STANDARD_MEASURES:
        spans = list(takewhile(lambda span: span.term != measure, spans))
    return tuple(span.term for span in spans if span.role is Role.SIZE)


def _is_sold_in_cup(phrase: Phrase) -> bool:
    """A "pudding cup" holds half of a cup of pudding."""
    has_cup = any(span.term == "cup" for span in phrase.trailing[:1])
    return (
        has_cup
        and phrase.food is not None
        and phrase.food.category in ("desserts", "fruit", "yogurt")
    )


def _find_measure(phrase: Phrase) -> str | None:
    """Prefers any other measure to "serving", and falls back on the name's own: "cereal bar"."""
    if _is_sold_in_cup(phrase):
        return "container"
    terms: list[str] = []
    for span in phrase.spans:
        # In "a pack of 2 biscuits", the number counts biscuits.
        if span.has_dimension(Dimension.COUNT):
            terms = []
        elif span.role is Role.MEASURE:
            terms.append(span.term)
    if terms:
        return min(terms, key=lambda term: term == "serving")
    if not phrase.name:
        return None
    last = phrase.name[-1].tokens[-1]
    is_counted = phrase.has_quantity or (phrase.has_article and not last.is_plural)
    is_item = last.term in MEASURES and last.term not in MEASURE_VOLUMES_ML
    return last.term if is_counted and is_item else None
