"""Removes text that is certainly no part of the address."""

import re

from doorpath.addresses.normalization import FIRST_NUMBER_PATTERN, join_alternatives, split_words
from doorpath.addresses.remark_vocabulary import (
    AMBIGUOUS_INSTRUCTION_WORDS,
    ARTICLES,
    FILLER_WORDS,
    INSTRUCTION_WORDS,
    NUMBER_LABELS,
    PHONE_LABELS,
    REQUEST_WORDS,
    SHIPMENT_WORDS,
    TIME_PREPOSITIONS,
)
from doorpath.addresses.vocabulary import COUNTRY_NAMES

_SEGMENT_END = r"(?=[,()]| - |$)"

_PHONE_NUMBER = (
    # "Mobile 36602-1234" is a town with its postcode.
    rf"\b(?:{join_alternatives(PHONE_LABELS)})[.: ]+(?!\d{{5}}-\d{{4}}\b)\+?\(?\d[\d /().-]{{5,}}\d"
    r"|\+\d[\d /()-]{6,}\d|\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b|\b0(?:[ ./-]?\d){9,11}\b"
)
_LABELED_NUMBER = (
    r"\b(?:(?:gate|door|access|entry) )?(?<!post )(?<!postal )(?<!zip )(?<!pin )"
    rf"(?:{join_alternatives(NUMBER_LABELS)})(?: no| nr)?[.:# ]+(?=[\w-]*\d)[\w#*-]{{3,}}"
)
_EMAIL_ADDRESS = r"(?<![\w.+-])[\w.+-]+@[\w-]+\.[\w.-]+"
_TRACKING_NUMBER = r"\b\w{0,8}\d{10}\w*"
_CLOCK_TIME = r"\d{1,2}:\d\d(?: ?[ap]m| ?uhr| ?uur| ?h)?\b"
_TIME_PREFIX = rf"\b(?:(?:{join_alternatives(TIME_PREPOSITIONS)}) )?"
_HOURS = r"(?:\d{1,2}-)?\d{1,2}(?: ?pm| ?uhr| ?uur)\b"
_TIME = rf"{_TIME_PREFIX}(?:{_CLOCK_TIME}|{_HOURS})"
_AMOUNT = r"[£€$] ?\d+(?:[.,]\d\d\b)?|\b\d+[.,]\d\d ?(?:€|eur\b)"
_DATA_PATTERN = re.compile(
    rf"(?<!\w)(?:{_PHONE_NUMBER}|{_EMAIL_ADDRESS}|{_TRACKING_NUMBER}|{_AMOUNT}"
    rf"|(?P<short_number>{_LABELED_NUMBER}|{_TIME}))",
    re.IGNORECASE,
)
_STREET_WITHOUT_NUMBER_PATTERN = re.compile(r"\D*\w ")

_CARE_OF = r"\b(?:c/o|z\. ?hd\.?|t\.a\.v\.?|attn:?) [^,\d]+(?=,|$| \d{4})"
_QUANTITY = (
    rf"(?<=[ (])\d{{1,3}}(?:[.,]\d+(?= ?kg))? ?(?:x )?(?:{join_alternatives(SHIPMENT_WORDS)})\.?"
    rf"{_SEGMENT_END}|(?<= )x\d{{1,2}}{_SEGMENT_END}|(?<=, )\d{{1,2}}x{_SEGMENT_END}"
)
_FILLER = rf"(?:{join_alternatives(FILLER_WORDS)})"
_ARTICLE = rf"(?:{join_alternatives(ARTICLES)})"
_AMBIGUOUS_WORD = rf"(?:{join_alternatives(AMBIGUOUS_INSTRUCTION_WORDS)})"
_INSTRUCTION = (
    rf"(?:(?:[,(]| -) ?(?:(?:{_FILLER}|{_ARTICLE}) )*"
    rf"(?:{join_alternatives(INSTRUCTION_WORDS)}|ring (?:the )?bell|ring twice|de buren"
    rf"|{_FILLER} (?:{_ARTICLE} )?{_AMBIGUOUS_WORD}|{_AMBIGUOUS_WORD} {_FILLER})"
    rf"| (?:{join_alternatives(REQUEST_WORDS)}))\b"
    r"(?P<instruction>[^,)]*?)(?:\)|(?=,|$| \d{4,5} \w))"
)
_TRAILING_REMARK_PATTERN = re.compile(f"{_CARE_OF}|{_QUANTITY}|{_INSTRUCTION}", re.IGNORECASE)

# Every remark has one of these words, one of these signs, or ten digits. Most addresses have
# none, and testing for that is several times faster than the patterns above.
_KEYWORDS = (
    INSTRUCTION_WORDS
    | AMBIGUOUS_INSTRUCTION_WORDS
    | NUMBER_LABELS
    | PHONE_LABELS
    | SHIPMENT_WORDS
    | {"x", "pm", "uhr", "uur", "eur", "hd", "zhd", "v", "attn", "ring", "buren"}
)
_SIGN_PATTERN = re.compile(r"[@:/£€$+]|\d(?:[ ./()-]{0,2}\d){9}")
_WORD_PATTERN = re.compile(r"[^\W\d]+")

_EMPTY_SEGMENT_PATTERN = re.compile(r"[ (#-]*,[ ,)-]*")


def _replace_data(match: re.Match[str]) -> str:
    """Keep the first number after a street, as in "Berga 1:23" and "Rue de la Commande 120"."""
    follows_street = _STREET_WITHOUT_NUMBER_PATTERN.fullmatch(match.string, 0, match.start())
    return match[0] if match["short_number"] and follows_street else ","


def _replace_trailing_remark(match: re.Match[str]) -> str:
    """Keep a street that starts like an instruction, as in "7, Call Lane"."""
    words = split_words(match["instruction"] or "")
    is_street = any(word.is_street_type and word.folded not in FILLER_WORDS for word in words)
    return match[0] if is_street else ","


def _remove_phrases(text: str) -> str:
    if _KEYWORDS.isdisjoint(_WORD_PATTERN.findall(text.lower())) and not _SIGN_PATTERN.search(text):
        return text
    address = _DATA_PATTERN.sub(_replace_data, text)
    first_number = FIRST_NUMBER_PATTERN.search(address)
    first_word = _WORD_PATTERN.search(address)
    if first_number is None:
        return text
    start = max(first_number.end(), first_word.end() if first_word else 0)
    rest = _TRAILING_REMARK_PATTERN.sub(_replace_trailing_remark, address[start:])
    address = address[:start] + rest
    return text if address == text else _EMPTY_SEGMENT_PATTERN.sub(", ", address).strip(", ")


def remove_remarks(text: str, country: str | None) -> str:
    """Remove contact and shipment data, delivery instructions and the name of `country`."""
    text = _remove_phrases(text)
    address, _, last_segment = text.rpartition(",")
    is_country = last_segment.strip().lower() in COUNTRY_NAMES.get(country or "", ())
    return address if is_country and address else text
