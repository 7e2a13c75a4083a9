"""Flask-Mail with a timeout and a verified certificate, neither of which it sets by default."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class VerifiedMail(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(current_app.extensions["mail"])
