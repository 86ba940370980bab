"""Tells phrases that name a food from remarks about the previous one."""

from itertools import pairwise

from farro.analysis.text.phrases import Phrase
from farro.analysis.text.quantities import Dimension
from farro.analysis.text.spans import Role
from farro.analysis.vocabulary.compounds import DESCRIPTIVE_HEADS, VAGUE_FOOD_TERMS
from farro.analysis.vocabulary.links import (
    EATING_TERMS,
    INGREDIENT_LINKS,
    MEAL_TERMS,
    NON_FOOD_EVENTS,
    Link,
)
from farro.analysis.vocabulary.measures import MEASURES


def names_food(phrase: Phrase) -> bool:
    """Also true for a food that has no name: "a bowl of something"."""
    is_new_entry = phrase.link in (Link.SEPARATE, Link.AND) and phrase.has_article
    if not phrase.name:
        terms = [span.term for span in phrase.spans]
        is_served = any(
            term in MEASURES and next_term == "of" for term, next_term in pairwise(terms)
        )
        return is_new_entry and (is_served or terms[-1] in VAGUE_FOOD_TERMS)
    if any(span.term in DESCRIPTIVE_HEADS for span in phrase.trailing[:1]):
        is_continued = len(phrase.trailing) > 1 or phrase.trailing[0].tokens[0].word == "coated"
        return phrase.has_amount or (is_new_entry and is_continued)
    return phrase.food is not None or phrase.link is not Link.ORIGIN


def may_be_list_entry(remark: Phrase) -> bool:
    """True for "a Picnic" and "4 tabs", whose ordinary words may name a food."""
    if remark.link not in (Link.SEPARATE, Link.AND, Link.COMMA):
        return False
    *modifiers, last = remark.spans
    is_counted = any(span.quantity or span.role is Role.ARTICLE for span in modifiers[-2:])
    return is_counted and last.term not in MEAL_TERMS | NON_FOOD_EVENTS


def states_amount(remark: Phrase, subject: Phrase | None) -> bool:
    """True for "weighing 36 g" and "a bag with 12 pieces", not "a burger with two patties"."""
    quantities = [span for span in remark.spans if span.quantity]
    if not all(span.has_dimension(Dimension.COUNT) for span in quantities):
        return True
    if _is_share_eaten(remark):
        return subject is not None
    if subject and not subject.has_amount and not quantities and _is_container(remark):
        return True
    if subject and remark.link in INGREDIENT_LINKS and not subject.has_amount:
        return False
    if quantities and any(span.role is Role.MEASURE for span in remark.spans):
        return True
    is_bare = all(span.is_amount or span.role is Role.SIZE for span in remark.spans)
    return is_bare and remark.link is Link.COMMA and subject is not None


def can_measure(remark: Phrase, subject: Phrase) -> bool:
    """False when the amount in `remark` is a second one, or an entry of its own."""
    dimensions = {span.quantity.dimension for span in remark.spans if span.quantity}
    is_repeated = any(span.has_dimension(*dimensions) for span in subject.spans)
    return remark.link is not Link.AND and not is_repeated and not _is_share_eaten(remark)


def describes_food(remark: Phrase) -> bool:
    is_about_meal = any(span.term in MEAL_TERMS for span in remark.spans)
    return remark.link is not Link.PURPOSE and not is_about_meal


def is_amount_of(previous: Phrase, phrase: Phrase) -> bool:
    """Tells whether `previous` is the start of "2 slices (60 g) bread"."""
    is_figure = any(span.has_dimension(Dimension.CARB_GRAMS) for span in previous.spans)
    is_complete = bool(previous.name) or is_figure or not previous.has_quantity
    return not is_complete and not phrase.has_quantity and phrase.link is Link.COMMA


def _is_container(remark: Phrase) -> bool:
    """True for the end of "cereal in a big bowl" and of "rice, a cup"."""
    is_attached = remark.link in (Link.COMMA, Link.ON, Link.ORIGIN)
    return is_attached and remark.has_article and remark.spans[-1].role is Role.MEASURE


def _is_share_eaten(remark: Phrase) -> bool:
    """True for "only ate half" and "a cup of each", which may be about any of the foods."""
    has_fraction = any(span.quantity and span.quantity.value < 1 for span in remark.spans)
    terms = [span.term for span in remark.spans]
    return terms[-2:] == ["of", "each"] or (has_fraction and not EATING_TERMS.isdisjoint(terms))
