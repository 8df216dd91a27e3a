import type { Translated } from '../../types';
import type { translation as english } from '../en/translation';

export const translation: Translated<typeof english> = {
  translate: '翻译',
  translateTo: '翻译成{{language}}',
  translating: '正在翻译…',
  translatedFrom: '译自{{language}}',
  writtenIn: '原文为{{language}}',
  machineTranslation: '机器翻译',
  showOriginal: '显示原文',
  language: '语言',
  chooseLanguage: '选择其他语言',
  sheetTitle: '翻译成',
  recent: '最近使用',
  available: '此机位可用的语言',
  availableOffline: '可离线阅读',
  onlyCached: '翻译服务暂不可用，只能显示已有的译文。',
  noTargets: '暂时无法翻译用{{language}}写的机位。',
  offline: '当前处于离线状态，联网后才能翻译此机位。',
  originalName: '原名',
  originalNameHint: '打车或问路时，可以出示给对方看。',
  enlargeName: '放大或复制原名',
  copyName: '复制名称',
  copied: '已复制',
  errors: {
    unsupported_language: '此机位无法翻译成该语言，请选择其他语言。',
    translation_not_configured: '翻译服务不可用。',
    translation_failed: '翻译服务暂不可用，请稍后重试。',
    translation_timeout: '翻译服务响应超时，请重试。',
    translation_busy: '翻译服务繁忙，请稍等片刻再试。',
    translation_malformed: '翻译服务未能可靠地翻译此机位。',
  },
};
