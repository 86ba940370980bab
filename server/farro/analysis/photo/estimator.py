"""Combines a vision model's reply and the user's note into one estimate."""

from collections.abc import Iterable

from farro.analysis.estimates import MealEstimate
from farro.analysis.photo.detections import estimate_detected_foods
from farro.analysis.photo.note import PhotoMeal, apply_note
from farro.analysis.photo.vision_model import DetectedFood
from farro.analysis.response import ResponseBuilder
from farro.analysis.schemas import AnalysisResponse, Confidence
from farro.analysis.text_analyzer import TextAnalyzer

_MAX_MEDIUM_CONFIDENCE_CARBS_G = 50
"""Above this, about half of the benchmark's estimates are more than 20 g off."""


class PhotoEstimator:
    def __init__(self, text_analyzer: TextAnalyzer, response_builder: ResponseBuilder) -> None:
        self._text_analyzer = text_analyzer
        self._response_builder = response_builder

    def estimate_meal(
        self, detected_foods: Iterable[DetectedFood], note: str, region: str | None = None
    ) -> AnalysisResponse:
        """`region` applies only to `note`, because the model does not use the user's dialect."""
        default_estimator = self._text_analyzer.get_estimator()
        meal = PhotoMeal(*estimate_detected_foods(detected_foods, default_estimator))
        if note.strip():
            apply_note(meal, note, self._text_analyzer.get_estimator(region))
        response = self._response_builder.build_response(
            MealEstimate((*meal.note_items, *meal.photo_items), tuple(meal.unrecognized_phrases))
        )
        response.confidence = _limit_confidence(response.confidence, meal)
        return response


def _limit_confidence(confidence: Confidence, meal: PhotoMeal) -> Confidence:
    photo_carbs_g = sum(item.carbs_g for item in meal.photo_items)
    if meal.has_undetected_food or photo_carbs_g > _MAX_MEDIUM_CONFIDENCE_CARBS_G:
        return "low"
    return "medium" if meal.photo_items and confidence == "high" else confidence
