"""Groups phrases into dishes, so that a dish's ingredients are not counted a second time."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from farro.analysis.text.ingredients import is_ingredient
from farro.analysis.text.negation import is_omitted, modifies_next_food
from farro.analysis.text.phrases import Phrase
from farro.analysis.text.remarks import (
    can_measure,
    describes_food,
    is_amount_of,
    names_food,
    states_amount,
)
from farro.analysis.text.spans import Role, Span
from farro.analysis.tokens import Token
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


def create_unread_dish(first_token: Token, last_token: Token) -> Dish:
    """Returns a dish without a name, so that its text is reported as unrecognized."""
    return Dish(Phrase(Link.SEPARATE, leading=[Span(Role.UNKNOWN, [first_token, last_token])]))


def group_dishes(phrases: Iterable[Phrase]) -> list[Dish]:
    grouper = _DishGrouper()
    for phrase in phrases:
        grouper.add_phrase(phrase)
    return grouper.dishes


class _DishGrouper:
    def __init__(self) -> None:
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
            self.dishes.append(
                create_unread_dish(phrase.spans[0].tokens[0], phrase.spans[-1].tokens[-1])
            )
        elif self._host:
            self._host.omissions.append(phrase)

    def _add_remark(self, remark: Phrase) -> None:
        subject = self.dishes[-1].phrase if self.dishes else None
        if not states_amount(remark, subject):
            if subject and describes_food(remark):
                self.dishes[-1].details.append(remark)
        elif subject and can_measure(remark, subject):
            subject.trailing += remark.spans
        else:
            self.dishes.append(Dish(remark))

    def _add_food(self, phrase: Phrase) -> None:
        if self.dishes and is_amount_of(self.dishes[-1].phrase, phrase):
            phrase.leading = [*self.dishes.pop().phrase.spans, *phrase.leading]
        is_addition = self._list_link in INGREDIENT_LINKS or _is_poured_on(phrase, self._host)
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
    return last_dish.host if last_dish.host and is_bread else last_dish


def _get_open_link(phrase: Phrase) -> Link | None:
    """Returns the "with" of the name "burrito with meat", whose list may go on."""
    links = [token.link for span in phrase.name[-1:] for token in span.tokens]
    return next((link for link in reversed(links) if link in (Link.WITH, Link.CONTAINS)), None)


def _is_poured_on(phrase: Phrase, host: Dish | None) -> bool:
    """The milk of "tea, milk, two sugars" is in the tea."""
    if not (host and host.food and phrase.food) or phrase.link not in LIST_LINKS:
        return False
    is_poured = phrase.food.category in ("milk", "sugars") and not phrase.has_article
    return is_poured and host.food.category in ("cereals", "coffee_and_tea")
