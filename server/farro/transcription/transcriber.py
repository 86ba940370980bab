"""Transcribes recordings with the Moonshine model that the moonshine-voice wheel contains."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cached_property

import moonshine_voice

from farro.transcription.audio import SAMPLE_RATE_HZ, decode_audio


class Transcriber:
    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="transcription")

    async def transcribe(self, recording: bytes) -> str:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, self._transcribe_recording, recording)

    @cached_property
    def _model(self) -> moonshine_voice.Transcriber:
        return moonshine_voice.Transcriber(
            moonshine_voice.get_model_path("tiny-en"), moonshine_voice.ModelArch.TINY
        )

    def _transcribe_recording(self, recording: bytes) -> str:
        samples = decode_audio(recording)
        transcript = self._model.transcribe_without_streaming(samples.tolist(), SAMPLE_RATE_HZ)
        return " ".join(line.text for line in transcript.lines).strip()
