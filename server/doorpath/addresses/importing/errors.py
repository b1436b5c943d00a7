class ImportFileError(Exception):
    """A file that cannot be imported at all. The message names the cause and the remedy."""


class RowError(Exception):
    """A row that is skipped. `field` is a key of `columns.HEADER_NAMES`, when one is at fault."""

    def __init__(self, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.field = field
