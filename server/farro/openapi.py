"""Prints the OpenAPI document: `python -m farro.openapi > openapi.json`."""

import json

from farro.application import create_unconfigured_app

if __name__ == "__main__":
    print(json.dumps(create_unconfigured_app().openapi(), indent=2))
