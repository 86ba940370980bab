"""Splits written text into the words that were spoken."""

import re
from collections.abc import Sequence

from num2words import num2words

# Leaves fractions, ranges, times and numbers with a thousands separator as they are.
_NUMBER_PATTERN = re.compile(r"(?<!\S)(?:\d{0,4}\.\d+|\d{1,4})(?![-/:,.]?\d)")
_TOKEN_PATTERN = re.compile(r"(\d+(?:[-/:,.]\d+)+|[\w'&]+)([,.;!?])?")


def split_tokens(text: str) -> list[str]:
    """Returns lowercase words as spoken. A word that preceded punctuation ends with a comma."""
    text = _NUMBER_PATTERN.sub(_spell_number, text.lower().replace("%", " percent"))
    return [f"{word}," if mark else word for word, mark in _TOKEN_PATTERN.findall(text)]


def remove_commas(tokens: Sequence[str]) -> list[str]:
    return [token.removesuffix(",") for token in tokens]


def _spell_number(match: re.Match[str]) -> str:
    words: str = num2words(match[0]).replace(",", "")
    has_unit_suffix = match.string[match.end() : match.end() + 1].isalpha()
    return f"{words} " if has_unit_suffix else words
