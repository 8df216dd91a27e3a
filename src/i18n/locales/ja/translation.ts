import type { Translated } from '../../types';
import type { translation as english } from '../en/translation';

export const translation: Translated<typeof english> = {
  translate: '翻訳',
  translateTo: '{{language}}に翻訳',
  translating: '翻訳中…',
  translatedFrom: '{{language}}から翻訳',
  writtenIn: '原文は{{language}}',
  machineTranslation: '機械翻訳',
  showOriginal: '原文へ',
  language: '言語',
  chooseLanguage: '別の言語を選びます',
  sheetTitle: '翻訳先の言語',
  recent: '最近使った言語',
  available: 'このスポットで使える言語',
  availableOffline: 'オフライン可',
  onlyCached: '翻訳サービスを利用できません。翻訳済みの言語のみ表示できます。',
  noTargets: '{{language}}のスポットはまだ翻訳できません。',
  offline: 'オフラインです。翻訳するには接続してください。',
  originalName: '元の名前',
  originalNameHint: 'タクシーの運転手や、道を尋ねる相手に見せましょう。',
  enlargeName: '元の名前を拡大またはコピーします',
  copyName: '名前をコピー',
  copied: 'コピーしました',
  errors: {
    unsupported_language: 'このスポットはその言語に翻訳できません。別の言語を選んでください。',
    translation_not_configured: '翻訳サービスを利用できません。',
    translation_failed: '翻訳サービスを利用できません。後でもう一度お試しください。',
    translation_timeout: '翻訳サービスが応答しません。もう一度お試しください。',
    translation_busy: '翻訳サービスが混み合っています。少し待ってからお試しください。',
    translation_malformed: 'このスポットを正しく翻訳できませんでした。',
  },
};
