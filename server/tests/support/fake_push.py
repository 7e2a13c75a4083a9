from dataclasses import dataclass, field

from raftan.gateways.errors import GatewayUnavailableError


@dataclass
class FakePushSender:
    """Records what it is asked to send."""

    registered_tokens: list = field(default_factory=list)
    sent_notifications: list = field(default_factory=list)
    is_available: bool = True

    def register_token(self, member_id, token, platform):
        self.registered_tokens.append((member_id, token, platform))

    def send_notification(self, member_id, title, body, data):
        if not self.is_available:
            raise GatewayUnavailableError("push service is unavailable")
        self.sent_notifications.append(
            {"member_id": member_id, "title": title, "body": body, "data": data}
        )
