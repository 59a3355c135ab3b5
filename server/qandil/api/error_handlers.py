"""Conversion of every exception to the one error shape."""

from flask import Flask, Response, current_app
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from qandil.api.schemas import ErrorSchema
from qandil.errors import ApiError

CODE_BY_HTTP_STATUS = {
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    500: "internal_error",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    # Flask logs an unhandled exception and passes it here as InternalServerError.
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(sqlalchemy_errors.IntegrityError, render_integrity_error)
    app.register_error_handler(sqlalchemy_errors.OperationalError, render_database_error)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, render_database_error)


def render_api_error(error: ApiError) -> Response:
    body = ErrorSchema(code=error.code, message=error.message, field_errors=error.field_errors)
    return Response(
        body.model_dump_json(exclude_none=True), error.status, mimetype="application/json"
    )


def render_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = CODE_BY_HTTP_STATUS.get(status, "validation_failed")
    response = render_api_error(ApiError(status, code, error.description or error.name))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def render_database_error(error: sqlalchemy_errors.SQLAlchemyError) -> Response:
    current_app.logger.error("Database unavailable: %s", error)
    return render_api_error(ApiError(503, "internal_error", "The database is unavailable."))


def render_integrity_error(error: sqlalchemy_errors.IntegrityError) -> Response:
    """A concurrent request inserted or deleted a row after the service had checked for it."""
    if not isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
        raise error
    current_app.logger.warning("Write conflict on %s", error.orig.diag.constraint_name)
    return render_api_error(ApiError(409, "conflict", "A concurrent request changed the data."))
