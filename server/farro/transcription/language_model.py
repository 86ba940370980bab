"""Estimates a trigram model with interpolated Kneser-Ney smoothing.

PocketSphinx's own builder reserves the same probability for unseen words in every context, which
gives a much higher perplexity on meal sentences.
"""

from collections import Counter
from collections.abc import Iterable, Iterator
from math import log10

DISCOUNT = 0.9
SENTENCE_START = "<s>"
SENTENCE_END = "</s>"

NGram = tuple[str, ...]


def generate_arpa_lines(sentences: Iterable[str]) -> Iterator[str]:
    """Yields the model of `sentences` in the ARPA text format."""
    counts_by_order = _count_ngrams(sentences)
    probabilities: dict[NGram, float] = {(): 1 / len(counts_by_order[1])}
    backoff_weights: dict[NGram, float] = {}
    for counts in counts_by_order.values():
        totals = Counter(ngram[:-1] for ngram in counts.elements())
        for context, successor_count in Counter(ngram[:-1] for ngram in counts).items():
            backoff_weights[context] = DISCOUNT * successor_count / totals[context]
        for ngram, count in counts.items():
            backoff_probability = backoff_weights[ngram[:-1]] * probabilities[ngram[1:]]
            probabilities[ngram] = (count - DISCOUNT) / totals[ngram[:-1]] + backoff_probability

    yield "\\data\\\n"
    yield from (f"ngram {order}={len(counts)}\n" for order, counts in counts_by_order.items())
    for order, counts in counts_by_order.items():
        yield f"\n\\{order}-grams:\n"
        for ngram in counts:
            backoff = f" {log10(backoff_weights[ngram]):.4f}" if ngram in backoff_weights else ""
            yield f"{log10(probabilities[ngram]):.4f} {' '.join(ngram)}{backoff}\n"
    yield "\n\\end\\\n"


def _count_ngrams(sentences: Iterable[str]) -> dict[int, Counter[NGram]]:
    """Below order 3, a count is the number of distinct preceding words, if there can be any."""
    trigrams: Counter[NGram] = Counter()
    bigrams: Counter[NGram] = Counter()
    for sentence in sentences:
        words = (SENTENCE_START, *sentence.split(), SENTENCE_END)
        trigrams.update(zip(words, words[1:], words[2:], strict=False))
        bigrams[words[:2]] += 1
    bigrams.update(trigram[1:] for trigram in trigrams)
    unigrams = Counter([(SENTENCE_START,), *(bigram[1:] for bigram in bigrams)])
    return {1: unigrams, 2: bigrams, 3: trigrams}
