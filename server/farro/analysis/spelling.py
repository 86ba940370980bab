"""Corrects misspelled food words, and tells ordinary English from words that may be a food."""

from collections import Counter
from collections.abc import Sequence
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from farro.analysis.tokens import split_words, stem_word
from farro.analysis.vocabulary.measures import MEASURES, SIZE_FACTORS
from farro.analysis.vocabulary.ordinary_words import NON_FOOD_SUFFIXES, ORDINARY_WORDS
from farro.analysis.vocabulary.synonyms import SYNONYMS
from farro.catalog.models import Food

_MIN_LENGTH_FOR_ONE_EDIT = 5
_MIN_LENGTH_FOR_TWO_EDITS = 8
_MAX_CORRECTED_LENGTH = 24
_MIN_COMMON_WORD_FREQUENCY = 3000
_FUNCTION_WORD_POPULARITY = dict.fromkeys(["with", "without", "half", "carbs", "grams"], 100)


@cache
def _load_dictionary() -> SpellChecker:
    return SpellChecker(language="en")


def is_ordinary_word(word: str) -> bool:
    """Tells whether `word`, which names no catalog food, can be assumed to name no other food."""
    if word in ORDINARY_WORDS or (word.isascii() and (len(word) < 3 or not word.isalpha())):
        return True
    dictionary = _load_dictionary()
    # Words arrive without their apostrophes: "todays", "couldnt".
    frequency = max(dictionary[word], dictionary[f"{word[:-1]}'{word[-1]}"])
    return frequency >= _MIN_COMMON_WORD_FREQUENCY or (
        frequency > 0 and word.endswith(NON_FOOD_SUFFIXES)
    )


class SpellingCorrector:
    def __init__(self, foods: Sequence[Food]) -> None:
        popularity_by_word = _count_words(foods)
        self._popularity_by_word = popularity_by_word
        self._stems = frozenset(map(stem_word, popularity_by_word))
        self._dictionary = _load_dictionary()
        self._words_by_initial: dict[str, list[str]] = {}
        for word in filter(str.isalpha, popularity_by_word):
            self._words_by_initial.setdefault(word[0], []).append(word)

    def correct_word(self, word: str) -> str:
        """Leaves a correctly spelled English word alone, so "paste" never becomes "pasta"."""
        is_correctable = (
            word.isalpha()
            and _MIN_LENGTH_FOR_ONE_EDIT <= len(word) <= _MAX_CORRECTED_LENGTH
            and stem_word(word) not in self._stems
            and word not in self._dictionary
            and word not in ORDINARY_WORDS
        )
        if not is_correctable:
            return word
        correction = self._find_nearest_word(word, 1) or self._split_joined_words(word)
        if correction is None and len(word) >= _MIN_LENGTH_FOR_TWO_EDITS:
            correction = self._find_nearest_word(word, 2)
        return correction or word

    def _find_nearest_word(self, word: str, max_distance: int) -> str | None:
        choices = self._words_by_initial.get(word[0], [])
        matches = process.extract(
            word, choices, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        words = [match[0] for match in matches]
        return max(words, key=self._popularity_by_word.__getitem__, default=None)

    def _split_joined_words(self, word: str) -> str | None:
        for index in range(3, len(word) - 2):
            first, second = word[:index], word[index:]
            if first in self._popularity_by_word and stem_word(second) in self._stems:
                return f"{first} {second}"
        return None


def _count_words(foods: Sequence[Food]) -> Counter[str]:
    """Counts the words that a typo may be corrected to, weighted by their foods' popularity."""
    phrases = [phrase for variants in SYNONYMS.values() for phrase in variants]
    counts = Counter([*MEASURES, *SIZE_FACTORS, *SYNONYMS, *split_words(" ".join(phrases))])
    counts.update(_FUNCTION_WORD_POPULARITY)
    for food in foods:
        for word in split_words(" ".join((food.name, *food.aliases))):
            counts[word] += 1 + food.popularity
    return counts
