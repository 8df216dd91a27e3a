import type { Translated } from '../../types';
import type { map as english } from '../en/map';

export const map: Translated<typeof english> = {
  label: '地图',
  locate: '显示我的位置',
  positionUnavailable: '无法获取你的位置。请确认已允许 Standpoint 使用定位。',
  openSpotOnMap: '在地图上打开{{name}}',
  markers: {
    spot: '{{type}}机位',
    event: '活动',
    selected: '已选标记',
    cluster: '{{size}} 个地点',
    minimumCount: '{{size}}+',
  },
  list: {
    open: '列出视野内的机位',
    inViewTitle: '视野内：{{size}} 个',
    sharedPositionTitle: '此位置：{{size}} 个',
    truncated: '此区域内容过多，放大地图即可查看全部。',
    showMore: '显示更多',
  },
  status: {
    empty: '这一区域还没有机位',
    noResults: '此区域没有符合筛选条件的内容',
    zoomOut: '缩小',
    addSpot: '添加机位',
    spotRemoved: '该机位已不可用。',
  },
  pin: {
    title: '放置图钉',
    label: '图钉',
    choose: '在地图上选择',
    change: '更改',
    search: '地名或坐标',
    useCoordinates: '使用此坐标',
    coordinatesHelp:
      '请先输入纬度（不超过 90），再输入经度（不超过 180），如 51.5, -0.12 或 51°30′N 0°7′W。',
    useMyPosition: '使用我的位置',
    emptyTitle: '尚未放置图钉',
    emptyHint: '点按地图、搜索地名或输入坐标。',
    moveHint: '点按地图或拖动图钉可调整位置。',
    confirm: '使用此位置',
  },
};
