import type { Translated } from '../../types';
import type { spots as english } from '../en/spots';

export const spots: Translated<typeof english> = {
  types: {
    railway: '铁路',
    urban: '城市',
    nature: '自然',
    architecture: '建筑',
    culture: '人文',
    nightscape: '夜景',
    portrait: '人像',
    wildlife: '野生动物',
    transport: '交通',
    aerial: '航拍',
    other: '其他',
  },
  typeDescriptions: {
    railway: '高架桥、车站和铁路沿线，列车与风景交汇之处。',
    urban: '天际线、街道和楼宇之间的生活。',
    nature: '山川、海岸、森林和瀑布。',
    architecture: '古今建筑、桥梁与室内空间。',
    culture: '寺庙、集市、节庆和鲜活的传统。',
    nightscape: '星空、极光和入夜后的城市。',
    portrait: '适合拍摄人物的背景与光线。',
    wildlife: '可以安静观察动物的观测点、栖息地和步道。',
    transport: '公路、港口和跑道，火车以外的交通工具。',
    aerial: '借助无人机、飞机或高处俯瞰。',
    other: '不属于其他类型的好去处。',
  },
  count_other: '{{count, number}} 个机位',
  cappedCount: '{{count, number}}+ 个机位',
  fields: {
    transport: '如何到达',
    gearAdvice: '器材',
    bestTime: '最佳时间',
    tips: '拍摄技巧',
    notes: '注意事项',
  },
  nearby: '附近',
  sameType: '更多{{type}}机位',
  directions: '导航',
  noMapsApp: '请先安装地图应用以获取路线。',
};
