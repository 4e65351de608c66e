import logging

from django.db import InterfaceError, OperationalError
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class DatabaseUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_detail = "The database is unavailable."
    default_code = "database_unavailable"


def handle_exception(error: Exception, context: dict[str, object]) -> Response | None:
    """Extend DRF's handler to return 503 for a failed connection or a statement timeout."""
    if isinstance(error, OperationalError | InterfaceError):
        # PostgreSQL can list a statement's parameters after the first line.
        logger.error("Database unavailable: %s", str(error).partition("\n")[0])
        error = DatabaseUnavailable()
    return exception_handler(error, context)
