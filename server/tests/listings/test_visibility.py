from dev.factories import OfferFactory, ProductFactory
from raftan.models.catalog import ProductReviewStatus
from raftan.models.offers import OfferStatus, PauseReason
from raftan.offers import visibility
from tests.support.listings import get_date_in


def create_offer_in_review():
    return OfferFactory(
        product__review_status=ProductReviewStatus.PENDING,
        status=OfferStatus.PAUSED,
        pause_reason=PauseReason.PRODUCT_REVIEW,
    )


def approve_product(product):
    product.review_status = ProductReviewStatus.APPROVED
    visibility.release_product_offers(product)


def test_withdrawal_pauses_active_and_sold_out_offers():
    product = ProductFactory()
    offers = [
        OfferFactory(product=product),
        OfferFactory(product=product, qty_available=0, status=OfferStatus.SOLD_OUT),
    ]

    visibility.withdraw_product_offers([product.id])

    assert [offer.pause_reason for offer in offers] == [PauseReason.PRODUCT_RESTRICTED] * 2


def test_approval_publishes_an_offer_in_review():
    offer = create_offer_in_review()

    approve_product(offer.product)

    assert offer.status is OfferStatus.ACTIVE


def test_approval_does_not_publish_a_suspended_sellers_offer():
    offer = create_offer_in_review()
    visibility.hide_seller_offers(offer.seller)

    approve_product(offer.product)

    assert offer.pause_reason is PauseReason.SUSPENSION


def test_reinstatement_restores_only_what_the_suspension_paused(seller):
    offers = [
        OfferFactory(seller=seller),
        OfferFactory(seller=seller, status=OfferStatus.PAUSED, pause_reason=PauseReason.SELLER),
    ]
    visibility.hide_seller_offers(seller)

    visibility.restore_seller_offers(seller)

    assert [offer.status for offer in offers] == [OfferStatus.ACTIVE, OfferStatus.PAUSED]


def test_reinstatement_keeps_a_product_that_was_restricted_meanwhile_off_the_market():
    offer = OfferFactory()
    visibility.hide_seller_offers(offer.seller)
    offer.product.review_status = ProductReviewStatus.RESTRICTED

    visibility.restore_seller_offers(offer.seller)

    assert offer.pause_reason is PauseReason.PRODUCT_RESTRICTED


def test_reinstatement_keeps_an_expiring_offer_off_the_market():
    offer = OfferFactory(expiry_date=get_date_in(29))
    visibility.hide_seller_offers(offer.seller)

    visibility.restore_seller_offers(offer.seller)

    assert offer.pause_reason is PauseReason.EXPIRY
