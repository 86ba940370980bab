"""Words that join the parts of a meal description."""

from enum import Enum, auto


class Link(Enum):
    """How a phrase relates to the one before it."""

    SEPARATE = auto()
    """A food of its own: "soup served with bread"."""
    AND = auto()
    """The next entry of a list."""
    COMMA = auto()
    OR = auto()
    WITH = auto()
    """An ingredient, a topping or a side dish."""
    ON = auto()
    """What a food is served on or in."""
    CONTAINS = auto()
    """An ingredient."""
    WITHOUT = auto()
    SPECIFIES = auto()
    """Another name for the same food: "a sports drink, specifically Powerade"."""
    ORIGIN = auto()
    """Where the food came from: "pizza from school"."""
    PURPOSE = auto()
    """A remark that does not describe the food: "for a light snack"."""


LINK_PHRASES = {
    Link.SEPARATE: (
        ".", ";", "!", "?", "\n", "plus", "then", "also", "alongside", "along with",
        "alongside with", "together with", "as well as", "paired with", "pairing it with",
        "served with", "accompanied by", "accompanied with", "complemented by", "complemented with",
        "followed by", "down with", "off with", "it with", "perfectly with", "a side of", "side of",
        "while", "after", "before", "but", "i", "we", "he", "she",
    ),
    Link.AND: ("and", "&", "+", "/", "n"),
    Link.COMMA: (
        ",", "(", ")", ":", "=", "-", "that", "which", "like", "weighing", "weighed",
        "weighing in at", "totaling", "totalling", "measuring",
    ),
    Link.OR: ("or", "and / or", "nor"),
    Link.WITH: (
        "with", "w", "w /", "topped with", "spread with", "enhanced with", "drizzled with",
        "smothered in", "sweetened with",
    ),
    Link.ON: (
        "on", "in", "over", "into", "atop", "on top of", "served on", "served in", "served over",
        "spread on", "wrapped in", "nestled in", "covered in", "dipped in", "encased in",
        "enveloped in", "tossed in", "cooked in", "boiled in", "simmered in", "between",
    ),
    Link.CONTAINS: (
        "made with", "made from", "made of", "made using", "using", "prepared with",
        "prepared from", "crafted with", "crafted from", "filled with", "stuffed with",
        "packed with", "loaded with", "containing", "consisting of", "featuring", "including",
        "that included", "which included", "that contained", "which contained", "which contains",
        "which had", "that had", "mix of", "mixture of", "blend of", "combination of",
        "studded with", "enriched with", "layered with", "bursting with", "brimming with",
        "full of", "coated in", "coated with", "made up of", "combining", "blending",
        "that combined", "that blended", "blended with", "adorned with", "rich with", "rich in",
        "complete with", "cooked with", "boiled with",
    ),
    Link.WITHOUT: (
        "without", "with no", "with out", "w / o", "no", "not", "minus", "except", "hold the",
        "instead of", "rather than", "skipped", "skip the", "didnt", "wasnt", "left the", "sans",
        "excluding", "exclude", "omitting", "avoiding", "leaving out", "other than", "free of",
        "free from", "never", "dont want", "wont", "havent", "absence of",
    ),
    Link.SPECIFIES: (
        "specifically", "namely", "known as", "also known as", "which is", "which was", "called",
        ", enjoying the", ", enjoying its", ", savoring the", ", savoring its", ", relishing the",
        ", appreciating the", "such as",
    ),
    Link.ORIGIN: ("from", "by"),
    Link.PURPOSE: (
        "for", "to", "as", "during", "because", "making", "keeping", "providing", "for pudding",
        "for tea", "for my tea",
    ),
}  # fmt: skip

LIST_LINKS = frozenset({Link.AND, Link.COMMA, Link.OR})

INGREDIENT_LINKS = frozenset({Link.WITH, Link.ON, Link.CONTAINS})

NAME_LINKS = INGREDIENT_LINKS | {Link.AND}
"""Interchangeable inside a food's name: "macaroni with cheese" is "macaroni and cheese"."""

MEAL_TERMS = frozenset({
    "breakfast", "brunch", "lunch", "dinner", "supper", "snack", "meal", "treat", "day", "start",
    "morning", "afternoon", "evening", "choice", "option", "tooth", "touch", "way", "finish",
})  # fmt: skip
"""An adjective before one of these describes the occasion and not a food."""

NON_FOOD_EVENTS = frozenset({"bolus", "correction", "hypo", "low", "run", "walk", "workout"})

REPETITION_TERMS = frozenset({"again", "another", "extra", "later", "more", "second", "some"})
"""These mark a second helping of a food that was already named."""

HEDGE_TERMS = frozenset({
    "about", "all", "finish", "just", "know", "many", "maybe", "much", "only", "quite", "really",
    "sure", "think", "too", "very", "wait", "so", "hungry", "insulin", *MEAL_TERMS,
    *NON_FOOD_EVENTS,
})  # fmt: skip
"""One of these cancels a negation: "not much rice", "skipped lunch had toast"."""

ITEM_FIGURE_TERMS = frozenset({"each", "whole"})
"""A weight or a carbohydrate figure after one of these is for one item."""

PARTIAL_TERMS = frozenset({"partly", "shared", "split", "swapped"})
"""These say that an unknown share of a food was eaten."""

EATING_TERMS = frozenset({"ate", "drank", "eaten", "finished", "had", "left", "only", "shared"})
