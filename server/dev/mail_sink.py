"""An SMTP server that stores every message in a Maildir: python -m dev.mail_sink"""

import signal
from email import message_from_bytes, policy
from email.message import EmailMessage
from mailbox import Maildir
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from dev.settings import DATA_DIRECTORY, create_dev_settings

MAIL_DIRECTORY = DATA_DIRECTORY / "mail"


def start_mail_sink(mail_directory: Path, port: int) -> Controller:
    mail_directory.parent.mkdir(parents=True, exist_ok=True)
    controller = Controller(Mailbox(mail_directory), hostname="127.0.0.1", port=port)
    controller.start()
    return controller


def read_messages(mail_directory: Path, recipient: str | None = None) -> list[EmailMessage]:
    """Return the stored messages, newest first."""
    Maildir(mail_directory)  # Creates the directory if it is missing.
    paths = sorted(
        (mail_directory / "new").iterdir(), key=lambda path: path.stat().st_mtime_ns, reverse=True
    )
    messages = [message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths]
    return [message for message in messages if recipient in (None, message["To"])]


if __name__ == "__main__":
    start_mail_sink(MAIL_DIRECTORY, create_dev_settings().smtp_port)
    signal.pause()
