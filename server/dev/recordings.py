"""Encodes samples as phones and browsers do, for tests and benchmarks."""

from io import BytesIO

import av
from av.audio.stream import AudioStream

from farro.transcription.audio import SAMPLE_RATE_HZ, Samples


def encode_recording(
    samples: Samples,
    container_format: str = "ipod",
    codec: str = "aac",
    sample_rate_hz: int = 44_100,
    layout: str = "stereo",
) -> bytes:
    """The defaults give AAC in M4A, as expo-audio's high-quality preset does."""
    output = BytesIO()
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    frame.pts = 0
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate_hz, layout=layout)
        assert isinstance(stream, AudioStream)
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
