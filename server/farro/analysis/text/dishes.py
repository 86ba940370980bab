"""Groups phrases into dishes, so that a dish's ingredients are not counted a second time."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from farro.analysis.text.ingredients import is_ingredient
from farro.analysis.text.negation import is_omitted, modifies_next_food
from farro.analysis.text.phrases import Phrase
from farro.analysis.text.quantities import Dimension
from farro.analysis.text.spans import Role
from farro.analysis.vocabulary.compounds import DESCRIPTIVE_HEADS
from farro.analysis.vocabulary.links import LIST_LINKS, MEAL_TERMS, Link
from farro.catalog.models import Food

_INGREDIENT_LINKS = (Link.WITH, Link.ON, Link.CONTAINS)
_DEFINITE_TERMS = frozenset({"the", "my", "its"})


@dataclass(slots=True, eq=False)
class Dish:
    phrase: Phrase
    host: "Dish | None" = None
    """The dish that this one was added to: the tea of "tea with milk"."""
    details: list[Phrase] = field(default_factory=list)
    """Ingredients and remarks."""
    omissions: list[Phrase] = field(default_factory=list)
    recipe: Food | None = None
    """The food that the phrase and its details name together."""

    @property
    def food(self) -> Food | None:
        return self.recipe or self.phrase.food


def group_dishes(phrases: Iterable[Phrase]) -> list[Dish]:
    dishes: list[Dish] = []
    host: Dish | None = None
    omission: Phrase | None = None
    link = Link.SEPARATE
    for phrase in phrases:
        prefix = [omission] if omission and modifies_next_food(omission, phrase) else []
        omission = phrase if is_omitted(phrase, omission) else None
        if omission:
            if host:
                host.omissions.append(phrase)
            continue
        if phrase.link not in LIST_LINKS:
            link = phrase.link
            host = dishes[-1] if dishes else None
        if dishes and _attach_remark(dishes[-1], phrase):
            continue
        if dishes and _is_amount_of(dishes[-1].phrase, phrase):
            phrase.leading = [*dishes.pop().phrase.spans, *phrase.leading]
        is_addition = link in _INGREDIENT_LINKS
        if host and host.food and is_addition and is_ingredient(phrase, link, host.food):
            host.details.append(phrase)
        elif phrase.name or _has_food_quantity(phrase):
            dishes.append(Dish(phrase, host if is_addition else None, omissions=prefix))
            host = host if host and is_addition else dishes[-1]
            # Once one ingredient is measured, the rest of the list is itemized too.
            link = Link.WITH if link is Link.CONTAINS and phrase.has_quantity else link
    return dishes


def _attach_remark(dish: Dish, phrase: Phrase) -> bool:
    """Adds `phrase` to `dish` if it has no food of its own: "weighing 36 g", "from Subway"."""
    is_flavor = not phrase.has_amount and any(
        span.term in DESCRIPTIVE_HEADS for span in phrase.trailing[:1]
    )
    if phrase.name and not is_flavor and (phrase.food or phrase.link is not Link.ORIGIN):
        return False
    is_bare_amount = all(span.is_amount or span.role is Role.SIZE for span in phrase.spans)
    if _has_food_quantity(phrase) or (is_bare_amount and phrase.link is Link.COMMA):
        if phrase.link is Link.AND or _repeats_dimension(dish.phrase, phrase):
            return False
        dish.phrase.trailing += phrase.spans
    elif phrase.link is not Link.PURPOSE and all(s.term not in MEAL_TERMS for s in phrase.spans):
        dish.details.append(phrase)
    return True


def _is_amount_of(previous: Phrase, phrase: Phrase) -> bool:
    """Tells whether `previous` is the start of "2 slices (60 g) bread"."""
    is_figure = any(span.has_dimension(Dimension.CARB_GRAMS) for span in previous.spans)
    return not (previous.name or is_figure or phrase.has_quantity) and phrase.link is Link.COMMA


def _has_food_quantity(phrase: Phrase) -> bool:
    has_measure = any(span.role is Role.MEASURE for span in phrase.spans)
    return any(
        span.quantity and (has_measure or not span.has_dimension(Dimension.COUNT))
        for span in phrase.spans
    )


def _repeats_dimension(phrase: Phrase, remark: Phrase) -> bool:
    dimensions = {span.quantity.dimension for span in remark.spans if span.quantity}
    return any(span.has_dimension(*dimensions) for span in phrase.spans)
