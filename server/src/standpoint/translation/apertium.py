"""Runs the Apertium command as a local process."""

import asyncio
import os
import signal
from asyncio.subprocess import DEVNULL, PIPE
from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from tempfile import NamedTemporaryFile

from standpoint.core.errors import UnavailableError
from standpoint.translation.apertium_cleanup import clean_translation
from standpoint.translation.apertium_modes import ModeChains, plan_mode_chains
from standpoint.translation.provider import FailureCode, LanguagePairs, create_timeout_error

EXECUTABLE = "apertium"
TIMEOUT_SECONDS = 20
# Each run is a pipeline of about fifteen processes that load their dictionaries.
MAX_CONCURRENT_RUNS = 4
# A blank line ends a sentence, so no rule moves a word from one line into the next.
LINE_SEPARATOR = "\n\n"


class ApertiumProvider:
    def __init__(
        self, executable: str = EXECUTABLE, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._executable = executable
        self._timeout_seconds = timeout_seconds
        self._run_semaphore = asyncio.Semaphore(MAX_CONCURRENT_RUNS)
        self._mode_chains: ModeChains | None = None

    async def list_language_pairs(self) -> LanguagePairs:
        pairs = defaultdict(set)
        for source, target in await self._load_mode_chains():
            pairs[source].add(target)
        return dict(pairs)

    async def translate_lines(self, lines: Sequence[str], source: str, target: str) -> list[str]:
        # Phones type a curly apostrophe, with which the English dictionary misses "don't".
        translations = [line.replace("’", "'") for line in lines]
        for mode in (await self._load_mode_chains())[source, target]:
            output = await self._run_mode(mode, LINE_SEPARATOR.join(translations))
            replies = output.split(LINE_SEPARATOR)
            if len(replies) != len(lines):
                message = f"apertium {mode} returned {len(replies)} lines, expected {len(lines)}"
                raise UnavailableError(FailureCode.MALFORMED, message)
            translations = list(map(clean_translation, replies, lines))
        return translations

    async def _load_mode_chains(self) -> ModeChains:
        if self._mode_chains is None:
            self._mode_chains = plan_mode_chains((await self._run_command("-l")).split())
        return self._mode_chains

    async def _run_mode(self, mode: str, text: str) -> str:
        # Apertium reopens /dev/stdin, which fails on the socket that uvloop gives a child process.
        with NamedTemporaryFile(buffering=0) as input_file:
            input_file.write(text.encode())
            return await self._run_command("-u", "-f", "txt", mode, input_file.name)

    async def _run_command(self, *arguments: str) -> str:
        try:
            async with asyncio.timeout(self._timeout_seconds), self._run_semaphore:
                return await run_pipeline([self._executable, *arguments])
        except TimeoutError as error:
            raise create_timeout_error(self._timeout_seconds) from error
        except OSError as error:
            message = f"could not start apertium: {error.strerror}"
            raise UnavailableError(FailureCode.FAILED, message) from error


async def run_pipeline(command: list[str]) -> str:
    # The command is a shell script. Its own process group lets a timeout end every stage.
    process = await asyncio.create_subprocess_exec(
        *command, stdin=DEVNULL, stdout=PIPE, stderr=DEVNULL, start_new_session=True
    )
    try:
        output, _ = await process.communicate()
    except asyncio.CancelledError:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()
        raise
    if process.returncode != 0:
        message = f"apertium exited with status {process.returncode}"
        raise UnavailableError(FailureCode.FAILED, message)
    return output.decode(errors="replace")
