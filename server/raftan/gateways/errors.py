"""The three ways in which a gateway call fails."""

from datetime import timedelta

# The longest time for which a service may still act on a request that we have sent.
MAX_REQUEST_DURATION = timedelta(minutes=2)


class GatewayError(Exception):
    pass


class GatewayRejectedError(GatewayError):
    """The service refused the request. The message is the service's reason."""


class GatewayUnavailableError(GatewayError):
    """The request was not sent, so repeating it is safe."""


class GatewayTimeoutError(GatewayError):
    """The outcome is unknown. Query by our id before repeating the request."""
