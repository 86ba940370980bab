"""Request and response bodies of the analysis routes."""

from typing import Literal

from pydantic import Field

from farro.schemas import ApiModel

MAX_TEXT_LENGTH = 2000
MAX_PORTION_G = 5000

Confidence = Literal["low", "medium", "high"]


class TextAnalysisRequest(ApiModel):
    text: str = Field(max_length=MAX_TEXT_LENGTH)


class FoodAlternative(ApiModel):
    food_id: str
    name: str
    carbs_per_100_g: float
    fiber_per_100_g: float


class AnalysisItem(ApiModel):
    name: str = Field(min_length=1, max_length=80)
    portion_g: float = Field(ge=0, le=MAX_PORTION_G)
    carbs_per_100_g: float = Field(ge=0, le=100, description="Total carbohydrate, with fiber.")
    food_id: str | None = None
    fiber_per_100_g: float | None = Field(
        default=None, description="Null when the user stated the carbohydrate figure."
    )
    is_portion_assumed: bool = False
    alternatives: list[FoodAlternative] = Field(default_factory=list)


class AnalysisResponse(ApiModel):
    items: list[AnalysisItem]
    confidence: Confidence
    unrecognized_phrases: list[str]
