"""Generates the meal sentences that the speech language model is estimated from."""

import random
import re
import unicodedata
from collections.abc import Callable, Iterator, Sequence

from farro.analysis.vocabulary.numerals import CARDINALS
from farro.catalog.models import Food

# Each step of a food's popularity multiplies the number of its mentions by this factor.
POPULARITY_FACTOR = 1.6
MAIN_NAME_WEIGHT = 4

# Each {symbol} expands to one of its alternatives, and a repeated alternative is likelier.
GRAMMAR = {
    "sentence": [
        "{opening} {item}", "{opening} {item} {link}", "{opening} {item} {link}",
        "{opening} {item} {link} {link}",
    ],
    "opening": [*[""] * 8, "{subject}", "{subject}", "{time} {subject}", "{meal} was"],
    "subject": [
        *["i had"] * 4, "i ate", "i drank", "i'm having", "we had", *["{rare_subject}"] * 2,
    ],
    "rare_subject": [
        "i just had", "i just ate", "i've had", "i also had", "i only had", "i'm eating",
        "i am having", "i'm going to have", "i'm about to eat", "i ordered", "it was", "just",
    ],
    "time": [*["for {meal}"] * 6, "this morning", "today", "tonight"],
    "meal": ["breakfast", "lunch", "dinner", "supper", "a snack", "dessert"],
    "link": [
        *["and {item}"] * 6, *["and {food}"] * 4, *["with {item}"] * 2, *["with {food}"] * 6,
        "{item}", "{plural} {food}", "{food}", "{preposition} {item}", "{preposition} {food}",
        "{negation} {food}", "{remark}",
    ],
    "preposition": ["on", "on", "on", "in", "in", "plus", "{rare_preposition}"],
    "rare_preposition": [
        "along with", "topped with", "made with", "then", "and then", "followed by", "instead of",
    ],
    "negation": ["without", "without", "without the", "with no", "and no", "but no", "no"],
    "remark": ["with {number} grams of carbs", "{number} {unit}", "on the side", "for {meal}"],
    "item": [
        *["{food}"] * 4, *["{singular} {food}", "{plural} {food}"] * 3,
        *["{singular} {measure} of {food}", "{number} {unit} of {food}"] * 3,
        *["{plural} {measures} of {food}", "{singular} {size} {food}"] * 2,
        "{singular} {size} {measure} of {food}", "{modifier} {food}", "some {food}",
    ],
    "modifier": [*["{size}"] * 6, "cooked", "dry", "plain", "homemade", "leftover", "sugar free"],
    "singular": [*["a"] * 12, "one", "one", "one", "half a", "half a", "{fraction} of a"],
    "plural": ["two", "two", "two", "three", "four", "{digit}", "{cardinal}", "{approximation}"],
    "approximation": ["a couple of", "a few", "about {cardinal}", "{digit} and a half"],
    "fraction": ["half", "a quarter", "a third", "three quarters", "two thirds"],
    "number": [
        *["{tens}", "{tens} {digit}", "{digit} hundred", "{digit} hundred and {tens}"] * 2,
        "{cardinal}", "{digit} hundred and {tens} {digit}", "a hundred and {cardinal}",
        "{digit} hundred {cardinal}", "{digit} point {digit}", "about {tens}",
    ],
    "cardinal": list(CARDINALS),
    "digit": [word for word, value in CARDINALS.items() if value < 10],
    "tens": [word for word, value in CARDINALS.items() if value >= 20],
    "unit": ["grams", "grams", "grams", "grams", "milliliters", "ounces"],
    "size": ["small", "small", "medium", "large", "large", "big", "regular", "whole"],
    "measure": [
        *["slice", "piece", "cup", "glass", "bowl"] * 3, "tablespoon", "teaspoon", "scoop", "can",
        "bottle", "mug", "pint", "plate", "handful", "packet", "bag", "pot", "portion", "serving",
        "side", "spoonful", "bit", "carton", "splash",
    ],
    "measures": [
        *["slices", "pieces", "cups", "tablespoons", "teaspoons"] * 3, "glasses", "bowls", "scoops",
        "cans", "pints", "handfuls", "packets", "servings", "spoons", "squares", "rashers",
    ],
}  # fmt: skip


def generate_sentences(
    foods: Sequence[Food], is_pronounceable: Callable[[str], object]
) -> Iterator[str]:
    """Gives the same sentences on every call. They mention each name of each food."""
    generator = random.Random(0)
    mentions = [mention for food in foods for mention in _list_mentions(food, is_pronounceable)]
    unused_mentions = generator.sample(mentions, len(mentions))

    def expand_symbol(symbol: str) -> str:
        if symbol == "food":
            return unused_mentions.pop() if unused_mentions else generator.choice(mentions)
        template = generator.choice(GRAMMAR[symbol])
        return re.sub(r"\{(\w+)\}", lambda match: expand_symbol(match[1]), template)

    while unused_mentions:
        yield re.sub(r"\ba (?=[aeiou])", "an ", expand_symbol("sentence"))


def _list_mentions(food: Food, is_pronounceable: Callable[[str], object]) -> Iterator[str]:
    """Repeats each name, and its singular or plural, by how likely someone is to say it."""
    for name in (food.name, *food.aliases):
        words = _split_words(name)
        if not words:
            continue
        weight = MAIN_NAME_WEIGHT if name == food.name or len(words) == 1 else 1
        mention_count = round(weight * POPULARITY_FACTOR**food.popularity / len(words) ** 2)
        yield from [" ".join(words)] * max(1, mention_count)

        *modifiers, noun = words
        for form in (f"{noun}s", f"{noun}es", noun.removesuffix("s")):
            if form != noun and is_pronounceable(form):
                yield from [" ".join([*modifiers, form])] * (mention_count // 3)


def _split_words(name: str) -> list[str]:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    words = re.findall(r"[\w']+", ascii_name.lower())
    return ["and" if word == "n" else word for word in words]
