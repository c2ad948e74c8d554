"""Reduces the spellings of a name to one key. Names and queries go through the same rules."""

import re
import unicodedata

KANJI = "\u3400-\u9fff々"
KANJI_DIGITS = "〇一二三四五六七八九"

# Kunrei romanization, in the order of the hiragana block from ぁ to ゖ.
HIRAGANA_ROMAJI = (
    "a a i i u u e e o o ka ga ki gi ku gu ke ge ko go sa za si zi su zu se ze so zo "
    "ta da ti zi _ tu zu te de to do na ni nu ne no ha ba pa hi bi pi hu bu pu he be pe ho bo po "
    "ma mi mu me mo _ya ya _yu yu _yo yo ra ri ru re ro wa wa i e o n bu ga ga"
)
KANA_TO_ROMAJI = {
    ord(first_kana) + index: romaji
    for first_kana in "ぁァ"
    for index, romaji in enumerate(HIRAGANA_ROMAJI.split())
}
KANJI_VARIANTS = str.maketrans(
    "澤濱邊邉嶋嶌﨑嵜髙龍檜櫻國條惠槇藪籠曾彌舘諌冨螢廣德",
    "沢浜辺辺島島崎崎高竜桧桜国条恵槙薮篭曽弥館諫富蛍広徳",
)
MACRON_VOWELS = str.maketrans("āīūēōâîûêô", "aiueoaiueo")
HEPBURN_TO_KUNREI = {
    "shi": "si", "sh": "sy", "tchi": "ti", "tch": "ty", "chi": "ti", "ch": "ty", "tsu": "tu",
    "fu": "hu", "ji": "zi", "jy": "zy", "j": "zy", "dzu": "zu", "du": "zu", "di": "zi", "wo": "o",
}  # fmt: skip

KANJI_NUMBER_PATTERN = re.compile("[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九]")
HEPBURN_PATTERN = re.compile("|".join(HEPBURN_TO_KUNREI))
# 霞ヶ関, 霞が関 and 霞関 are one name, as are 四ツ谷 and 四谷.
CONNECTIVE_PATTERN = re.compile(rf"(?<=[{KANJI}\d])[ヶケヵがガのノ之ツッつ](?=[{KANJI}]|$)")
PUNCTUATION_PATTERN = re.compile(r"[^\w-]|[_ー]|(?<!\d)-|-(?!\d)")
ROMAJI_RULES = [
    (re.compile(r"m(?=[bmp])"), "n"),
    (re.compile(r"oh(?![aiueoy])"), "o"),
    (re.compile(r"o[ou]+"), "o"),
    (re.compile(r"([a-z])\1+"), r"\1"),
]


def convert_kanji_number(match: re.Match[str]) -> str:
    tens, ten_sign, ones = match[0].rpartition("十")
    value = KANJI_DIGITS.index(ones or "〇")
    if ten_sign:
        value += 10 * KANJI_DIGITS.index(tens or "一")
    return str(value)


def normalize_text(text: str) -> str:
    """Unify widths, case, kanji variants and the notations of a block number."""
    text = unicodedata.normalize("NFKC", text).lower()
    text = text.translate(KANJI_VARIANTS).translate(MACRON_VOWELS).replace("大字", "")
    text = KANJI_NUMBER_PATTERN.sub(convert_kanji_number, text)
    text = re.sub(r"(?<=\d)(丁目?|ちょうめ|[ -]?chome|[ーの‐‑–—―−](?=\d))", "-", text)
    # Hokkaido's grid addresses are abbreviated: 南3西4 is 南3条西4丁目.
    return re.sub(r"([南北]\d+)(?=[東西]\d)", r"\1条", text)


def fold_text(normalized_text: str) -> str:
    """Romanize kana, and drop what spellings disagree on: long vowels and doubled consonants."""
    text = CONNECTIVE_PATTERN.sub("", normalized_text).replace("駅", "eki")
    text = text.translate(KANA_TO_ROMAJI).replace("i_y", "y")
    text = PUNCTUATION_PATTERN.sub("", text)
    text = HEPBURN_PATTERN.sub(lambda match: HEPBURN_TO_KUNREI[match[0]], text)
    for pattern, replacement in ROMAJI_RULES:
        text = pattern.sub(replacement, text)
    return text


def build_search_key(name: str) -> str:
    return fold_text(normalize_text(name))
