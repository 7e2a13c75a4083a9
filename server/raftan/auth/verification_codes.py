"""Six-digit one-time codes, sent by e-mail."""

import hmac
import logging
import secrets
from datetime import timedelta

from flask_mail import Message
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from raftan.app_context import get_settings
from raftan.auth.hashing import compute_keyed_hash
from raftan.clock import get_current_time
from raftan.database import session, with_row_lock
from raftan.errors import ApiError, ErrorType
from raftan.extensions import mail
from raftan.i18n import Language, LocalizedText
from raftan.models.auth import CodePurpose, VerificationCode

logger = logging.getLogger(__name__)

WRONG_CODE = ErrorType(
    422,
    "wrong_code",
    LocalizedText(
        tr="Kod hatalı. E-postadaki son kodu girin.",
        en="Wrong code. Enter the latest code from your e-mail.",
    ),
)
EXPIRED_CODE = ErrorType(
    422,
    "expired_code",
    LocalizedText(
        tr="Bu kod artık geçerli değil. Yeni bir kod isteyin.",
        en="This code is no longer valid. Request a new one.",
    ),
)
MAIL_UNAVAILABLE = ErrorType(
    503,
    "mail_unavailable",
    LocalizedText(
        tr="E-posta gönderilemedi. Adresi kontrol edip yeniden deneyin.",
        en="We could not send the e-mail. Check the address and try again.",
    ),
)

SUBJECTS = {
    CodePurpose.SIGN_IN: LocalizedText(tr="Raftan giriş kodunuz", en="Your Raftan sign-in code"),
    CodePurpose.IBAN_CHANGE: LocalizedText(
        tr="IBAN değişikliği için onay kodunuz", en="Your code to change your IBAN"
    ),
}
BODY = LocalizedText(
    tr="Kodunuz: {code}\n\nKod {minutes} dakika geçerlidir. Kimseyle paylaşmayın; Raftan ekibi "
    "bu kodu sormaz. Siz istemediyseniz bu e-postayı yok sayabilirsiniz.",
    en="Your code: {code}\n\nIt is valid for {minutes} minutes. Do not share it; Raftan staff "
    "never ask for it. If you did not request it, you can ignore this e-mail.",
)


def send_verification_code(email: str, purpose: CodePurpose, language: Language) -> None:
    """Replace the code of `email` and mail it. It is never queued, so only its hash is stored."""
    minutes = get_settings().verification_code_minutes
    code = f"{secrets.randbelow(10**6):06d}"
    values = {
        "code_hash": compute_keyed_hash(purpose, f"{email}:{code}"),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=minutes),
    }
    session.execute(
        insert(VerificationCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )
    session.commit()

    body = BODY.format(language, code=code, minutes=minutes)
    try:
        mail.send(Message(SUBJECTS[purpose].format(language), [email], body))
    except OSError as error:
        logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise ApiError(MAIL_UNAVAILABLE) from error


def consume_verification_code(email: str, purpose: CodePurpose, code: str) -> None:
    """Delete the matching code; the caller commits. A mismatch is counted, committed and raised."""
    stored_code = session.scalar(
        with_row_lock(select(VerificationCode).filter_by(email=email, purpose=purpose))
    )
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= get_settings().verification_code_max_attempts
    ):
        raise ApiError(EXPIRED_CODE, field="code")
    if not hmac.compare_digest(
        stored_code.code_hash, compute_keyed_hash(purpose, f"{email}:{code}")
    ):
        stored_code.failed_attempt_count += 1
        session.commit()
        raise ApiError(WRONG_CODE, field="code")
    session.delete(stored_code)
