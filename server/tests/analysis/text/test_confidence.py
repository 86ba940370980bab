import pytest


@pytest.mark.parametrize(
    ("text", "expected_confidence"),
    [
        ("150g rice", "high"),
        ("4 glucose tablets", "high"),
        ("muffin, 45 g carbs", "high"),
        ("black coffee", "high"),
        ("rice", "medium"),
        ("doner kebab and chips", "low"),
    ],
)
def test_confidence_follows_the_evidence_for_the_portion(analyze, text, expected_confidence):
    assert analyze(text).confidence == expected_confidence


@pytest.mark.parametrize(
    "text",
    [
        "80g pasta",
        "2 bannanas",
        "burger no bun",
    ],
)
def test_ambiguous_name_is_not_high_confidence(analyze, text):
    assert analyze(text).confidence == "medium"


@pytest.mark.parametrize(
    "text",
    [
        "150g rice and zorblax",
        "apple 15g",
        "hello",
    ],
)
def test_doubtful_text_is_low_confidence(analyze, text):
    assert analyze(text).confidence == "low"
