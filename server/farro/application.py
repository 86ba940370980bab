"""Builds the FastAPI application. Each entry point passes in its own settings and mailer."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache

import httpx
from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from farro.analysis.photo.analyzer import create_photo_analyzer
from farro.analysis.router import router as analysis_router
from farro.analysis.text_analyzer import TextAnalyzer
from farro.auth.router import router as auth_router
from farro.catalog.loader import load_catalog
from farro.cleanup import run_periodic_cleanup
from farro.config import Settings
from farro.database import create_database_engine
from farro.error_handlers import register_error_handlers
from farro.health import router as health_router
from farro.mail.mailer import Mailer
from farro.request_bodies import configure_request_bodies
from farro.transcription.router import router as transcription_router
from farro.transcription.transcriber import Transcriber


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.mailer = mailer
    return app


def create_unconfigured_app() -> FastAPI:
    """Has the routes but no settings, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Farro",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in (health_router, auth_router, analysis_router, transcription_router):
        app.include_router(router)
    configure_request_bodies(app, upload_paths={"/analyse/image", "/transcribe"})
    register_error_handlers(app)
    return app


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    """Builds what requests share at start-up, and releases it at shutdown."""
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    text_analyzer = load_text_analyzer()
    http_client = httpx.AsyncClient()
    transcriber = Transcriber()
    background_tasks = [asyncio.create_task(run_periodic_cleanup(engine))]
    if settings.preload_speech_models:
        background_tasks.append(transcriber.start_preloading())

    app.state.engine = engine
    app.state.text_analyzer = text_analyzer
    app.state.photo_analyzer = create_photo_analyzer(settings, text_analyzer, http_client)
    app.state.transcriber = transcriber
    yield

    for task in background_tasks:
        task.cancel()
    await asyncio.wait(background_tasks)
    await http_client.aclose()
    await engine.dispose()


@cache
def load_text_analyzer() -> TextAnalyzer:
    """Indexes the catalog once for each process."""
    return TextAnalyzer(load_catalog())
