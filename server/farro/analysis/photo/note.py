"""Applies the user's note to the foods detected in a photo."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from itertools import takewhile

from farro.analysis.estimates import FoodEstimate, MealEstimate, PortionBasis, StatedCarbs
from farro.analysis.names import get_content_terms
from farro.analysis.photo.counterparts import find_counterparts, get_name_terms, is_generic_name
from farro.analysis.photo.weights import assess_weight, sum_weights
from farro.analysis.text.estimator import TextEstimator
from farro.analysis.tokens import Token, tokenize
from farro.analysis.vocabulary.links import Link
from farro.catalog.models import Food

_MealItem = FoodEstimate | StatedCarbs

_ADDITION_LINKS = (Link.AND, Link.WITH)
_ADDITION_WORDS = frozenset({"also", "too", "extra", "another", "add"})
_EATING_WORDS = frozenset({"eat", "eating", "have", "having", "drink", "drinking", "any"})


@dataclass(slots=True)
class PhotoMeal:
    photo_items: list[FoodEstimate]
    """Items whose weight was judged from the photo."""
    unrecognized_phrases: list[str]
    note_items: list[_MealItem] = field(default_factory=list)
    has_undetected_food: bool = False
    """Whether the note names a food that the model did not, so it may be counted twice."""

    def remove_photo_items(self, items: Sequence[FoodEstimate]) -> None:
        self.photo_items = [item for item in self.photo_items if item not in items]

    def replace_photo_items(self, counterparts: Sequence[FoodEstimate], noted: _MealItem) -> None:
        """Takes the food from `noted`, and also the amount if the note gave one."""
        self.remove_photo_items(counterparts)
        has_amount = noted.portion.basis is not PortionBasis.ASSUMED
        if isinstance(noted, StatedCarbs) or has_amount or not counterparts:
            self.note_items.append(noted)
        elif noted.food == counterparts[0].food:
            self.photo_items += [replace(item, match=noted.match) for item in counterparts]
        elif counterparts[0].portion.basis is PortionBasis.ASSUMED:
            self.photo_items.append(noted)
        else:
            portion = assess_weight(sum_weights(counterparts), [noted])
            self.photo_items.append(replace(noted, portion=portion))


def apply_note(meal: PhotoMeal, note: str, estimator: TextEstimator) -> None:
    _remove_omitted_foods(meal, note, estimator)
    noted_meal = estimator.estimate_meal(note)
    _remove_rejected_foods(meal, noted_meal)
    if noted_meal.items or noted_meal.rejected_foods:
        _apply_noted_foods(meal, noted_meal.items, tokenize(note))
    elif len(meal.photo_items) == 1:
        # "250 g" or "diet" can only describe the one food in the photo.
        noted_meal = estimator.estimate_meal(f"{meal.photo_items[0].food.name}, {note}")
        for item in noted_meal.items[:1]:
            meal.replace_photo_items(meal.photo_items, item)
        _remove_rejected_foods(meal, noted_meal)
    else:
        _apply_remark(meal, note, estimator)
    meal.unrecognized_phrases += noted_meal.unrecognized_phrases


def _remove_rejected_foods(meal: PhotoMeal, noted_meal: MealEstimate) -> None:
    for food in noted_meal.rejected_foods:
        meal.remove_photo_items(find_counterparts(food, meal.photo_items))


def _apply_noted_foods(meal: PhotoMeal, items: Sequence[_MealItem], note: Sequence[Token]) -> None:
    unclaimed = list(meal.photo_items)
    unmatched_items: list[_MealItem] = []
    detected_foods = [item.food for item in unclaimed]
    # Exact matches claim their counterparts before variants do.
    for item in sorted(items, key=lambda item: item.food not in detected_foods):
        food = item.food
        counterparts = find_counterparts(food, unclaimed) if food else []
        unclaimed = [other for other in unclaimed if other not in counterparts]
        if counterparts:
            meal.replace_photo_items(counterparts, _refine_food(item, counterparts[0], note))
        else:
            unmatched_items.append(item)
    for item in unmatched_items:
        meal.has_undetected_food |= bool(unclaimed)
        counterparts = _guess_counterparts(item.food, unclaimed, note)
        unclaimed = [other for other in unclaimed if other not in counterparts]
        meal.replace_photo_items(counterparts, item)
        # Listing them lets the user add back a food that the note did not mean to replace.
        meal.unrecognized_phrases += [other.food.name for other in counterparts]


def _refine_food(noted: _MealItem, detected: FoodEstimate, note: Sequence[Token]) -> _MealItem:
    """Keeps detected brown rice for the note "200 g rice", but not for "200 g white rice"."""
    if isinstance(noted, FoodEstimate) and is_generic_name(note, noted.food, detected.food):
        return replace(noted, match=detected.match)
    return noted


def _guess_counterparts(
    food: Food | None, detected: Sequence[FoodEstimate], note: Sequence[Token]
) -> list[FoodEstimate]:
    """Takes "45 g carbs" to cover every food, and "couscous" to correct the only other grain."""
    if note[0].link in _ADDITION_LINKS or any(token.word in _ADDITION_WORDS for token in note):
        return []
    if food is None:
        return list(detected)
    same_category = [item for item in detected if item.food.category == food.category]
    return same_category if len(same_category) == 1 else []


def _apply_remark(meal: PhotoMeal, remark: str, estimator: TextEstimator) -> None:
    """Replaces each food that `remark` turns into another, as "sugar free" does to cola."""
    for item in list(meal.photo_items):
        food = item.food
        noted_meal = estimator.estimate_meal(f"{food.name}, {remark}")
        if noted_meal.rejected_foods:
            meal.remove_photo_items([item])
            meal.unrecognized_phrases += noted_meal.unrecognized_phrases
        for noted in noted_meal.items[:1]:
            if isinstance(noted, FoodEstimate) and noted.food != food:
                meal.replace_photo_items([item], noted)


def _remove_omitted_foods(meal: PhotoMeal, note: str, estimator: TextEstimator) -> None:
    """Removes the rice for "no rice", and reports an unclear phrase such as "not much rice"."""
    for negation, phrase in _find_negated_phrases(note):
        match = estimator.match_food(note[negation.end : phrase[-1].end])
        omitted = find_counterparts(match.food, meal.photo_items) if match else []
        if match is None or not omitted:
            continue
        terms = get_content_terms(token for token in phrase if token.word not in _EATING_WORDS)
        if get_name_terms(omitted[0].food).issuperset(terms):
            meal.remove_photo_items(omitted)
        elif match.food == omitted[0].food:
            meal.unrecognized_phrases.append(note[negation.start : phrase[-1].end])


def _find_negated_phrases(note: str) -> Iterator[tuple[Token, list[Token]]]:
    """Yields both foods of "no rice or bread", each after the link that precedes it."""
    tokens = tokenize(note)
    is_negated = False
    for index, link_token in enumerate(tokens):
        if link_token.link is None:
            continue
        is_negated = link_token.link is Link.WITHOUT or (is_negated and link_token.link is Link.OR)
        phrase = list(takewhile(lambda token: token.link is None, tokens[index + 1 :]))
        if is_negated and phrase:
            yield link_token, phrase
