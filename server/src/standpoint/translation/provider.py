from typing import Protocol


class TranslationProvider(Protocol):
    pass
