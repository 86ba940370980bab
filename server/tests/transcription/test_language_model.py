import pytest
from pocketsphinx import LogMath, NGramModel

from farro.transcription.language_model import generate_arpa_lines

SENTENCES = ["toast with jam", "toast with jam", "toast with butter", "rice and beans"]
VOCABULARY = {"<s>", "</s>", *" ".join(SENTENCES).split()}


@pytest.fixture
def get_probability(tmp_path):
    path = tmp_path / "meals.lm"
    path.write_text("".join(generate_arpa_lines(SENTENCES)))
    model = NGramModel.readfile(str(path))
    return lambda text: LogMath().exp(model.prob(text.split()[::-1]))


@pytest.mark.parametrize("context", ["<s>", "toast with", "rice with"])
def test_probabilities_after_context_sum_to_one(get_probability, context):
    total = sum(get_probability(f"{context} {word}") for word in VOCABULARY)

    assert total == pytest.approx(1, abs=0.01)


def test_frequent_trigram_is_likelier(get_probability):
    assert get_probability("toast with jam") > get_probability("toast with butter")
