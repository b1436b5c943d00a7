"""Time zones and countries, from the tzdata package."""

from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo


def _read_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


@cache
def get_country_by_time_zone() -> dict[str, str]:
    return {row[2]: row[0] for row in _read_table("zoneinfo/zone.tab")}


@cache
def get_country_names() -> dict[str, str]:
    return {row[0]: row[1] for row in _read_table("zoneinfo/iso3166.tab")}


@cache
def get_time_zone_names() -> frozenset[str]:
    """Return every valid name, including aliases and zones without a country such as UTC."""
    return frozenset(row[0] for row in _read_table("zones"))


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("Choose a time zone such as Europe/Helsinki")
    return name


@cache
def load_time_zone(name: str) -> ZoneInfo:
    # ZoneInfo's own cache keeps only the eight latest zones.
    return ZoneInfo(name)


def get_utc_offset_minutes(moment: datetime, time_zone: str) -> int:
    offset = moment.astimezone(load_time_zone(time_zone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def get_month_bounds(moment: datetime, time_zone: str) -> tuple[datetime, datetime]:
    """Return the start of `moment`'s calendar month in `time_zone`, and that of the next."""
    zone = load_time_zone(time_zone)
    local = moment.astimezone(zone)
    next_year, next_month_index = divmod(local.year * 12 + local.month, 12)
    return (
        datetime(local.year, local.month, 1, tzinfo=zone),
        datetime(next_year, next_month_index + 1, 1, tzinfo=zone),
    )
