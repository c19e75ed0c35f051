"""Mixes the cases that Schemathesis generates with a route's valid input.

A wholly generated request almost always ends at the first validator or at a missing row.
"""

import json

from django.core.files import File
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.openapi import get_operation


def build_case_strategy(route, valid_input):
    operation = get_operation(route)
    has_data = len(operation.body) > 0 or len(operation.query) > 0
    modes = list(GenerationMode) if has_data else [GenerationMode.POSITIVE]
    path_parameters = _convert_to_json(valid_input.path_parameters)
    strategies = [operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes]
    valid_data = {
        name: value.read() if isinstance(value, File) else _convert_to_json(value)
        for name, value in (valid_input.data or {}).items()
    }
    return _mix_case(st.one_of(strategies), valid_data)


@st.composite
def _mix_case(draw, strategy, valid_data):
    case = draw(strategy)
    if case.method in ("GET", "DELETE"):
        case.query = _mix_values(draw, case.query, valid_data)
    else:
        case.body = _mix_values(draw, case.body, valid_data)
    return case


def _mix_values(draw, generated_value, valid_value):
    """Keep some generated fields of each object, and take the others from `valid_value`."""
    if isinstance(generated_value, list) and isinstance(valid_value, list) and valid_value:
        return [_mix_values(draw, item, valid_value[0]) for item in generated_value]
    if not isinstance(generated_value, dict) or not isinstance(valid_value, dict):
        return generated_value
    field_names = sorted(generated_value.keys() | valid_value.keys())
    if not field_names:
        return generated_value
    mixed_value = dict(valid_value)
    for name in draw(st.lists(st.sampled_from(field_names), min_size=1, max_size=3)):
        if name in generated_value:
            mixed_value[name] = _mix_values(draw, generated_value[name], valid_value.get(name))
        else:
            mixed_value.pop(name, None)
    return mixed_value


def _convert_to_json(value):
    return json.loads(json.dumps(value, default=str))
