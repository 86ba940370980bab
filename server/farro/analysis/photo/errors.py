"""The failures of photo analysis. The app shows these messages to the user."""

from http import HTTPStatus

from farro.errors import ApiError


class InvalidImageError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_image"


class PhotoAnalysisUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "photo_analysis_unavailable"

    def __init__(self) -> None:
        super().__init__("Photo analysis is not set up on this server. Describe the meal instead.")


class PhotoAnalysisTimeoutError(ApiError):
    status = HTTPStatus.GATEWAY_TIMEOUT
    code = "photo_analysis_timeout"

    def __init__(self) -> None:
        super().__init__("The photo took too long to analyse. Try again, or describe the meal.")


class PhotoAnalysisFailedError(ApiError):
    status = HTTPStatus.BAD_GATEWAY
    code = "photo_analysis_failed"

    def __init__(self) -> None:
        super().__init__("The photo could not be analysed. Try again, or describe the meal.")
