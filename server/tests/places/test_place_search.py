import pytest

from tsuide.places.areas import load_area_index
from tsuide.places.models import PlaceKind


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("吉祥寺", "吉祥寺駅"),
        ("きちじょうじ", "吉祥寺駅"),
        ("キチジョウジ", "吉祥寺駅"),
        ("ｷﾁｼﾞｮｳｼﾞ", "吉祥寺駅"),
        ("Kichijōji", "吉祥寺駅"),
        ("kitizyouzi", "吉祥寺駅"),
        ("Shimbashi", "新橋駅"),
        ("Ohtemachi", "大手町駅"),
        ("Kita-Senju Station", "北千住駅"),
        ("きたせんじゅえき", "北千住駅"),
        ("JR恵比寿駅", "恵比寿駅"),
        ("山手線 田町", "田町駅"),
        ("自由ヶ丘", "自由が丘駅"),
        ("新宿3丁目駅", "新宿三丁目駅"),
        ("あきはば", "秋葉原駅"),
        ("Kamakura City", "鎌倉市"),
        ("Suginami-ku", "杉並区"),
        ("久留米市", "久留米市"),
        ("あいちけん", "愛知県"),
        ("〒１８０ー００００", "武蔵野市"),
    ],
)
async def test_first_result_matches_spelling(search_places, query, expected_name):
    assert (await search_places(query))[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_context"),
    [
        ("東京都府中市", "東京都"),
        ("府中市 広島", "広島県"),
        ("Fuchu City, Hiroshima, Japan", "広島県"),
        ("大阪市北区", "大阪府大阪市"),
    ],
)
async def test_qualifier_selects_among_namesakes(search_places, query, expected_context):
    assert (await search_places(query))[0]["context"] == expected_context


async def test_context_distinguishes_namesakes(search_places):
    places = await search_places("府中市")

    assert {place["context"] for place in places if place["name"] == "府中市"} == {
        "東京都",
        "広島県",
    }


async def test_station_context_names_prefecture_and_line(search_places):
    assert (await search_places("府中駅 東京"))[0]["context"] == "東京都 京王線"


@pytest.mark.parametrize("query", ["東京都武蔵野市架空町1-2-3", "1-2-3 Kakucho, Musashino-shi"])
async def test_unknown_town_resolves_to_municipality(search_places, query):
    assert [place["name"] for place in await search_places(query)] == ["武蔵野市"]


async def test_short_prefix_returns_ten_results(search_places):
    assert len(await search_places("s")) == 10


@pytest.mark.parametrize("query", ["", " ", "%", "_", "'", "\\", "ー", "xyzzy", "000-0000", "😀"])
async def test_query_without_match_returns_empty_list(search_places, query):
    assert await search_places(query) == []


@pytest.mark.parametrize("query", ["a" * 201, "渋\x00谷"])
async def test_invalid_query_returns_422_naming_q(client, worker, query):
    response = await client.get("/places/search", params={"q": query}, auth=worker)

    assert (response.status_code, response.json()["field_errors"][0]["field"]) == (422, "q")


async def test_search_requires_authentication(client):
    response = await client.get("/places/search", params={"q": "渋谷"})

    assert response.status_code == 401


def test_bundle_has_every_prefecture_and_municipality():
    kinds = [area.kind for area in load_area_index().by_code.values()]

    assert (kinds.count(PlaceKind.PREFECTURE), kinds.count(PlaceKind.MUNICIPALITY)) == (47, 1741)
