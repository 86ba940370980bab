"""Corrects the general recognizer's transcript with the meal recognizer's."""

import re
from collections.abc import Callable, Container, Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher

from rapidfuzz.distance import Levenshtein

from farro.analysis.vocabulary.numerals import CARDINALS
from farro.transcription.meal_recognizer import RecognizedWord
from farro.transcription.tokens import remove_commas

LIKELY_WORD_LOG10_PROBABILITY = -1.6
MIN_UTTERANCE_LOG10_GAIN_PER_WORD = 0.6
MIN_UTTERANCE_SIMILARITY = 0.6
MIN_REPLACEMENT_SIMILARITY = 0.3
ZERO_CONFIDENCE_LOG10_PENALTY = 2

# A language model's preference is no reason to remove one of these, which change the estimate.
PROTECTED_WORDS = frozenset({*CARDINALS, "hundred", "half", "no", "not", "without"})

# Maps letters that sound alike to one letter, and removes those that are often silent.
_SOUND_CLASSES = str.maketrans("eiouybdgcqvzm", "aaaaaptkkkfsn", "hw'")

SentenceScorer = Callable[[Sequence[str]], float]
"""Returns a base-10 log probability."""


@dataclass(frozen=True)
class TranscriptMerger:
    score_as_meal: SentenceScorer
    score_as_english: SentenceScorer
    lowercase_food_names: Container[str]

    def needs_correction(self, general_tokens: list[str]) -> bool:
        """Is false for a transcript that is already a likely meal description."""
        words = remove_commas(general_tokens)
        return _average_per_word(self.score_as_meal(words), words) < LIKELY_WORD_LOG10_PROBABILITY

    def merge_words(
        self, general_tokens: list[str], recognized_words: Sequence[RecognizedWord]
    ) -> list[str]:
        """Takes meal words only where they sound alike and make a likelier meal description."""
        general_words = remove_commas(general_tokens)
        meal_words = [word.text for word in recognized_words]
        if not self._is_meal_description(general_words, meal_words):
            return general_tokens

        matcher = SequenceMatcher(a=general_words, b=meal_words, autojunk=False)
        tokens: list[str] = []
        for _, general_start, general_end, meal_start, meal_end in matcher.get_opcodes():
            original = general_words[general_start:general_end]
            replacement = meal_words[meal_start:meal_end]
            prefix, suffix = remove_commas(tokens), meal_words[meal_end:]
            original_score = self.score_as_meal(prefix + original + suffix)
            gain = self.score_as_meal(prefix + replacement + suffix) - original_score
            uncertainty = sum(1 - word.confidence for word in recognized_words[meal_start:meal_end])
            is_likelier = gain > ZERO_CONFIDENCE_LOG10_PENALTY * uncertainty

            if original != replacement and is_likelier and self._can_replace(original, replacement):
                tokens += replacement
                if general_tokens[general_end - 1].endswith(","):
                    tokens[-1] += ","
            else:
                tokens += general_tokens[general_start:general_end]
        return tokens

    def _is_meal_description(self, general_words: list[str], meal_words: list[str]) -> bool:
        """Is false for conversational speech, and for a voice that the meal recognizer mishears."""
        gain = self.score_as_meal(meal_words) - self.score_as_english(general_words)
        return (
            _average_per_word(gain, general_words) >= MIN_UTTERANCE_LOG10_GAIN_PER_WORD
            and _compare_sounds(general_words, meal_words) >= MIN_UTTERANCE_SIMILARITY
        )

    def _can_replace(self, original: Sequence[str], replacement: Sequence[str]) -> bool:
        return (
            " ".join(original) not in self.lowercase_food_names
            and PROTECTED_WORDS.intersection(original).issubset(replacement)
            and not any(word[0].isnumeric() for word in original)
            and _compare_sounds(original, replacement) >= MIN_REPLACEMENT_SIMILARITY
        )


def _average_per_word(score: float, words: Sequence[str]) -> float:
    # The end of the sentence is scored like a word.
    return score / (len(words) + 1)


def _compare_sounds(first: Sequence[str], second: Sequence[str]) -> float:
    """Returns a similarity from 0 to 1."""
    return Levenshtein.normalized_similarity(_encode_sound(first), _encode_sound(second))


def _encode_sound(words: Sequence[str]) -> str:
    return re.sub(r"(.)\1+", r"\1", "".join(words).translate(_SOUND_CLASSES))
