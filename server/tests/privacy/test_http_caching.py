import pytest


@pytest.mark.parametrize("path", ["/me", "/sync"])
async def test_response_is_not_cacheable(admin_client, path):
    response = await admin_client.get(path)

    assert response.status_code == 200
    assert response.headers["cache-control"] == "no-store"
