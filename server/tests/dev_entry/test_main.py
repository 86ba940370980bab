import os
import subprocess

from dev.processes import SERVER_DIRECTORY
from tests.support import DEV_COMMAND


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
