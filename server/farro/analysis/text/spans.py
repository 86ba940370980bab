"""Labels each part of a description as a food, a quantity, a link and so on."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from farro.analysis.names import NameIndex, get_content_terms, get_head_term
from farro.analysis.spelling import is_ordinary_word
from farro.analysis.text.mentions import find_mentions
from farro.analysis.text.quantities import Dimension, Quantity, QuantityReader
from farro.analysis.tokens import Token, stem_word
from farro.analysis.vocabulary.compounds import RESTAURANT_TERMS
from farro.analysis.vocabulary.measures import MEASURES, SIZE_FACTORS
from farro.analysis.vocabulary.numerals import ARTICLES
from farro.analysis.vocabulary.ordinary_words import ORDINARY_WORDS
from farro.catalog.models import Food


class Role(Enum):
    FOOD = auto()
    UNKNOWN = auto()
    """A word that may be a food, or part of a food's name."""
    QUANTITY = auto()
    ARTICLE = auto()
    MEASURE = auto()
    SIZE = auto()
    LINK = auto()
    WORD = auto()


@dataclass(frozen=True, slots=True)
class Span:
    role: Role
    tokens: Sequence[Token]
    food: Food | None = None
    """Also set for an ordinary word that is a food's name, such as "crunch"."""
    quantity: Quantity | None = None
    is_coordinated: bool = False
    """Whether "and" or "or" joins it to the span before, inside one name."""

    @property
    def term(self) -> str:
        return self.tokens[0].term

    @property
    def is_noun(self) -> bool:
        return self.role in (Role.FOOD, Role.UNKNOWN)

    @property
    def is_amount(self) -> bool:
        return self.role in (Role.QUANTITY, Role.MEASURE)

    @property
    def head_term(self) -> str:
        return get_head_term(self.tokens)

    @property
    def starts_phrase(self) -> bool:
        return self.role in (Role.QUANTITY, Role.ARTICLE, Role.LINK) or self.term in (
            "my",
            "of",
            "the",
        )

    def has_dimension(self, *dimensions: Dimension) -> bool:
        return self.quantity is not None and self.quantity.dimension in dimensions


def get_span_terms(spans: Iterable[Span]) -> list[str]:
    return [term for span in spans if not span.quantity for term in get_content_terms(span.tokens)]


def label_spans(tokens: Sequence[Token], names: NameIndex) -> Iterator[Span]:
    mentions = find_mentions(tokens, names)
    reader = QuantityReader(tokens)
    index = 0
    while index < len(tokens):
        if index in mentions:
            end_index, food = mentions[index]
            token = tokens[index]
            is_maker = token.term in RESTAURANT_TERMS and end_index in mentions
            is_ordinary = end_index == index + 1 and (is_maker or _is_listed_as_ordinary(token))
            span = Span(Role.WORD if is_ordinary else Role.FOOD, tokens[index:end_index], food)
        elif quantity := reader.read_quantity(index):
            if quantity.dimension is Dimension.UNRELATED:
                index = quantity.end_index
                continue
            span = Span(Role.QUANTITY, tokens[index : quantity.end_index], quantity=quantity)
        else:
            span = Span(_get_role(tokens[index]), [tokens[index]])
        yield span
        index += len(span.tokens)


def _is_listed_as_ordinary(token: Token) -> bool:
    is_synonym = token.term != stem_word(token.word)
    return (token.term if is_synonym else token.word) in ORDINARY_WORDS


def _get_role(token: Token) -> Role:
    if token.link:
        return Role.LINK
    if token.term in ARTICLES:
        return Role.ARTICLE
    if token.term in MEASURES:
        return Role.MEASURE
    if token.term in SIZE_FACTORS:
        return Role.SIZE
    if token.term in ("lowcarbbar", "mealdeal"):
        return Role.UNKNOWN
    is_ordinary = _is_listed_as_ordinary(token) or is_ordinary_word(token.word)
    return Role.WORD if is_ordinary else Role.UNKNOWN
