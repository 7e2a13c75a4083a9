"""The phases of a run: trades with faults, recovery, and the checks."""

import time
from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from itertools import count
from random import Random
from threading import Event
from typing import cast
from uuid import UUID

from sqlalchemy import select

from dev.fake_payment import FakePaymentGateway
from faults import checks
from faults.clients import ApiClient
from faults.deadlines import count_unfinished_jobs, shorten_deadlines
from faults.deployment import Deployment
from faults.injection import Fault, list_faults
from faults.market import INITIAL_STOCK, create_market
from faults.trades import run_trade
from raftan.app_context import get_gateways
from raftan.database import session
from raftan.models.notifications import Notification
from raftan.models.orders import OrderStatus

POLL_INTERVAL_SECONDS = 0.5
TRADING_TIMEOUT_SECONDS = 900
RECOVERY_TIMEOUT_SECONDS = 240
RECOVERY_TRADE_COUNT = 16
TASK_SUCCESS_LOG_TEXT = " succeeded in "


class FaultRun:
    def __init__(self, deployment: Deployment, seed: int) -> None:
        self.deployment = deployment
        self.random = Random(seed)
        self.market = create_market(deployment.api_urls)
        self.provider = cast(FakePaymentGateway, get_gateways().payment)
        self.expected_statuses: dict[UUID, OrderStatus] = {}
        self.start_time = time.monotonic()

    def print_progress(self, message: str) -> None:
        elapsed_seconds = time.monotonic() - self.start_time
        trade_count = len(self.expected_statuses)
        print(f"{elapsed_seconds:4.0f} s {trade_count:4} trades  {message}", flush=True)

    def wait_until(
        self, condition: Callable[[], bool], timeout_seconds: int, description: str
    ) -> None:
        """Poll `condition`, and meanwhile reconnect closed sockets as the app does."""
        deadline = time.monotonic() + timeout_seconds
        while not condition():
            if time.monotonic() > deadline:
                raise TimeoutError(f"waited {timeout_seconds} s for {description}")
            shorten_deadlines()
            for receiver in self.market.push_receivers:
                receiver.connect_if_closed()
            time.sleep(POLL_INTERVAL_SECONDS)

    def run_trades(self, trade_count: int, faults: Sequence[tuple[int, Fault]] = ()) -> None:
        """Trade past `trade_count` while a fault is pending, so that none hits an idle system."""
        receivers = self.market.push_receivers
        self.wait_until(
            lambda: all(receiver.socket.connected for receiver in receivers),
            RECOVERY_TIMEOUT_SECONDS,
            "every socket to connect",
        )
        first_seed = self.random.getrandbits(32)
        trade_indexes = count()
        pending_faults = list(faults)
        is_stopped = Event()

        def run_buyer(buyer: ApiClient) -> None:
            for trade_index in trade_indexes:
                if is_stopped.is_set() or (trade_index >= trade_count and not pending_faults):
                    return
                random = Random(first_seed + trade_index)
                order_id, status = run_trade(self.market, buyer, self.provider, random)
                self.expected_statuses[order_id] = status

        def inject_due_faults() -> bool:
            """Return whether the trades have ended. Raises the exception of a failed trade."""
            percentage = 100 * len(self.expected_statuses) / trade_count
            if pending_faults and pending_faults[0][0] <= percentage:
                _, inject_fault = pending_faults[0]
                self.print_progress(inject_fault())
                del pending_faults[0]
            results = [future.result() for future in futures if future.done()]
            return len(results) == len(futures)

        with ThreadPoolExecutor(len(self.market.buyers)) as executor:
            futures = [executor.submit(run_buyer, buyer) for buyer in self.market.buyers]
            try:
                self.wait_until(inject_due_faults, TRADING_TIMEOUT_SECONDS, "the trades")
            finally:
                is_stopped.set()

    def list_missed_pushes(self) -> set[str]:
        """Return the ids of the notifications that no socket received."""
        notification_ids = set(map(str, session.scalars(select(Notification.id))))
        return notification_ids.difference(
            *(receiver.notification_ids for receiver in self.market.push_receivers)
        )

    def count_finished_tasks(self) -> list[int]:
        return [worker.count_log_lines(TASK_SUCCESS_LOG_TEXT) for worker in self.deployment.workers]

    def wait_for_jobs(self) -> None:
        self.wait_until(
            lambda: count_unfinished_jobs() == 0,
            RECOVERY_TIMEOUT_SECONDS,
            "every refund, payout and notification to be sent",
        )

    def check_recovery(self) -> Iterator[str]:
        """Trade without faults: both workers must take tasks, and every push must arrive."""
        missed_ids = self.list_missed_pushes()
        task_counts = self.count_finished_tasks()
        self.run_trades(RECOVERY_TRADE_COUNT)
        self.wait_for_jobs()
        for notification_id in self.list_missed_pushes() - missed_ids:
            yield f"notification {notification_id} was not pushed after the faults had ended"
        for worker, previous_task_count, task_count in zip(
            self.deployment.workers, task_counts, self.count_finished_tasks(), strict=True
        ):
            if task_count == previous_task_count:
                yield f"{worker.name} ran no task after the faults had ended"

    def find_violations(self, trade_count: int) -> list[str]:
        self.run_trades(trade_count, list_faults(self.deployment))
        self.print_progress("finished the trades")
        violations = list(self.check_recovery())
        self.print_progress("finished the trades without faults, and every job")
        session.expunge_all()
        return [
            *violations,
            *checks.check_orders(self.expected_statuses),
            *checks.check_money(),
            *checks.check_stock(INITIAL_STOCK),
            *checks.check_labels(self.provider.store),
            *checks.check_order_notifications(),
            *checks.check_pushes(),
            *checks.check_mail(self.deployment.mail_directory),
        ]

    def print_summary(self) -> None:
        clients = [*self.market.buyers, *self.market.sellers]
        retry_counts = Counter(reason for client in clients for reason in client.retry_reasons)
        status_counts = Counter(map(str, self.expected_statuses.values()))
        notification_count = len(session.scalars(select(Notification.id)).all())
        print(f"Orders: {dict(status_counts)}")
        print(f"Repeated requests: {dict(retry_counts)}")
        missed_count = len(self.list_missed_pushes())
        print(f"Notifications: {notification_count}, of which {missed_count} reached no socket")

    def close(self) -> None:
        for receiver in self.market.push_receivers:
            receiver.socket.disconnect()
