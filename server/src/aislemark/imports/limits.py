"""The size limits of an import file."""

from aislemark.errors import InvalidInputError, TooLargeError

MEGABYTE = 1024 * 1024
MAXIMUM_FILE_SIZE = 100 * MEGABYTE
MAXIMUM_ROW_COUNT = 2_000_000
MAXIMUM_COLUMN_COUNT = 1_000
MAXIMUM_UNPACKED_SIZE = 300 * MEGABYTE
MAXIMUM_SHEET_CELL_COUNT = 20_000_000


def check_limit(amount: int, limit: int, description: str) -> None:
    """Refuses the file when amount exceeds limit. description says what the file does."""
    if amount > limit:
        raise TooLargeError("file_too_large", f"{description} Split it into smaller files.")


def check_file_size(size: int) -> None:
    limit_mb = MAXIMUM_FILE_SIZE // MEGABYTE
    check_limit(size, MAXIMUM_FILE_SIZE, f"The file is larger than {limit_mb} MB.")


def check_column_count(column_count: int) -> None:
    description = f"The file has more than {MAXIMUM_COLUMN_COUNT:,} columns."
    check_limit(column_count, MAXIMUM_COLUMN_COUNT, description)


def create_unreadable_error(message: str) -> InvalidInputError:
    return InvalidInputError("unreadable_file", message)
