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
PROTECTED_ROUTES = [route for route in ROUTES if route[2] != "anonymous"]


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


@pytest.mark.parametrize(("method", "path", "access_rule"), PROTECTED_ROUTES)
def test_route_admits_only_the_callers_of_its_rule(
    anonymous_client, create_client, method, path, access_rule
):
    clients = {name: create_client(create_member()) for name, create_member in CALLERS.items()}
    clients["anonymous"] = anonymous_client

    status_codes = {
        name: client.open(path, method=method, json={}, buffered=True).status_code
        for name, client in clients.items()
    }

    refusals = {name: code for name, code in status_codes.items() if code in (401, 403)}
    forbidden_callers = set(CALLERS) - ALLOWED_CALLERS_BY_RULE[access_rule]
    assert refusals == {"anonymous": 401} | dict.fromkeys(forbidden_callers, 403)


def test_openapi_document_declares_no_security_for_anonymous_routes():
    document = register_api(Flask("routes", static_folder=None)).spec.to_dict()

    assert {
        path
        for path, path_item in document["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters" and operation.get("security") == []
    } == ANONYMOUS_PATHS
