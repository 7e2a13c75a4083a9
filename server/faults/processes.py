"""Child processes. Signals go only to process groups that this module started."""

import os
import signal
import subprocess
from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any, Self

from dev.settings import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 15


class Process:
    """A command that can be killed and started again. Its output is appended to `log_path`."""

    def __init__(
        self, name: str, command: Sequence[object], directory: Path, **options: Any
    ) -> None:
        self.name = name
        self.command = [str(argument) for argument in command]
        self.log_path = directory / f"{name}.log"
        self.options = {"cwd": SERVER_DIRECTORY, **options}

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.child = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.options,
            )

    def is_running(self) -> bool:
        return self.child.poll() is None

    def kill(self) -> None:
        """Send SIGKILL to the process and its children, as the loss of a host would end them."""
        if self.is_running():
            os.killpg(self.child.pid, signal.SIGKILL)
        self.child.wait()

    def stop(self) -> None:
        # PostgreSQL waits for its clients after SIGTERM, and disconnects them after SIGINT.
        self.child.send_signal(signal.SIGINT)
        with suppress(subprocess.TimeoutExpired):
            self.child.wait(STOP_TIMEOUT_SECONDS)
        self.kill()

    def count_log_lines(self, text: str) -> int:
        return self.log_path.read_text(errors="replace").count(text)
