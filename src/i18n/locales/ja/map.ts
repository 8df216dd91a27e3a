import type { Translated } from '../../types';
import type { map as english } from '../en/map';

export const map: Translated<typeof english> = {
  label: '地図',
  locate: '現在地を表示',
  positionUnavailable:
    '現在地を取得できません。Standpointの位置情報の利用が許可されているか確認してください。',
  openSpotOnMap: '{{name}}を地図で開く',
  markers: {
    spot: '{{type}}のスポット',
    event: 'イベント',
    selected: '選択中のマーカー',
    cluster: '{{size}}件のグループ',
    minimumCount: '{{size}}+',
  },
  list: {
    open: '表示範囲のスポット一覧',
    inViewTitle: '表示範囲：{{size}}件',
    sharedPositionTitle: 'この地点：{{size}}件',
    truncated: '地図に表示しきれない場所があります。拡大するとすべて表示されます。',
    showMore: 'さらに表示',
  },
  status: {
    empty: 'このエリアにはまだスポットがありません',
    noResults: 'このエリアに条件に合う場所はありません',
    zoomOut: '縮小',
    addSpot: 'スポットを追加',
    spotRemoved: 'このスポットは表示できなくなりました。',
  },
  pin: {
    title: 'ピンを置く',
    label: 'ピン',
    choose: '地図で選ぶ',
    change: '変更',
    search: '地名または座標',
    useCoordinates: 'この座標を使う',
    coordinatesHelp:
      '緯度（90まで）、経度（180まで）の順に入力してください。例：51.5, -0.12 または 51°30′N 0°7′W',
    useMyPosition: '現在地を使う',
    emptyTitle: 'ピンはまだありません',
    emptyHint: '地図をタップするか、地名や座標を入力してください。',
    moveHint: '地図をタップするか、ピンをドラッグして調整できます。',
    confirm: 'この場所にする',
  },
};
