import pytest

from farro.analysis.photo.estimator import PhotoEstimator
from farro.analysis.response import ResponseBuilder
from farro.analysis.text_analyzer import TextAnalyzer
from farro.catalog.loader import load_catalog


@pytest.fixture(scope="session")
def estimator():
    return PhotoEstimator(TextAnalyzer(load_catalog()), ResponseBuilder(load_catalog()))
