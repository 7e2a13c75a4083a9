"""Calls every route of the URL map as every kind of caller."""

from uuid import UUID

import pytest
from flask import Flask
from werkzeug.routing import IntegerConverter

from dev.factories import MemberFactory, PharmacyFactory, StaffFactory
from raftan.app import register_api
from raftan.models.members import MemberStatus

CALLERS = {
    "new": MemberFactory,
    "pending": lambda: PharmacyFactory(member__status=MemberStatus.PENDING).member,
    "rejected": lambda: PharmacyFactory(member__status=MemberStatus.REJECTED).member,
    "suspended": lambda: PharmacyFactory(member__status=MemberStatus.SUSPENDED).member,
    "approved": lambda: PharmacyFactory().member,
    "staff": StaffFactory,
}
ALLOWED_CALLERS_BY_RULE = {
    "signed_in": set(CALLERS),
    "member": set(CALLERS) - {"staff"},
    "approved_or_suspended": {"approved", "suspended"},
    "approved": {"approved"},
    "staff": {"staff"},
}
ANONYMOUS_PATHS = {
    "/auth/refresh",
    "/auth/request-code",
    "/auth/sign-out",
    "/auth/verify",
    "/configuration",
    "/health",
    "/payments/callback",
    "/ready",
}
# The first path segments that a member without approval may reach.
APPLICANT_RESOURCES = {"devices", "me", "notifications", "threads", "uploads"}


def list_routes():
    """Return (method, path, access rule) per route, with an unknown id for each path variable."""
    app = Flask("routes", static_folder=None)
    register_api(app)
    urls = app.url_map.bind("localhost")
    return [
        (
            method,
            urls.build(rule.endpoint, create_path_values(rule), method),
            getattr(app.view_functions[rule.endpoint], "access_rule", None),
        )
        for rule in app.url_map.iter_rules()
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
    ]


def create_path_values(rule):
    return {
        name: converter.min or 1 if isinstance(converter, IntegerConverter) else UUID(int=0)
        for name, converter in rule._converters.items()
    }


ROUTES = list_routes()


def list_paths(*access_rules):
    return {path for _, path, access_rule in ROUTES if access_rule in access_rules}


def test_every_route_declares_an_access_rule():
    assert list_paths(None) == set()


def test_only_the_expected_routes_are_anonymous():
    assert list_paths("anonymous") <= ANONYMOUS_PATHS


def test_applicants_reach_only_their_account_and_support():
    resources = {path.split("/")[1] for path in list_paths("signed_in", "member")}

    assert resources <= APPLICANT_RESOURCES


def test_staff_paths_require_the_staff_role():
    assert {rule for _, path, rule in ROUTES if path.startswith("/staff")} <= {"staff"}


@pytest.mark.parametrize("caller", ["anonymous", *CALLERS])
def test_caller_is_refused_by_exactly_the_rules_that_exclude_it(
    anonymous_client, create_client, caller
):
    client = create_client(CALLERS[caller]()) if caller in CALLERS else anonymous_client
    protected_routes = [route for route in ROUTES if route[2] != "anonymous"]
    # Deleting the account ends the caller's session, so it comes last.
    protected_routes.sort(key=lambda route: route[:2] == ("DELETE", "/me"))

    status_codes = {
        (method, path): client.open(path, method=method, json={}, buffered=True).status_code
        for method, path, _ in protected_routes
    }

    assert {route: code for route, code in status_codes.items() if code in (401, 403)} == {
        (method, path): 403 if caller in CALLERS else 401
        for method, path, access_rule in protected_routes
        if caller not in ALLOWED_CALLERS_BY_RULE[access_rule]
    }


def test_openapi_document_declares_no_security_for_anonymous_routes():
    document = register_api(Flask("routes", static_folder=None)).spec.to_dict()

    assert {
        path
        for path, path_item in document["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters" and operation.get("security") == []
    } == ANONYMOUS_PATHS
