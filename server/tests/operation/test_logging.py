import json
import re
from io import BytesIO

from openpyxl import Workbook

from tests.support.accounts import post_login
from tests.support.api_client import PASSWORD, build_insert, get_error
from tests.support.files import import_file
from tests.support.sockets import open_socket

PERSON = {
    "last_name": "Featherstonehaugh",
    "phones": ["07700 900123"],
    "emails": ["ann@example.com"],
    "address": "9 Prior Lane",
}
PERSONAL_DATA = re.compile(
    r"Featherstonehaugh|900123|example\.com|Prior|Priya|Lettings|203\.0\.113"
)


def list_requests(log):
    return [entry for entry in log if entry["message"] == "request"]


async def test_each_request_logs_one_line_with_its_route_template(server, client):
    await client.patch(f"/members/{client.member_id}", json={"role": "valuer"})
    await client.get("/unknown")
    async with open_socket(client):
        requests = list_requests(await server.stop_and_read_log())

    assert [(entry["method"], entry["route"], entry["status"]) for entry in requests] == [
        ("POST", "/auth/register", 200),
        ("POST", "/agencies", 200),
        ("PATCH", "/members/{member_id}", 409),
        ("GET", None, 404),
        ("WEBSOCKET", "/realtime", 101),
    ]
    assert "duration_ms" in requests[0]


async def test_log_holds_no_personal_data_or_credentials(server, client):
    client.headers["X-Forwarded-For"] = "203.0.113.7"
    await client.insert_record("people", PERSON)
    await client.post_changes(build_insert("tasks", PERSON))
    await client.post("/changes", json=PERSON)
    await client.get("/sync", params={"since": "Featherstonehaugh"})
    await client.get("/photos/Featherstonehaugh")
    await client.get("/Featherstonehaugh")
    await post_login(client, "ann@example.com")
    async with open_socket(client, params={"search": "Featherstonehaugh"}):
        log_text = json.dumps(await server.stop_and_read_log())

    assert PERSONAL_DATA.findall(log_text) == []
    assert client.token not in log_text
    assert PASSWORD not in log_text


async def test_log_holds_no_cell_that_a_library_warning_quotes(server, client):
    workbook, buffer = Workbook(), BytesIO()
    workbook.active.append(["Name", "Mobile"])
    workbook.active.append(["Ann", 7700900123])
    workbook.active["B2"].number_format = "dd/mm/yyyy"
    workbook.save(buffer)

    await import_file(client, "people", buffer.getvalue())

    assert "7700900123" not in server.log_path.read_text()


async def test_unhandled_exception_is_logged_without_its_message(
    server, client, private_connection
):
    # PostgreSQL's message for a violated constraint quotes the whole row.
    private_connection.execute("ALTER TABLE people ADD CHECK (false)")

    response = await client.post_changes(build_insert("people", PERSON))

    log = await server.stop_and_read_log()
    entry = list_requests(log)[-1]
    assert get_error(response) == (500, "internal_error")
    assert (entry["status"], entry["exception"]["type"]) == (500, "sqlalchemy.exc.IntegrityError")
    assert "in upsert_rows" in str(entry["exception"]["stack"])
    assert PERSONAL_DATA.findall(json.dumps(log)) == []
