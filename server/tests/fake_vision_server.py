"""A vision model server on loopback that sees a banana in every photo."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer

from sqlalchemy import text

from dev.database import connect_to_database

MODEL_REPLY = {"items": [{"name": "banana", "preparation": "raw", "grams": 120}]}
OPEN_TRANSACTION_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND state = 'idle in transaction'"
)


class FakeVisionServer(HTTPServer):
    """Records the last request's body and the number of transactions open at that time."""

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.database_url = database_url
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.request_body = None
        self.open_transaction_count = None


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        with connect_to_database(self.server.database_url) as connection:
            self.server.open_transaction_count = connection.scalar(OPEN_TRANSACTION_COUNT_QUERY)

        completion = {"choices": [{"message": {"content": json.dumps(MODEL_REPLY)}}]}
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps(completion).encode())
