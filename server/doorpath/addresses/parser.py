"""The address parser that search, stop lists, contributions and import share.

Text such as "4 Avenue du 8 Mai Paris" has several possible divisions into street, house number
and locality. The parser returns all of them, most plausible first, and the stored records
decide between them.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import lru_cache

from doorpath.addresses.house_numbers import (
    HouseNumber,
    find_number_ends,
    find_number_start,
    is_attached,
    list_house_numbers,
)
from doorpath.addresses.normalization import (
    CACHE_SIZE,
    Token,
    Word,
    build_name_key,
    clean_text,
    list_name_words,
    split_compound,
    starts_ordinal,
    tokenize_text,
)
from doorpath.addresses.number_words import HOUSE_NUMBER_WORDS
from doorpath.addresses.remarks import remove_remarks
from doorpath.addresses.units import extract_unit
from doorpath.addresses.vocabulary import DIRECTIONS, NUMBER_MARKERS, UNABBREVIATED_ENDINGS

MAX_TOKENS = 40
MAX_STREET_TOKENS = 10
MAX_LAYOUTS = 4
# Below that of a street alone: only a record tells "One Broadway" from "Seven Sisters Road".
NUMBER_WORD_PLAUSIBILITY = -0.5

ALPHANUMERIC_POSTCODE = r"[a-z]{1,2}\d[a-z\d]?[ ]?\d[a-z]{2}|[a-z]\d[a-z][ ]?\d[a-z]\d"
_ALPHANUMERIC_POSTCODE_PATTERN = re.compile(rf"\b(?:{ALPHANUMERIC_POSTCODE})\b", re.IGNORECASE)
_FIELD_SEPARATOR_PATTERN = re.compile(r"[\t|;](?<!\d;(?=\d| \d{1,3}\b))[\t ]*")


@dataclass(slots=True)
class Layout:
    """A house number and the side of it on which the street is."""

    numbers: list[HouseNumber]
    number_range: range
    street_range: range
    """The tokens up to the next comma. The street may be only those nearest to the number."""
    plausibility: float
    has_number_word: bool = False

    @property
    def is_street_first(self) -> bool:
        return bool(self.numbers) and self.street_range.start < self.number_range.start


@dataclass(slots=True, eq=False)
class Reading:
    """One division of the text into street, house number and surrounding tokens."""

    layout: Layout
    street: list[Token]
    leading: list[Token]
    """The tokens before the address: a company, a person or a locality."""
    trailing: list[Token]
    """The tokens after the address: the locality."""
    has_adjacent_leading: bool
    """True when no comma separates `leading` from the address."""
    words: tuple[Word, ...] = field(init=False)
    street_key: str = field(init=False)

    def __post_init__(self) -> None:
        self.words = list_name_words(self.street)
        self.street_key = build_name_key(self.words)


@dataclass(slots=True)
class ParsedAddress:
    text: str
    """The cleaned text without its unit and remarks. Token offsets refer to it."""
    tokens: list[Token]
    unit: str | None
    readings: list[Reading]


@lru_cache(maxsize=CACHE_SIZE)
def has_street_type(word: Word) -> bool:
    """Return whether `word` is a street type or a compound that ends in one."""
    return (
        word.is_street_type
        or word.folded.endswith(UNABBREVIATED_ENDINGS)
        or bool(split_compound(word.folded)[1])
    )


def _starts_segment(tokens: list[Token], index: int) -> bool:
    return index in (0, len(tokens)) or "," in tokens[index].separator


def _find_segment_start(tokens: list[Token], end: int) -> int:
    start = end - 1
    while not _starts_segment(tokens, start) and end - start < MAX_STREET_TOKENS:
        start -= 1
    return start


def _find_segment_end(tokens: list[Token], start: int) -> int:
    end = start + 1
    while not _starts_segment(tokens, end) and end - start < MAX_STREET_TOKENS:
        end += 1
    return end


def _rate_layout(tokens: list[Token], number: range, street: range, is_first_number: bool) -> float:
    start, end = min(number.start, street.start), max(number.stop, street.stop)
    street_words = [token.word for token in tokens[street.start : street.stop]]
    digit_count = max([len(token.word.folded) for token in tokens[number.start : number.stop]])
    is_ordinal = starts_ordinal(tokens, number.start) and any(
        token.is_number and len(token.word.folded) < 4 for token in tokens[number.stop :]
    )
    is_street_first = street.start < number.start
    ends_segment = end == len(tokens) or tokens[end].is_set_apart
    is_postcode_like = digit_count >= (5 if is_first_number else 4) and number.start > 0
    is_day_of_month = number.stop < len(tokens) and tokens[number.stop].separator == ". "
    last = tokens[number.stop - 1]
    takes_direction = last.separator == " " and last.word.canonical in DIRECTIONS
    return (
        1.5 * any(map(has_street_type, street_words))
        + 2.0 * (_starts_segment(tokens, start) and ends_segment)
        + 1.0 * (number.start == 0)
        + 0.5 * is_street_first
        - 4.0 * is_postcode_like
        - 1.25 * (not is_first_number)
        - 1.0 * (takes_direction and not is_street_first)
        - 1.0 * all(word.is_generic for word in street_words)
        - 1.0 * is_day_of_month
        - 2.0 * is_ordinal
        - 0.5 * _starts_segment(tokens, max(number.start, street.start))
        - 1.0 * (not is_street_first and tokens[street.start].separator == " - ")
        - 1.0 * (is_street_first and tokens[street.stop - 1].is_number)
        - 0.01 * number.start
    )


def _follows_number_marker(tokens: list[Token], index: int) -> bool:
    previous = tokens[index - 1].word.folded if index > 0 else ""
    is_short_marker = previous == "n" and tokens[index].separator.startswith((".", "°"))
    return previous in NUMBER_MARKERS or (is_short_marker and index > 1)


def _list_layouts(text: str, tokens: list[Token], country: str | None) -> Iterator[Layout]:
    postcode = _ALPHANUMERIC_POSTCODE_PATTERN.search(text)
    postcode_offsets = range(*postcode.span()) if postcode else range(0)
    number_indexes = [index for index, token in enumerate(tokens) if token.is_number]
    cardinal_indexes = (index for index in number_indexes if not starts_ordinal(tokens, index))
    first_cardinal_index = next(cardinal_indexes, len(tokens))
    for index in number_indexes:
        start = find_number_start(tokens, index)
        if start is None or tokens[index].start in postcode_offsets:
            continue
        ends = find_number_ends(text, tokens, index)
        outer_start = start - _follows_number_marker(tokens, start)
        divisions = []
        if outer_start > 0:
            street = range(_find_segment_start(tokens, outer_start), outer_start)
            divisions.append((ends[-1], street))
        # Longest number first: "34 b Rue Haute" is more often "34 b" than street "b Rue Haute".
        for end in reversed(ends):
            if end == len(tokens) or is_attached(tokens[end]):
                continue
            if _starts_segment(tokens, outer_start) or not _starts_segment(tokens, end):
                divisions.append((end, range(end, _find_segment_end(tokens, end))))
        for end, street in divisions:
            if all(tokens[position].is_number for position in street):
                continue
            number = range(outer_start, end)
            numbers = list_house_numbers(text, tokens[start:end], country)
            plausibility = _rate_layout(tokens, number, street, index <= first_cardinal_index)
            yield Layout(numbers, number, street, plausibility)


def _list_street_ranges(tokens: list[Token], layout: Layout) -> list[range]:
    """Return the token ranges that can be the street, the whole `street_range` first."""
    start, stop = layout.street_range.start, layout.street_range.stop
    if layout.is_street_first:
        ranges = [range(index, stop) for index in range(start, stop)]
        if start > 0:  # A stored street name can contain a comma.
            ranges.append(range(_find_segment_start(tokens, start), stop))
    else:
        ranges = [range(start, index) for index in range(stop, start, -1)]
        if stop < len(tokens):
            ranges.append(range(start, _find_segment_end(tokens, stop)))
    return ranges


def _list_readings(tokens: list[Token], layout: Layout) -> Iterator[Reading]:
    for street in _list_street_ranges(tokens, layout):
        start = min(street.start, layout.number_range.start)
        reading = Reading(
            layout=layout,
            street=tokens[street.start : street.stop],
            leading=tokens[:start],
            trailing=tokens[max(street.stop, layout.number_range.stop) :],
            has_adjacent_leading=not _starts_segment(tokens, start),
        )
        if reading.street_key:
            yield reading


def _list_numberless_layouts(tokens: list[Token]) -> Iterator[Layout]:
    """Yield the first two segments as streets without a house number."""
    start = 0
    for plausibility in (0.0, -1.0):
        if start < len(tokens):
            end = _find_segment_end(tokens, start)
            yield Layout([], range(start, start), range(start, end), plausibility)
            start = end


def _list_number_word_layouts(text: str, tokens: list[Token]) -> Iterator[Layout]:
    """Yield "One Broadway" as a number and a street."""
    for index, token in enumerate(tokens):
        if (
            token.word.folded in HOUSE_NUMBER_WORDS
            and _starts_segment(tokens, index)
            and not _starts_segment(tokens, index + 1)
        ):
            numbers = list_house_numbers(text, [token], country=None)
            street = range(index + 1, _find_segment_end(tokens, index + 1))
            number = range(index, index + 1)
            yield Layout(numbers, number, street, NUMBER_WORD_PLAUSIBILITY, has_number_word=True)


def parse_address(text: str, country: str | None = None) -> ParsedAddress:
    """Parse one address. `country` decides how "12/3" is read, and whose name is a remark."""
    line = clean_text(_FIELD_SEPARATOR_PATTERN.sub(", ", text))
    address_text, unit = extract_unit(remove_remarks(line, country))
    tokens = tokenize_text(address_text)[:MAX_TOKENS]
    layouts = list(_list_layouts(address_text, tokens, country))
    if not any(layout.plausibility > 0 for layout in layouts):
        layouts += _list_number_word_layouts(address_text, tokens)
        layouts += _list_numberless_layouts(tokens)
    layouts.sort(key=lambda layout: -layout.plausibility)
    readings = [
        reading for layout in layouts[:MAX_LAYOUTS] for reading in _list_readings(tokens, layout)
    ]
    return ParsedAddress(address_text, tokens, unit, readings)
