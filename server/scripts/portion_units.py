"""Converts the food tables' portion descriptions to the catalog's short units."""

import re
from collections.abc import Iterable

MAX_UNIT_LENGTH = 24
MAX_COUNT_UNIT_RATIO = 3
"""In typical portions. Keeps "an apple pie" from meaning a whole family-size pie."""
OUNCE_G = 28.35
MEASURE_PATTERN = re.compile(r"(cup|tbsp|tsp|fl oz|oz)\b")
SIZE_WORDS = frozenset(
    ["mini", "small", "medium", "regular", "large", "thin", "thick", "cocktail", "fun"]
)
COUNT_UNIT_PREFERENCE = ("medium", "regular", "whole", "piece", "slice", "cracker", "bar", "can")
STANDARD_VOLUMES = {"can": "12 fl oz", "bottle": "16.9 fl oz"}

EXCLUDED_PATTERN = re.compile(
    r"guideline|cubic inch|surface inch|linear inch|not eaten|with ice|in shell|unpopped"
    r"|^cup,? dry|^oz,? (dry|raw)|^(lb|quart|gallon|pint|recipe|unit)\b|^1/[34]"
)
REWRITES = (
    (r"(\d+\.?\d*) oz container", r"container [\1 oz]"),
    (r"(?<=can|tle|box) \(([\d.]+ (?:fl oz|liter)).*?\)", r" [\1]"),
    (r"\s*\(.*\)", ""),
    (r"^(?:can or bottle|bottle/can)(.*)", r"can\1/bottle\1"),
    (r"miniature", "mini"),
    (r"tablespoons?", "tbsp"),
    (r"teaspoons?", "tsp"),
    (r"extra-large", "extra large"),
    (r"(piece|section)/slice", "slice"),
    (r"slice, 1 layer cake", "one-layer slice"),
    (r"^piece, (.* pizza)", r"slice of \1"),
    (r"^slice, snack-size", "snack-size slice"),
    (r"^cup,? (mashed|melted|crushed|shredded|sliced|chopped)\b.*", r"cup [\1]"),
    (r"^(cup|tbsp|tsp|oz|fl oz)\b(?! \[).*", r"\1"),
    (r'regular or 6" submarine', "regular/half sub"),
    (r"submarine", "sub"),
    (r"child/senior drink", "child size"),
    (r"(small|medium|large) drink", r"\1"),
    (r"/very thin|/sandwich size|/movie theater|/dollar menu", ""),
    (r"(/| or )bite size(?= )", ""),
    (r"^(scoop|packet)[ /](?!packet).*", r"\1"),
    (r"^.+ pouch$", "pouch"),
    (r"^fruit$|^item\b", "whole"),
    (r"^1/2 ", "half "),
    (r"^1-3 ring |^frozen |^nlea |^prepackaged |^individual (?=container|packet|school)", ""),
    (r"single serving (?=bag|box|container|package)|fast food (?=order)| size(?= pizza)", ""),
    (r"100 calorie package", "snack pack"),
    (r"floweret", "floret"),
    (r"^(piece|slice|cracker|cookie|chip|spear|strip|link|pod|sprig)s\b", r"\1"),
    (r"(,| with | yields?\b).*", ""),
)


def normalize_portions(portions: Iterable[tuple[str, float]]) -> dict[str, float]:
    """Returns grams by unit. The first description wins when two give the same unit."""
    weights: dict[str, float] = {}
    for description, weight_g in portions:
        for unit in _extract_units(description):
            # An ounce of any other weight is the yield after cooking or boning.
            if unit != "oz" or abs(weight_g - OUNCE_G) < 1:
                weights.setdefault(unit, round(weight_g, 1))
    return _add_default_units({unit: weight for unit, weight in weights.items() if weight})


def select_count_unit(weights: dict[str, float], name: str, typical_portion_g: float) -> str:
    """Returns the unit that a bare count most likely means, as in "10 grapes" or "2 colas"."""
    countable = [
        unit
        for unit, weight_g in weights.items()
        if not MEASURE_PATTERN.match(unit) and weight_g <= MAX_COUNT_UNIT_RATIO * typical_portion_g
    ]
    preferred = [unit for unit in COUNT_UNIT_PREFERENCE if unit in countable]
    candidates = [
        *(unit for unit in countable if re.search(_build_plural_pattern(unit), name.lower())),
        *(unit for unit in [*preferred, *countable] if weights[unit] == typical_portion_g),
        *preferred,
    ]
    if candidates:
        return candidates[0]
    return min(weights, key=lambda unit: _compute_ratio(weights[unit], typical_portion_g))


def _compute_ratio(first_g: float, second_g: float) -> float:
    return max(first_g / second_g, second_g / first_g)


def _build_plural_pattern(unit: str) -> str:
    return rf"{re.escape(unit.removesuffix('y'))}(y|ies|e?s)?\b"


def _extract_units(description: str) -> list[str]:
    text = description.lower()
    if EXCLUDED_PATTERN.search(text):
        return []
    for pattern, replacement in REWRITES:
        text = re.sub(pattern, replacement, text)
    *synonyms, last = [part.strip() for part in re.split(r"/| or ", text)]
    # "large or thick slice" gives "large slice" and "thick slice".
    _, _, noun = last.partition(" ")
    units = [f"{unit} {noun}".strip() if unit in SIZE_WORDS else unit for unit in synonyms]
    return [
        re.sub(r"^(mini|large|regular) size$", r"\1", unit).replace("[", "(").replace("]", ")")
        for unit in [*units, last]
        if re.fullmatch(r"[a-z][a-z -]*( \[.*\])?", unit) and len(unit) <= MAX_UNIT_LENGTH
    ]


def _add_default_units(weights: dict[str, float]) -> dict[str, float]:
    """Adds "slice" for "regular slice" and "can" for "can (12 fl oz)", where they are missing."""
    result: dict[str, float] = {}
    for unit, weight_g in weights.items():
        base = re.sub(r"^(regular|medium) | \(.*", "", unit)
        if base not in weights:
            standard_unit = f"{base} ({STANDARD_VOLUMES.get(base)})"
            result.setdefault(base, weights.get(standard_unit, weight_g))
        result[unit] = weight_g
    return result
