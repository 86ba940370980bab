import numpy as np

from farro.transcription.noise_suppression import suppress_noise

SILENCE_LENGTH = 8_000
TONE = np.pad(0.5 * np.sin(np.arange(16_000) / 5), SILENCE_LENGTH).astype(np.float32)


def test_signal_without_noise_is_unchanged():
    np.testing.assert_allclose(suppress_noise(TONE), TONE, atol=1e-4)


def test_steady_noise_is_reduced():
    noise = np.random.default_rng(0).normal(0, 0.05, len(TONE)).astype(np.float32)

    remaining_noise = suppress_noise(TONE + noise) - TONE

    assert remaining_noise.std() < noise.std() / 3
