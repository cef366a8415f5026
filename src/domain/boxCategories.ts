/** Most-used first: the order of the Box Picker. */
export const BOX_CATEGORY_ORDER = [
  'square4',
  'square4_1116',
  'device3x2',
  'roundOct',
  'device4x2_125',
  'masonry',
  'FS',
  'FD',
] as const;

export type BoxCategory = (typeof BOX_CATEGORY_ORDER)[number];

interface BoxCategoryDetails {
  title: string;
  shortName: string;
  usage: string;
  /** The table volume is per gang, and the box comes in several gangs. */
  isPerGang: boolean;
  /** How many device gangs one box mounts. */
  deviceGangCapacity: number;
}

export const BOX_CATEGORIES: Record<BoxCategory, BoxCategoryDetails> = {
  square4: {
    title: '4″ square',
    shortName: 'square',
    usage: 'Junctions, or up to two devices with a ring',
    isPerGang: false,
    deviceGangCapacity: 2,
  },
  square4_1116: {
    title: '4-11/16″ square',
    shortName: 'square',
    usage: 'Large junctions, range and dryer outlets',
    isPerGang: false,
    deviceGangCapacity: 2,
  },
  device3x2: {
    title: '3 × 2 device',
    shortName: 'device',
    usage: 'One switch or receptacle per gang',
    isPerGang: true,
    deviceGangCapacity: 1,
  },
  roundOct: {
    title: 'Round/octagonal',
    shortName: 'round',
    usage: 'Ceiling and wall lights',
    isPerGang: false,
    deviceGangCapacity: 1,
  },
  device4x2_125: {
    title: 'Handy box',
    shortName: 'handy',
    usage: 'One device on an exposed wall',
    isPerGang: false,
    deviceGangCapacity: 1,
  },
  masonry: {
    title: 'Masonry',
    shortName: 'masonry',
    usage: 'Block and brick walls, one device per gang',
    isPerGang: true,
    deviceGangCapacity: 1,
  },
  FS: {
    title: 'FS cast',
    shortName: 'cast',
    usage: 'Shallow, for conduit and wet locations',
    isPerGang: false,
    deviceGangCapacity: 1,
  },
  FD: {
    title: 'FD cast',
    shortName: 'cast',
    usage: 'Deep, for conduit and wet locations',
    isPerGang: false,
    deviceGangCapacity: 1,
  },
};
