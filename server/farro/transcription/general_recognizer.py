"""Recognizes speech with the Moonshine model that the moonshine-voice wheel contains."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from moonshine_voice import ModelArch, Transcriber, get_model_path

from farro.transcription.audio import SAMPLE_RATE_HZ, Samples

MIN_CHUNK_DURATION_S = 8
MAX_CHUNK_DURATION_S = 16
PAUSE_LENGTH = SAMPLE_RATE_HZ // 8
LEADING_SILENCE_LENGTH = SAMPLE_RATE_HZ // 2
TRAILING_SILENCE_LENGTH = SAMPLE_RATE_HZ

MOONSHINE_OPTIONS = {
    "return_audio_data": "false",
    # The default of 0.5 clips short words.
    "vad_threshold": 0.2,
    # Disables Moonshine's own length limit, which cuts inside a word and then repeats it.
    "vad_max_segment_duration": 60,
}


@dataclass(frozen=True)
class Utterance:
    text: str
    samples: Samples


class GeneralRecognizer:
    """Detects speech and accepts any English, but often misrecognizes food words."""

    def __init__(self) -> None:
        self._model = Transcriber(
            get_model_path("tiny-en"), ModelArch.TINY, options=MOONSHINE_OPTIONS
        )

    def find_utterances(self, samples: Samples) -> Iterator[Utterance]:
        for chunk in split_at_pauses(samples):
            # The voice detector keeps its state between calls; the trailing silence clears it.
            padded = np.pad(chunk, (LEADING_SILENCE_LENGTH, TRAILING_SILENCE_LENGTH))
            transcript = self._model.transcribe_without_streaming(padded.tolist(), SAMPLE_RATE_HZ)
            for line in transcript.lines:
                start = round(line.start_time * SAMPLE_RATE_HZ) - LEADING_SILENCE_LENGTH
                end = start + round(line.duration * SAMPLE_RATE_HZ)
                utterance_samples = chunk[max(0, start) : max(0, end)]
                if line.text and len(utterance_samples):
                    yield Utterance(line.text, utterance_samples)


def split_at_pauses(samples: Samples) -> Iterator[Samples]:
    """Yields chunks of at most `MAX_CHUNK_DURATION_S`, cut where the signal is quietest."""
    min_length = MIN_CHUNK_DURATION_S * SAMPLE_RATE_HZ
    max_length = MAX_CHUNK_DURATION_S * SAMPLE_RATE_HZ
    while len(samples) > max_length:
        windows = samples[min_length:max_length].reshape(-1, PAUSE_LENGTH)
        quietest_index = int(windows.std(axis=1).argmin())
        length = min_length + round((quietest_index + 0.5) * PAUSE_LENGTH)
        yield samples[:length]
        samples = samples[length:]
    yield samples
