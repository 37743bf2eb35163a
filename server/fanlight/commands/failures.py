from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from fanlight.errors import DomainError, describe_validation_errors


@contextmanager
def exit_on_operator_error() -> Iterator[None]:
    """End a command with one line, not a traceback, for a refusal, a setting or the database."""
    try:
        yield
    except DomainError as error:
        raise SystemExit(error.detail) from None
    except ValidationError as error:
        cause = describe_validation_errors(error.errors())
        raise SystemExit(f"Invalid setting in the environment or .env: {cause}") from None
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"The database at DATABASE_URL failed: {cause}") from None
