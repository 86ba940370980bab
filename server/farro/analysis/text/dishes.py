"""Groups phrases into dishes, so that a dish's ingredients are not counted a second time."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from farro.analysis.text.ingredients import is_blend_of, is_casing, is_ingredient
from farro.analysis.text.negation import is_omitted, modifies_next_food, omits_drink_sugar, retracts
from farro.analysis.text.phrases import Phrase
from farro.analysis.text.remarks import (
    can_measure,
    describes_food,
    is_amount_of,
    may_be_list_entry,
    names_food,
    states_amount,
)
from farro.analysis.text.spans import Role, Span
from farro.analysis.vocabulary.categories import ENCASED_DISHES
from farro.analysis.vocabulary.links import INGREDIENT_LINKS, LIST_LINKS, Link
from farro.catalog.models import Food

_BACKWARD_LINKS = (Link.ON, Link.CONTAINS, Link.SPECIFIES, Link.ORIGIN)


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


def create_unread_dish(spans: Sequence[Span]) -> Dish:
    """Returns a dish without a name, so that the text of `spans` is reported as unrecognized."""
    tokens = [spans[0].tokens[0], spans[-1].tokens[-1]]
    return Dish(Phrase(Link.SEPARATE, leading=[Span(Role.UNKNOWN, tokens)]))


def group_dishes(phrases: Iterable[Phrase], *, is_prose: bool) -> list[Dish]:
    grouper = _DishGrouper(is_prose=is_prose)
    for phrase in phrases:
        grouper.add_phrase(phrase)
    return grouper.dishes


class _DishGrouper:
    def __init__(self, *, is_prose: bool) -> None:
        self._is_prose = is_prose
        self.dishes: list[Dish] = []
        self._host: Dish | None = None
        self._list_link = Link.SEPARATE
        """The link that introduced the current list, such as the "with" of "with ham and egg"."""
        self._omission: Phrase | None = None
        self._is_new_statement = True
        """True after "and dessert" or "I snacked", when a link cannot refer to the last dish."""

    def add_phrase(self, phrase: Phrase) -> None:
        previous_omission = self._omission
        self._omission = phrase if is_omitted(phrase, previous_omission) else None
        if self._omission:
            self._add_omission(phrase)
            return
        self._is_new_statement |= phrase.link in (Link.SEPARATE, Link.AND)
        if self._is_new_statement and phrase.food and phrase.link in _BACKWARD_LINKS:
            phrase.link = Link.SEPARATE
        if phrase.link not in LIST_LINKS:
            self._list_link = phrase.link
            self._host = _find_host(phrase, self.dishes[-1]) if self.dishes else None
        if not names_food(phrase):
            self._add_remark(phrase)
            return
        self._is_new_statement = False
        self._add_food(phrase)
        if previous_omission and modifies_next_food(previous_omission, phrase):
            self.dishes[-1].omissions.append(previous_omission)

    def _add_omission(self, phrase: Phrase) -> None:
        # "No, three slices of toast" may be a correction.
        if phrase.has_quantity and phrase.name:
            self.dishes.append(create_unread_dish(phrase.spans))
        elif dish := next((dish for dish in self.dishes if retracts(phrase, dish.phrase)), None):
            self.dishes[self.dishes.index(dish)] = create_unread_dish(dish.phrase.spans)
        elif self._host:
            last_dish = self.dishes[-1]
            owner = last_dish if omits_drink_sugar(phrase, last_dish.phrase) else self._host
            owner.omissions.append(phrase)

    def _add_remark(self, remark: Phrase) -> None:
        subject = self.dishes[-1].phrase if self.dishes else None
        if not states_amount(remark, subject):
            if not self._is_prose and may_be_list_entry(remark):
                self.dishes.append(Dish(remark))
            elif subject and describes_food(remark):
                self.dishes[-1].details.append(remark)
        elif subject and can_measure(remark, subject):
            subject.trailing += remark.spans
        else:
            self.dishes.append(Dish(remark))

    def _add_food(self, phrase: Phrase) -> None:
        if self.dishes and is_amount_of(self.dishes[-1].phrase, phrase):
            phrase.leading = [*self.dishes.pop().phrase.spans, *phrase.leading]
        is_addition = self._list_link in INGREDIENT_LINKS or _is_listed_part(phrase, self._host)
        host = self._host if is_addition else None
        if host and host.food and is_ingredient(phrase, self._list_link, host.food):
            host.details.append(phrase)
            return
        self.dishes.append(Dish(phrase, host))
        if host is None:
            self._host = self.dishes[-1]
            self._list_link = _get_open_link(phrase) or Link.SEPARATE
        elif phrase.has_quantity:
            # Once one ingredient is measured, the rest of the list is itemized too.
            self._list_link = Link.WITH


def _find_host(phrase: Phrase, last_dish: Dish) -> Dish:
    """The bread of "a sandwich with jam on rye" belongs to the sandwich."""
    is_bread = phrase.food is not None and phrase.food.category == "bread"
    is_encased = last_dish.food is not None and last_dish.food.category in ENCASED_DISHES
    return last_dish.host if last_dish.host and is_bread and not is_encased else last_dish


def _get_open_link(phrase: Phrase) -> Link | None:
    """Returns the "with" of the name "burrito with meat", whose list may go on."""
    links = [token.link for span in phrase.name[-1:] for token in span.tokens]
    return next((link for link in reversed(links) if link in (Link.WITH, Link.CONTAINS)), None)


def _is_listed_part(phrase: Phrase, host: Dish | None) -> bool:
    """True for the milk of "tea, milk, two sugars" and the bun of "burger and bun"."""
    if not (host and host.food and phrase.food) or phrase.link not in LIST_LINKS:
        return False
    if host.food.category in ENCASED_DISHES:
        return is_casing(phrase, host.food)
    if is_blend_of(host.food, phrase.food):
        return phrase.link is Link.COMMA and phrase.has_quantity and not host.phrase.leading
    is_poured = phrase.food.category in ("milk", "sugars") and not phrase.has_article
    return is_poured and host.food.category in ("cereals", "coffee_and_tea")
