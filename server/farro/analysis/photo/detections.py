"""Converts the foods that a vision model names to portions of catalog foods."""

import re
from collections.abc import Iterable
from dataclasses import replace

from farro.analysis.estimates import FoodEstimate, MealEstimate, Portion, PortionBasis
from farro.analysis.photo.vision_model import DetectedFood
from farro.analysis.photo.weights import assess_weight, sum_weights
from farro.analysis.text.estimator import TextEstimator

_ADDITION_PATTERN = re.compile(r" (with|on|over) ")


def estimate_detected_foods(
    detected_foods: Iterable[DetectedFood], estimator: TextEstimator
) -> tuple[list[FoodEstimate], list[str]]:
    """Returns the estimates, and the names that match no catalog food."""
    estimates: list[FoodEstimate] = []
    unrecognized_phrases: list[str] = []
    for detected in _merge_repeats(detected_foods):
        parts, unrecognized_parts = _match_parts(detected, estimator)
        unrecognized_phrases += unrecognized_parts
        if parts:
            estimates += _distribute_weight(assess_weight(detected.grams, parts), parts)
    return estimates, unrecognized_phrases


def _merge_repeats(detected_foods: Iterable[DetectedFood]) -> Iterable[DetectedFood]:
    """Adds up the weights of a food that is listed once for each piece."""
    merged: list[DetectedFood] = []
    for detected in detected_foods:
        previous = merged[-1] if merged else None
        if previous and previous.name == detected.name and previous.grams and detected.grams:
            merged[-1] = previous.model_copy(update={"grams": previous.grams + detected.grams})
        elif detected.name:
            merged.append(detected)
    return merged


def _match_parts(
    detected: DetectedFood, estimator: TextEstimator
) -> tuple[list[FoodEstimate], tuple[str, ...]]:
    """Returns a typical serving, which has two parts for "granola with milk", and unknown words."""
    name = _restore_word_order(detected.name, estimator)
    match = estimator.match_food(name)
    if match is None:
        return [], (detected.name,)
    # Models answer "raw" for anything cold, and it must not select dry rice.
    if detected.preparation and detected.preparation != "raw":
        description = _restore_word_order(f"{detected.name}, {detected.preparation}", estimator)
        match = estimator.match_food(description) or match
    meal = _split_foods(name, estimator)
    parts = [item for item in meal.items if isinstance(item, FoodEstimate)]
    if len(parts) < 2:
        parts = [FoodEstimate(match, Portion(match.food.typical_portion_g, PortionBasis.ASSUMED))]
    return parts, meal.unrecognized_phrases


def _split_foods(name: str, estimator: TextEstimator) -> MealEstimate:
    """Reads `name` as a meal if it may list several foods: "Bread, white, with jam"."""
    main_name, *additions = _ADDITION_PATTERN.split(name, maxsplit=1)
    noun, _, _ = main_name.partition(",")
    if " and " in noun:
        return estimator.estimate_meal(" ".join([noun, *additions]))
    if not additions:
        return MealEstimate(())
    # The catalog's name replaces `main_name`, whose commas would otherwise separate foods.
    match = estimator.match_food(main_name)
    return estimator.estimate_meal(" ".join([match.food.name if match else noun, *additions]))


def _restore_word_order(name: str, estimator: TextEstimator) -> str:
    """Models imitate food tables. Turns "Bar, protein, pecan" into "protein Bar, pecan"."""
    noun, *qualifiers = name.split(", ")
    if not qualifiers:
        return name
    compound = f"{qualifiers[0]} {noun}"
    match = estimator.match_food(compound)
    return ", ".join([compound, *qualifiers[1:]]) if match and match.quality == 1 else name


def _distribute_weight(total: Portion, parts: list[FoodEstimate]) -> list[FoodEstimate]:
    scale = total.weight_g / sum_weights(parts)
    basis = total.basis if len(parts) == 1 else PortionBasis.ASSUMED
    return [replace(part, portion=Portion(scale * part.portion.weight_g, basis)) for part in parts]
