"""The size limits of an import file."""

from aislemark.errors import InvalidInputError, TooLargeError

BYTES_PER_MB = 1024 * 1024
MAXIMUM_FILE_MB = 100
MAXIMUM_FILE_SIZE = MAXIMUM_FILE_MB * BYTES_PER_MB
MAXIMUM_ROW_COUNT = 2_000_000
MAXIMUM_COLUMN_COUNT = 1_000
MAXIMUM_UNPACKED_MB = 300
MAXIMUM_UNPACKED_SIZE = MAXIMUM_UNPACKED_MB * BYTES_PER_MB
MAXIMUM_SHEET_CELL_COUNT = 20_000_000


def check_limit(amount: int, limit: int, description: str) -> None:
    """Refuses the file when amount exceeds limit. description says what the file does."""
    if amount > limit:
        raise TooLargeError("file_too_large", f"{description} Split it into smaller files.")


def check_file_size(size: int) -> None:
    check_limit(size, MAXIMUM_FILE_SIZE, f"The file is larger than {MAXIMUM_FILE_MB} MB.")


def check_column_count(column_count: int) -> None:
    description = f"The file has more than {MAXIMUM_COLUMN_COUNT:,} columns."
    check_limit(column_count, MAXIMUM_COLUMN_COUNT, description)


def create_unreadable_error(message: str) -> InvalidInputError:
    return InvalidInputError("unreadable_file", message)
