import asyncio

import pytest

from farro.errors import ServiceUnavailableError
from farro.transcription.errors import InvalidAudioError
from farro.transcription.transcriber import Transcriber
from tests.support import SPEECH_WAV


def test_recording_is_refused_when_queue_is_full():
    async def transcribe_two_recordings():
        transcriber = Transcriber(max_pending_recordings=1)
        transcriptions = [transcriber.transcribe_recording(b"") for _ in range(2)]
        return await asyncio.gather(*transcriptions, return_exceptions=True)

    errors = asyncio.run(transcribe_two_recordings())

    assert list(map(type, errors)) == [InvalidAudioError, ServiceUnavailableError]


def test_recording_is_refused_after_queue_timeout():
    with pytest.raises(ServiceUnavailableError):
        asyncio.run(Transcriber(timeout_s=0).transcribe_recording(SPEECH_WAV))
