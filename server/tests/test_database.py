from sqlalchemy import text

from tests.support import get_error, sign_in


def test_health_is_ok_with_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_outage_gives_service_unavailable(create_client, closed_port):
    client = create_client(database_url=f"postgresql://127.0.0.1:{closed_port}/farro")

    assert get_error(client.get("/health")) == (503, "service_unavailable")
    assert get_error(sign_in(client)) == (503, "service_unavailable")


def test_terminated_connections_are_replaced(client, database):
    client.get("/health")

    termination_results = database.scalars(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        )
    )

    assert any(termination_results)
    assert client.get("/health").status_code == 200
