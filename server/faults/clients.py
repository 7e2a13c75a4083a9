"""A member's app: requests that are repeated after a failure, and a socket that reconnects."""

import random
import time
from contextlib import suppress
from http import HTTPStatus
from typing import Any

import requests
import socketio

# Longer than an API process takes to start, during which its port queues requests.
REQUEST_TIMEOUT_SECONDS = 60
RETRY_DELAY_SECONDS = 0.2
RETRY_TIMEOUT_SECONDS = 120


class ResponseError(Exception):
    def __init__(self, response: requests.Response) -> None:
        request = response.request
        super().__init__(
            f"{request.method} {request.path_url} returned {response.status_code}: {response.text}"
        )
        self.code = response.json()["code"]


class ApiClient:
    """Sends each request to a random API process, as a load balancer would."""

    def __init__(self, api_urls: list[str], access_token: str) -> None:
        self.api_urls = api_urls
        self.access_token = access_token
        self.retry_reasons: list[str] = []

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        """Return the body. A connection error or 503 is retried; another error is raised."""
        headers = {"Authorization": f"Bearer {self.access_token}", **options.pop("headers", {})}
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            url = random.choice(self.api_urls) + path
            try:
                response = requests.request(
                    method, url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, **options
                )
            except requests.RequestException as error:
                self.retry_reasons.append(type(error).__name__)
            else:
                if response.ok:
                    return response.json() if response.content else None
                if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                    raise ResponseError(response)
                self.retry_reasons.append(response.json()["code"])
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for {RETRY_TIMEOUT_SECONDS} s")


class PushReceiver:
    """A socket on one API process, and the ids of the notifications that it received."""

    def __init__(self, api_url: str, access_token: str) -> None:
        self.api_url = api_url
        self.access_token = access_token
        self.notification_ids: set[str] = set()
        self.socket = socketio.Client(reconnection=False, handle_sigint=False)
        self.socket.on(
            "notification", lambda data: self.notification_ids.add(data["notification_id"])
        )

    def connect_if_closed(self) -> None:
        if self.socket.eio.state == "disconnected":
            with suppress(socketio.exceptions.ConnectionError):
                self.socket.connect(
                    self.api_url,
                    auth={"access_token": self.access_token},
                    transports=["websocket"],
                    wait_timeout=REQUEST_TIMEOUT_SECONDS,
                )
