"""Finds the catalog names that a description contains word for word."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from farro.analysis.names import NameIndex
from farro.analysis.text.numerals import NumberReader
from farro.analysis.tokens import Token
from farro.analysis.vocabulary.measures import GRAMS_PER_UNIT, MEASURE_VOLUMES_ML, MEASURES
from farro.catalog.models import Food

_MENTION_COST = 0.5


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
            word_count = sum(not token.link for token in tokens[index : mention.end_index])
            score = word_count - _MENTION_COST + scores[mention.end_index]
            if score > scores[index]:
                scores[index], choices[index] = score, mention

    mentions = {}
    end_index = 0
    for index in sorted(choices):
        if index >= end_index:
            mentions[index] = choices[index]
            end_index = choices[index].end_index
    return mentions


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
        if food and not _is_false_mention(tokens, index, end_index):
            yield Mention(end_index, food)


def _is_list_entry(token: Token, next_token: Token, names: NameIndex) -> bool:
    is_plural_food = token.is_plural and (token.term,) in names.foods_by_phrase
    is_modifier = (token.word, next_token.term) in names.plural_modifiers
    return is_plural_food and not is_modifier and next_token.link is None


def _is_false_mention(tokens: Sequence[Token], index: int, end_index: int) -> bool:
    reader = NumberReader(tokens)
    first, last = tokens[index], tokens[end_index - 1]
    # "ice cream cup of tea"
    if last.term in MEASURES and reader.get_word(end_index) == "of":
        return True
    # "sauce free"
    if reader.get_word(end_index) == "free" and reader.get_word(end_index + 1) != "range":
        return True
    if reader.read_number(index - 1) is None:
        return False
    # "1 cup noodles"
    if first.term in GRAMS_PER_UNIT or first.term in MEASURE_VOLUMES_ML:
        return True
    # "2 sausages and mash" counts sausages, not plates.
    return first.is_plural and end_index > index + 1 and tokens[index + 1].link is not None
