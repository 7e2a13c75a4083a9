import pytest

from dev.order_factories import create_order_with_status
from raftan.models.orders import OrderStatus
from tests.support.database import reload_row


@pytest.mark.parametrize("status", OrderStatus)
def test_factory_reaches_the_status(status):
    assert reload_row(create_order_with_status(status)).status is status
