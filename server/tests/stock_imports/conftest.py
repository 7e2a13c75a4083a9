import io
from datetime import UTC, datetime

import pytest
import time_machine

from dev.factories import PharmacyFactory


@pytest.fixture(autouse=True)
def fixed_date():
    """The sample files have fixed expiry dates."""
    with time_machine.travel(datetime(2027, 1, 11, 9, tzinfo=UTC)):
        yield


@pytest.fixture
def seller():
    return PharmacyFactory(member__language="en")


@pytest.fixture
def client(create_client, seller):
    return create_client(seller.member)


@pytest.fixture
def preview_file(client):
    def post_file(content, **query):
        data = {"file": (io.BytesIO(content), "stock")}
        return client.post("/stock-imports/file-previews", data=data, query_string=query)

    return post_file


@pytest.fixture
def preview_rows(client):
    return lambda rows: client.post("/stock-imports/row-previews", json={"rows": rows}).json["rows"]


@pytest.fixture
def publish_rows(client):
    def post_rows(rows, **fields):
        tiers = [{"min_qty": 1, "discount_percent": 10}, {"min_qty": 5, "discount_percent": 18}]
        return client.post("/stock-imports", json={"rows": rows, "tiers": tiers, **fields})

    return post_rows
