import pytest

from farro.transcription.meal_recognizer import RecognizedWord
from farro.transcription.merging import TranscriptMerger

MEAL_WORDS = {"toast", "with", "and", "cereal", "milk", "pizza", "fifty", "grapes", "soda", "jam"}
ENGLISH_WORDS = {"went", "to", "the", "gym"}

MERGER = TranscriptMerger(
    score_as_meal=lambda words: sum(-1 if word in MEAL_WORDS else -2.5 for word in words),
    score_as_english=lambda words: sum(-1 if word in ENGLISH_WORDS else -4 for word in words),
    lowercase_food_names={"sourdough"},
)


def merge_texts(general_text, meal_text, confidence=1):
    meal_words = [RecognizedWord(text, confidence) for text in meal_text.split()]
    return " ".join(MERGER.merge_words(general_text.split(), meal_words))


@pytest.mark.parametrize(("text", "expected"), [("cereal, milk", False), ("serial, mill", True)])
def test_only_unlikely_meal_description_needs_correction(text, expected):
    assert MERGER.needs_correction(text.split()) == expected


def test_unlikely_word_is_replaced_by_similar_meal_word():
    assert merge_texts("serial with milk", "cereal with milk") == "cereal with milk"


def test_replacement_keeps_comma():
    assert merge_texts("serial, milk", "cereal milk") == "cereal, milk"


def test_word_is_not_replaced_by_uncertain_meal_word():
    assert merge_texts("serial with milk", "cereal with milk", confidence=0.1) == "serial with milk"


def test_word_is_not_replaced_by_dissimilar_meal_word():
    assert merge_texts("toast with grapes and lime", "toast with grapes and toast") == (
        "toast with grapes and lime"
    )


def test_conversational_speech_is_not_turned_into_food():
    assert merge_texts("went to the gym", "went to the jam") == "went to the gym"


def test_meal_transcript_that_sounds_different_is_ignored():
    assert merge_texts("serial with milk", "cereal with pizza and toast and grapes") == (
        "serial with milk"
    )


def test_number_is_not_replaced_by_likelier_number():
    assert merge_texts("fifteen grapes", "fifty grapes") == "fifteen grapes"


def test_fraction_is_not_removed_with_adjacent_word():
    assert merge_texts("1/2 serial with milk", "cereal with milk") == "1/2 serial with milk"


def test_negation_is_not_removed_with_adjacent_word():
    assert merge_texts("milk with no serial", "milk with cereal") == "milk with no serial"


def test_food_is_not_replaced_by_likelier_food():
    assert merge_texts("sourdough with jam", "soda with jam") == "sourdough with jam"


def test_meal_recognizer_cannot_add_words():
    assert merge_texts("cereal with milk", "cereal with milk and jam") == "cereal with milk"


def test_meal_recognizer_cannot_remove_words():
    assert merge_texts("cereal with oat milk", "cereal with milk") == "cereal with oat milk"
