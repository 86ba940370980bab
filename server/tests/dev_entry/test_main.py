import os
import subprocess
import sys

import httpx
import pytest

from dev.processes import SERVER_DIRECTORY, find_free_port, run_process, wait_for_port

DEV_COMMAND = [sys.executable, "-m", "dev", "--host", "127.0.0.1"]


@pytest.fixture(scope="module")
def dev_client(database_url):
    port = find_free_port()
    with (
        run_process([*DEV_COMMAND, "--port", str(port)], {"DATABASE_URL": database_url}),
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client,
    ):
        wait_for_port(port)
        yield client


def test_demo_account_signs_in(dev_client):
    body = {"email": "demo@example.com", "password": "farro-demo-password"}

    assert dev_client.post("/auth/signin", json=body).status_code == 200


def test_only_dev_entry_allows_other_origins(dev_client, client):
    headers = {"Origin": "http://localhost:8081"}

    assert dev_client.get("/health", headers=headers).headers["Access-Control-Allow-Origin"] == "*"
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers=headers).headers


def test_unreachable_database_server_gives_one_sentence(closed_port):
    environment = os.environ | {"DATABASE_URL": f"postgresql://farro@127.0.0.1:{closed_port}/farro"}

    result = subprocess.run(
        DEV_COMMAND, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )

    assert result.returncode == 1
    assert result.stderr == (
        f"Cannot connect to PostgreSQL at 127.0.0.1:{closed_port} as farro: start PostgreSQL and "
        "create that role, or set DATABASE_URL to another server.\n"
    )
