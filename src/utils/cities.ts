import { DEFAULT_TIME_ZONE } from './time';
import type { Language } from '../types/api';

export interface City {
  names: Record<Language, string>;
  lat: number;
  lng: number;
  timeZone: string;
}

function defineCity(
  en: string,
  zh: string,
  lat: number,
  lng: number,
  timeZone = DEFAULT_TIME_ZONE,
): City {
  return { names: { en, zh }, lat, lng, timeZone };
}

export const LARGEST_CITIES = [
  defineCity('Shanghai', '上海', 31.23, 121.47),
  defineCity('Beijing', '北京', 39.9, 116.41),
  defineCity('Shenzhen', '深圳', 22.54, 114.06),
  defineCity('Guangzhou', '广州', 23.13, 113.26),
  defineCity('Chengdu', '成都', 30.66, 104.07),
];

export const OTHER_CITIES = [
  defineCity('Changchun', '长春', 43.88, 125.32),
  defineCity('Changsha', '长沙', 28.23, 112.94),
  defineCity('Chongqing', '重庆', 29.56, 106.55),
  defineCity('Dalian', '大连', 38.91, 121.61),
  defineCity('Dongguan', '东莞', 23.02, 113.75),
  defineCity('Foshan', '佛山', 23.02, 113.12),
  defineCity('Fuzhou', '福州', 26.07, 119.3),
  defineCity('Guiyang', '贵阳', 26.65, 106.63),
  defineCity('Haikou', '海口', 20.04, 110.32),
  defineCity('Hangzhou', '杭州', 30.27, 120.16),
  defineCity('Harbin', '哈尔滨', 45.8, 126.53),
  defineCity('Hefei', '合肥', 31.82, 117.23),
  defineCity('Hohhot', '呼和浩特', 40.84, 111.75),
  defineCity('Hong Kong', '香港', 22.32, 114.17, 'Asia/Hong_Kong'),
  defineCity('Jinan', '济南', 36.65, 117.12),
  defineCity('Kunming', '昆明', 25.04, 102.71),
  defineCity('Lanzhou', '兰州', 36.06, 103.83),
  defineCity('Macao', '澳门', 22.2, 113.54, 'Asia/Macau'),
  defineCity('Nanchang', '南昌', 28.68, 115.86),
  defineCity('Nanjing', '南京', 32.06, 118.8),
  defineCity('Nanning', '南宁', 22.82, 108.37),
  defineCity('Ningbo', '宁波', 29.87, 121.54),
  defineCity('Qingdao', '青岛', 36.07, 120.38),
  defineCity('Shenyang', '沈阳', 41.81, 123.43),
  defineCity('Shijiazhuang', '石家庄', 38.04, 114.51),
  defineCity('Suzhou', '苏州', 31.3, 120.59),
  defineCity('Taiyuan', '太原', 37.87, 112.55),
  defineCity('Tianjin', '天津', 39.13, 117.2),
  defineCity('Urumqi', '乌鲁木齐', 43.83, 87.62),
  defineCity('Wuhan', '武汉', 30.59, 114.31),
  defineCity('Wuxi', '无锡', 31.49, 120.31),
  defineCity('Xiamen', '厦门', 24.48, 118.09),
  defineCity('Xi’an', '西安', 34.34, 108.94),
  defineCity('Zhengzhou', '郑州', 34.75, 113.63),
];

function normalizeCityName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s'’]|市$/g, '');
}

/** Returns the city that `name` spells in either language. */
export function findCity(name: string): City | undefined {
  return [...LARGEST_CITIES, ...OTHER_CITIES].find(({ names }) =>
    Object.values(names).map(normalizeCityName).includes(normalizeCityName(name)),
  );
}
