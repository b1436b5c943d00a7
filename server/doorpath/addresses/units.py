"""Units (apartments, staircases, floors) in address text and in a door's unit ranges."""

import re

from doorpath.addresses.normalization import FIRST_NUMBER_PATTERN, join_alternatives
from doorpath.addresses.vocabulary import (
    FLOOR_KEYWORDS,
    FLOOR_SIDES,
    TRAILING_UNIT_KEYWORDS,
    UNIT_KEYWORDS,
)

MIN_POSTCODE_LENGTH = 5

_LETTER = r"[^\W\d_]"
_DESIGNATOR = rf"(?:{_LETTER}{{0,2}}-?\d{{1,5}}{_LETTER}?(?:[-/]\w{{1,4}})?|{_LETTER})(?![\w'’])"
_KEYWORDS = join_alternatives(UNIT_KEYWORDS | TRAILING_UNIT_KEYWORDS)
_FLOORS = join_alternatives(FLOOR_KEYWORDS)
_SIDE = rf"(?: ?(?:{join_alternatives(FLOOR_SIDES)})\b\.?)?"
_UNIT_PATTERN = re.compile(
    r"(?:\b(?=\w)|(?=#))"  # Rejects most positions at once.
    rf"(?:(?:(?P<keyword>{_KEYWORDS})(?!{_LETTER})[.:]? ?(?:(?:#|no\.|nr\.?) ?)?|# ?)"
    rf"(?P<unit>{_DESIGNATOR})"
    rf"|\b\d{{1,2}}(?:\. ?|(?:st|nd|rd|th|er|e|ème|°) |(?<=, \d) )(?:{_FLOORS})\b\.?{_SIDE}"
    rf"|(?<=, )(?:\d{{1,2}}|st)\. ?(?:th|tv|mf)\b\.?"  # Danish floor and side
    rf"|\b(?P<floor>{_FLOORS})\.? ?-?\d{{1,2}}(?:-\d{{1,2}})?\b"
    rf"|\b(?:ground floor|erdgeschoss|hinterhaus|vorderhaus|rdc|(?<=, )[edu]g)\b{_SIDE}"
    rf"|\b\d{{1,2}}\.?°(?: ?(?P<door>{_DESIGNATOR})(?=,|$))?{_SIDE})",
    re.IGNORECASE,
)
_LEADING_PATTERN = re.compile(r"(?:^|, ?)$")
_WORD_FOLLOWS_PATTERN = re.compile(rf"\.? ?(?!(?:{_KEYWORDS}|{_FLOORS})\b){_LETTER}", re.IGNORECASE)
_REPEATED_SEPARATOR_PATTERN = re.compile(r"[ ,/-]*\0[\0 ,/-]*")
_RANGE_PATTERN = re.compile(r"(\D*)(\d+)-\1?(\d+)|(\D)-(\D)")
_UNIT_PART_PATTERN = re.compile(rf"\d+|{_LETTER}+")


def _is_unit_phrase(match: re.Match[str]) -> bool:
    """Tell a unit from the same words in a street name, as in "Am Stock 3" or "Old Flat 7"."""
    text = match.string
    keyword = (match["keyword"] or match["floor"] or "").lower()
    before = text[: match.start()]
    unit = match["unit"] or ""
    # As in "M.G. Road" and "Frankfurt/M. 60313".
    if keyword == "m" and (unit.isalpha() or len(unit) >= MIN_POSTCODE_LENGTH):
        return False
    if FIRST_NUMBER_PATTERN.search(before):
        # In "12 Rue M. L. King" and "12 Top O Hill Road" the letter is part of the street.
        return not (
            keyword in TRAILING_UNIT_KEYWORDS
            and unit.isalpha()
            and _WORD_FOLLOWS_PATTERN.match(text, match.end())
            and not _LEADING_PATTERN.search(before)
        )
    return (
        keyword not in TRAILING_UNIT_KEYWORDS
        and _LEADING_PATTERN.search(before) is not None
        and FIRST_NUMBER_PATTERN.search(text, match.end()) is not None
    )


def extract_unit(text: str) -> tuple[str, str | None]:
    """Return `text` without its unit and floor phrases, and the unit. A floor is not a unit."""
    units: list[str] = []

    def remove_phrase(match: re.Match[str]) -> str:
        if not _is_unit_phrase(match):
            return match[0]
        if unit := match["unit"] or match["door"]:
            units.append(unit)
        return "\0"

    marked_text = _UNIT_PATTERN.sub(remove_phrase, text)
    if marked_text == text:
        return text, None
    return _REPEATED_SEPARATOR_PATTERN.sub(", ", marked_text).strip(", "), " ".join(units) or None


def _is_in_range(unit: str, unit_range: str) -> bool:
    match = _RANGE_PATTERN.fullmatch(unit_range)
    if match is None:
        return unit == unit_range
    prefix, first_number, last_number, first_letter, last_letter = match.groups()
    if first_letter:
        return len(unit) == 1 and first_letter <= unit <= last_letter
    number = unit.removeprefix(prefix) if unit.startswith(prefix) else ""
    return number.isdecimal() and int(first_number) <= int(number) <= int(last_number)


def is_unit_listed(unit: str, unit_ranges: str) -> bool:
    """Return whether `unit_ranges` ("A", "1-36", "2, 4") has `unit` or, for "B 9", its "B"."""
    parts = _UNIT_PART_PATTERN.findall(unit.casefold())
    ranges = re.split(r"[,;]", unit_ranges.casefold().replace("–", "-").replace(" ", ""))
    return any(
        _is_in_range(spelling, unit_range)
        for spelling in ("".join(parts), *parts[:1])
        for unit_range in ranges
        if unit_range
    )
