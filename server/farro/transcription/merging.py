"""Corrects the general recognizer's transcript with the meal recognizer's."""

import re
from collections.abc import Callable, Sequence
from difflib import SequenceMatcher

from num2words import num2words
from rapidfuzz import fuzz

MIN_SOUND_SIMILARITY_PERCENT = 55
MIN_LOG10_GAIN_PER_WORD = 0.8

# Maps letters that sound alike to one letter, and removes those that are often silent.
_SOUND_CLASSES = str.maketrans("eiouybdgcqvzm", "aaaaaptkkkfsn", "hw'")
# Leaves fractions, times and numbers with a thousands separator as they are.
_NUMBER_PATTERN = re.compile(r"(?<!\S)\d{1,4}(?:\.\d+)?(?![/:,.]?\d)")
_TOKEN_PATTERN = re.compile(r"(\d+(?:[/:,.]\d+)+|[\w']+)([,.;!?])?")


def split_tokens(text: str) -> list[str]:
    """Returns lowercase words as spoken. A word that preceded punctuation ends with a comma."""
    text = _NUMBER_PATTERN.sub(_spell_number, text.lower().replace("%", " percent"))
    return [f"{word}," if mark else word for word, mark in _TOKEN_PATTERN.findall(text)]


def merge_transcripts(
    general_tokens: list[str],
    meal_words: list[str],
    score_sentence: Callable[[Sequence[str]], float],
) -> list[str]:
    """Takes meal words only where they sound alike and make a much likelier meal description."""
    general_words = remove_commas(general_tokens)
    matcher = SequenceMatcher(a=general_words, b=meal_words, autojunk=False)
    tokens: list[str] = []
    for _, general_start, general_end, meal_start, meal_end in matcher.get_opcodes():
        original = general_words[general_start:general_end]
        replacement = meal_words[meal_start:meal_end]
        prefix, suffix = remove_commas(tokens), meal_words[meal_end:]
        original_score = score_sentence(prefix + original + suffix)
        gain = score_sentence(prefix + replacement + suffix) - original_score
        is_likelier = gain > MIN_LOG10_GAIN_PER_WORD * len(original)

        if is_likelier and _has_similar_sound(original, replacement):
            tokens += replacement
            if general_tokens[general_end - 1].endswith(","):
                tokens[-1] += ","
        else:
            tokens += general_tokens[general_start:general_end]
    return tokens


def remove_commas(tokens: Sequence[str]) -> list[str]:
    return [token.removesuffix(",") for token in tokens]


def _spell_number(match: re.Match[str]) -> str:
    words: str = num2words(match[0]).replace(",", "")
    has_unit_suffix = match.string[match.end() : match.end() + 1].isalpha()
    return f"{words} " if has_unit_suffix else words


def _has_similar_sound(first: Sequence[str], second: Sequence[str]) -> bool:
    similarity = fuzz.QRatio(_encode_sound(first), _encode_sound(second))
    return similarity >= MIN_SOUND_SIMILARITY_PERCENT


def _encode_sound(words: Sequence[str]) -> str:
    return re.sub(r"(.)\1+", r"\1", "".join(words).translate(_SOUND_CLASSES))
