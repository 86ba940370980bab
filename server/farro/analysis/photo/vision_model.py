"""A client for a vision model behind the OpenAI-compatible chat protocol (Ollama, llama.cpp)."""

import logging
from base64 import b64encode

import httpx
from pydantic import BaseModel, Field, Json, JsonValue, ValidationError

from farro.analysis.photo.errors import PhotoAnalysisFailedError

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 3
MAX_ITEM_COUNT = 30
MAX_REPLY_TOKENS = 1500

PROMPT = (
    "List every food and drink of the meal in this photo. Reply with JSON in the form "
    '{"items": [{"name": "white rice", "preparation": "boiled", "grams": 150}]}. '
    "Give each a short, common English name. Name a mixed dish, such as a sandwich or a curry, "
    "once, and do not also list its ingredients. `grams` is the edible weight as served, or null "
    "if you cannot judge it. If the photo shows no food, reply with an empty list."
)
NOTE_PROMPT = "Follow this note from the person eating, and leave out what they will not eat:"
REPLY_SCHEMA: JsonValue = {
    "type": "object",
    "properties": {
        "items": {
            "type": "array",
            "maxItems": MAX_ITEM_COUNT,
            "items": {
                "type": "object",
                "properties": {
                    "name": {"type": "string"},
                    "preparation": {"type": "string"},
                    "grams": {"type": ["number", "null"]},
                },
                "required": ["name", "preparation", "grams"],
                "additionalProperties": False,
            },
        }
    },
    "required": ["items"],
    "additionalProperties": False,
}


class DetectedFood(BaseModel, str_strip_whitespace=True):
    name: str
    preparation: str | None = None
    grams: float | None = Field(default=None, allow_inf_nan=False)


class VisionReply(BaseModel):
    items: list[DetectedFood]


class _Message(BaseModel):
    content: Json[VisionReply]


class _Choice(BaseModel):
    message: _Message


class _ChatCompletion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class VisionModelClient:
    def __init__(self, http_client: httpx.AsyncClient, base_url: str, model_name: str) -> None:
        self._http_client = http_client
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model_name = model_name

    async def detect_foods(self, jpeg: bytes, note: str) -> list[DetectedFood]:
        """Has no read timeout: the caller sets one deadline for the whole analysis."""
        # Response bodies and validation errors can quote the meal, so neither is logged or chained.
        try:
            response = await self._http_client.post(
                self._url,
                json=self._build_request_body(jpeg, note),
                timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            )
            completion = _ChatCompletion.model_validate_json(response.raise_for_status().content)
        except httpx.HTTPStatusError as error:
            logger.error("The vision model answered with status %d", error.response.status_code)
        except httpx.RequestError as error:
            logger.error("The request to VISION_MODEL_URL failed with %s", type(error).__name__)
        except ValidationError as error:
            logger.error("The vision model's reply is malformed: %s", error.errors()[0]["type"])
        else:
            return completion.choices[0].message.content.items
        raise PhotoAnalysisFailedError

    def _build_request_body(self, jpeg: bytes, note: str) -> JsonValue:
        image_url = f"data:image/jpeg;base64,{b64encode(jpeg).decode()}"
        text = f"{PROMPT}\n{NOTE_PROMPT}\n{note}" if note else PROMPT
        return {
            "model": self._model_name,
            "messages": [
                {
                    "role": "user",
                    "content": [
                        {"type": "image_url", "image_url": {"url": image_url}},
                        {"type": "text", "text": text},
                    ],
                }
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "meal", "strict": True, "schema": REPLY_SCHEMA},
            },
            "temperature": 0,
            "max_tokens": MAX_REPLY_TOKENS,
            # Reasoning is on by default, and would use up max_tokens and the deadline.
            "reasoning_effort": "none",
        }
