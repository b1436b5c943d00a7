"""The keyset cursor of contribution lists: creation time in microseconds, then id."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


def encode_cursor(created_at: datetime, contribution_id: UUID) -> str:
    return f"{(created_at - EPOCH) // MICROSECOND}_{contribution_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    """Decode a `cursor` that matches CURSOR_PATTERN."""
    microseconds, contribution_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(contribution_id)
