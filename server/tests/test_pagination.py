import pytest
from sqlalchemy import select

from dev.factories import ProductFactory
from raftan.clock import get_current_time
from raftan.errors import ApiError
from raftan.models.catalog import Product
from raftan.pagination import paginate

SORT_KEY = [Product.created_at, Product.id]


@pytest.mark.parametrize("descending", [False, True])
def test_pages_neither_repeat_nor_skip_rows_with_equal_sort_values(descending):
    products = ProductFactory.create_batch(3, created_at=get_current_time())

    first_page = paginate(select(Product), SORT_KEY, None, 2, descending=descending)
    second_page = paginate(
        select(Product), SORT_KEY, first_page.next_cursor, 2, descending=descending
    )

    assert first_page.items + second_page.items == sorted(
        products, key=lambda product: product.id, reverse=descending
    )


def test_last_page_has_no_cursor():
    ProductFactory.create_batch(2)

    assert paginate(select(Product), SORT_KEY, None, 2).next_cursor is None


def test_cursor_of_another_sort_key_is_refused():
    ProductFactory.create_batch(2)
    cursor = paginate(select(Product), [Product.name, Product.id], None, 1).next_cursor

    with pytest.raises(ApiError, match="field=cursor"):
        paginate(select(Product), SORT_KEY, cursor, 1)
