"""Combines a vision model's reply and the user's note into one estimate."""

from collections.abc import Iterable
from dataclasses import replace

from farro.analysis.confidence import rate_confidence
from farro.analysis.estimates import MealEstimate, PortionBasis
from farro.analysis.photo.detections import estimate_detected_foods
from farro.analysis.photo.note import PhotoMeal, apply_note
from farro.analysis.photo.vision_model import DetectedFood
from farro.analysis.response import ResponseBuilder
from farro.analysis.schemas import AnalysisResponse, Confidence
from farro.analysis.text_analyzer import TextAnalyzer


class PhotoEstimator:
    def __init__(self, text_analyzer: TextAnalyzer, response_builder: ResponseBuilder) -> None:
        self._text_analyzer = text_analyzer
        self._response_builder = response_builder

    def estimate_meal(self, detected_foods: Iterable[DetectedFood], note: str) -> AnalysisResponse:
        meal = PhotoMeal(*estimate_detected_foods(detected_foods, self._text_analyzer))
        if note.strip():
            apply_note(meal, note, self._text_analyzer)
        response = self._response_builder.build_response(_merge_items(meal))
        if meal.has_undetected_food:
            response.confidence = "low"
        elif meal.photo_items:
            response.confidence = _rate_photo_confidence(meal)
        return response


def _merge_items(meal: PhotoMeal) -> MealEstimate:
    return MealEstimate((*meal.note_items, *meal.photo_items), tuple(meal.unrecognized_phrases))


def _rate_photo_confidence(meal: PhotoMeal) -> Confidence:
    """Rates a weight from a photo as no better than an assumed one, and never returns "high"."""
    assumed_items = [
        replace(item, portion=replace(item.portion, basis=PortionBasis.ASSUMED))
        for item in meal.photo_items
    ]
    confidence = rate_confidence(_merge_items(replace(meal, photo_items=assumed_items)))
    return "medium" if confidence == "high" else confidence
