import asyncio
import json
import re
from collections import Counter
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from websockets.asyncio.client import connect

from tests.support.api_client import PASSWORD

NEW_PASSWORD = "a different password"
TIMEOUT_SECONDS = 30


def get_error(response):
    return response.status_code, response.json()["code"]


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


async def get_record(client, table, record_id):
    return {record["id"]: record for record in await client.list_records(table)}[record_id]


async def insert_appointment(client, starts_at, **fields):
    times = build_times(starts_at)
    return await client.insert_record("appointments", {"type": "viewing", **times, **fields})


def build_times(starts_at):
    ends_at = starts_at + timedelta(minutes=30)
    return {"starts_at": starts_at.isoformat(), "ends_at": ends_at.isoformat()}


def get_relative_time(**offset):
    return datetime.now(UTC) + timedelta(**offset)


async def count_concurrent_statuses(send_request, request_count):
    responses = await asyncio.gather(*(send_request() for _ in range(request_count)))
    return Counter(response.status_code for response in responses)


async def wait_for_mail(mail_gateway, recipient, index=0):
    """Poll for a mail, since a route sends it after its response."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            mails = mail_gateway.list_mails(recipient)
            if len(mails) > index:
                return mails[index]
            await asyncio.sleep(0.005)


def extract_reset_code(text):
    return re.search(r"\b\d{8}\b", text).group()


@asynccontextmanager
async def open_socket(client):
    url = client.base_url.copy_with(scheme="ws", path="/realtime")
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(str(url), proxy=None) as socket:
        await socket.send(json.dumps({"token": client.token}))
        await socket.recv()
        yield socket
