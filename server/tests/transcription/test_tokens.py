import pytest

from farro.transcription.tokens import split_tokens


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("150g of rice", "one hundred and fifty g of rice"),
        ("7.5 ounces", "seven point five ounces"),
        (".5 cups", "zero point five cups"),
        ("2% milk", "two percent milk"),
        ("1/2 cup", "1/2 cup"),
        ("2-3 slices", "2-3 slices"),
        ("1,000 grams", "1,000 grams"),
        ("M&Ms", "m&ms"),
        ("Toast. Twenty-two grapes", "toast, twenty two grapes"),
    ],
)
def test_text_is_split_into_spoken_words(text, expected):
    assert split_tokens(text) == expected.split()
