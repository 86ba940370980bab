"""Recognizes speech with PocketSphinx and a language model of the catalog's foods."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import numpy as np
from pocketsphinx import Config, Decoder, NGramModel

from farro.catalog.models import Food
from farro.transcription.audio import Samples
from farro.transcription.corpus import generate_sentences
from farro.transcription.language_model import SENTENCE_END, SENTENCE_START, generate_arpa_lines

PRONUNCIATIONS_PATH = Path(__file__).with_name("food_pronunciations.dict")
"""The pronunciations that PocketSphinx's dictionary lacks, in its format."""
MIN_WORD_LOG10_PROBABILITY = -7.0
# Bounds the search time on speech that matches no meal.
MAX_ACTIVE_HMM_COUNT = 3000


@dataclass(frozen=True)
class RecognizedWord:
    text: str
    confidence: float
    """The posterior probability, from 0 to 1."""


class MealRecognizer:
    """Is accurate on food words, but turns any other speech into a meal description."""

    def __init__(self, foods: Sequence[Food]) -> None:
        self._decoder = Decoder(lm=None, maxhmmpf=MAX_ACTIVE_HMM_COUNT, loglevel="FATAL")
        for line in PRONUNCIATIONS_PATH.read_text(encoding="utf-8").splitlines():
            word, phonemes = line.split(maxsplit=1)
            self._decoder.add_word(word, phonemes, update=False)

        sentences = generate_sentences(foods, self._decoder.lookup_word)
        with NamedTemporaryFile("w") as file:
            file.writelines(generate_arpa_lines(sentences))
            file.flush()
            self._decoder.add_lm_file("meals", file.name)
        self._decoder.activate_search("meals")
        self._meal_model = self._decoder.get_lm("meals")
        self._english_model = NGramModel.readfile(Config()["lm"])

    def recognize_words(self, samples: Samples) -> list[RecognizedWord]:
        pcm = (samples.clip(-1, 1) * np.iinfo(np.int16).max).astype(np.int16)
        # Discards the noise estimate of the previous recording.
        self._decoder.reinit_feat()
        self._decoder.start_utt()
        self._decoder.process_raw(pcm.tobytes(), full_utt=True)
        self._decoder.end_utt()
        # A segment is a word, a pronunciation variant ("the(2)") or a filler ("<sil>", "[NOISE]").
        return [
            RecognizedWord(segment.word.partition("(")[0], segment.prob)
            for segment in self._decoder.seg() or []
            if segment.word[0].isalpha()
        ]

    def score_as_meal(self, words: Sequence[str]) -> float:
        return self._score_sentence(self._meal_model, words)

    def score_as_english(self, words: Sequence[str]) -> float:
        return self._score_sentence(self._english_model, words)

    def _score_sentence(self, model: NGramModel, words: Sequence[str]) -> float:
        """Returns the base-10 log probability of `words`."""
        sentence = [SENTENCE_START, *words, SENTENCE_END]
        score = 0.0
        for index in range(1, len(sentence)):
            # PocketSphinx takes a trigram in reverse order.
            trigram = list(reversed(sentence[max(0, index - 2) : index + 1]))
            word_score = self._decoder.logmath.log_to_log10(model.prob(trigram))
            score += max(word_score, MIN_WORD_LOG10_PROBABILITY)
        return score
