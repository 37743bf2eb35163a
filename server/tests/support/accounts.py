import asyncio
import re
from collections import Counter

from tests.support.api_client import PASSWORD
from tests.support.waiting import wait_until

NEW_PASSWORD = "a different password"


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_password_change(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"current_password": current_password, "new_password": new_password}
    return await client.post("/me/password", json=body)


async def post_reset_confirmation(client, email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "new_password": new_password}
    return await client.post("/auth/password-reset/confirm", json=body)


async def set_role(client, member_id, role):
    return await client.patch(f"/members/{member_id}", json={"role": role})


async def revoke_other_device(client):
    _current_device, other_device = (await client.get("/me/devices")).json()
    return await client.delete(f"/me/devices/{other_device['id']}")


async def count_concurrent_statuses(send_request, request_count):
    responses = await asyncio.gather(*(send_request() for _ in range(request_count)))
    return Counter(response.status_code for response in responses)


async def wait_for_mail(mail_gateway, recipient, index=0):
    """Poll for a mail, since a route sends it after its response."""
    mails = await wait_until(lambda: mail_gateway.list_mails(recipient)[index:])
    return mails[0]


def extract_reset_code(text):
    return re.search(r"\b\d{8}\b", text).group()
