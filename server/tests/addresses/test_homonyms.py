from types import SimpleNamespace

from hypothesis import given
from hypothesis import strategies as st

from doorpath.addresses.address import Address, measure_identity_distance
from doorpath.addresses.identity import select_same_address
from doorpath.addresses.importing.homonyms import MAX_SCANNED_COUNT, Homonyms

positions = st.just((None, None)) | st.tuples(st.floats(60.01, 60.03), st.floats(-0.01, 0.01))
addresses = st.builds(
    lambda postcode, city, position: Address("Main Street", "1", postcode, city, *position),
    st.sampled_from(["", "10115", "10115-1234", "10117", "80331"]),
    st.sampled_from(["", "Aubach", "Aubach am See", "Au", "Oberdorf"]),
    positions,
)


@given(addresses, st.lists(addresses, min_size=MAX_SCANNED_COUNT + 1, max_size=15))
def test_finds_as_near_a_record_as_a_full_scan(address, stored_addresses):
    records = [SimpleNamespace(address=stored) for stored in stored_addresses]

    def measure_distance(record):
        return record and measure_identity_distance(address, record.address)

    found = Homonyms(records).find_record(address)

    assert measure_distance(found) == measure_distance(select_same_address(address, records))
