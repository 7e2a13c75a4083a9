"""Compares every response that a test receives with openapi.json."""

from functools import cache

import schemathesis

from dev.settings import SERVER_DIRECTORY
from tests.support.client import ApiClient

DOCUMENT_PATH = SERVER_DIRECTORY / "openapi.json"


@cache
def load_openapi_schema():
    return schemathesis.openapi.from_path(DOCUMENT_PATH)


class ValidatingClient(ApiClient):
    def open(self, *args, **kwargs):
        response = super().open(*args, **kwargs)
        request = response.request
        if operation := load_openapi_schema().find_operation_by_path(request.method, request.path):
            operation.validate_response(response)
        return response
