"""The OpenAPI 3.1 document, built from the registered operations."""

import inspect
import re
from collections.abc import Mapping
from http import HTTPStatus

from flask import Flask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import (
    GenerateJsonSchema,
    JsonSchemaMode,
    JsonSchemaValue,
    models_json_schema,
)
from pydantic_core.core_schema import WithDefaultSchema

from qandil.api.routing import ApiBlueprint, Operation
from qandil.api.schemas import ErrorSchema, Schema

PATH_PARAMETER = re.compile(r"<(?:(\w+):)?(\w+)>")
SCHEMA_BY_CONVERTER = {
    "": {"type": "string"},
    "string": {"type": "string"},
    "int": {"type": "integer", "minimum": 0},
    "uuid": {"type": "string", "format": "uuid"},
}
MEDIA_TYPE_BY_LOCATION = {"body": "application/json", "form": "multipart/form-data"}

ModelKey = tuple[type[BaseModel], JsonSchemaMode]
References = Mapping[ModelKey, JsonSchemaValue]


class SchemaGenerator(GenerateJsonSchema):
    def normalize_name(self, name: str) -> str:
        """Turn `ProfileSchema` into `Profile`, and `Page[ProfileSchema]` into `ProfilePage`."""
        name = re.sub(r"^(\w+)\[(\w+)\]$", r"\2\1", re.sub(r"Schema\b", "", name))
        return super().normalize_name(name)

    def field_title_should_be_set(self, schema: object) -> bool:
        return False

    def default_schema(self, schema: WithDefaultSchema) -> JsonSchemaValue:
        """Omit `default`, because openapi-typescript makes a field with a default required."""
        return self.generate_inner(schema["schema"])


def list_blueprints(app: Flask) -> list[ApiBlueprint]:
    return [item for item in app.blueprints.values() if isinstance(item, ApiBlueprint)]


def list_operations(app: Flask) -> list[Operation]:
    return [operation for blueprint in list_blueprints(app) for operation in blueprint.operations]


def format_path(rule: str) -> str:
    """Turn the Flask rule `/students/<uuid:student_id>` into `/students/{studentId}`."""
    return PATH_PARAMETER.sub(lambda match: f"{{{to_camel(match[2])}}}", rule)


def build_openapi_document(app: Flask) -> JsonSchemaValue:
    operations = sorted(list_operations(app), key=lambda item: (item.rule, item.method))
    model_keys: list[ModelKey] = [(ErrorSchema, "serialization")]
    for blueprint in list_blueprints(app):
        model_keys += [(schema, "serialization") for schema in blueprint.event_schemas]
    for operation in operations:
        model_keys += [(schema, "validation") for schema in operation.input_types.values()]
        if issubclass(operation.result_type, Schema):
            model_keys.append((operation.result_type, "serialization"))
    schemas, definitions = models_json_schema(
        model_keys, ref_template="#/components/schemas/{model}", schema_generator=SchemaGenerator
    )
    references = {key: schemas[key] for key in model_keys}

    paths: dict[str, JsonSchemaValue] = {}
    for operation in operations:
        path_item = paths.setdefault(format_path(operation.rule), {})
        path_item[operation.method.lower()] = describe_operation(
            operation, references, definitions["$defs"]
        )
    return {
        "openapi": "3.1.0",
        "info": {"title": "Qandil API", "version": "1.0.0"},
        "paths": paths,
        "components": {
            "schemas": definitions["$defs"],
            "securitySchemes": {"bearerToken": {"type": "http", "scheme": "bearer"}},
        },
    }


def describe_operation(
    operation: Operation, references: References, definitions: JsonSchemaValue
) -> JsonSchemaValue:
    description: JsonSchemaValue = {}
    if docstring := inspect.getdoc(operation.view):
        description["description"] = docstring
    if operation.caller_type:
        description["security"] = [{"bearerToken": list(operation.caller_type.roles)}]
    if parameters := describe_parameters(operation, references, definitions):
        description["parameters"] = parameters
    for location, media_type in MEDIA_TYPE_BY_LOCATION.items():
        if schema := operation.input_types.get(location):
            content = {media_type: {"schema": references[schema, "validation"]}}
            description["requestBody"] = {"required": True, "content": content}
    description["responses"] = describe_responses(operation, references)
    return description


def describe_parameters(
    operation: Operation, references: References, definitions: JsonSchemaValue
) -> list[JsonSchemaValue]:
    parameters: list[JsonSchemaValue] = [
        {"name": to_camel(name), "in": "path", "required": True, "schema": SCHEMA_BY_CONVERTER[key]}
        for key, name in PATH_PARAMETER.findall(operation.rule)
    ]
    if query_type := operation.input_types.get("query"):
        query = definitions[references[query_type, "validation"]["$ref"].rpartition("/")[2]]
        required_names = query.get("required", [])
        parameters += [
            {"name": name, "in": "query", "required": name in required_names, "schema": schema}
            for name, schema in query["properties"].items()
        ]
    return parameters


def describe_responses(operation: Operation, references: References) -> JsonSchemaValue:
    success: JsonSchemaValue = {"description": HTTPStatus(operation.status).phrase}
    if issubclass(operation.result_type, Schema):
        schema = references[operation.result_type, "serialization"]
        success["content"] = {operation.media_type: {"schema": schema}}
    elif operation.status != HTTPStatus.NO_CONTENT:
        schema = {"type": "string", "format": "binary"}
        success["content"] = {operation.media_type: {"schema": schema}}
    error_content = {"application/json": {"schema": references[ErrorSchema, "serialization"]}}
    return {
        str(operation.status): success,
        "4XX": {"description": "Refused request", "content": error_content},
        "5XX": {"description": "Server failure; retry later", "content": error_content},
    }
