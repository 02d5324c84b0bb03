"""Typed errors and their conversion to HTTP replies."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from starlette.exceptions import HTTPException

from aislemark.schemas import ApiModel


class ErrorReply(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """A refusal with a stable code. Clients show message to the user."""

    status_code: int

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status_code = HTTPStatus.GONE


class TooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class InternalError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


def create_database_error() -> UnavailableError:
    return UnavailableError(
        "database_unavailable", "The server is unavailable right now. Try again in a moment."
    )


def build_error_response(error: ApiError) -> JSONResponse:
    reply = ErrorReply(code=error.code, message=error.message)
    return JSONResponse(reply.model_dump(), error.status_code)


def convert_validation_error(error: ValidationError | RequestValidationError) -> InvalidInputError:
    """Returns an error that names the first invalid field and the cause."""
    first_error = error.errors()[0]
    field_path = ".".join(str(part) for part in first_error["loc"] if part != "body")
    cause = first_error["msg"].removeprefix("Value error, ")
    return InvalidInputError("invalid_input", f"{field_path}: {cause}" if field_path else cause)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, RequestValidationError):
        error = convert_validation_error(error)
    if isinstance(error, HTTPException):
        reply = ErrorReply(code=f"http_{error.status_code}", message=error.detail)
        return JSONResponse(reply.model_dump(), error.status_code, error.headers)
    assert isinstance(error, ApiError)
    return build_error_response(error)


def register_error_handler(app: FastAPI) -> None:
    for error_type in (ApiError, HTTPException, RequestValidationError):
        app.add_exception_handler(error_type, handle_error)
