"""Typed routes: a view's annotations drive authorization, validation and the OpenAPI document."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal, TypeVar, get_type_hints

from flask import Blueprint, Response, request
from pydantic import ValidationError

from qandil.api.schemas import Schema
from qandil.auth.callers import Caller
from qandil.auth.tokens import authenticate_token
from qandil.database import db
from qandil.errors import ApiError, InvalidInputError

MAX_FIELD_ERRORS = 20

Method = Literal["GET", "POST", "PUT", "PATCH", "DELETE"]
View = Callable[..., Schema | Response | None]
ViewT = TypeVar("ViewT", bound=View)


@dataclass(frozen=True)
class Operation:
    method: Method
    rule: str
    view: View
    status: int
    media_type: str
    max_body_bytes: int | None
    caller_type: type[Caller] | None
    input_types: dict[str, type[Schema]]
    result_type: type
    takes_now: bool

    def handle_request(self, **arguments: object) -> Response:
        """Run the view in one transaction. `arguments` starts with the path parameters."""
        if self.max_body_bytes:
            request.max_content_length = self.max_body_bytes
        if "body" in self.input_types:
            # Buffered before the first query, so that a slow client holds no database connection.
            request.get_data()
        if self.caller_type:
            arguments["caller"] = authorize_request(self.caller_type)
        for location, schema in self.input_types.items():
            arguments[location] = parse_input(location, schema)
        if self.takes_now:
            arguments["now"] = datetime.now(UTC)

        result = self.view(**arguments)
        db.session.commit()

        if isinstance(result, Response):
            return result
        body = None if result is None else result.model_dump_json()
        return Response(body, self.status, content_type=self.media_type)


class ApiBlueprint(Blueprint):
    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name)
        self.operations: list[Operation] = []
        # Payloads of Socket.IO events, which the OpenAPI document lists as components.
        self.event_schemas: list[type[Schema]] = []

    def operation(
        self,
        method: Method,
        rule: str,
        *,
        status: int = 200,
        is_public: bool = False,
        media_type: str = "application/json",
        max_body_bytes: int | None = None,
        response_schema: type[Schema] | None = None,
    ) -> Callable[[ViewT], ViewT]:
        """Register a view, which receives path parameters and any of these by name:

        - `caller`: annotated `Caller`, `StudentCaller` or `AdminCaller`, which selects who may
          call the route. Required unless `is_public` is set.
        - `body`, `query`, `form`: a `Schema` read from JSON, the query string or multipart data.
        - `now`: the current UTC time.

        The view returns a `Schema`, None for 204, or a `Response` of `media_type`, whose
        body `response_schema` can describe.

        The session is committed when the view returns and rolled back when it raises.
        """

        def register_view(view: ViewT) -> ViewT:
            hints = get_type_hints(view)
            if is_public == ("caller" in hints):
                raise TypeError(f"{method} {rule} needs either `caller` or is_public=True.")
            operation = Operation(
                method=method,
                rule=rule,
                view=view,
                status=204 if hints["return"] is type(None) else status,
                media_type=media_type,
                max_body_bytes=max_body_bytes,
                caller_type=hints.get("caller"),
                input_types={key: hints[key] for key in ("query", "body", "form") if key in hints},
                result_type=response_schema or hints["return"],
                takes_now="now" in hints,
            )
            self.operations.append(operation)
            self.add_url_rule(rule, view.__name__, operation.handle_request, methods=[method])
            return view

        return register_view


def authorize_request(caller_type: type[Caller]) -> Caller:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise ApiError(401, "unauthorized", "The Authorization header has no bearer token.")
    caller = authenticate_token(authorization.token)
    if not isinstance(caller, caller_type):
        raise ApiError(403, "forbidden", f"The role {caller.role} cannot call this route.")
    return caller


def parse_input(location: str, schema: type[Schema]) -> Schema:
    try:
        if location == "body":
            # pydantic's JSON parser refuses lone surrogates and nesting deeper than 200 levels.
            return schema.model_validate_json(request.get_data())
        if location == "form":
            return schema.model_validate({**request.form.to_dict(), **request.files.to_dict()})
        return schema.model_validate(request.args.to_dict())
    except ValidationError as error:
        field_errors = {
            ".".join(map(str, detail["loc"])) or location: detail["msg"]
            for detail in error.errors(include_input=False)[:MAX_FIELD_ERRORS]
        }
        raise InvalidInputError(field_errors) from None
