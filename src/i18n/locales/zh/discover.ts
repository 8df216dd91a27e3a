import type { Translated } from '../../types';
import type { discover as english } from '../en/discover';

export const discover: Translated<typeof english> = {
  segments: {
    spots: '机位',
    works: '作品',
    collections: '合集',
  },
  browseTypes: '按类型浏览',
  noMatches: '没有符合筛选条件的内容',
  filteredBy: '筛选条件：{{filterDescription}}',
  empty: {
    spots: '还没有机位，来添加第一个吧',
    spotsHint: '在你拍出得意之作的地方放下图钉。',
    works: '还没有作品',
    worksHint: '分享一张照片，以及你的拍摄方法。',
    collections: '还没有合集',
    collectionsHint: '收集旅途中的机位，或同一主题的作品。',
  },
  sort: {
    title: '排序方式',
    newest: '最新',
    saveCount: '收藏最多',
    nearest: '距离最近',
    near: '{{name}}附近',
    mapCenter: '地图中心',
    noLocation: '无法获取你的位置，距离按地图中心计算。',
  },
  filter: {
    title: '筛选',
    active: '筛选，已启用 {{count}} 项',
    types: '类型',
    country: '国家或地区',
    anyCountry: '不限',
    region: '省 / 州',
    anyRegion: '全部',
    reset: '重置',
    show: '查看 {{countLabel}}',
    remove: '从筛选中移除{{name}}',
    categories: {
      all: '全部',
      spots: '机位',
      events: '活动',
    },
  },
  search: {
    placeholder: '搜索机位和地点',
    works: '搜索作品',
    collections: '搜索合集',
    places: '地点',
    recent: '最近搜索',
    clearRecent: '清除',
    showOnMap: '在地图上查看{{name}}',
    keepTyping: '请继续输入，或点按搜索。',
    prefixHint: '请检查拼写，或试试词语的开头几个字。',
  },
};
