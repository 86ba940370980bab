"""Suppresses steady background noise with a decision-directed Wiener filter."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from farro.transcription.audio import Samples

FRAME_LENGTH = 512
HOP_LENGTH = 128
WINDOW = np.hanning(FRAME_LENGTH + 1)[:-1]
NOISE_FRAME_SHARE = 0.1
MIN_NOISE_POWER = 1e-12
SMOOTHING_FACTOR = 0.96
MIN_GAIN = 0.1


def suppress_noise(samples: Samples) -> Samples:
    if len(samples) < FRAME_LENGTH:
        return samples

    noise_power = _estimate_noise_power(samples)
    padded = np.pad(samples, FRAME_LENGTH)
    output = np.zeros_like(padded)
    previous_snr = np.zeros_like(noise_power)
    for start in range(0, len(padded) - FRAME_LENGTH, HOP_LENGTH):
        frame = slice(start, start + FRAME_LENGTH)
        spectrum = np.fft.rfft(padded[frame] * WINDOW)
        relative_power = np.abs(spectrum) ** 2 / noise_power
        measured_snr = np.maximum(relative_power - 1, 0)
        snr = SMOOTHING_FACTOR * previous_snr + (1 - SMOOTHING_FACTOR) * measured_snr
        gain = snr / (1 + snr)
        previous_snr = gain**2 * relative_power
        output[frame] += np.fft.irfft(spectrum * np.maximum(gain, MIN_GAIN)) * WINDOW

    overlap_gain = np.float32(np.sum(WINDOW**2) / HOP_LENGTH)
    return output[FRAME_LENGTH:-FRAME_LENGTH] / overlap_gain


def _estimate_noise_power(samples: Samples) -> NDArray[np.float64]:
    """Returns the mean power spectrum of the quietest frames."""
    frames = sliding_window_view(samples, FRAME_LENGTH)[::HOP_LENGTH] * WINDOW
    energies = np.sum(frames**2, axis=1)
    quiet_frames = frames[energies <= np.quantile(energies, NOISE_FRAME_SHARE)]
    return np.asarray(np.mean(np.abs(np.fft.rfft(quiet_frames)) ** 2, axis=0) + MIN_NOISE_POWER)
