"""Reads a number together with the unit that says what it measures."""

import math
from dataclasses import dataclass
from enum import Enum, auto

from farro.analysis.text.numerals import Number, NumberReader
from farro.analysis.vocabulary.measures import GRAMS_PER_UNIT, MEASURES, MILLILITERS_PER_UNIT
from farro.analysis.vocabulary.numerals import (
    ARTICLES,
    CARBS_TERM,
    MULTIPLICATION_SIGN,
    NON_FOOD_NUMBER_PREFIXES,
    NON_FOOD_UNITS,
    OTHER_NUTRIENTS,
)

_MAX_ADVERTISED_NUTRIENT_G = 30


class Dimension(Enum):
    COUNT = auto()
    REPEAT_COUNT = auto()
    """A count that follows its food: "toast x2"."""
    ADDED_COUNT = auto()
    """A fraction that follows its measure: "a cup and a half"."""
    GRAMS = auto()
    OUNCES = auto()
    """A weight for a solid and a volume for a drink."""
    MILLILITERS = auto()
    INCHES = auto()
    CARB_GRAMS = auto()
    CARB_GRAMS_PER_100_G = auto()
    UNRELATED = auto()
    """A time, a dose or another number that is not an amount of food."""


@dataclass(frozen=True, slots=True)
class Quantity:
    value: float
    dimension: Dimension
    end_index: int
    is_approximate: bool = False


class QuantityReader(NumberReader):
    def read_quantity(self, index: int) -> Quantity | None:
        term = self.get_term(index)
        if term == CARBS_TERM:
            return self._read_carbs_after_label(index + 1)
        if term == MULTIPLICATION_SIGN and (number := self.read_number(index + 1)):
            return Quantity(number.value, Dimension.REPEAT_COUNT, number.end_index)
        if added := self._read_trailing_fraction(index):
            return Quantity(added.value, Dimension.ADDED_COUNT, added.end_index)
        if self.get_word(index) == "minus" and (number := self.read_number(index + 1)):
            return Quantity(math.nan, Dimension.GRAMS, number.end_index)
        if self.get_word(index) == "zero":
            return self._read_carbs(Number(0, index + 1))
        if term in ARTICLES:
            return self._read_unit(Number(1, index + 1))
        number = self.read_number(index)
        if number is None:
            return None
        quantity = self._read_carbs(number) or self._read_unit(number)
        return quantity or self._read_count(number, index)

    def _read_trailing_fraction(self, index: int) -> Number | None:
        """Reads the end of "a cup and a half of rice" and of "a banana and a half"."""
        fraction = self.read_added_fraction(index)
        is_trailing = self.get_term(index - 1) in MEASURES or (
            fraction is not None and self.is_clause_end(fraction.end_index)
        )
        return fraction if is_trailing else None

    def _is_unrelated(self, number: Number, index: int) -> bool:
        """True for a list's numbering, "at 8" and the glucose reading in "was 58 had juice"."""
        next_word = self.get_word(number.end_index)
        is_numbered_list = self.get_word(0) == "1" and self.get_word(1) in (".", ")")
        if is_numbered_list and next_word == self.get_word(1):
            return True
        if self.get_term(index - 1) in NON_FOOD_NUMBER_PREFIXES:
            return self.get_term(number.end_index) not in MEASURES
        return number.value > 1 and next_word in ("ate", "drank", "had", "so", "took")

    def _read_count(self, number: Number, index: int) -> Quantity:
        next_term = self.get_term(number.end_index)
        if next_term in NON_FOOD_UNITS:
            return Quantity(number.value, Dimension.UNRELATED, number.end_index + 1)
        if self._is_unrelated(number, index):
            return Quantity(number.value, Dimension.UNRELATED, number.end_index)
        end_index = number.end_index + (next_term == MULTIPLICATION_SIGN)
        return Quantity(number.value, Dimension.COUNT, end_index, number.is_approximate)

    def _read_unit(self, number: Number) -> Quantity | None:
        index = number.end_index
        if number.value < 1:
            index = self._skip_words(index, "of", *ARTICLES)
        unit, value = self.get_term(index), number.value
        if unit == "g" and self._is_other_nutrient(value, self._skip_words(index + 1, "of")):
            dimension = Dimension.UNRELATED
        elif unit == "oz":
            dimension = Dimension.OUNCES
        elif unit == "inch":
            dimension = Dimension.INCHES
        elif (
            unit == "lb"
            and self.get_term(index + 2) == "oz"
            and (ounces := self.read_number(index + 1))
        ):
            dimension, index = Dimension.GRAMS, index + 2
            value = (16 * value + ounces.value) * GRAMS_PER_UNIT["oz"]
        elif unit in GRAMS_PER_UNIT:
            dimension, value = Dimension.GRAMS, value * GRAMS_PER_UNIT[unit]
        elif unit in MILLILITERS_PER_UNIT:
            dimension, value = Dimension.MILLILITERS, value * MILLILITERS_PER_UNIT[unit]
        else:
            return None
        return Quantity(value, dimension, index + 1, number.is_approximate)

    def _is_other_nutrient(self, weight_g: float, index: int) -> bool:
        """True for "40 g protein" and "a 20 g protein bar", but not for "a 60 g protein bar"."""
        is_food_name = self.get_term(index + 1) in ("powder", "one")  # Protein powder, Fiber One.
        if is_food_name or self.get_term(index) not in OTHER_NUTRIENTS:
            return False
        is_last_word = self.is_clause_end(index + 1) or self.read_number(index + 1) is not None
        return is_last_word or weight_g <= _MAX_ADVERTISED_NUTRIENT_G

    def _read_carbs(self, number: Number) -> Quantity | None:
        """Reads "22 g of carbs"."""
        index = number.end_index + (self.get_term(number.end_index) == "g")
        index = self._skip_words(index, "ish", "of", "fast", "quick", "acting")
        if self.get_term(index) == "exchange":
            # An exchange is 10, 12 or 15 g, depending on who taught it.
            return Quantity(math.nan, Dimension.CARB_GRAMS, index + 1)
        if self.get_term(index) != CARBS_TERM:
            return None
        return self._read_reference_weight(number.value, index + 1)

    def _read_carbs_after_label(self, index: int) -> Quantity | None:
        """Reads "carbs: 22 g"."""
        number = self.read_number(self._skip_words(index, ":", "=", "-", "is", "are", "about"))
        if number is None:
            return None
        end_index = number.end_index + (self.get_term(number.end_index) == "g")
        return self._read_reference_weight(number.value, end_index)

    def _read_reference_weight(self, carbs_g: float, index: int) -> Quantity:
        """Reads the "per 100 g" or "per 2 cookies" that may follow a carbohydrate figure."""
        number = self.read_number(index + 1) if self.get_word(index) in ("per", "/") else None
        weight = self._read_unit(number) if number and number.value else None
        if weight and weight.dimension in (Dimension.GRAMS, Dimension.MILLILITERS):
            density = 100 * carbs_g / weight.value
            return Quantity(density, Dimension.CARB_GRAMS_PER_100_G, weight.end_index)
        if self.get_word(index) != "per":
            return Quantity(carbs_g, Dimension.CARB_GRAMS, index)
        count, noun_index, _ = number or Number(1, index + 1)
        item_carbs_g = carbs_g / count if count and not weight else math.nan
        return Quantity(item_carbs_g, Dimension.CARB_GRAMS, noun_index + 1)

    def _skip_words(self, index: int, *words: str) -> int:
        while self.get_word(index) in words:
            index += 1
        return index
