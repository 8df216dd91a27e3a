import type { Translated } from '../../types';
import type { spots as english } from '../en/spots';

export const spots: Translated<typeof english> = {
  types: {
    railway: '鉄道',
    urban: '街',
    nature: '自然',
    architecture: '建築',
    culture: '文化',
    nightscape: '夜景',
    portrait: 'ポートレート',
    wildlife: '野生動物',
    transport: '乗り物',
    aerial: '空撮',
    other: 'その他',
  },
  typeDescriptions: {
    railway: '高架橋や駅、沿線など、列車と風景が重なる場所。',
    urban: 'スカイラインや路地、街の暮らし。',
    nature: '山、海岸、森、滝。',
    architecture: '新旧の建物、橋、内部空間。',
    culture: '寺社、市場、祭り、受け継がれる伝統。',
    nightscape: '星空、オーロラ、日暮れ後の街。',
    portrait: '人物が映える背景と光。',
    wildlife: '動物をそっと観察できる観察小屋、繁殖地、小道。',
    transport: '道路、港、滑走路。鉄道以外の乗り物。',
    aerial: 'ドローンや航空機、高台からの眺め。',
    other: 'どのタイプにも収まらない名所。',
  },
  count_other: '{{count, number}}件のスポット',
  cappedCount: '{{count, number}}件以上のスポット',
  fields: {
    transport: 'アクセス',
    gearAdvice: '機材',
    bestTime: 'おすすめの時間',
    tips: '撮影のコツ',
    notes: '注意事項',
  },
  nearby: '周辺のスポット',
  sameType: 'ほかの{{type}}スポット',
  directions: '経路',
  noMapsApp: '経路を表示するには地図アプリが必要です。',
};
