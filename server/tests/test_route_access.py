"""Who may call each route of `openapi.json`. A new route fails until it is in `ROUTE_ACCESS`."""

import json
from enum import Enum, auto
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import pytest

from tests.support.api_client import PASSWORD, build_update, generate_id, get_error
from tests.support.files import build_people_csv, import_file
from tests.support.photos import build_image
from tests.support.records import get_outcome


class Access(Enum):
    PUBLIC = auto()
    ACCOUNT = auto()
    MEMBER = auto()
    ADMIN = auto()


ROUTE_ACCESS = {
    "GET /health": Access.PUBLIC,
    "POST /auth/register": Access.PUBLIC,
    "POST /auth/login": Access.PUBLIC,
    "POST /auth/password-reset": Access.PUBLIC,
    "POST /auth/password-reset/confirm": Access.PUBLIC,
    "POST /auth/logout": Access.ACCOUNT,
    "GET /me": Access.ACCOUNT,
    "POST /me/password": Access.ACCOUNT,
    "GET /me/devices": Access.ACCOUNT,
    "DELETE /me/devices/{auth_session_id}": Access.ACCOUNT,
    "POST /me/deletion": Access.ACCOUNT,
    "POST /agencies": Access.ACCOUNT,
    "POST /agencies/join": Access.ACCOUNT,
    "PUT /me/push-token": Access.MEMBER,
    "DELETE /me/membership": Access.MEMBER,
    "GET /members/{member_id}/open-work": Access.MEMBER,
    "GET /sync": Access.MEMBER,
    "POST /changes": Access.MEMBER,
    "POST /properties/{property_id}/photos": Access.MEMBER,
    "GET /photos/{photo_id}": Access.MEMBER,
    "POST /agencies/invite-code": Access.ADMIN,
    "POST /agencies/invitations": Access.ADMIN,
    "GET /members": Access.ADMIN,
    "PATCH /members/{member_id}": Access.ADMIN,
    "DELETE /members/{member_id}": Access.ADMIN,
    "POST /imports/{table}": Access.ADMIN,
    "GET /imports": Access.ADMIN,
    "GET /imports/{import_id}": Access.ADMIN,
    "POST /imports/{import_id}/undo": Access.ADMIN,
    "GET /exports/archive.zip": Access.ADMIN,
    "GET /exports/{table}.csv": Access.ADMIN,
    "GET /people/{person_id}/export": Access.ADMIN,
    "POST /people/{person_id}/erase": Access.ADMIN,
}

# Valid bodies for the routes that have an id, so that validation does not refuse them first.
REQUEST_BODIES = {
    "PATCH /members/{member_id}": {"json": {"role": "valuer"}},
    "POST /properties/{property_id}/photos": {
        "data": {"photo_id": generate_id(), "device_id": generate_id()},
        "files": {"file": ("photo.jpg", build_image())},
    },
}

ID_PARAMETERS = (
    "auth_session_id",
    "member_id",
    "property_id",
    "photo_id",
    "import_id",
    "person_id",
)
UNKNOWN_IDS = {parameter: generate_id() for parameter in ID_PARAMETERS}


def list_routes(openapi):
    return sorted(
        f"{method.upper()} {path}"
        for path, methods in openapi["paths"].items()
        for method in methods
    )


ROUTES = list_routes(json.loads((Path(__file__).parents[1] / "openapi.json").read_text()))
ROUTES_WITH_ID = [route for route in ROUTES if "_id}" in route]


def select_routes(*access_levels):
    return [route for route in ROUTES if ROUTE_ACCESS.get(route) in access_levels]


async def call_route(client, route, path_ids=UNKNOWN_IDS):
    method, path_template = route.split()
    path = path_template.format(table="people", **path_ids)
    return await client.request(method, path, **REQUEST_BODIES.get(route, {}))


def find_ids(response, ids):
    """Return the keys of `ids` whose values occur in the body, or in the files of an archive."""
    content = response.content
    if response.headers["Content-Type"] == "application/zip":
        archive = ZipFile(BytesIO(content))
        content = b"".join(name.encode() + archive.read(name) for name in archive.namelist())
    return [key for key, value in ids.items() if value.encode() in content]


