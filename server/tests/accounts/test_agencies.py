import asyncio
import re

import pytest

from tests.support.accounts import wait_for_mail
from tests.support.api_client import build_update, get_error


async def post_join(client, invite_code):
    return await client.post("/agencies/join", json={"invite_code": invite_code})


async def post_invitation(client, email):
    return await client.post("/agencies/invitations", json={"email": email})


async def test_creator_becomes_admin(account_client):
    identity = (await account_client.post("/agencies", json={"name": " Test Lettings "})).json()

    assert (identity["agency"]["name"], identity["member"]["role"]) == ("Test Lettings", "admin")


@pytest.mark.parametrize(
    ("name", "expected_status"), [(" A ", 422), ("AB", 200), ("A" * 80, 200), ("A" * 81, 422)]
)
async def test_agency_name_has_2_to_80_characters(account_client, name, expected_status):
    response = await account_client.post("/agencies", json={"name": name})

    assert response.status_code == expected_status


async def test_invite_code_has_six_unambiguous_characters(admin_client):
    assert re.fullmatch("[ACDEFGHJKMNPQRTUVWXY34679]{6}", admin_client.invite_code)


async def test_joiner_is_a_negotiator_who_cannot_read_the_invite_code(negotiator_client):
    identity = (await negotiator_client.get("/me")).json()

    assert (identity["member"]["role"], identity["agency"]["invite_code"]) == ("negotiator", None)


async def test_identity_shows_an_edited_profile_name(admin_client):
    [member] = await admin_client.list_records("members")

    await admin_client.send_change(build_update("members", member, {"display_name": "Priya Rao"}))

    assert (await admin_client.get("/me")).json()["account"]["display_name"] == "Priya Rao"


async def test_invite_code_ignores_case_spaces_and_hyphens(account_client, admin_client):
    code = admin_client.invite_code.lower()

    response = await post_join(account_client, f" {code[:3]} - {code[3:]} ")

    assert response.json()["agency"]["id"] == admin_client.agency_id


async def test_member_cannot_create_a_second_agency(admin_client):
    response = await admin_client.post("/agencies", json={"name": "Second"})

    assert get_error(response) == (409, "already_member")


async def test_concurrent_joins_enter_one_agency(account_client, admin_client, other_agency_client):
    responses = await asyncio.gather(
        post_join(account_client, admin_client.invite_code),
        post_join(account_client, other_agency_client.invite_code),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_regenerated_invite_code_replaces_the_previous_one(account_client, admin_client):
    new_code = (await admin_client.post("/agencies/invite-code")).json()["invite_code"]

    previous_code_response = await post_join(account_client, admin_client.invite_code)
    assert get_error(previous_code_response) == (404, "invalid_invite_code")
    assert (await post_join(account_client, new_code)).status_code == 200


async def test_invitation_names_the_inviter_the_agency_and_the_code(
    admin_client, anonymous_client, mail_gateway
):
    await post_invitation(admin_client, f" {anonymous_client.email.upper()} ")

    mail = await wait_for_mail(mail_gateway, anonymous_client.email)
    assert "Priya Shah has invited you to join Test Lettings on Fanlight." in mail.text
    assert admin_client.invite_code in mail.text
    assert admin_client.invite_code in mail.html


async def test_invitation_escapes_user_text_only_in_html(
    account_client, anonymous_client, mail_gateway
):
    await account_client.create_agency("<b>Hale & {{ Co }}</b>")

    await post_invitation(account_client, anonymous_client.email)

    mail = await wait_for_mail(mail_gateway, anonymous_client.email)
    assert "&lt;b&gt;Hale &amp; {{ Co }}&lt;/b&gt;" in mail.html
    assert "<b>Hale & {{ Co }}</b>" in mail.text


@pytest.mark.parametrize(
    "email",
    [
        "ann\r\nBcc: tom@example.com",
        "ann, tom@example.com",
        "ann reed@example.com",
        "ann@example.com;",
        "ann@[example.com",
        "ann@example..com",
        "ann@(example.com",
        '"ann@example.com',
        "=?utf-8?q?ann=0ABcc=3A_tom?=@example.com",
    ],
)
async def test_invitation_to_an_undeliverable_address_is_rejected(admin_client, email):
    assert get_error(await post_invitation(admin_client, email)) == (422, "invalid_recipient")


@pytest.mark.parametrize("email", ["sian.o'dowd@example.com", "ann+work@mail.example.com"])
async def test_invitation_accepts_punctuation_in_an_address(admin_client, email):
    assert (await post_invitation(admin_client, email)).status_code == 204


async def test_invitation_to_a_colleague_is_rejected(admin_client, negotiator_client):
    response = await post_invitation(admin_client, negotiator_client.email)

    assert get_error(response) == (409, "invitee_is_member")


async def test_invitation_does_not_reveal_a_member_of_another_agency(
    admin_client, other_agency_client
):
    assert (await post_invitation(admin_client, other_agency_client.email)).status_code == 204
