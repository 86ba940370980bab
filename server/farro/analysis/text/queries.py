"""Builds the catalog query for a dish."""

from collections.abc import Sequence
from itertools import takewhile

from farro.analysis.food_query import FoodQuery
from farro.analysis.names import NEGATION_PREFIX
from farro.analysis.text.dishes import Dish
from farro.analysis.text.spans import Span, get_span_terms
from farro.analysis.vocabulary.categories import CLASS_TERMS, PRODUCE
from farro.analysis.vocabulary.links import MEAL_TERMS
from farro.analysis.vocabulary.measures import MEASURES, SHAPES
from farro.analysis.vocabulary.variants import DRY_TERMS


def build_query(dish: Dish) -> FoodQuery | None:
    """Returns None when `dish` is only an amount."""
    nouns = [dish.phrase.head] if dish.phrase.head else dish.phrase.name
    if not nouns:
        return None
    name_terms = frozenset(get_span_terms(nouns))
    shapes = [span.term for span in dish.phrase.leading if span.term in SHAPES]
    head_term = shapes[-1] if shapes else nouns[-1].head_term
    return FoodQuery(
        name_terms=name_terms,
        head_term=None if dish.recipe else head_term,
        context_terms=frozenset([*get_description_terms(dish), *shapes]) - name_terms,
        named_food=dish.food,
        is_powder=any(span.term in (*DRY_TERMS, "powder") for span in dish.phrase.spans),
        omitted_terms=frozenset(
            get_span_terms(span for phrase in dish.omissions for span in phrase.name)
        ),
    )


def get_description_terms(dish: Dish) -> list[str]:
    """Includes the class of each ingredient, so that "with ham" also matches "with meat"."""
    phrase, head = dish.phrase, dish.phrase.head
    spans = [*_get_adjectives(phrase.leading), *phrase.name, *phrase.trailing]
    spans += [span for detail in dish.details for span in detail.spans]
    categories = {span.food.category for span in spans if span.food and span is not head}
    omitted_terms = get_span_terms(span for omission in dish.omissions for span in omission.spans)
    terms = get_span_terms(spans)
    category = dish.food.category if dish.food else None
    is_raw_grain = "raw" in terms and category == "grains"
    is_canned = any(span.term == "can" for span in phrase.leading) and category in PRODUCE
    return [
        *terms,
        *(["canned"] if is_canned else []),
        *(["uncooked"] if is_raw_grain else []),
        *(term for category, term in CLASS_TERMS.items() if category in categories),
        *(NEGATION_PREFIX + term for term in omitted_terms),
    ]


def _get_adjectives(leading: Sequence[Span]) -> list[Span]:
    """In "a light serving of plain yogurt", only "plain" describes the yogurt."""
    spans = (span for span in reversed(leading) if span.term not in MEASURES - SHAPES)
    return list(takewhile(lambda span: span.term != "of" and span.term not in MEAL_TERMS, spans))
