import pytest

from tests.factories.spots import create_spot
from tests.search.listing import list_names


@pytest.mark.parametrize(
    ("name", "query", "expected_highlight"),
    [
        ("Tower Bridge", "tow", "Tow"),
        ("Tower Bridge", "  TOWER   br ", "Tower Br"),
        ("Tower Bridge", "bridge", "Bridge"),
        ("Miradouro da Senhora do Monte", "senhora do m", "Senhora do M"),
        ("São Bento Station", "sao", "São"),
        ("Sa\u0303o Bento Station", "são", "Sa\u0303o"),
        ("Tromsø Harbour", "tromso", "Tromsø"),
        ("Łódź Fabryczna", "lodz", "Łódź"),
        ("İstanbul Ferry", "istanbul", "İstanbul"),
        ("Kadıköy Pier", "KADIKOY", "Kadıköy"),
        ("Straße des 17. Juni", "strasse", "Straße"),
        ("Straße des 17. Juni", "17 j", "17. J"),
        ("Þingvellir", "thing", "Þing"),
        ("Cầu Vàng Đà Nẵng", "da nang", "Đà Nẵng"),
        ("St. Paul’s Cathedral", "st paul's", "St. Paul’s"),
        ("St. Paul’s Cathedral", "pauls", "Paul’s"),
        ("Place de l'Étoile", "etoile", "Étoile"),
        ("Place de l'Étoile", "l’etoile", "l'Étoile"),
        ("Hawaiʻi Volcanoes", "hawaii", "Hawaiʻi"),
        ("Mont-Saint-Michel", "saint michel", "Saint-Michel"),
        ("Tokyo Tower", "ｔｏｋｙｏ", "Tokyo"),
        ("📷❤️ Pier 39", "pier", "Pier"),
        ("Hohen\u00adzollern", "hohenz", "Hohen\u00adz"),
        ("千本鳥居", "鳥居", "鳥居"),
        ("𠮷野山", "野山", "野山"),
        ("東京タワー", "東京　たわー", "東京タワー"),
        ("ガーデンプレイス", "ｶﾞｰﾃﾞﾝ", "ガーデン"),
        ("渋谷SKY", "sky", "SKY"),
        ("남산서울타워", "서울 타워", "서울타워"),
        ("광화문", "광홤", "광화문"),
        ("경복궁", "ㄱ", "경"),
        ("วัดอรุณ", "อรุณ", "อรุณ"),
        ("Красная площадь", "ПЛОЩ", "площ"),
        ("Воробьёвы горы", "воробьевы", "Воробьёвы"),
        ("Λόφος Ακρόπολης", "ΑΚΡΟΠΟΛΗΣ", "Ακρόπολης"),
        ("بُرْج خليفة", "برج", "بُرْج"),
    ],
)
async def test_query_matches_and_highlights(client, database, name, query, expected_highlight):
    await create_spot(database, name=name)

    response = await client.get("/spots", params={"q": query})

    [match] = [item["match"] for item in response.json()["items"]]
    assert match["text"][match["start"] : match["end"]] == expected_highlight


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Tower Bridge", "ower"),
        ("Tower Bridge", "towr"),
        ("Tower Bridge", "bridge tower"),
        ("Tower Bridge", "%"),
        ("Tower Bridge", "t_wer"),
        ("Tower Bridge", "?!…"),
        ("Arthur’s Peak", "s"),
        ("ガーデンプレイス", "カ"),
        ("Йошкар-Ола", "иош"),
    ],
)
async def test_query_does_not_match(client, database, name, query):
    await create_spot(database, name=name)

    assert await list_names(client, q=query) == []
