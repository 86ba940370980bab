"""Finds the catalog names that a description contains word for word."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from farro.analysis.names import NameIndex
from farro.analysis.text.numerals import NumberReader
from farro.analysis.tokens import Token
from farro.analysis.vocabulary.links import Link
from farro.analysis.vocabulary.measures import GRAMS_PER_UNIT, MEASURE_VOLUMES_ML, MEASURES
from farro.analysis.vocabulary.senses import STAPLE_TERMS, WEIGHING_TERMS
from farro.catalog.models import Food

_MENTION_COST = 0.5
_PREPARATION_COVERAGE = 0.25


class Mention(NamedTuple):
    end_index: int
    food: Food


def find_mentions(tokens: Sequence[Token], names: NameIndex) -> dict[int, Mention]:
    """Returns, by start index, the fewest mentions that cover the most words.

    A tie goes to the longer last name, so "cheese rice cake" contains "rice cake".
    """
    scores = [0.0] * (len(tokens) + 1)
    choices: dict[int, Mention] = {}
    for index in reversed(range(len(tokens))):
        scores[index] = scores[index + 1]
        for mention in _list_mentions_at(tokens, index, names):
            coverage = sum(map(_get_coverage, tokens[index : mention.end_index]))
            score = coverage - _MENTION_COST + scores[mention.end_index]
            if score > scores[index]:
                scores[index], choices[index] = score, mention

    mentions = {}
    end_index = 0
    for index in sorted(choices):
        if index >= end_index:
            mentions[index] = choices[index]
            end_index = choices[index].end_index
    return mentions


def _get_coverage(token: Token) -> float:
    """Preparation counts little, so that "raw bean sprouts" is not raw beans and sprouts."""
    if token.link:
        return 0
    return _PREPARATION_COVERAGE if token.term in ("boiled", "cooked", "raw") else 1


def _list_mentions_at(tokens: Sequence[Token], index: int, names: NameIndex) -> Iterator[Mention]:
    phrase: tuple[str, ...] = ()
    for end_index in range(index + 1, len(tokens) + 1):
        phrase += (tokens[end_index - 1].term,)
        if phrase not in names.phrase_prefixes:
            return
        # "Oats milk" lists two foods, unlike "oat milk".
        if len(phrase) > 1 and _is_list_entry(tokens[end_index - 2], tokens[end_index - 1], names):
            return
        food = names.foods_by_phrase.get(phrase)
        if food is None or _overlaps_amount(tokens, index, end_index):
            continue
        if not _joins_measured_food(tokens, index, end_index):
            yield Mention(end_index, food)


def _is_list_entry(token: Token, next_token: Token, names: NameIndex) -> bool:
    is_plural_food = token.is_plural and (token.term,) in names.foods_by_phrase
    is_modifier = (token.word, next_token.term) in names.plural_modifiers
    return is_plural_food and not is_modifier and next_token.link is None


def _overlaps_amount(tokens: Sequence[Token], index: int, end_index: int) -> bool:
    """True for the "cup noodles" of "1 cup noodles", and the "fruit cup" of "fruit cup of tea"."""
    reader = NumberReader(tokens)
    if tokens[end_index - 1].term in MEASURES and reader.get_word(end_index) == "of":
        return True
    is_unit = tokens[index].term in GRAMS_PER_UNIT or tokens[index].term in MEASURE_VOLUMES_ML
    return is_unit and reader.read_number(index - 1) is not None


def _joins_measured_food(tokens: Sequence[Token], index: int, end_index: int) -> bool:
    """Tells whether an amount belongs to one half of a name that joins two foods.

    Examples: "2 sausages and mash", "80 g dry pasta with sauce" and "curry with rice 150 g".
    """
    if end_index - index < 3:
        return False
    reader = NumberReader(tokens)
    first, last = tokens[index], tokens[end_index - 1]
    is_counted = first.is_plural and reader.read_number(index - 1)
    is_weighed = first.term in STAPLE_TERMS and reader.get_term(index - 1) in WEIGHING_TERMS
    link = tokens[index + 1].link
    if (link in (Link.AND, Link.WITH) and is_counted) or (link is Link.WITH and is_weighed):
        return True
    is_side = tokens[end_index - 2].link and last.term in STAPLE_TERMS
    return bool(is_side and reader.read_number(end_index))
