"""Checks the server against its OpenAPI file with generated valid and invalid requests."""

import json
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.processes import SERVER_DIRECTORY
from farro.application import create_unconfigured_app
from tests.support import get_auth_headers, sign_up

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def dev_auth_headers(dev_client):
    return get_auth_headers(sign_up(dev_client, email=f"{uuid4()}@example.com"))


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_bytes()) == create_unconfigured_app().openapi()


@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_responses_match_openapi_file(case, dev_client, dev_auth_headers):
    case.call_and_validate(str(dev_client.base_url), headers=dev_auth_headers, checks=CHECKS)
