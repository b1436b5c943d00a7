"""The totals and notes below a table are reported, and streets with such names are imported."""

import pytest

from doorpath.addresses.address import Address


@pytest.mark.parametrize(
    "footer",
    [
        "Total: 5",
        "TOTAL 5",
        "Grand total = 1,204",
        "Total: 5 addresses",
        "Number of addresses 5",
        "Checked: 5",
        "(5 rows)",
        "(1 row)",
        "5 records found",
        "Page 1 of 3",
        "Exported by Maria on 5 January 2026",
        "Source: Address register 2026",
        "© 2026 City of Aubach",
        "Summe 5",
        "Stand: März 2026",
        "Итого 5",
        "Seite 3",
        "Seite 1 von 3",
        "Page 2 - Address list",
        "Route: 5",
        "Row count: 5",
        "Total row count 5",
        "Total for Main Street: 5",
        "Summe Lindenstraße 5",
        "Printed by Dr Smith 2026",
        "Exported 5 Jan 2026, 12345 rows",
        "© 2026 Survey Office St Albans",
        "Note: 5 Main Street is closed",
    ],
)
def test_reports_the_footer_of_a_single_column(run_import, list_addresses, footer):
    result = run_import(f"Address\nLindenhof 5\n{footer}\n")

    assert f"row 3, column Address: {footer!r} is a total or a note" in result.stdout
    assert list_addresses() == [Address("Lindenhof", "5")]


@pytest.mark.parametrize("footer", ["Total,5,", "Checked:,5,", "Total,5,-"])
def test_reports_a_footer_that_spans_columns(run_import, list_addresses, footer):
    result = run_import(f"Street,Number,City\nLindenhof,5,Aubach\n{footer}\n")

    assert "is a total or a note" in result.stdout
    assert list_addresses() == [Address("Lindenhof", "5", city="Aubach")]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 Page Street", Address("Page Street", "5")),
        ("5 Savile Row", Address("Savile Row", "5")),
        ("12 Page Hill", Address("Page Hill", "12")),
        ("5a Page Row", Address("Page Row", "5a")),
        ("Total Lane 3", Address("Total Lane", "3")),
        ("Totara 5", Address("Totara", "5")),
        ("Sivu-Kaari 4", Address("Sivu-Kaari", "4")),
        ("Seite 3, Aubach", Address("Seite", "3", city="Aubach")),
        ("Summe 2, 10115 Aubach", Address("Summe", "2", "10115", "Aubach")),
        ("Sumatralaan 5", Address("Sumatralaan", "5")),
        ("Kleine Seite 5", Address("Kleine Seite", "5")),
        ("La Source 5", Address("La Source", "5")),
        ("Lindenstraße: 5", Address("Lindenstraße", "5")),
        ("Lindenhof Nr.: 5", Address("Lindenhof", "5")),
        ("5 Page, San Francisco 94102", Address("Page", "5", "94102", "San Francisco")),
    ],
)
def test_imports_an_address_that_resembles_a_footer(run_import, list_addresses, text, expected):
    run_import(f"Address\n{text}\n")

    assert list_addresses() == [expected]


def test_imports_a_street_named_like_a_footer_when_the_row_has_a_city(run_import, list_addresses):
    run_import("Street,Number,City\nPage,5,San Francisco\n")

    assert list_addresses() == [Address("Page", "5", city="San Francisco")]
