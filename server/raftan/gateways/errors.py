"""The three ways in which a gateway call fails."""


class GatewayError(Exception):
    pass


class GatewayRejectedError(GatewayError):
    """The service refused the request. The message is the service's reason."""


class GatewayUnavailableError(GatewayError):
    """The request was not sent, so repeating it is safe."""


class GatewayTimeoutError(GatewayError):
    """The outcome is unknown. Query by our id before repeating the request."""
