"""Request and response bodies of the analysis routes."""

from typing import Annotated, Literal

from pydantic import Field

from farro.schemas import ApiModel

MAX_TEXT_LENGTH = 2000
MAX_PORTION_G = 5000

Confidence = Literal["low", "medium", "high"]

Region = Annotated[
    str | None,
    Field(
        pattern="^[A-Z]{2}$",
        description='An ISO 3166-1 alpha-2 code, which selects the meaning of words like "chips".',
    ),
]


class TextAnalysisRequest(ApiModel):
    text: str = Field(max_length=MAX_TEXT_LENGTH)
    region: Region = None


class FoodAlternative(ApiModel):
    food_id: str
    name: str
    portion_g: float = Field(description="The item's amount, converted for this food.")
    carbs_per_100_g: float
    fiber_per_100_g: float
    is_portion_assumed: bool


class AnalysisItem(ApiModel):
    name: str = Field(min_length=1, max_length=80)
    portion_g: float = Field(ge=0, le=MAX_PORTION_G)
    carbs_per_100_g: float = Field(ge=0, le=100, description="Total carbohydrate, with fiber.")
    food_id: str | None = None
    fiber_per_100_g: float | None = Field(
        default=None, description="Null when the user stated the carbohydrate figure."
    )
    is_portion_assumed: bool = False
    stated_carbs_g: float | None = Field(
        default=None, description="The item's carbohydrate, if the user stated it."
    )
    alternatives: list[FoodAlternative] = Field(default_factory=list)


class AnalysisResponse(ApiModel):
    items: list[AnalysisItem]
    confidence: Confidence
    unrecognized_phrases: list[str]
