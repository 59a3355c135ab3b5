"""Refusals that services raise and the API reports as `{code, message, fieldErrors?}`."""


class ApiError(Exception):
    """A refused request. The app translates `code`; `message` is for developers."""

    def __init__(
        self, status: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"{resource_name} {resource_id} does not exist.")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(409, code, message, field_errors)


class InvalidInputError(ApiError):
    """`field_errors` maps camelCase field names to messages."""

    def __init__(self, field_errors: dict[str, str], code: str = "validation_failed") -> None:
        message = "; ".join(f"{field}: {detail}" for field, detail in field_errors.items())
        super().__init__(422, code, message, field_errors)
