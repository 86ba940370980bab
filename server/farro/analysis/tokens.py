"""Splits text into tokens whose terms do not depend on case, accents, plurals or synonyms."""

import re
import unicodedata
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from functools import cache

from farro.analysis.vocabulary.links import LINK_PHRASES, NAME_LINKS, Link
from farro.analysis.vocabulary.synonyms import IRREGULAR_PLURALS, SYNONYMS

_TOKEN_PATTERN = re.compile(
    r"""
    (?:(?<![\w)%])[-\u2212])? (?:(?<![\w.])\.)? \d+ (?:[.,/:\u2044]\d+|e\d+)* %?  # numeral
    | [¼-¾⅐-⅞]
    | [^\W\d_¼-¾⅐-⅞] (?:[^\W\d_¼-¾⅐-⅞]|[\u0300-\u036f]|['\u2019](?=[^\W\d_]))*  # word
    | (?<![^\W\d])[-\u2013](?![^\W\d]) | \u2014  # dash, but not the hyphen of a compound
    | [.,;:!?()&+/=*\u00d7"\u201d\n]
    | [\U0001f32d-\U0001f37f\U0001f950-\U0001f96f\U0001f9c0-\U0001f9cb\U0001fad0-\U0001fadb]  # food
    """,
    re.VERBOSE,
)
_CHARACTER_REPLACEMENTS = str.maketrans("\u2212\u2013\u2014\u2044", "---/", "'\u2019 ")


@dataclass(frozen=True, slots=True)
class Token:
    word: str
    """The text in lowercase, without accents or apostrophes."""
    term: str
    """The canonical form, which names and word lists are compared by."""
    start: int
    end: int
    link: Link | None = None
    is_corrected: bool = False

    @property
    def is_plural(self) -> bool:
        return self.word.endswith("s") and not self.term.endswith("s")


def tokenize(text: str, correct_spelling: Callable[[str], str] = str) -> list[Token]:
    """Returns the tokens of `text`. `correct_spelling` may turn one word into several."""
    tokens = []
    for match in _TOKEN_PATTERN.finditer(text):
        typed = _normalize_word(match.group())
        for word in correct_spelling(typed).split(" "):
            tokens.append(Token(word, stem_word(word), *match.span(), is_corrected=word != typed))
    return list(_replace_phrases(tokens))


def split_words(text: str) -> list[str]:
    return [_normalize_word(word) for word in _TOKEN_PATTERN.findall(text)]


def stem_word(word: str) -> str:
    """Maps a singular and its plural to one stem, which need not be a word: cookies to cooky."""
    if word in IRREGULAR_PLURALS:
        return IRREGULAR_PLURALS[word]
    if len(word) > 3 and word.endswith("s") and not word.endswith(("ss", "us")):
        word = word[:-1]
    if len(word) > 3 and word.endswith("ie"):
        return word[:-2] + "y"
    if len(word) > 3 and word.endswith(("oe", "che", "she", "xe", "sse")):
        return word[:-1]
    return word


def _normalize_word(word: str) -> str:
    decomposed = unicodedata.normalize("NFKD", word).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return unaccented.translate(_CHARACTER_REPLACEMENTS)


@dataclass(frozen=True, slots=True)
class _Replacement:
    stems: list[str]
    term: str
    link: Link | None


@cache
def _get_replacements_by_first_stem() -> dict[str, list[_Replacement]]:
    """Indexes the synonyms and links, longest phrase first."""
    groups: list[tuple[tuple[str, ...], str, Link | None]] = [
        (phrases, stem_word(word), None) for word, phrases in SYNONYMS.items()
    ]
    groups += [
        (phrases, "&" if link in NAME_LINKS else link.name, link)
        for link, phrases in LINK_PHRASES.items()
    ]
    replacements = [
        _Replacement([stem_word(word) for word in phrase.split(" ")], term, link)
        for phrases, term, link in groups
        for phrase in phrases
    ]
    index: dict[str, list[_Replacement]] = {}
    for replacement in sorted(replacements, key=lambda entry: -len(entry.stems)):
        index.setdefault(replacement.stems[0], []).append(replacement)
    return index


def _replace_phrases(tokens: Sequence[Token]) -> Iterator[Token]:
    stems = [token.term for token in tokens]
    index = 0
    while index < len(tokens):
        token, length = tokens[index], 1
        for replacement in _get_replacements_by_first_stem().get(token.term, ()):
            if stems[index : index + len(replacement.stems)] == replacement.stems:
                length = len(replacement.stems)
                parts = tokens[index : index + length]
                word = " ".join(part.word for part in parts)
                token = Token(word, replacement.term, token.start, parts[-1].end, replacement.link)
                break
        yield token
        index += length
