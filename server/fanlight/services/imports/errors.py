from http import HTTPStatus

from fanlight.errors import DomainError
from fanlight.models.import_report import SkipCode, WarningCode


class FileTooLargeError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large"


class TooManyRowsError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "import_too_many_rows"


class TooManyColumnsError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "import_too_many_columns"


class UnreadableFileError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "import_file_unreadable"


class EmptyFileError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "import_file_empty"


class MissingColumnError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "import_column_missing"


class ImportRunningError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "import_running"


class UnusableValueError(Exception):
    """Becomes a warning: the row is imported, with the value in its notes."""

    def __init__(self, code: WarningCode) -> None:
        super().__init__(code)
        self.code = code


class UnusableRowError(Exception):
    """Becomes a skipped row."""

    def __init__(self, code: SkipCode) -> None:
        super().__init__(code)
        self.code = code
