from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from dev.factories import PharmacyFactory, StaffFactory
from dev.order_factories import create_order_with_status
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import ApiError
from raftan.uploads.attachments import attach_uploads
from raftan.uploads.content import JPEG, PDF
from raftan.uploads.tasks import delete_unattached_uploads
from tests.support.files import post_upload


@pytest.fixture
def upload_id(client):
    return UUID(post_upload(client).json["id"])


def get_download_status(client, upload_id):
    return client.get(f"/uploads/{upload_id}", buffered=True).status_code


def run_cleanup_after(hours):
    with time_machine.travel(get_current_time() + timedelta(hours=hours)):
        delete_unattached_uploads()


def test_staff_can_download(create_client, upload_id):
    assert get_download_status(create_client(StaffFactory()), upload_id) == 200


def test_unrelated_member_gets_404(create_client, upload_id):
    assert get_download_status(create_client(PharmacyFactory().member), upload_id) == 404


def test_only_the_parties_of_its_order_can_download(create_client):
    order, other_order = create_order_with_status("paid"), create_order_with_status("paid")
    upload_id = UUID(post_upload(create_client(order.buyer.member)).json["id"])
    attach_uploads(order.buyer.member, [upload_id], content_types=[PDF], order_id=order.id)
    session.commit()

    assert get_download_status(create_client(order.seller.member), upload_id) == 200
    assert get_download_status(create_client(other_order.seller.member), upload_id) == 404


def test_other_party_of_an_order_cannot_download_the_licence(create_client):
    order = create_order_with_status("paid")
    upload_id = UUID(post_upload(create_client(order.buyer.member)).json["id"])
    attach_uploads(order.buyer.member, [upload_id], content_types=[PDF])
    session.commit()

    assert get_download_status(create_client(order.seller.member), upload_id) == 404


def test_upload_of_another_member_cannot_be_attached(upload_id):
    with pytest.raises(ApiError, match="upload_unavailable"):
        attach_uploads(PharmacyFactory().member, [upload_id], content_types=[PDF])


def test_upload_is_attached_only_once(owner, upload_id):
    attach_uploads(owner, [upload_id], content_types=[PDF])

    with pytest.raises(ApiError, match="upload_unavailable"):
        attach_uploads(owner, [upload_id], content_types=[PDF])


def test_pdf_cannot_be_attached_as_a_photo(owner, upload_id):
    with pytest.raises(ApiError, match="wrong_upload_type"):
        attach_uploads(owner, [upload_id], content_types=[JPEG])


def test_unattached_upload_is_deleted_after_a_day(client, upload_id, settings):
    run_cleanup_after(hours=24)

    assert get_download_status(client, upload_id) == 404
    assert list(settings.upload_directory.iterdir()) == []


def test_unattached_upload_is_kept_within_a_day(client, upload_id):
    run_cleanup_after(hours=23)

    assert get_download_status(client, upload_id) == 200


def test_attached_upload_is_kept(client, owner, upload_id):
    attach_uploads(owner, [upload_id], content_types=[PDF])
    session.commit()

    run_cleanup_after(hours=48)

    assert get_download_status(client, upload_id) == 200
