import type { Translated } from '../../types';
import type { editing as english } from '../en/editing';

export const editing: Translated<typeof english> = {
  newSpot: '新しいスポット',
  editSpot: 'スポットを編集',
  suggestEdit: '編集を提案',
  suggestionNotice: '変更はすぐに反映され、編集履歴に残り、作成者に通知されます。',
  published: 'スポットを公開しました',
  saved: '変更を保存しました',
  placeholders: {
    name: '写真家の間での呼び名',
    description: 'ここから見える景色と、その魅力',
    transport: '最寄り駅、駐車場、徒歩ルート',
    gearAdvice: '焦点距離、フィルター、三脚の可否',
    bestTime: '季節、時間帯、天気',
    tips: '構図や設定のコツ',
    notes: '料金、許可、安全、マナー',
  },
  required: {
    type: 'タイプを選んでください。',
    position: '撮影する位置にピンを立ててください。',
    countryCode: '国を選んでください。',
  },
  chooseCountry: '国を選択',
  lookingUpRegion: '地域を確認中…',
  manualRegion: 'ピンから自動入力できませんでした。国と地域を入力してください。',
  directionHint: '任意。順光や逆光になる時間がわかるようになります。',
  languageHint: 'この言語をもとに翻訳されます。',
  existingSpots_other:
    'このピンのすぐ近くにスポットがあります。同じ眺めなら、そちらを編集しましょう。',
  conflictWithText:
    'ほかの人が「{{text}}」に変更しました。もう一度保存すると、あなたの内容に置き換わります。',
  deleteSpot: 'スポットを削除',
  deleteTitle: 'このスポットを削除しますか？',
  deleteMessage:
    'コメントとともに、地図とすべてのコレクションから消えます。ここで撮られた作品は残ります。',
  deleted: 'スポットを削除しました',
  addedAt: '{{age}}に追加',
  firstPhoto: 'カバー写真をつけましょう。',
  addPhoto: '写真を追加',
  history: {
    title: '編集履歴',
    before: '変更前',
    after: '変更後',
    emptyValue: '（空欄）',
    number: '編集 {{number}}',
    reverts: '編集 {{number}} の取り消し',
    deletedEditor: '退会したユーザー',
    revert: '元に戻す',
    revertTitle: 'この編集を元に戻しますか？',
    revertMessage: 'その後に再編集された項目を除き、以前の内容に戻ります。',
    emptyTitle: '編集はまだありません',
    emptyMessage: '古い情報を見つけたら、誰でも更新できます。',
  },
  errors: {
    edit_conflict: '編集中にほかの人が変更しました。確認して、もう一度保存してください。',
    revision_superseded: 'この編集は、その後の編集ですべて置き換えられています。',
    edit_not_allowed: 'このスポットは編集できません。',
    blank_text: '入力してください。',
  },
};
