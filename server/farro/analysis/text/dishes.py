"""Groups phrases into dishes, so that a dish's ingredients are not counted a second time."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from farro.analysis.text.phrases import Phrase
from farro.analysis.text.quantities import Dimension
from farro.analysis.text.spans import Role
from farro.analysis.vocabulary import categories
from farro.analysis.vocabulary.compounds import CASING_HEADS
from farro.analysis.vocabulary.links import MEAL_TERMS, Link

_LIST_LINKS = (Link.AND, Link.COMMA, Link.OR)
_INGREDIENT_LINKS = (Link.WITH, Link.ON, Link.CONTAINS)
_DEFINITE_TERMS = frozenset({"the", "my", "its"})


@dataclass(slots=True)
class Dish:
    phrase: Phrase
    host: "Dish | None" = None
    """The dish that this one was added to: the tea of "tea with milk"."""
    details: list[Phrase] = field(default_factory=list)
    """Ingredients and remarks."""
    omissions: list[Phrase] = field(default_factory=list)


def group_dishes(phrases: Iterable[Phrase]) -> list[Dish]:
    dishes: list[Dish] = []
    host: Dish | None = None
    link = Link.SEPARATE
    for phrase in phrases:
        if phrase.link is Link.WITHOUT:
            if host:
                host.omissions.append(phrase)
            continue
        if phrase.link not in _LIST_LINKS:
            link = phrase.link
            host = dishes[-1] if dishes else None
        if dishes and _attach_remark(dishes[-1], phrase):
            continue
        if any(_refers_to(phrase, dish) for dish in dishes):
            continue
        is_addition = link in _INGREDIENT_LINKS
        if host and is_addition and _is_ingredient(phrase, link, host):
            host.details.append(phrase)
        elif phrase.name or _has_food_quantity(phrase):
            dishes.append(Dish(phrase, host if is_addition else None))
            host = host if host and is_addition else dishes[-1]
    return dishes


def _attach_remark(dish: Dish, phrase: Phrase) -> bool:
    """Adds `phrase` to `dish` if it has no food of its own: "weighing 36 g", "from Subway"."""
    if phrase.food or (phrase.name and phrase.link is not Link.ORIGIN):
        return False
    is_bare_amount = all(span.is_amount or span.role is Role.SIZE for span in phrase.spans)
    if _has_food_quantity(phrase) or (is_bare_amount and phrase.link is Link.COMMA):
        if phrase.link is Link.AND or _repeats_dimension(dish.phrase, phrase):
            return False
        dish.phrase.trailing += phrase.spans
    elif phrase.link is not Link.PURPOSE and all(s.term not in MEAL_TERMS for s in phrase.spans):
        dish.details.append(phrase)
    return True


def _has_food_quantity(phrase: Phrase) -> bool:
    has_measure = any(span.role is Role.MEASURE for span in phrase.spans)
    return any(
        span.quantity and (has_measure or not span.has_dimension(Dimension.COUNT))
        for span in phrase.spans
    )


def _repeats_dimension(phrase: Phrase, remark: Phrase) -> bool:
    dimensions = {span.quantity.dimension for span in remark.spans if span.quantity}
    return any(span.has_dimension(*dimensions) for span in phrase.spans)


def _refers_to(phrase: Phrase, dish: Dish) -> bool:
    """Tells whether `phrase` names `dish` again: "coffee, with sugar in the coffee"."""
    is_definite = any(span.term in _DEFINITE_TERMS for span in phrase.leading[-1:])
    if not is_definite or phrase.has_amount or not phrase.head or not dish.phrase.head:
        return False
    return phrase.head.tokens[-1].term == dish.phrase.head.tokens[-1].term


def _is_ingredient(phrase: Phrase, link: Link, host: Dish) -> bool:
    food, host_food = phrase.food, host.phrase.food
    if food is None or host_food is None or phrase.has_amount:
        return False
    if host_food.category in categories.ENCASED_DISHES and food.category == "bread":
        head_term = phrase.name[-1].tokens[-1].term
        return phrase.link in (Link.ON, Link.CONTAINS) or head_term in CASING_HEADS
    if any(span.role is Role.ARTICLE for span in phrase.leading) and phrase.link in _LIST_LINKS:
        return False
    if link is Link.CONTAINS and host_food.category in categories.RECIPES:
        return food.category not in categories.RECIPES or phrase.link is Link.CONTAINS
    return food.category in categories.INGREDIENTS_BY_CATEGORY.get(host_food.category, ())
