"""Turns samples into text with both recognizers."""

import re
from functools import cache

from farro.analysis.vocabulary.numerals import CARDINALS
from farro.catalog.loader import load_catalog
from farro.transcription.audio import Samples, normalize_volume
from farro.transcription.general_recognizer import GeneralRecognizer
from farro.transcription.meal_recognizer import MealRecognizer
from farro.transcription.merging import TranscriptMerger
from farro.transcription.noise_suppression import suppress_noise
from farro.transcription.tokens import split_tokens

# A comma after one of these is a hesitation, and would separate an amount from its food.
CONTINUING_WORDS = frozenset({
    *CARDINALS, "hundred", "half", "a", "an", "the", "of", "and", "with", "without", "no", "small",
    "medium", "large", "diet",
})  # fmt: skip


def transcribe_samples(samples: Samples) -> str:
    general_recognizer, meal_recognizer, merger = _load_models()
    tokens: list[str] = []
    for utterance in general_recognizer.find_utterances(suppress_noise(normalize_volume(samples))):
        utterance_tokens = split_tokens(utterance.text)
        if merger.needs_correction(utterance_tokens):
            meal_words = meal_recognizer.recognize_words(utterance.samples)
            utterance_tokens = merger.merge_words(utterance_tokens, meal_words)
        tokens += utterance_tokens
    text = " ".join(map(_remove_hesitation_comma, tokens)).removesuffix(",")
    return re.sub(r"\bi\b", "I", text.capitalize())


def _remove_hesitation_comma(token: str) -> str:
    word = token.removesuffix(",")
    return word if word in CONTINUING_WORDS else token


def preload_models() -> None:
    """Returns nothing, because the models cannot be sent to the parent process."""
    _load_models()


@cache
def _load_models() -> tuple[GeneralRecognizer, MealRecognizer, TranscriptMerger]:
    foods = load_catalog()
    meal_recognizer = MealRecognizer(foods)
    merger = TranscriptMerger(
        meal_recognizer.score_as_meal,
        meal_recognizer.score_as_english,
        {name.lower() for food in foods for name in (food.name, *food.aliases)},
    )
    return GeneralRecognizer(), meal_recognizer, merger
