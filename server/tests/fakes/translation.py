import asyncio


class FakeTranslationProvider:
    """Prefixes each line with its target, and records the calls."""

    def __init__(self):
        self.pairs = {
            "en": {"es", "ja", "zh", "zh-Hant", "pt"},
            "es": {"en", "ja", "zh", "de"},
        }
        self.calls = []
        self.error = None
        self.is_called = asyncio.Event()
        # Clear it to suspend `translate_lines` until it is set again.
        self.can_reply = asyncio.Event()
        self.can_reply.set()

    async def list_language_pairs(self):
        return self.pairs

    async def translate_lines(self, lines, source, target):
        self.calls.append((source, target, list(lines)))
        self.is_called.set()
        await self.can_reply.wait()
        if self.error:
            raise self.error
        return self.create_reply(lines, target)

    def create_reply(self, lines, target):
        return [f"{target}: {line}" for line in lines]
