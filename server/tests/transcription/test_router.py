import numpy as np

from dev.recordings import encode_recording
from farro.transcription.audio import decode_audio
from tests.support import SPEECH_TRANSCRIPT, SPEECH_WAV, get_error


def post_recording(client, headers, recording):
    return client.post("/transcribe", files={"audio": recording}, headers=headers)


def test_phone_recording_is_transcribed(client, auth_headers):
    response = post_recording(client, auth_headers, encode_recording(decode_audio(SPEECH_WAV)))

    assert response.json() == {"text": SPEECH_TRANSCRIPT}


def test_long_recording_gives_audio_too_long(client, auth_headers):
    recording = encode_recording(np.zeros(63 * 16_000, np.float32), "wav", "pcm_s16le", 8_000)

    assert get_error(post_recording(client, auth_headers, recording)) == (422, "audio_too_long")


def test_missing_file_gives_invalid_request(client, auth_headers):
    assert get_error(client.post("/transcribe", headers=auth_headers)) == (422, "invalid_request")
