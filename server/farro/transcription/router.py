"""The transcription route."""

from typing import Annotated

from fastapi import Depends, File, Request, UploadFile
from pydantic import Field

from farro.errors import describe_errors
from farro.guarded_route import GUARD_ERRORS, create_guarded_router
from farro.request_bodies import read_upload
from farro.schemas import ApiModel
from farro.transcription.disconnection import cancel_on_disconnect
from farro.transcription.errors import AudioTooLongError, InvalidAudioError
from farro.transcription.transcriber import Transcriber

router = create_guarded_router("transcription")


class TranscriptionRequest(ApiModel):
    audio: UploadFile = Field(description="M4A, WebM or WAV, up to 60 seconds and 15 MB.")


class TranscriptionResponse(ApiModel):
    text: str = Field(description="Empty when the recording holds no speech.")


async def get_transcriber(request: Request) -> Transcriber:
    transcriber: Transcriber = request.app.state.transcriber
    return transcriber


@router.post(
    "/transcribe", responses=describe_errors(*GUARD_ERRORS, AudioTooLongError, InvalidAudioError)
)
async def transcribe_audio(
    request: Request,
    body: Annotated[TranscriptionRequest, File()],
    transcriber: Annotated[Transcriber, Depends(get_transcriber)],
) -> TranscriptionResponse:
    """Transcribes English speech."""
    recording = await read_upload(body.audio)
    with cancel_on_disconnect(request):
        return TranscriptionResponse(text=await transcriber.transcribe_recording(recording))
