import pytest

from farro.transcription.merging import merge_transcripts, split_tokens

LIKELY_WORDS = {"toast", "with", "and", "cereal", "milk", "pizza", "fifteen", "fifty", "grapes"}


def score_sentence(words):
    return sum(-1 if word in LIKELY_WORDS else -5 for word in words)


def merge_texts(general_text, meal_text):
    return " ".join(
        merge_transcripts(split_tokens(general_text), meal_text.split(), score_sentence)
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("150g of rice", "one hundred and fifty g of rice"),
        ("7.5 ounces", "seven point five ounces"),
        ("2% milk", "two percent milk"),
        ("1/2 cup", "1/2 cup"),
        ("1,000 grams", "1,000 grams"),
        ("Toast. Twenty-two grapes", "toast, twenty two grapes"),
    ],
)
def test_text_is_split_into_spoken_words(text, expected):
    assert split_tokens(text) == expected.split()


def test_unlikely_word_is_replaced_by_similar_meal_word():
    assert merge_texts("serial with milk", "cereal with milk") == "cereal with milk"


def test_replacement_keeps_comma():
    assert merge_texts("serial, milk", "cereal milk") == "cereal, milk"


def test_word_is_not_replaced_by_dissimilar_meal_word():
    assert merge_texts("toast with lingonberry", "toast with pizza") == "toast with lingonberry"


def test_equally_likely_number_is_not_replaced():
    assert merge_texts("15 grapes", "fifty grapes") == "fifteen grapes"


def test_meal_recognizer_cannot_add_words():
    assert merge_texts("toast", "toast and pizza") == "toast"


def test_meal_recognizer_cannot_remove_words():
    assert merge_texts("cereal with no milk", "cereal with milk") == "cereal with no milk"
