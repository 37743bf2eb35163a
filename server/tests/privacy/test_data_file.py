import re

import pytest


async def download_data_file(client, person):
    return (await client.get(f"/people/{person['id']}/export")).raise_for_status().text


@pytest.mark.usefixtures("records")
async def test_data_file_holds_every_text_about_the_person(admin_client, person):
    html = await download_data_file(admin_client, person)

    assert set(re.findall(r"<dd>([^<]*Reed[^<]*)</dd>", html)) == {
        "Reed",
        "Reed is relocating",
        "Ring Reed",
        "Reed needs a ramp",
        "Reed can pay",
        "Reed: yes",
        "Reed lost her job",
        "Reed&#39;s survey",
        "Reed left",
        "Reed rang",
        "Reed ID",
        "Meet Reed",
        "Call Reed",
    }


async def test_data_file_shows_readable_values(admin_client, person):
    html = await download_data_file(admin_client, person)

    assert "<dt>Max price</dt><dd>£500,000</dd>" in html
    assert "<dt>Buyer position</dt><dd>Cash buyer</dd>" in html


@pytest.mark.usefixtures("records")
async def test_data_file_does_not_name_other_contacts(admin_client, person):
    assert "Tom" not in await download_data_file(admin_client, person)


async def test_data_file_escapes_markup(admin_client):
    person = await admin_client.insert_record("people", {"first_name": "<script>"})

    assert "<h1>&lt;script&gt;</h1>" in await download_data_file(admin_client, person)
