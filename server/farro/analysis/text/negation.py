"""Tells which foods a description rules out."""

from farro.analysis.text.phrases import Phrase
from farro.analysis.vocabulary.categories import STARCHES
from farro.analysis.vocabulary.links import HEDGE_TERMS, LIST_LINKS, Link


def is_omitted(phrase: Phrase, previous_omission: Phrase | None) -> bool:
    """A negation also covers a list of vegetables, but not the fries of "no bun and fries"."""
    if phrase.link is Link.WITHOUT:
        return all(span.term not in HEDGE_TERMS for span in phrase.leading)
    if previous_omission is None or phrase.link not in LIST_LINKS or phrase.has_amount:
        return False
    foods = (previous_omission.food, phrase.food)
    return all(food and food.category == "vegetables" for food in foods)


def retracts(omission: Phrase, earlier: Phrase) -> bool:
    """Tells whether `omission` is the end of "chicken and rice, but I left the rice"."""
    food = omission.food
    return food is not None and food is earlier.food and food.category in (*STARCHES, "fruit")


def omits_drink_sugar(omission: Phrase, previous: Phrase) -> bool:
    """Tells whether `omission` is the end of "a muffin with coffee, no sugar"."""
    categories = [food.category for food in (previous.food, omission.food) if food]
    return categories in (["coffee_and_tea", "sugars"], ["soft_drinks", "sugars"])


def modifies_next_food(omission: Phrase, phrase: Phrase) -> bool:
    """Tells whether `omission` is the start of "no sugar cola"."""
    is_soft_drink = phrase.food is not None and phrase.food.category in ("juices", "soft_drinks")
    is_adjacent = phrase.link is Link.COMMA and not phrase.leading
    return (
        is_soft_drink
        and is_adjacent
        and omission.spans[-1].tokens[-1].end + 1 == phrase.name[0].tokens[0].start
    )
