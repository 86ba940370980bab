import numpy as np
import pytest

from farro.transcription.audio import decode_audio
from farro.transcription.pipeline import transcribe_samples
from tests.support import SPEECH_TRANSCRIPT, SPEECH_WAV

SPEECH = decode_audio(SPEECH_WAV)


def test_quiet_speech_is_transcribed():
    assert transcribe_samples(SPEECH * 0.02) == SPEECH_TRANSCRIPT


def test_long_recording_neither_loses_nor_repeats_foods():
    transcript = transcribe_samples(np.tile(SPEECH, 5))

    assert (transcript.count("toast"), transcript.count("juice")) == (5, 5)


@pytest.mark.parametrize(("sample_count", "noise_level"), [(0, 0), (48_000, 0), (48_000, 0.01)])
def test_recording_without_speech_gives_empty_text(sample_count, noise_level):
    noise = np.random.default_rng(0).normal(0, noise_level, sample_count).astype(np.float32)

    assert transcribe_samples(noise) == ""


def test_previous_recording_does_not_affect_next_one():
    transcribe_samples(SPEECH[:20_000])

    assert transcribe_samples(np.zeros(16_000, np.float32)) == ""
