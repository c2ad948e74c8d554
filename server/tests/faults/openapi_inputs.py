"""Builds a valid request from a route's OpenAPI schemas, and variants with one unusual value."""

import json
from pathlib import Path
from uuid import uuid4

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}

UNUSUAL_TEXTS = ["", " ", "a\x00", "\ud800", "<b>%_'\\\r\n", "𠮷", "あ" * 1001]
UNUSUAL_VALUES_BY_FORMAT = {
    "date-time": [
        "0001-01-01T00:00:00+14:00",
        "2000-01-01T00:00:00Z",
        "2199-12-31T23:59:59Z",
        "9999-12-31T23:59:59-12:00",
        "2027-03-01T12:00:00",
        1e300,
    ],
    "date": ["0001-01-01", "9999-12-31", "2027-02-29", 1e300],
    "uuid": ["00000000-0000-0000-0000-000000000000", "\x00"],
}
UNUSUAL_VALUES_BY_TYPE = {
    "string": UNUSUAL_TEXTS,
    "integer": [0, -1, 2**31, -(2**63) - 1, 0.5, "５００", "9" * 5000],
    "number": [0, 5e-324, 1e308, float("nan"), float("-inf"), 10**400],
    "boolean": [True, False, 2],
    "array": [[], [None]],
    "object": [{}],
}
BOUND_KEYWORDS = ("minimum", "maximum", "exclusiveMinimum", "exclusiveMaximum")


def resolve_schema(schema):
    """Follow a reference, and take the non-null member of a union."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return resolve_schema(next(item for item in schema["anyOf"] if item.get("type") != "null"))
    return schema


def get_request_schema(route):
    """Describe the whole request as an object with `path`, `query` and `body`."""
    operation = OPERATIONS[route]
    parts = {name: {"type": "object", "properties": {}} for name in ("path", "query")}
    for parameter in operation.get("parameters", []):
        parts[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
    if "requestBody" in operation:
        parts["body"] = operation["requestBody"]["content"]["application/json"]["schema"]
    return {"type": "object", "properties": parts}


def build_valid_value(schema, name, examples):
    """`examples` holds, by field name, the values that a schema does not determine."""
    if name in examples:
        return examples[name]
    schema = resolve_schema(schema)
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("format") == "uuid":
        return str(uuid4())
    match schema["type"]:
        case "object":
            fields = schema["properties"].items()
            return {key: build_valid_value(field, key, examples) for key, field in fields}
        case "array":
            return [build_valid_value(schema["items"], f"{name}[]", examples)]
        case "integer" | "number":
            return int(max(1, schema.get("minimum", 1)))
        case "boolean":
            return True
        case _:
            return "text"


def list_unusual_values(schema):
    if "enum" in schema:
        return [*schema["enum"][1:], "\ud800"]
    values = UNUSUAL_VALUES_BY_FORMAT.get(schema.get("format"))
    values = list(values or UNUSUAL_VALUES_BY_TYPE[schema["type"]])
    values += [schema[keyword] for keyword in BOUND_KEYWORDS if keyword in schema]
    if "maxLength" in schema:
        values.append("𠮷" * schema["maxLength"])
    return values


def list_mutations(schema, location=()):
    """List each location in a value of `schema`, such as `("body", "steps", 0)`, with a value."""
    schema = resolve_schema(schema)
    is_in_body = location[:1] == ("body",)
    mutations = []
    if is_in_body:
        wrong_type = [] if schema["type"] == "object" else {}
        mutations += [(location, None), (location, wrong_type)]
    if is_in_body or len(location) > 1:
        mutations += [(location, value) for value in list_unusual_values(schema)]
    if is_in_body and schema["type"] == "object":
        mutations.append(((*location, "\ud800\x00"), "unknown field"))
    for name, field in schema.get("properties", {}).items():
        mutations += list_mutations(field, (*location, name))
    if "items" in schema:
        mutations += list_mutations(schema["items"], (*location, 0))
    return mutations


def replace_value(container, location, value):
    """Return a copy of `container` with `value` at `location`."""
    key, *remaining_keys = location
    result = container.copy()
    result[key] = replace_value(container[key], remaining_keys, value) if remaining_keys else value
    return result
