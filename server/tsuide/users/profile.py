"""Normalizes profile fields from the forms in which people type them."""

import re
import unicodedata
from datetime import date

from pydantic_core import PydanticCustomError

HIRAGANA_TO_KATAKANA = {code: code + 0x60 for code in range(ord("ぁ"), ord("ゖ") + 1)}
KANA_NAME_PATTERN = re.compile("[ァ-ヺ][ァ-ヺー・= ]*")
# A Japanese keyboard types the long vowel mark ー where a hyphen is meant.
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s().\-‐-―−ー]")
JAPAN_COUNTRY_CODE_PATTERN = re.compile(r"^\+810?")
# Mobile and IP numbers have 11 digits, and landlines 10.
PHONE_NUMBER_PATTERN = re.compile(r"0[5-9]0\d{8}|0(?![5-9]0)[1-9]\d{8}", re.ASCII)


def normalize_kana_name(value: str) -> str:
    katakana = unicodedata.normalize("NFKC", value).translate(HIRAGANA_TO_KATAKANA)
    kana_name = " ".join(katakana.split())
    if not KANA_NAME_PATTERN.fullmatch(kana_name):
        raise PydanticCustomError("not_katakana", "expected katakana, such as ヤマダ ハナコ")
    return kana_name


def normalize_phone_number(value: str) -> str:
    compact_value = PHONE_SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", value))
    phone_number = JAPAN_COUNTRY_CODE_PATTERN.sub("0", compact_value)
    if not PHONE_NUMBER_PATTERN.fullmatch(phone_number):
        raise PydanticCustomError(
            "not_japanese_phone_number", "expected a Japanese number, such as 090-1234-5678"
        )
    return phone_number


def compute_age(birth_date: date, today: date) -> int:
    """A 29 February birthday counts from 1 March in a common year."""
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - int(is_before_birthday)
