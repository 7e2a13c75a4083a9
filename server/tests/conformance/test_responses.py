"""Schemathesis finds no 5xx and no response that differs from openapi.json."""

import pytest
import schemathesis

from tests.conformance.cases import send_cases
from tests.conformance.scenario import create_scenario, get_review_versions, list_valid_values
from tests.support.openapi import DOCUMENT_PATH

# Reads come before the writes that change what they return, and deletions come last.
METHOD_ORDER = ["get", "patch", "put", "post", "delete"]
PATH_PREFIXES_BY_ROLE = {
    "member": ("/",),
    "staff": ("/staff", "/threads", "/uploads"),
    "applicant": ("/me", "/threads"),
    # A member without an open checkout, during which nothing can be planned.
    "planner": ("/shopping-list/plan",),
}


@pytest.fixture
def operations(app):
    schema = schemathesis.openapi.from_path(DOCUMENT_PATH)
    schema.app = app
    return sorted(
        (result.ok() for result in schema.get_all_operations()),
        # An action on one row comes before the action on its whole collection.
        key=lambda operation: (METHOD_ORDER.index(operation.method), -operation.path.count("/")),
    )


@pytest.fixture(autouse=True)
def raise_rate_limits(settings):
    for name in type(settings).model_fields:
        if "rate_limit" in name:
            setattr(settings, name, "100000 per minute")


def is_called_by(role, path):
    return path.startswith(PATH_PREFIXES_BY_ROLE[role]) and (
        role == "staff" or not path.startswith("/staff")
    )


@pytest.mark.parametrize("role", PATH_PREFIXES_BY_ROLE)
def test_responses_match_the_document(operations, create_client, fake_store, subtests, role):
    members_by_role = create_scenario(create_client, fake_store)
    staff_client = create_client(members_by_role["staff"])

    for operation in (operation for operation in operations if is_called_by(role, operation.path)):
        with subtests.test(operation.label):
            client = create_client(members_by_role[role])
            is_decision = operation.path.startswith("/staff") and operation.method != "get"
            versions = get_review_versions(staff_client) if is_decision else {}

            statuses = list(send_cases(operation, client, list_valid_values(), versions))

            if operation.path_parameters:
                assert set(statuses) - {400, 404, 422}, "no request reached an existing row"
