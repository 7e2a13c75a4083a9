"""Every setting of the server, read from environment variables of the same name."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    # Infrastructure
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_key_prefix: str = "raftan"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    trusted_proxy_count: int = Field(default=0, ge=0)
    upload_directory: Path

    # Mail
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    # Accounts
    privacy_notice_url: str
    membership_terms_url: str
    access_token_minutes: int = 15
    refresh_token_days: int = 90
    verification_code_minutes: int = 10
    verification_code_max_attempts: int = 5
    code_rate_limit_per_email: str = "5 per 15 minutes; 20 per day"
    code_rate_limit_per_ip: str = "30 per hour"
    upload_rate_limit_per_member: str = "30 per hour; 100 per day"
    unattached_upload_hours: int = 24

    # Notifications
    unread_notification_email_minutes: int = 15
    notification_max_attempts: int = Field(default=10, ge=2, le=20)

    # Stock alerts
    max_stock_alert_count: int = Field(default=500, ge=1)

    # Support
    support_message_rate_limit: str = "20 per minute; 300 per day"
    support_thread_rate_limit: str = "10 per hour"

    # Offers
    min_shelf_life_days: int = 30
    auto_pause_notice_days: int = 7
    stock_import_rate_limit: str = "60 per minute; 1000 per day"

    # Checkout
    reservation_minutes: int = 30
    max_cart_line_count: int = 500
    max_payment_attempt_count: int = 10
    late_payment_check_hours: int = 24
    shipping_fee_cache_minutes: int = Field(default=10, ge=1)

    # Purchase plans
    plan_time_limit_seconds: float = Field(default=3.5, ge=0)
    # Per API process.
    plan_max_concurrent_count: int = Field(default=2, ge=1, le=8)
    plan_queue_timeout_seconds: float = Field(default=5, ge=0)
    plan_rate_limit_per_member: str = "20 per minute"

    # Orders
    commission_basis_points: int = Field(default=500, ge=0, le=10_000)
    withholding_basis_points: int = Field(ge=0, le=10_000)
    shipping_deadline_business_days: int = 3
    unshipped_cancel_business_days: int = 10
    undelivered_dispute_business_days: int = 10
    confirm_reminder_days: int = 5
    auto_confirm_days: int = 7

    # Order documents
    max_pick_list_line_count: int = Field(default=1000, ge=1)
    pdf_rate_limit_per_member: str = "30 per minute"

    # Payouts and refunds
    workbook_rate_limit_per_member: str = "20 per minute"
    payout_delay_business_days: int = 1
    transfer_max_attempts: int = 8
    # The first retry delay, which doubles with each attempt. It is also the worker's lease.
    transfer_retry_minutes: int = Field(default=5, ge=5)
