"""Queues recordings for worker processes, because PocketSphinx holds the GIL."""

import asyncio

import anyio.to_process

from farro.errors import ServiceUnavailableError
from farro.transcription.audio import SAMPLE_RATE_HZ, decode_audio
from farro.transcription.pipeline import preload_models, transcribe_samples

WORKER_COUNT = 2
MAX_PENDING_RECORDINGS = 64
# The app's timeout is 30 s, which includes the upload.
TIMEOUT_S = 25
EXPECTED_REAL_TIME_FACTOR = 0.2

BUSY_MESSAGE = "Voice entry is busy. Try again, or type the meal."


class Transcriber:
    def __init__(
        self, max_pending_recordings: int = MAX_PENDING_RECORDINGS, timeout_s: float = TIMEOUT_S
    ) -> None:
        self._pending_semaphore = asyncio.Semaphore(max_pending_recordings)
        self._timeout_s = timeout_s
        self._worker_limiter = anyio.CapacityLimiter(WORKER_COUNT)
        self._preload_task: asyncio.Task[None] | None = None

    def start_preloading(self) -> asyncio.Task[None]:
        """Loads the models in one worker, so that the first recording does not wait for them."""
        self._preload_task = asyncio.create_task(
            anyio.to_process.run_sync(preload_models, cancellable=True)
        )
        return self._preload_task

    async def transcribe_recording(self, recording: bytes) -> str:
        """The timeout and AnyIO cancellation apply only until a worker has the recording."""
        if self._pending_semaphore.locked():
            raise ServiceUnavailableError(BUSY_MESSAGE)
        async with self._pending_semaphore:
            samples = await asyncio.to_thread(decode_audio, recording)
            expected_run_time_s = len(samples) / SAMPLE_RATE_HZ * EXPECTED_REAL_TIME_FACTOR
            with anyio.move_on_after(self._timeout_s - expected_run_time_s):
                if self._preload_task:
                    # Waiting is faster than starting a second worker.
                    await asyncio.wait([self._preload_task])
                return await anyio.to_process.run_sync(
                    transcribe_samples, samples, limiter=self._worker_limiter
                )
        raise ServiceUnavailableError(BUSY_MESSAGE)
