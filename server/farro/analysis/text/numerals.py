"""Reads numbers written in digits or in words."""

import math
import re
from collections.abc import Sequence
from typing import NamedTuple

from farro.analysis.tokens import Token
from farro.analysis.vocabulary.numerals import (
    APPROXIMATE_COUNTS,
    ARTICLES,
    CARDINALS,
    FRACTIONS,
    SCALES,
)

_NUMERAL_PATTERN = re.compile(r"-?\.?\d[\d.,/e]*")
_DECIMAL_PATTERN = re.compile(r"\d{0,9}[.,]?\d{1,9}")
_FRACTION_PATTERN = re.compile(r"(\d{1,2})/([1-9]\d?)")
_AMBIGUOUS_SEPARATOR_PATTERN = re.compile(r"[1-9]\d{0,2}(,\d{3}|\.\d\d0)")
_SHORT_HUNDREDS_UNITS = frozenset({"g", "grams", "ml", "mls", "milliliters", "millilitres"})
_RANGE_WORDS = frozenset({"-", "to", "or"})


class Number(NamedTuple):
    value: float
    """NaN when the number is negative, malformed or ambiguous."""
    end_index: int
    is_approximate: bool = False


def parse_numeral(numeral: str) -> float:
    """Returns NaN unless `numeral` has one reading: "1,5" is 1.5, but "1,000" may be 1 or 1000."""
    if fraction := _FRACTION_PATTERN.fullmatch(numeral):
        return int(fraction[1]) / int(fraction[2])
    if _DECIMAL_PATTERN.fullmatch(numeral) and not _AMBIGUOUS_SEPARATOR_PATTERN.fullmatch(numeral):
        return float(numeral.replace(",", "."))
    return math.nan


class NumberReader:
    """Reads the number, if any, that starts at an index of `tokens`."""

    def __init__(self, tokens: Sequence[Token]) -> None:
        self._tokens = tokens

    def get_word(self, index: int) -> str:
        return self._tokens[index].word if 0 <= index < len(self._tokens) else ""

    def get_term(self, index: int) -> str:
        return self._tokens[index].term if 0 <= index < len(self._tokens) else ""

    def is_clause_end(self, index: int) -> bool:
        return index >= len(self._tokens) or self._tokens[index].link is not None

    def read_number(self, index: int) -> Number | None:
        """A range such as "2 or 3" gives its midpoint."""
        if self.get_word(index) in APPROXIMATE_COUNTS:
            return Number(APPROXIMATE_COUNTS[self.get_word(index)], index + 1, is_approximate=True)
        low = self._read_mixed_number(index)
        if low and self.get_word(low.end_index) in _RANGE_WORDS:
            high = self._read_mixed_number(low.end_index + 1)
            if high and low.value < high.value <= 3 * low.value:
                return Number((low.value + high.value) / 2, high.end_index, is_approximate=True)
            if high and high.value < 1 <= low.value:
                return Number(low.value + high.value, high.end_index)
        return low

    def read_added_fraction(self, index: int) -> Number | None:
        """Reads "and a half"."""
        if self.get_word(index) == "and" and self.get_word(index + 1) in ARTICLES:
            fraction = FRACTIONS.get(self.get_term(index + 2))
            return Number(fraction, index + 3) if fraction else None
        return None

    def _read_mixed_number(self, index: int) -> Number | None:
        word = self.get_word(index)
        if word in FRACTIONS:
            return self._apply_scale(Number(FRACTIONS[word], index + 1))
        if word.endswith("%") and self.get_word(index + 1) == "of":
            return Number(parse_numeral(word[:-1]) / 100, index + 1)
        is_numeral = _NUMERAL_PATTERN.fullmatch(word)
        whole = Number(parse_numeral(word), index + 1) if is_numeral else self._read_words(index)
        if whole is None:
            return None
        value, end_index, _ = whole
        if self.get_term(end_index) in FRACTIONS:
            return Number(value * FRACTIONS[self.get_term(end_index)], end_index + 1)
        if _FRACTION_PATTERN.fullmatch(self.get_word(end_index)):
            return Number(value + parse_numeral(self.get_word(end_index)), end_index + 1)
        if fraction := self.read_added_fraction(end_index):
            return Number(value + fraction.value, fraction.end_index)
        return self._apply_scale(whole)

    def _apply_scale(self, number: Number) -> Number:
        """Reads the scale of "2 dozen" and "half a dozen"."""
        index = number.end_index + (self.get_word(number.end_index) in ARTICLES)
        scale = SCALES.get(self.get_word(index))
        return Number(number.value * scale, index + 1) if scale else number

    def _read_words(self, start_index: int) -> Number | None:
        """Reads "two hundred and fifty" or "one point five", and stops inside "two twelve"."""
        index, total, limit = start_index, 0, math.inf
        while True:
            word = self.get_word(index)
            if word in CARDINALS and CARDINALS[word] < limit:
                total += CARDINALS[word]
                limit = 10 if CARDINALS[word] >= 20 else 0
            elif self._is_short_hundreds(index, start_index):
                total, limit = 100 * total + CARDINALS[word], 10
            elif word in SCALES and limit != SCALES[word]:
                limit = SCALES[word]
                total += (total % limit or 1) * limit - total % limit
            elif not (word == "and" and limit == 100 and self.get_word(index + 1) in CARDINALS):
                break
            index += 1
        next_value = CARDINALS.get(self.get_word(index + 1), 0)
        if word == "point" and 0 < next_value < 10:
            return Number(total + next_value / 10, index + 2)
        return Number(total, index) if index > start_index else None

    def _is_short_hundreds(self, index: int, start_index: int) -> bool:
        """ "One fifty grams" is 150 g, but "two twenty ounce bottles" is two bottles."""
        is_tens = index == start_index + 1 and CARDINALS.get(self.get_word(index), 0) >= 20
        unit_words = {self.get_word(index + 1), self.get_word(index + 2)}
        return is_tens and not unit_words.isdisjoint(_SHORT_HUNDREDS_UNITS)
