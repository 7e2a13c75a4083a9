"""Normalizes identifiers as people type them. Each function returns None for an invalid one."""

import re

from stdnum.iso7064 import mod_97_10

# Whitespace, punctuation, and the invisible marks that a paste from contacts or a bank app adds.
SEPARATORS = re.compile(r"[\s().\-\u200b-\u2015\u202a-\u202e]")


def remove_separators(text: str) -> str:
    return SEPARATORS.sub("", text)


def normalize_iban(text: str) -> str | None:
    iban = remove_separators(text).upper()
    if not re.fullmatch("TR[0-9]{24}", iban):
        return None
    # Comparing the check digits, not the remainder, also refuses 00, 01 and 99.
    return iban if iban[2:4] == mod_97_10.calc_check_digits(f"{iban[4:]}TR") else None


def normalize_phone(text: str) -> str | None:
    match = re.fullmatch(r"(?:\+90|0090|90)?0?([2-58][0-9]{9})", remove_separators(text))
    return f"+90{match[1]}" if match else None


def normalize_license_no(text: str) -> str | None:
    digits = remove_separators(text)
    return digits if re.fullmatch("[0-9]{5,10}", digits) else None


def normalize_tax_no(text: str) -> str | None:
    digits = remove_separators(text)
    return digits if re.fullmatch("[0-9]{10}", digits) else None
