"""The analysis routes."""

from typing import Annotated

from fastapi import Depends, File, Request, UploadFile
from pydantic import Field

from farro.analysis.photo.analyzer import PhotoAnalyzer
from farro.analysis.photo.errors import (
    InvalidImageError,
    PhotoAnalysisFailedError,
    PhotoAnalysisTimeoutError,
    PhotoAnalysisUnavailableError,
)
from farro.analysis.scheduling import run_analysis
from farro.analysis.schemas import MAX_TEXT_LENGTH, AnalysisResponse, Region, TextAnalysisRequest
from farro.analysis.text_analyzer import TextAnalyzer
from farro.errors import describe_errors
from farro.guarded_route import GUARD_ERRORS, create_guarded_router
from farro.request_bodies import read_upload
from farro.schemas import ApiModel

router = create_guarded_router("analysis")


class ImageAnalysisRequest(ApiModel):
    image: UploadFile = Field(description="A photo of the meal, up to 15 MB.")
    note: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    region: Region = None


async def get_text_analyzer(request: Request) -> TextAnalyzer:
    analyzer: TextAnalyzer = request.app.state.text_analyzer
    return analyzer


async def get_photo_analyzer(request: Request) -> PhotoAnalyzer:
    analyzer: PhotoAnalyzer = request.app.state.photo_analyzer
    return analyzer


@router.post("/analyse/text", responses=describe_errors(*GUARD_ERRORS))
async def analyze_text(
    body: TextAnalysisRequest, analyzer: Annotated[TextAnalyzer, Depends(get_text_analyzer)]
) -> AnalysisResponse:
    """Finds the foods and amounts in a description. Text with no food gives no items."""
    return await run_analysis(lambda: analyzer.analyze(body.text, body.region), body.text)


@router.post(
    "/analyse/image",
    responses=describe_errors(
        *GUARD_ERRORS,
        InvalidImageError,
        PhotoAnalysisFailedError,
        PhotoAnalysisTimeoutError,
        PhotoAnalysisUnavailableError,
    ),
)
async def analyze_image(
    body: Annotated[ImageAnalysisRequest, File()],
    analyzer: Annotated[PhotoAnalyzer, Depends(get_photo_analyzer)],
) -> AnalysisResponse:
    """Finds the foods in a photo. Foods and amounts in the note override the vision model's."""
    return await analyzer.analyze(await read_upload(body.image), body.note, body.region)
