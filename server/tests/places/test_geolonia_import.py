import pytest

from tsuide.places.geolonia import InvalidGeoloniaFileError

# Positions are invented.
TOWN_ROWS = [
    ["13", "13113", "渋谷区", "恵比寿一丁目", "エビス 1", 35.61, 139.71],
    ["13", "13113", "渋谷区", "恵比寿二丁目", "エビス 2", 35.62, 139.72],
    ["13", "13113", "渋谷区", "恵比寿三丁目", "エビス 3", 35.63, 139.73],
    ["01", "01101", "札幌市中央区", "北五条西十二丁目", "キタ5ジョウニシ 12", 43.06, 141.33],
    ["11", "11361", "秩父郡横瀬町", "大字横瀬", "オオアザヨコゼ", 35.98, 139.11],
    ["26", "26106", "京都市下京区", "東塩小路町", "ヒガシシオコウジチョウ", 34.98, 135.76],
    ["22", "22136", "浜松市浜北区", "貴布祢", "キブネ", 34.79, 137.78],
    ["13", "13113", "渋谷区", "位置不明町", "イチフメイチョウ", "", ""],
]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("東京都渋谷区恵比寿1-9-3", "恵比寿一丁目"),
        ("渋谷区恵比寿二丁目9番3号", "恵比寿二丁目"),
        ("〒150-0013 渋谷区恵比寿３ー９ー３ 青葉ビル2階", "恵比寿三丁目"),
        ("2-9-3 Ebisu, Shibuya-ku, Tokyo 150-0013", "恵比寿二丁目"),
        ("渋谷区恵比寿19-3", "恵比寿"),
        ("150-0013", "恵比寿"),
        ("札幌市中央区北5西12", "北五条西十二丁目"),
        ("秩父郡横瀬町横瀬5番地", "大字横瀬"),
        ("京都市下京区烏丸通塩小路下る東塩小路町901", "東塩小路町"),
    ],
)
async def test_address_resolves_to_finest_level(import_towns, search_places, query, expected_name):
    await import_towns(TOWN_ROWS)

    assert (await search_places(query))[0]["name"] == expected_name


async def test_town_of_abolished_ward_moves_to_current_ward(import_towns, search_places):
    await import_towns(TOWN_ROWS)

    assert (await search_places("貴布祢"))[0]["context"] == "静岡県浜松市浜名区"


async def test_ward_moves_to_median_of_its_towns(import_towns, search_places):
    await import_towns(TOWN_ROWS)

    assert (await search_places("下京区"))[0]["lat"] == pytest.approx(34.98)


async def test_import_replaces_earlier_towns(import_towns, search_places):
    await import_towns(TOWN_ROWS)

    await import_towns(TOWN_ROWS[:1])

    assert await search_places("貴布祢") == []


async def test_file_with_missing_column_is_refused(import_towns):
    with pytest.raises(InvalidGeoloniaFileError, match="緯度"):
        await import_towns([["13"]], columns=["都道府県コード"])


async def test_file_with_invalid_position_keeps_earlier_towns(import_towns, search_places):
    await import_towns(TOWN_ROWS)

    with pytest.raises(InvalidGeoloniaFileError):
        await import_towns([["13", "13113", "渋谷区", "東", "ヒガシ", "north", 139.7]])

    assert (await search_places("貴布祢"))[0]["name"] == "貴布祢"
