"""Runs the application on a PostgreSQL database that belongs to this pytest run."""

import socket
from contextlib import ExitStack
from threading import Thread

import httpx
import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dev.database import DatabaseSetupError, connect_to_database, create_temporary_database
from dev.processes import find_free_port, run_process, wait_for_port
from farro.application import create_app
from farro.config import Settings
from tests.fake_vision_server import FakeVisionServer
from tests.support import DEV_COMMAND, JWT_SECRET, FakeMailer, get_auth_headers, sign_up


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def database(database_url):
    """A connection to the test database, whose tables start empty."""
    with connect_to_database(database_url) as connection:
        for table in SQLModel.metadata.sorted_tables:
            connection.execute(table.delete())
        yield connection


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def create_client(database, database_url, mailer):
    """Each client has its own application and connection pool, as a server process does."""
    with ExitStack() as stack:

        def create_client(**overrides):
            values = {
                "database_url": database_url,
                "jwt_secret": JWT_SECRET,
                "smtp_url": "smtp://unused.invalid",
                "redis_url": "redis://unused.invalid",
                "vision_model_url": None,
                "vision_model_name": None,
                "analysis_rate_limit_per_minute": 10_000,
                "preload_speech_models": False,
            }
            app = create_app(Settings(**values | overrides), mailer)
            # Lets a test choose the client address with X-Forwarded-For.
            app.add_middleware(ProxyHeadersMiddleware, trusted_hosts="*")
            return stack.enter_context(TestClient(app))

        yield create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def auth_headers(client):
    """The headers of a new account with the default email and password."""
    return get_auth_headers(sign_up(client))


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="module")
def vision_server(database_url):
    with FakeVisionServer(database_url) as server:
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="module")
def dev_client(database_url, vision_server):
    """A client of the dev entry, which runs as a process of its own."""
    port = find_free_port()
    environment = {
        "DATABASE_URL": database_url,
        "ANALYSIS_RATE_LIMIT_PER_MINUTE": "10000",
        "VISION_MODEL_URL": vision_server.url,
    }
    with (
        run_process([*DEV_COMMAND, "--port", str(port)], environment),
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client,
    ):
        wait_for_port(port)
        yield client
