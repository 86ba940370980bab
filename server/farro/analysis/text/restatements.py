"""Removes dishes that only describe another dish a second time."""

from collections.abc import Sequence

from farro.analysis.text.dishes import Dish
from farro.analysis.text.ingredients import is_blend_of
from farro.analysis.text.phrases import Phrase
from farro.analysis.text.quantities import Dimension
from farro.analysis.text.spans import Role, get_span_terms
from farro.analysis.vocabulary.categories import BRANDED_FOODS, ENCASED_DISHES, FILLINGS, RECIPES
from farro.analysis.vocabulary.compounds import CATEGORIES_BY_CLASS_NOUN
from farro.analysis.vocabulary.links import ITEM_FIGURE_TERMS, LIST_LINKS, REPETITION_TERMS, Link


def remove_restatements(dishes: Sequence[Dish], *, is_prose: bool) -> list[Dish]:
    hosts = {dish.host for dish in dishes}
    kept: list[Dish] = []
    for index, dish in enumerate(dishes):
        next_link = next(
            (other.phrase.link for other in dishes[index + 1 :] if not other.host), None
        )
        may_be_comment = is_prose and next_link not in LIST_LINKS
        if kept and (
            _is_apposition(dish.phrase, kept[-1].phrase)
            or (may_be_comment and _is_comment(dish.phrase, kept[-1].phrase))
        ):
            _merge_apposition(dish, kept[-1])
            continue
        # Only prose sums up: in a note, "a cola and then 1 cola" is two colas.
        is_new = dish in hosts or (dish.phrase.has_amount and not is_prose)
        if is_new or not any(_refers_to(dish, earlier.phrase) for earlier in kept):
            kept.append(dish)
    return [dish for dish in kept if not _is_itemized(dish, kept)]


def _is_apposition(phrase: Phrase, previous: Phrase) -> bool:
    """Tells whether `phrase` renames the food before it: "a sports drink, Powerade"."""
    if not phrase.food or not previous.food or (phrase.has_weight and previous.has_weight):
        return False
    if phrase.link is Link.SPECIFIES or _gives_item_figure(phrase, previous):
        return True
    if phrase.link is Link.ORIGIN:
        return not phrase.has_amount or phrase.food.category == previous.food.category
    is_branded = phrase.food.category == previous.food.category in BRANDED_FOODS
    is_set_off = phrase.link is Link.COMMA and previous.has_amount and not phrase.has_amount
    return is_branded and is_set_off and not phrase.has_article and _is_class_of(previous, phrase)


def _gives_item_figure(phrase: Phrase, previous: Phrase) -> bool:
    """True for the end of "2 cookies, each cookie is 11 g carbs"."""
    has_carbs = any(span.has_dimension(Dimension.CARB_GRAMS) for span in phrase.spans)
    is_per_item = any(span.term in ITEM_FIGURE_TERMS for span in phrase.leading)
    is_same_food = phrase.name[-1].head_term == previous.name[-1].head_term
    return is_same_food and is_per_item and (has_carbs or phrase.has_weight)


def _is_comment(phrase: Phrase, previous: Phrase) -> bool:
    """True for the end of "I had a cup of fideo, a delicious noodle soup"."""
    if phrase.link is not Link.COMMA or previous.link is Link.COMMA or not phrase.leading:
        return False
    is_measured = any(span.is_amount for span in phrase.leading)
    is_described = not is_measured and phrase.leading[-1].role is Role.WORD
    return is_described and (_is_class_of(phrase, previous) or _is_class_of(previous, phrase))


def _merge_apposition(dish: Dish, previous: Dish) -> None:
    phrase = dish.phrase
    previous.details += [phrase, *dish.details]
    if phrase.has_weight or _gives_item_figure(phrase, previous.phrase):
        previous.phrase.trailing += [
            span for span in phrase.spans if span.is_amount or span.term in ITEM_FIGURE_TERMS
        ]
    if _is_class_of(previous.phrase, phrase) and not _is_class_of(phrase, phrase, is_bare=True):
        previous.recipe = phrase.food


def _refers_to(dish: Dish, earlier: Phrase) -> bool:
    """Tells whether `dish` is the "the coffee" of "coffee and toast, with sugar in the coffee"."""
    phrase = dish.phrase
    if not phrase.head or not earlier.head or any(detail.food for detail in dish.details):
        return False
    words = {token.word for span in phrase.spans for token in span.tokens}
    is_same_name = set(get_span_terms(phrase.name)) <= set(get_span_terms(earlier.spans))
    categories = {food.category for food in (phrase.food, earlier.food) if food}
    if not is_same_name or len(categories) > 1 or phrase.head.head_term != earlier.head.head_term:
        return False
    if not words.isdisjoint(REPETITION_TERMS) or phrase.has_weight:
        return False
    if phrase.has_amount:
        counts = [span for span in phrase.spans if span.has_dimension(Dimension.COUNT)]
        is_summary = phrase.link is not Link.COMMA or len(phrase.leading) > 1
        is_one = len(counts) == 1 and not words.isdisjoint({"1", "one"})
        return is_one and earlier.has_article and is_summary
    is_remark = bool(phrase.leading) and phrase.link is not Link.AND
    return not phrase.has_article and (is_remark or bool(words & {"the", "my"}))


def _is_class_of(general: Phrase, specific: Phrase, *, is_bare: bool = False) -> bool:
    if not general.head or not specific.food or (is_bare and len(general.head.tokens) > 1):
        return False
    return specific.food.category in CATEGORIES_BY_CLASS_NOUN.get(general.head.head_term, ())


def _is_itemized(dish: Dish, dishes: Sequence[Dish]) -> bool:
    """Tells whether measured parts replace `dish`: "porridge made with 40 g of oats and milk"."""
    if dish.food is None or dish.food.category not in RECIPES or dish.phrase.has_weight:
        return False
    if any(detail.food and detail.food.category not in FILLINGS for detail in dish.details):
        return False
    parts = [other for other in dishes if other.host is dish and other.phrase.has_amount]
    categories = {part.food.category for part in parts if part.food}
    if dish.food.category in ENCASED_DISHES:
        return "bread" in categories and len(get_span_terms(dish.phrase.name)) == 1
    if not parts:
        return False
    is_recipe = parts[0].phrase.link is Link.CONTAINS or is_blend_of(dish.food, parts[0].food)
    return is_recipe and (len(parts) > 1 or dish.food.category in categories)
