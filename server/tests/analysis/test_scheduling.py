import asyncio
import threading

from farro.analysis.scheduling import MAX_SHORT_TEXT_LENGTH, run_analysis

LONG_TEXT = "a" * (MAX_SHORT_TEXT_LENGTH + 1)


def test_short_text_does_not_wait_for_long_texts():
    release_event = threading.Event()

    async def analyze_behind_long_texts():
        blocked = asyncio.gather(*(run_analysis(release_event.wait, LONG_TEXT) for _ in range(64)))
        await asyncio.sleep(0)
        try:
            return await asyncio.wait_for(run_analysis(lambda: "response", "toast"), timeout=30)
        finally:
            release_event.set()
            await blocked

    assert asyncio.run(analyze_behind_long_texts()) == "response"
