"""Runs CPU-bound parsing outside the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from farro.analysis.schemas import AnalysisResponse

MAX_SHORT_TEXT_LENGTH = 300

_long_text_executor = ThreadPoolExecutor(max_workers=1)


async def run_analysis(analyze: Callable[[], AnalysisResponse], text: str) -> AnalysisResponse:
    """Long texts queue for one thread, so that they cannot occupy the GIL or the default pool."""
    executor = _long_text_executor if len(text) > MAX_SHORT_TEXT_LENGTH else None
    return await asyncio.get_running_loop().run_in_executor(executor, analyze)
