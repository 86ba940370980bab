"""The analysis routes."""

from typing import Annotated

from fastapi import File, Request, UploadFile
from pydantic import Field

from farro.analysis.schemas import MAX_TEXT_LENGTH, AnalysisResponse, TextAnalysisRequest
from farro.errors import describe_errors
from farro.guarded_route import GUARD_ERRORS, create_guarded_router
from farro.request_bodies import read_upload
from farro.schemas import ApiModel

router = create_guarded_router("analysis")


class ImageAnalysisRequest(ApiModel):
    image: UploadFile = Field(description="A photo of the meal, up to 15 MB.")
    note: str = Field(default="", max_length=MAX_TEXT_LENGTH)


# Not async: parsing is CPU-bound, so FastAPI runs it in a thread.
@router.post("/analyse/text", responses=describe_errors(*GUARD_ERRORS))
def analyze_text(body: TextAnalysisRequest, request: Request) -> AnalysisResponse:
    """Finds the foods and amounts in a description. Text with no food gives no items."""
    response: AnalysisResponse = request.app.state.text_analyzer.analyze(body.text)
    return response


@router.post("/analyse/image", responses=describe_errors(*GUARD_ERRORS))
async def analyze_image(
    body: Annotated[ImageAnalysisRequest, File()], request: Request
) -> AnalysisResponse:
    """Finds the foods in a photo. Foods and amounts in the note override the vision model's."""
    response: AnalysisResponse = await request.app.state.photo_analyzer.analyze(
        await read_upload(body.image), body.note
    )
    return response
