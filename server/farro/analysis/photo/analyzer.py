"""Estimates a meal from a photo and an optional note."""

import asyncio

import httpx

from farro.analysis.photo.errors import PhotoAnalysisTimeoutError, PhotoAnalysisUnavailableError
from farro.analysis.photo.estimator import PhotoEstimator
from farro.analysis.photo.image import prepare_image
from farro.analysis.photo.vision_model import DetectedFood, VisionModelClient
from farro.analysis.response import ResponseBuilder
from farro.analysis.scheduling import run_analysis
from farro.analysis.schemas import AnalysisResponse
from farro.analysis.text_analyzer import TextAnalyzer
from farro.catalog.loader import load_catalog
from farro.config import Settings

TIMEOUT_SECONDS = 25
"""Leaves time for the upload within the app's 30-second timeout."""
MAX_CONCURRENT_DECODES = 2
"""Bounds memory: the largest accepted PNG decodes to about 200 MB."""


class PhotoAnalyzer:
    def __init__(
        self,
        vision_model: VisionModelClient | None,
        estimator: PhotoEstimator,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._vision_model = vision_model
        self._estimator = estimator
        self._timeout_seconds = timeout_seconds
        self._decode_semaphore = asyncio.Semaphore(MAX_CONCURRENT_DECODES)

    async def analyze(self, image: bytes, note: str, region: str | None = None) -> AnalysisResponse:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                detected_foods = await self._detect_foods(image, note.strip())
        except TimeoutError as error:
            raise PhotoAnalysisTimeoutError from error
        return await run_analysis(
            lambda: self._estimator.estimate_meal(detected_foods, note, region), note
        )

    async def _detect_foods(self, image: bytes, note: str) -> list[DetectedFood]:
        if self._vision_model is None:
            raise PhotoAnalysisUnavailableError
        async with self._decode_semaphore:
            jpeg = await asyncio.to_thread(prepare_image, image)
        return await self._vision_model.detect_foods(jpeg, note)


def create_photo_analyzer(
    settings: Settings, text_analyzer: TextAnalyzer, http_client: httpx.AsyncClient
) -> PhotoAnalyzer:
    estimator = PhotoEstimator(text_analyzer, ResponseBuilder(load_catalog()))
    if settings.vision_model_url is None:
        return PhotoAnalyzer(None, estimator)
    # llama.cpp ignores the name when it serves one model.
    model_name = settings.vision_model_name or ""
    vision_model = VisionModelClient(http_client, str(settings.vision_model_url), model_name)
    return PhotoAnalyzer(vision_model, estimator)
