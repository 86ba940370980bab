"""Serves the API for development, with a test login and mail printed to the console."""

import argparse
import asyncio
import os
import sys
from contextlib import suppress

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.database import DatabaseSetupError, get_database_url, prepare_database
from dev.mail import ConsoleMailer
from farro.application import create_app
from farro.auth.accounts import create_account
from farro.auth.errors import EmailTakenError
from farro.config import Settings
from farro.database import create_database_engine, open_database

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "farro-demo-password"

DEFAULT_ENVIRONMENT = {
    "JWT_SECRET": "farro-development-secret-not-for-production",
    # Settings requires these two, but ConsoleMailer connects to neither.
    "SMTP_URL": "smtp://localhost",
    "REDIS_URL": "redis://localhost",
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--host", default="0.0.0.0", help="default: all interfaces, so that a phone can connect"
    )
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    parser.add_argument("--database", help="default: the one in DATABASE_URL, or farro_dev")
    return parser.parse_args()


async def create_demo_account(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with open_database(engine) as database:
        with suppress(EmailTakenError):
            await create_account(database, DEMO_EMAIL, DEMO_PASSWORD)
            await database.commit()
    await engine.dispose()


def main() -> None:
    arguments = parse_arguments()
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    settings = Settings(database_url=get_database_url(arguments.database))

    try:
        prepare_database(settings.database_url)
    except DatabaseSetupError as error:
        sys.exit(str(error))
    asyncio.run(create_demo_account(settings.database_url))
    print(f"Test login: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True)

    app = create_app(settings, ConsoleMailer())
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    uvicorn.run(app, host=arguments.host, port=arguments.port)


if __name__ == "__main__":
    main()
