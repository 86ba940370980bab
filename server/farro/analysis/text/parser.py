"""Runs the stages that turn a description into dishes."""

from collections.abc import Sequence

from farro.analysis.matcher import FoodMatcher
from farro.analysis.text.clauses import split_clauses
from farro.analysis.text.dishes import Dish, create_unread_dish, group_dishes
from farro.analysis.text.phrases import split_phrases
from farro.analysis.text.recipes import fold_recipes
from farro.analysis.text.restatements import remove_restatements
from farro.analysis.text.reworded_names import join_reworded_names
from farro.analysis.text.spans import label_spans
from farro.analysis.tokens import Token

MAX_DISH_COUNT = 40
_MIN_PROSE_TOKEN_COUNT = 10


def parse_dishes(tokens: Sequence[Token], matcher: FoodMatcher) -> list[Dish]:
    """The text after `MAX_DISH_COUNT` dishes becomes one dish without a name."""
    is_prose = len(tokens) >= _MIN_PROSE_TOKEN_COUNT and tokens[-1].word in (".", "!")
    phrases = []
    for clause in split_clauses(label_spans(tokens, matcher.index)):
        clause.spans = list(join_reworded_names(clause.spans, matcher))
        phrases += split_phrases(clause, is_prose=is_prose)
    dishes = group_dishes(phrases, is_prose=is_prose)
    distinct = remove_restatements(dishes[:MAX_DISH_COUNT], is_prose=is_prose)
    parsed = list(fold_recipes(distinct, matcher))
    if excess := dishes[MAX_DISH_COUNT:]:
        parsed.append(create_unread_dish([*excess[0].phrase.spans, *phrases[-1].spans]))
    return parsed
