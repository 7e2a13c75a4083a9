"""Requests that Schemathesis generates from openapi.json, with real values put into them."""

import os
from itertools import cycle, product
from math import ceil
from random import Random

from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

SEED = int(os.environ.get("CONFORMANCE_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("CONFORMANCE_EXAMPLE_COUNT", "5"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# The share of the values that are replaced by valid ones, for each request in turn.
VALID_VALUE_PROBABILITIES = [0.5, 0.8, 1]


def generate_cases(operation, generation_mode):
    """Generate before sending: a request changes the database, so Hypothesis cannot replay it."""
    cases = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode))
    def append_case(case):
        cases.append(case)

    append_case()
    return cases


def insert_valid_values(data, valid_values, random, probability):
    """Return a copy of `data` with values from `valid_values`, each with `probability`."""
    if isinstance(data, list):
        return [insert_valid_values(item, valid_values, random, probability) for item in data]
    if not isinstance(data, dict):
        return data
    return {
        name: random.choice(valid_values[name])
        if valid_values.get(name) and random.random() < probability
        else insert_valid_values(value, valid_values, random, probability)
        for name, value in data.items()
    }


def send_cases(operation, client, valid_values, versions):
    """Yield the status of each response after checking it."""
    random = Random(f"{SEED} {operation.label}")
    probabilities = cycle(VALID_VALUE_PROBABILITIES)
    names = [parameter.name for parameter in operation.path_parameters]

    def send_case(case, path_values):
        values = valid_values | {
            "version": [versions[key] for key in path_values if key in versions]
        }
        query, body = insert_valid_values(
            [case.query, case.body], values, random, next(probabilities)
        )
        request = operation.Case(
            path_parameters=dict(zip(names, path_values, strict=True)),
            headers={name: text for name, text in case.headers.items() if name != "Authorization"},
            query=query,
            body=body,
            media_type=case.media_type,
        )
        return request.call_and_validate(session=client, checks=CHECKS).status_code

    paths = list(product(*(valid_values[name] for name in names)))
    if operation.body or operation.query:
        cases = generate_cases(operation, GenerationMode.POSITIVE)
        invalid_cases = generate_cases(operation, GenerationMode.NEGATIVE)
    else:
        cases, invalid_cases = [operation.Case()], []

    for case in invalid_cases:
        yield send_case(case, random.choice(paths))
    remaining_cases = cycle(cases)
    is_read = operation.method == "get"
    case_count_per_path = ceil(len(cases) / len(paths)) if is_read else len(cases)
    for path_values in random.sample(paths, len(paths)):
        statuses = []
        for _ in range(case_count_per_path):
            statuses.append(send_case(next(remaining_cases), path_values))
            # A refusal that concerns the row, and not the input, is the same for every case.
            if path_values and statuses[-1] in (404, 409):
                break
        yield from statuses
        # The remaining rows keep their state for the operations that follow.
        if not is_read and min(statuses) < 300:
            return