@pytest.fixture
async def agency_ids(admin_client, negotiator_client, records):
    """A value from the agency of `admin_client` for each of `ID_PARAMETERS`."""
    await import_file(admin_client, "people", build_people_csv(1))
    [import_run] = (await admin_client.get("/imports")).json()
    [device] = (await admin_client.get("/me/devices")).json()
    person = await admin_client.insert_record("people", {"last_name": "Pryce"})
    return {
        "auth_session_id": device["id"],
        "member_id": negotiator_client.member_id,
        "property_id": records["properties"]["id"],
        "photo_id": records["photos"]["id"],
        "import_id": import_run["id"],
        "person_id": person["id"],
    }


def test_openapi_file_lists_the_routes_of_the_application(app):
    assert list_routes(app.openapi()) == ROUTES


def test_every_route_is_classified():
    assert sorted(ROUTE_ACCESS) == ROUTES


@pytest.mark.parametrize("route", select_routes(Access.PUBLIC))
async def test_public_route_needs_no_token(anonymous_client, route):
    response = await call_route(anonymous_client, route)

    assert response.status_code in (200, 422)


@pytest.mark.parametrize("route", select_routes(Access.ACCOUNT, Access.MEMBER, Access.ADMIN))
async def test_request_without_a_token_gives_401(anonymous_client, route):
    response = await call_route(anonymous_client, route)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("route", select_routes(Access.MEMBER, Access.ADMIN))
async def test_account_without_an_agency_is_refused(anonymous_client, route):
    await anonymous_client.register_account()

    response = await call_route(anonymous_client, route)

    assert get_error(response) == (403, "agency_required")


@pytest.mark.parametrize("route", select_routes(Access.ADMIN))
async def test_non_admin_is_refused_on_an_admin_route(negotiator_client, route):
    response = await call_route(negotiator_client, route)

    assert get_error(response) == (403, "admin_required")


@pytest.mark.parametrize("route", select_routes(Access.ACCOUNT, Access.MEMBER))
async def test_non_admin_is_authorized_on_other_routes(negotiator_client, route):
    response = await call_route(negotiator_client, route)

    assert response.status_code in (200, 204, 404, 422)


@pytest.mark.parametrize("route", ROUTES_WITH_ID)
async def test_id_of_the_callers_agency_is_accepted(admin_client, agency_ids, route):
    response = await call_route(admin_client, route, agency_ids)

    assert response.status_code in (200, 204)


@pytest.mark.parametrize("route", ROUTES_WITH_ID)
async def test_id_of_another_agency_gives_404(other_agency_client, agency_ids, route):
    response = await call_route(other_agency_client, route, agency_ids)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "route", [route for route in ROUTES if route.startswith("GET") and route not in ROUTES_WITH_ID]
)
async def test_listing_holds_no_id_of_another_agency(other_agency_client, agency_ids, route):
    response = await call_route(other_agency_client, route)

    assert find_ids(response.raise_for_status(), agency_ids) == []


async def test_change_to_a_record_of_another_agency_returns_no_copy(other_agency_client, records):
    change = build_update("people", records["people"], {"notes": "Prefers mornings"})

    result = await other_agency_client.send_change(change)

    assert (get_outcome(result), result["record"]) == (("rejected", "not_found"), None)


@pytest.mark.parametrize("path", ["/me/membership", "/members/{member_id}"])
async def test_successor_from_another_agency_is_refused(
    admin_client, negotiator_client, other_agency_client, path
):
    await admin_client.patch(f"/members/{negotiator_client.member_id}", json={"role": "admin"})

    response = await admin_client.delete(
        path.format(member_id=negotiator_client.member_id),
        params={"successor_id": other_agency_client.member_id},
    )

    assert response.json()["code"] == "invalid_successor"


async def test_account_deletion_refuses_a_successor_from_another_agency(
    negotiator_client, other_agency_client
):
    body = {"password": PASSWORD, "successor_id": other_agency_client.member_id}

    response = await negotiator_client.post("/me/deletion", json=body)

    assert response.json()["code"] == "invalid_successor"
