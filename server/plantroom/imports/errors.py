from collections.abc import Sequence

from plantroom.errors import InvalidInputError
from plantroom.imports.schemas import ImportErrorResponse, RowError

MAX_ROW_ERROR_COUNT = 100
MAX_MESSAGE_LENGTH = 400


class InvalidFileError(InvalidInputError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, field="file")


class InvalidRowsError(InvalidInputError):
    def __init__(self, row_errors: Sequence[RowError]) -> None:
        row_errors = sorted(row_errors, key=lambda error: error.row)
        message = "\n".join(["Nothing was imported.", *map(str, row_errors)])
        super().__init__("invalid_rows", message)
        self.response = ImportErrorResponse(**self.response.model_dump(), row_errors=row_errors)


class ErrorCollector:
    """Collects row errors, so that one run reports many. It raises at `MAX_ROW_ERROR_COUNT`."""

    def __init__(self) -> None:
        self.row_errors: list[RowError] = []

    def add_error(self, row: int, column: str, code: str, message: str) -> None:
        self.row_errors.append(
            RowError(row=row, column=column, code=code, message=message[:MAX_MESSAGE_LENGTH])
        )
        if len(self.row_errors) == MAX_ROW_ERROR_COUNT:
            self.raise_errors()

    def raise_errors(self) -> None:
        if self.row_errors:
            raise InvalidRowsError(self.row_errors)
