"""Text after an address that would otherwise be read as the name of another locality."""

import re

from doorpath.addresses.vocabulary import COUNTRY_NAMES

_CARE_OF = r"\b(?:c/o|z\. ?hd\.?|attn:?) [^,\d]+(?=,|$| \d{4})"
_PHONE_NUMBER = r"(?:\b(?:tel|phone)[.:]* ?)?(?:\+\d[\d /()-]{6,}\d|\(?\b\d{3}\)?[ -]\d{3}-\d{4}\b)"
_INSTRUCTION_WORDS = (
    r"\b(?:please|leave|knock|buzz|doorbell|bitte|klingeln?"
    r"|(?:rear|back|side|front|main) (?:door|entrance))\b"
)
_INSTRUCTION = rf"(?:[,(]| -)[^,(\d]*{_INSTRUCTION_WORDS}[^,)\d]*(?:\)|(?=,|$))"
_REMARK_PATTERN = re.compile(f"{_CARE_OF}|{_PHONE_NUMBER}|{_INSTRUCTION}", re.IGNORECASE)
_DIGIT_PATTERN = re.compile(r"\d")


def remove_remarks(text: str, country: str | None) -> str:
    """Remove a c/o name, a phone number, a delivery instruction and the name of `country`."""
    first_digit = _DIGIT_PATTERN.search(text)
    if first_digit is None:
        return text
    start = first_digit.end()
    text = text[:start] + _REMARK_PATTERN.sub(",", text[start:]).rstrip(", ")
    address, _, last_segment = text.rpartition(",")
    is_country = last_segment.strip().lower() in COUNTRY_NAMES.get(country or "", ())
    return address if is_country else text
