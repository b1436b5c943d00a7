"""Finds where a house number starts and ends in a list of tokens."""

import re
from typing import NamedTuple

from doorpath.addresses.normalization import CANONICAL_NUMBER_SUFFIXES, Token, build_number_key
from doorpath.addresses.vocabulary import (
    BLOCK_SUFFIXES,
    ROMAN_FLOORS,
    UNIT_AFTER_SLASH_COUNTRIES,
    UNIT_BEFORE_SLASH_COUNTRIES,
)

MAX_NUMBER_TOKENS = 8
MAX_NUMBER_DIGITS = 6
MAX_SUFFIX_LENGTH = 4

_ATTACHING_SEPARATORS = frozenset({"", "-", "/", ";"})
_INITIALS_PATTERN = re.compile(r"[A-Z]\.-?[A-Z]\.", re.IGNORECASE)
_SPLIT_POSTCODE_PATTERN = re.compile(r"\d{3} \d{2}\b|\d{2}-\d{3}\b|\d{4}-\d{3}\b")


class HouseNumber(NamedTuple):
    """One way to read a run such as "52 B": as "52 B", or as "52" with the unit "B"."""

    text: str
    key: str
    unit: str | None = None
    needs_listed_unit: bool = False
    """True when `unit` could equally be part of a house number that has no record."""


def is_attached(token: Token) -> bool:
    return token.separator in _ATTACHING_SEPARATORS


def find_number_start(tokens: list[Token], index: int) -> int | None:
    """Return where the house number with the digits `tokens[index]` starts, if one does."""
    token = tokens[index]
    if not token.is_number or len(token.word.folded) > MAX_NUMBER_DIGITS:
        return None
    if index == 0:
        return 0
    previous = tokens[index - 1]
    if previous.is_number:
        return None if is_attached(token) else index
    has_letter_prefix = len(previous.word.folded) == 1 and token.separator == ""
    if has_letter_prefix or previous.word.canonical == "vl":
        is_continuation = index > 1 and tokens[index - 2].is_number and is_attached(previous)
        return None if is_continuation else index - 1
    return index


def _continues_number(text: str, previous: Token, token: Token) -> bool:
    value = token.word.folded
    if is_attached(token):
        return token.is_number or len(value) <= MAX_SUFFIX_LENGTH
    if not token.is_number:
        if "," in token.separator:
            return value in BLOCK_SUFFIXES
        is_elided = text.startswith(("'", "’"), token.end)
        is_lettered_block = len(value) == 2 and value.startswith("к")  # "21 кБ"
        is_initial = text.startswith(".", token.end) and (
            token.is_set_apart or _INITIALS_PATTERN.match(text, token.start) is not None
        )
        is_letter = len(value) == 1 and not is_elided and not is_initial
        is_floor = value in ROMAN_FLOORS
        return is_letter or is_floor or is_lettered_block or value in CANONICAL_NUMBER_SUFFIXES
    if _SPLIT_POSTCODE_PATTERN.match(text, token.start):
        return False
    if token.separator == ", " and text.startswith(" ", token.end):
        return False  # A short postcode, as in "15, 101 Reykjavik".
    is_range = previous.is_number and token.separator.strip() == "-"
    return len(value) <= (4 if is_range else 3)


def find_number_ends(text: str, tokens: list[Token], index: int) -> list[int]:
    """Return, in ascending order, each end index that the number at `index` can have."""
    ends = [index + 1]
    for end in range(index + 1, min(len(tokens), index + MAX_NUMBER_TOKENS)):
        if not _continues_number(text, tokens[end - 1], tokens[end]):
            break
        ends.append(end + 1)
    return ends


def get_source_text(text: str, tokens: list[Token]) -> str:
    return text[tokens[0].start : tokens[-1].end] if tokens else ""


def _is_certain_unit(number: list[Token], unit: list[Token], country: str | None) -> bool:
    if unit[0].separator == "/":
        return country in UNIT_AFTER_SLASH_COUNTRIES
    # "5 A 12" is apartment 12 of "5 A", but "5 k 12" is block 12.
    suffix = number[-1]
    is_letter_suffix = not suffix.is_number and suffix.word.folded not in CANONICAL_NUMBER_SUFFIXES
    return is_letter_suffix and len(unit) == 1 and unit[0].is_number and unit[0].separator == " "


def list_house_numbers(text: str, run: list[Token], country: str | None) -> list[HouseNumber]:
    """Return every reading of the tokens `run`, longest house number first."""
    numbers = [HouseNumber(get_source_text(text, run), build_number_key(run))]
    for length in range(len(run) - 1, 0, -1):
        number, unit = run[:length], run[length:]
        is_unit_first = unit[0].separator == "/" and country in UNIT_BEFORE_SLASH_COUNTRIES
        if is_unit_first:
            number, unit = unit, number
        if any(token.is_number for token in number):
            numbers.append(
                HouseNumber(
                    text=get_source_text(text, number),
                    key=build_number_key(number),
                    unit=get_source_text(text, unit),
                    needs_listed_unit=not (
                        is_unit_first or _is_certain_unit(number, unit, country)
                    ),
                )
            )
    return numbers
