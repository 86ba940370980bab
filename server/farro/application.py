"""Builds the FastAPI application. Each entry point passes in its own settings."""

from fastapi import FastAPI

from farro.config import Settings
from farro.errors import register_error_handlers


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(title="Farro", version="1.0.0")
    app.state.settings = settings
    register_error_handlers(app)
    return app
