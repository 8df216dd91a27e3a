import type { Translated } from '../../types';
import type { discover as english } from '../en/discover';

export const discover: Translated<typeof english> = {
  segments: {
    spots: 'スポット',
    works: '作品',
    collections: 'コレクション',
  },
  browseTypes: 'タイプから探す',
  noMatches: '見つかりませんでした',
  filteredBy: '絞り込み：{{filterDescription}}',
  empty: {
    spots: '最初のスポットを追加',
    spotsHint: 'スポットはまだありません。お気に入りの撮影地にピンを立てましょう。',
    works: '作品はまだありません',
    worksHint: '写真と、その撮り方を共有しましょう。',
    collections: 'コレクションはまだありません',
    collectionsHint: '旅のスポットやテーマ別の作品をまとめましょう。',
  },
  sort: {
    title: '並べ替え',
    newest: '新着順',
    saveCount: '保存が多い順',
    nearest: '近い順',
    near: '{{name}}の近く',
    mapCenter: '地図の中心',
    noLocation: '現在地を取得できないため、地図の中心からの距離を表示します。',
  },
  filter: {
    title: '絞り込み',
    active: '絞り込み、{{count}}件を適用中',
    types: 'タイプ',
    country: '国',
    anyCountry: 'すべての国',
    region: '地域',
    anyRegion: 'すべての地域',
    reset: 'リセット',
    show: '{{countLabel}}を表示',
    remove: '{{name}}を絞り込みから外す',
    categories: {
      all: 'すべて',
      spots: 'スポット',
      events: 'イベント',
    },
  },
  search: {
    placeholder: 'スポットや地名を検索',
    works: '作品を検索',
    collections: 'コレクションを検索',
    places: '地名',
    recent: '最近の検索',
    clearRecent: '消去',
    showOnMap: '{{name}}を地図で見る',
    keepTyping: '入力を続けるか、検索キーを押してください。',
    prefixHint: '表記を確認するか、単語の最初の数文字でお試しください。',
  },
};
