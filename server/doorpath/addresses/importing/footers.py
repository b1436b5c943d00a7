"""Recognizes the totals, page numbers and notes that reports print below their rows."""

import re

from doorpath.addresses.importing.errors import RowError
from doorpath.addresses.normalization import split_compound, split_words

_KEYWORDS = (
    r"(grand |sub-? ?)?totals?|sum|count|number of|rows?|records?|entries|items?|lines|results?"
    r"|addresses|buildings|stops|page|sheet|end of|as of|(last )?updated|exported|printed"
    r"|generated|created|copyright|version"
    r"|(gesamt|zwischen)?summe|gesamt(zahl)?|insgesamt|anzahl|zeilen|datensätze|einträge|adressen"
    r"|seite|erstellt|gedruckt|exportiert"
    r"|sous-total|nombre d[e'’]|lignes|adresses|totaal|aantal|pagina|yhteensä|sivu|totale|totalt"
    r"|suma|razem|итого|всего"
)
_FOOTER_PATTERN = re.compile(
    rf"[\W\d]*({_KEYWORDS})(?![^\W\d])"  # A keyword is the first word.
    r"|[^\d:=]*[^\d:=.][:=][\W\d]*$"  # "Checked: 5", but not "Lindenhof Nr.: 5"
    r"|(source|note|date|stand|quelle) ?:|©",
    re.IGNORECASE,
)
_POSTCODE_PATTERN = re.compile(r".*\d.*,.*\b\d{5}\b")


def _is_street(text: str) -> bool:
    """Return whether `text` has a postcode, or a name and a street type, which "1 row" has not."""
    words = [word for word in split_words(text) if not word.folded.isdecimal()]
    return bool(_POSTCODE_PATTERN.match(text)) or any(
        (word.is_street_type and len(words) > 1) or split_compound(word.canonical)[1]
        for word in words
    )


def check_not_footer(text: str, field: str) -> None:
    """Refuse "Total: 5" and "Page 1 of 3", and accept "5 Page Street"."""
    if _FOOTER_PATTERN.match(text) and not _is_street(text):
        raise RowError(f"{text!r} is a total or a note, not an address", field)
