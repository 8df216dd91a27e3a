from standpoint.core.schemas import ApiModel, LanguageCode, RequestModel


class TranslationRequest(RequestModel):
    lang: LanguageCode


class SpotTexts(ApiModel):
    """The fields of a spot that are translated."""

    name: str
    description: str
    transport: str
    gear_advice: str
    best_time: str
    tips: str
    notes: str


class SpotTranslation(SpotTexts):
    lang: str
    source_lang: str
    # The revision of the spot that was translated.
    revision: int


class TranslationTargets(ApiModel):
    languages: list[str]
    # False when no provider is configured or it did not reply: `languages` are then the cached.
    is_provider_available: bool
