"""Fictional data for the first start."""

from dev.factories import PharmacyFactory, StaffFactory


def seed_database() -> None:
    StaffFactory(email="staff@raftan.example")
    PharmacyFactory(name="Çınar Eczanesi", member__email="buyer@raftan.example")
    PharmacyFactory(name="Kordon Eczanesi", member__email="seller@raftan.example")
