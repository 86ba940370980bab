import numpy as np
import pytest

from dev.recordings import encode_recording
from farro.transcription.audio import decode_audio
from farro.transcription.errors import AudioTooLongError, InvalidAudioError
from tests.support import SPEECH_WAV


def create_tone(duration_s):
    return 0.3 * np.sin(np.arange(round(duration_s * 16_000), dtype=np.float32) / 5)


def encode_wav(samples):
    return encode_recording(samples, "wav", "pcm_f32le", 16_000, "mono")


@pytest.mark.parametrize(
    "encoding",
    [
        ("ipod", "aac", 44_100, "stereo"),
        ("mp4", "aac", 16_000, "mono"),
        ("webm", "libopus", 48_000, "mono"),
        ("wav", "pcm_s16le", 8_000, "stereo"),
    ],
)
def test_recording_is_decoded_to_16_khz_mono(encoding):
    samples = decode_audio(encode_recording(create_tone(2), *encoding))

    assert len(samples) == pytest.approx(32_000, rel=0.05)
    assert samples.std() == pytest.approx(0.21, abs=0.1)


def test_recording_within_duration_tolerance_is_accepted():
    assert len(decode_audio(encode_wav(create_tone(62)))) == 992_000


def test_recording_past_duration_tolerance_is_rejected():
    with pytest.raises(AudioTooLongError):
        decode_audio(encode_wav(create_tone(62.1)))


@pytest.mark.parametrize(
    "recording",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"plain text", id="text"),
        pytest.param(encode_recording(create_tone(1))[:2000], id="truncated"),
        pytest.param(encode_wav(np.full(100, np.nan, np.float32)), id="nan"),
    ],
)
def test_undecodable_recording_is_rejected(recording):
    with pytest.raises(InvalidAudioError):
        decode_audio(recording)


def test_playlist_cannot_read_local_file(tmp_path, monkeypatch):
    (tmp_path / "local.wav").write_bytes(SPEECH_WAV)
    monkeypatch.chdir(tmp_path)

    with pytest.raises(InvalidAudioError):
        decode_audio(b"ffconcat version 1.0\nfile local.wav\n")
