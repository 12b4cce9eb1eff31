"""Runs `plantroom` commands in this process, because a new one takes seconds to import."""

import asyncio
import os
from contextlib import redirect_stdout
from io import StringIO
from typing import NamedTuple
from unittest.mock import patch

import pytest

from plantroom.cli import main


class CommandResult(NamedTuple):
    stdout: str
    # What Python prints to standard error before it exits with status 1.
    error_message: str | None


def call_main():
    with pytest.raises(SystemExit) as raised:
        main()
    return raised.value.code or None


async def run_command(*arguments, environment, stdin=""):
    with (
        patch.dict(os.environ, environment),
        patch("sys.argv", ["plantroom", *map(str, arguments)]),
        patch("sys.stdin", StringIO(stdin)),
        redirect_stdout(StringIO()) as stdout,
    ):
        error_message = await asyncio.to_thread(call_main)
    return CommandResult(stdout.getvalue(), error_message)
