"""Decodes a recording, in memory, to the samples that the speech model takes."""

from collections.abc import Iterator
from io import BytesIO
from itertools import chain

import av
import numpy as np
from numpy.typing import NDArray

from farro.transcription.errors import AudioTooLongError, InvalidAudioError

SAMPLE_RATE_HZ = 16_000
MAX_DURATION_S = 60
DURATION_TOLERANCE_S = 2
TARGET_PEAK = 0.7
MAX_GAIN = 50
# FFmpeg demuxers. The list excludes playlist formats, which open other files and URLs.
ALLOWED_FORMATS = "m4a,webm,wav,aac,caf,flac,mp3,ogg"

INVALID_AUDIO_MESSAGE = "The recording could not be read. Record it again."

Samples = NDArray[np.float32]


def decode_audio(recording: bytes) -> Samples:
    """Returns mono samples at `SAMPLE_RATE_HZ`, and stops decoding at the duration limit."""
    chunks = [np.empty(0, np.float32)]
    sample_count = 0
    try:
        for chunk in _decode_chunks(recording):
            chunks.append(chunk)
            sample_count += len(chunk)
            if sample_count > (MAX_DURATION_S + DURATION_TOLERANCE_S) * SAMPLE_RATE_HZ:
                raise AudioTooLongError(f"The recording is longer than {MAX_DURATION_S} seconds.")
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError(INVALID_AUDIO_MESSAGE) from error

    samples = np.concatenate(chunks)
    if not np.isfinite(samples).all():
        raise InvalidAudioError(INVALID_AUDIO_MESSAGE)
    return samples


def normalize_volume(samples: Samples) -> Samples:
    """Scales the peak to `TARGET_PEAK`, because the voice detector misses quiet speech."""
    peak = float(np.abs(samples).max(initial=TARGET_PEAK / MAX_GAIN))
    return samples * np.float32(TARGET_PEAK / peak)


def _decode_chunks(recording: bytes) -> Iterator[Samples]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE_HZ)
    with av.open(
        BytesIO(recording), "r", container_options={"format_whitelist": ALLOWED_FORMATS}
    ) as container:
        if not container.streams.audio:
            raise InvalidAudioError(INVALID_AUDIO_MESSAGE)
        # The final None flushes the resampler.
        for frame in chain(container.decode(audio=0), [None]):
            for resampled_frame in resampler.resample(frame):
                yield resampled_frame.to_ndarray()[0]
