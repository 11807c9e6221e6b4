"""Schemathesis, calling the application in this process. The Hypothesis profile fixes the seed."""

import os

import pytest
from flask import Flask
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import Case, GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.robustness.api_calls import ApiCall, build_valid_calls
from tests.robustness.operations import OPERATION_IDS_WITH_INPUT, OPERATIONS, SCHEMA, Operation
from tests.support.populated_account import PopulatedAccount

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "20"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


def test_schemathesis_reads_every_operation() -> None:
    assert len(OPERATIONS) == sum(len(methods) for methods in SCHEMA.raw_schema["paths"].values())


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_request_gets_a_documented_response(
    app: Flask, caller: PopulatedAccount, operation_id: str
) -> None:
    operation = OPERATIONS[operation_id]
    cases = operation.as_strategy(GenerationMode.POSITIVE)
    if operation_id in OPERATION_IDS_WITH_INPUT:
        cases |= operation.as_strategy(GenerationMode.NEGATIVE)
    headers = {"Authorization": f"Bearer {caller.account.access_token}"}

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(cases, st.booleans())
    def check_case(case: Case[Operation], uses_existing_ids: bool) -> None:
        # A generated id matches no row, so it would only ever reach the 404.
        if uses_existing_ids:
            case.path_parameters = build_valid_calls(caller).get(operation_id, ApiCall()).path
        with app.app_context():
            response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()
