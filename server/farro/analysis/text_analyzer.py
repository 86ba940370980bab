"""Estimates a meal from its description."""

from collections.abc import Sequence

from farro.analysis.localization import localize_catalog
from farro.analysis.response import ResponseBuilder
from farro.analysis.schemas import AnalysisResponse
from farro.analysis.spelling import SpellingCorrector
from farro.analysis.text.estimator import TextEstimator
from farro.analysis.vocabulary.dialects import DIALECTS, Dialect, get_dialect
from farro.catalog.models import Food


class TextAnalyzer:
    def __init__(self, foods: Sequence[Food]) -> None:
        corrector = SpellingCorrector(foods)
        self._estimators: dict[Dialect, TextEstimator] = {}
        self._response_builders: dict[Dialect, ResponseBuilder] = {}
        for dialect in DIALECTS:
            local_foods = localize_catalog(foods, dialect)
            self._estimators[dialect] = TextEstimator(local_foods, dialect.senses, corrector)
            self._response_builders[dialect] = ResponseBuilder(local_foods)

    def analyze(self, text: str, region: str | None = None) -> AnalysisResponse:
        meal = self.get_estimator(region).estimate_meal(text)
        return self._response_builders[get_dialect(region)].build_response(meal)

    def get_estimator(self, region: str | None = None) -> TextEstimator:
        return self._estimators[get_dialect(region)]
