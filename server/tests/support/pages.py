from fanlight.limits import MAX_CHANGES_PER_REQUEST
from tests.support.api_client import build_insert


async def insert_tasks(client, task_count):
    changes = [build_insert("tasks", {"title": str(index)}) for index in range(task_count)]
    for start in range(0, task_count, MAX_CHANGES_PER_REQUEST):
        response = await client.post_changes(*changes[start : start + MAX_CHANGES_PER_REQUEST])
        response.raise_for_status()


async def get_page(client, **parameters):
    return (await client.get("/sync", params=parameters)).raise_for_status().json()


async def pull_pages(client, **parameters):
    pages = [await get_page(client, **parameters)]
    while pages[-1]["has_more"]:
        pages.append(await get_page(client, **parameters | {"since": pages[-1]["cursor"]}))
    return pages


def count_records(page):
    return sum(map(len, page["tables"].values()))


def list_page_values(pages, table, column):
    return [record[column] for page in pages for record in page["tables"][table]]
