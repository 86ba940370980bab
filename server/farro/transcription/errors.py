"""The errors of the transcription route."""

from http import HTTPStatus

from farro.errors import ApiError


class InvalidAudioError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_audio"


class AudioTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "audio_too_long"
