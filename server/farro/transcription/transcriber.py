"""Transcribes recordings in worker processes, because PocketSphinx holds the GIL."""

import asyncio
import re
from functools import cache

import anyio.to_process

from farro.analysis.vocabulary.numerals import CARDINALS
from farro.catalog.loader import load_catalog
from farro.errors import ServiceUnavailableError
from farro.transcription.audio import Samples, decode_audio, normalize_volume
from farro.transcription.general_recognizer import GeneralRecognizer
from farro.transcription.meal_recognizer import MealRecognizer
from farro.transcription.merging import merge_transcripts, split_tokens

WORKER_COUNT = 2
MAX_PENDING_RECORDINGS = 64

# A comma after one of these is a hesitation, and would separate an amount from its food.
CONTINUING_WORDS = frozenset({
    *CARDINALS, "hundred", "half", "a", "an", "the", "of", "and", "with", "without", "no", "small",
    "medium", "large", "diet",
})  # fmt: skip


class Transcriber:
    def __init__(self, max_pending_recordings: int = MAX_PENDING_RECORDINGS) -> None:
        self._pending_semaphore = asyncio.Semaphore(max_pending_recordings)
        self._worker_limiter = anyio.CapacityLimiter(WORKER_COUNT)
        self._preload_task: asyncio.Task[None] | None = None

    def start_preloading(self) -> asyncio.Task[None]:
        """Loads the models in one worker, so that the first recording does not wait for them."""
        self._preload_task = asyncio.create_task(
            anyio.to_process.run_sync(_preload_recognizers, cancellable=True)
        )
        return self._preload_task

    async def transcribe_recording(self, recording: bytes) -> str:
        if self._pending_semaphore.locked():
            raise ServiceUnavailableError("Voice entry is busy. Try again, or type the meal.")
        async with self._pending_semaphore:
            samples = await asyncio.to_thread(decode_audio, recording)
            if self._preload_task:
                # Waiting is faster than starting a second worker.
                await asyncio.wait([self._preload_task])
            return await anyio.to_process.run_sync(
                transcribe_samples, samples, limiter=self._worker_limiter
            )


def transcribe_samples(samples: Samples) -> str:
    general_recognizer, meal_recognizer = _load_recognizers()
    tokens: list[str] = []
    for utterance in general_recognizer.find_utterances(normalize_volume(samples)):
        tokens += merge_transcripts(
            split_tokens(utterance.text),
            meal_recognizer.recognize_words(utterance.samples),
            meal_recognizer.score_sentence,
        )
    text = " ".join(map(_remove_hesitation_comma, tokens)).removesuffix(",")
    return re.sub(r"\bi\b", "I", text.capitalize())


def _remove_hesitation_comma(token: str) -> str:
    word = token.removesuffix(",")
    return word if word in CONTINUING_WORDS else token


def _preload_recognizers() -> None:
    """Returns nothing, because the recognizers cannot be sent to the parent process."""
    _load_recognizers()


@cache
def _load_recognizers() -> tuple[GeneralRecognizer, MealRecognizer]:
    return GeneralRecognizer(), MealRecognizer(load_catalog())
