"""Splits a description at its links."""

from collections.abc import Iterable
from dataclasses import dataclass, field, replace

from farro.analysis.text.compounds import is_first_filling
from farro.analysis.text.spans import Role, Span
from farro.analysis.vocabulary.compounds import JOINING_TERMS
from farro.analysis.vocabulary.links import INGREDIENT_LINKS, LIST_LINKS, MEAL_TERMS, Link


@dataclass(slots=True)
class Clause:
    link: Link
    spans: list[Span] = field(default_factory=list)

    @property
    def has_noun(self) -> bool:
        return any(span.is_noun for span in self.spans)


def split_clauses(spans: Iterable[Span]) -> list[Clause]:
    clauses: list[Clause] = []
    for clause in _split_at_links(spans):
        if clauses and _is_continued_by(clauses[-1], clause):
            clauses[-1].spans += clause.spans
            continue
        clauses.append(clause)
        while len(clauses) > 1 and _shares_name_with(clauses[-2], clauses[-1]):
            first, *rest = clauses.pop().spans
            clauses[-1].spans += [replace(first, is_coordinated=True), *rest]
    for clause in clauses:
        _promote_ordinary_name(clause, is_only_clause=len(clauses) == 1)
    return clauses


def _split_at_links(spans: Iterable[Span]) -> list[Clause]:
    clauses = [Clause(Link.SEPARATE)]
    for span in spans:
        link = span.tokens[0].link
        if span.role is not Role.LINK or link is None:
            clauses[-1].spans.append(span)
        elif clauses[-1].spans:
            clauses.append(Clause(link))
        elif link is not Link.COMMA:
            clauses[-1].link = link
    return [clause for clause in clauses if clause.spans]


def _is_continued_by(clause: Clause, next_clause: Clause) -> bool:
    """Tells whether a link only interrupts the words before a food: "a cup of hot, sweet tea"."""
    if clause.spans[-1].term in JOINING_TERMS and next_clause.link is Link.COMMA:
        return next_clause.has_noun and not next_clause.spans[0].starts_phrase
    if clause.has_noun or clause.link is Link.WITHOUT:
        return False
    last, first = clause.spans[-1], next_clause.spans[0]
    if first.term == "of":
        return not any(span.quantity for span in next_clause.spans[:2])
    if last.role is Role.MEASURE and clause.link not in INGREDIENT_LINKS:
        return next_clause.link is not Link.SEPARATE and not (
            next_clause.has_noun and next_clause.link in LIST_LINKS
        )
    has_determiner = any(span.role is Role.ARTICLE or span.term == "of" for span in clause.spans)
    is_unfinished = (
        has_determiner and last.role in (Role.WORD, Role.SIZE) and last.term not in MEAL_TERMS
    )
    return is_unfinished and next_clause.link in LIST_LINKS and first.role is not Role.ARTICLE


def _shares_name_with(clause: Clause, next_clause: Clause) -> bool:
    """Tells whether a link is inside a name: "cake or cupcake", "ham and leek pie"."""
    has_amount = any(span.is_amount or span.role is Role.ARTICLE for span in next_clause.spans[:1])
    if has_amount or not clause.has_noun or not next_clause.has_noun:
        return False
    return next_clause.link is Link.OR or (
        next_clause.link is Link.AND and is_first_filling(clause.spans[-1], next_clause.spans)
    )


def _promote_ordinary_name(clause: Clause, *, is_only_clause: bool) -> None:
    """Reads an ordinary word as a food when nothing else can be: "a bottle of Boost"."""
    indexes = [index for index, span in enumerate(clause.spans) if span.food]
    if clause.has_noun or not indexes:
        return
    index = indexes[-1]
    is_last = index == len(clause.spans) - 1
    if is_last and (is_only_clause or any(span.is_amount for span in clause.spans)):
        clause.spans[index] = replace(clause.spans[index], role=Role.FOOD)
