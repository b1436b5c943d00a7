"""The invented people of the demo."""

from dataclasses import dataclass

from doorpath.organizations.models import MembershipStatus, Role


@dataclass(frozen=True)
class Person:
    email: str
    display_name: str
    role: Role = Role.COURIER
    status: MembershipStatus = MembershipStatus.ACTIVE


COURIER = Person("courier@example.com", "Maya Keller")
CONTRIBUTOR = Person("contributor@example.com", "Jonas Berg", Role.CONTRIBUTOR)
ADMIN = Person("admin@example.com", "Amira Haddad", Role.ADMIN)

SECOND_COURIER = Person("red-courier@example.com", "Luca Moretti")
SECOND_CONTRIBUTOR = Person("red-contributor@example.com", "Yusuf Demir", Role.CONTRIBUTOR)
SECOND_ADMIN = Person("red-admin@example.com", "Ingrid Olsen", Role.ADMIN)

MEMBER_OF_BOTH = Person("both@example.com", "Sam Rivera")
NON_MEMBER = Person("nobody@example.com", "Noor Visser")

COLLEAGUES = [
    Person("daniel@example.com", "Daniel Osei"),
    Person("hana@example.com", "Hana Novak"),
    Person("tomas@example.com", "Tomás Silva"),
    Person("elena@example.com", "Elena Petrova", Role.CONTRIBUTOR),
    Person("kai@example.com", "kai", status=MembershipStatus.INVITED),
]

# With the description that the preview and the terminal show.
TEST_LOGINS = {
    COURIER: "Courier at Swift Parcel",
    CONTRIBUTOR: "Contributor at Swift Parcel",
    ADMIN: "Admin at Swift Parcel",
    SECOND_COURIER: "Courier at Redleaf Grocers, with 2 unlocks a month",
    SECOND_ADMIN: "Admin at Redleaf Grocers",
    MEMBER_OF_BOTH: "Courier in both organizations",
    NON_MEMBER: "In no organization",
}
