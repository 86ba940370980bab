"""Recognizes speech with PocketSphinx and a language model of the catalog's foods."""

from collections.abc import Callable, Sequence
from pathlib import Path
from tempfile import NamedTemporaryFile

import numpy as np
from pocketsphinx import Config, Decoder, NGramModel
from pocketsphinx.lm import ArpaBoLM

from farro.catalog.models import Food
from farro.transcription.audio import Samples
from farro.transcription.corpus import generate_sentences

PRONUNCIATIONS_PATH = Path(__file__).with_name("food_pronunciations.dict")
"""The food words that PocketSphinx's dictionary lacks, in its format."""
DISCOUNT_MASS = 0.3
UNKNOWN_WORD_LOG10_PROBABILITY = -10
NON_MEAL_WORD_LOG10_PENALTY = 0.7


class MealRecognizer:
    """Is accurate on food words, but turns any other speech into a meal description."""

    def __init__(self, foods: Sequence[Food]) -> None:
        # The second search pass (fwdflat) adds time and no accuracy.
        self._decoder = Decoder(lm=None, fwdflat=False, loglevel="FATAL")
        for line in PRONUNCIATIONS_PATH.read_text(encoding="utf-8").splitlines():
            word, phonemes = line.split(maxsplit=1)
            self._decoder.add_word(word, phonemes, update=False)

        corpus = "\n".join(generate_sentences(foods, self._decoder.lookup_word))
        language_model = ArpaBoLM(text=corpus, add_start=True, discount_mass=DISCOUNT_MASS)
        language_model.compute()
        with NamedTemporaryFile("w") as file:
            language_model.write(file)
            file.flush()
            self._decoder.add_lm_file("meals", file.name)
        self._decoder.activate_search("meals")
        self._meal_model = self._decoder.get_lm("meals")
        self._english_model = NGramModel.readfile(Config()["lm"])

    def recognize_words(self, samples: Samples) -> list[str]:
        pcm = (samples.clip(-1, 1) * np.iinfo(np.int16).max).astype(np.int16)
        # Discards the noise estimate of the previous recording.
        self._decoder.reinit_feat()
        self._decoder.start_utt()
        self._decoder.process_raw(pcm.tobytes(), full_utt=True)
        self._decoder.end_utt()
        hypothesis = self._decoder.hyp()
        return hypothesis.hypstr.split() if hypothesis else []

    def score_sentence(self, words: Sequence[str]) -> float:
        """Returns the base-10 log probability of `words`, which can mix meals and other English."""
        sentence = ["<s>", *words, "</s>"]
        return sum(
            self._score_last_word(sentence[: index + 1]) for index in range(1, len(sentence))
        )

    def _score_last_word(self, words: Sequence[str]) -> float:
        # PocketSphinx takes a trigram in reverse order.
        trigram = list(reversed(words[-3:]))
        convert_to_log10: Callable[[int], float] = self._decoder.logmath.log_to_log10
        return max(
            convert_to_log10(self._meal_model.prob(trigram)),
            convert_to_log10(self._english_model.prob(trigram)) - NON_MEAL_WORD_LOG10_PENALTY,
            UNKNOWN_WORD_LOG10_PROBABILITY,
        )
