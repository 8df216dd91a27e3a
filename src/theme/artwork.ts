import type { Schemas } from '@/api/types';

export type ArtworkPalette = {
  /** The aerial scene has no sky, and uses these colours for deep to shallow water. */
  sky: readonly [zenith: string, middle: string, horizon: string];
  light: string;
  terrain: readonly [far: string, middle: string, near: string, foreground: string];
};

type PaletteVariants = readonly [ArtworkPalette, ...ArtworkPalette[]];

export const SPOT_ARTWORK_PALETTES: Record<Schemas['SpotType'], PaletteVariants> = {
  railway: [
    {
      sky: ['#3B2A5A', '#D9626A', '#FFC98F'],
      light: '#FFF1CF',
      terrain: ['#C8707A', '#8A4362', '#47233F', '#1A0E1C'],
    },
    {
      sky: ['#23385F', '#B8728A', '#FFB59A'],
      light: '#FFEBD6',
      terrain: ['#9A7396', '#5C4A75', '#2F2647', '#110E20'],
    },
    {
      sky: ['#7A2B3A', '#F07A55', '#FFD98A'],
      light: '#FFF6D6',
      terrain: ['#DB7A5C', '#9C4040', '#4F1E28', '#1C0A10'],
    },
  ],
  urban: [
    {
      sky: ['#0F2557', '#3F7FC4', '#FFC9A3'],
      light: '#FFE3A8',
      terrain: ['#6A8CC0', '#34568F', '#172C57', '#070F24'],
    },
    {
      sky: ['#1A1F52', '#6A6FC0', '#FFB0A8'],
      light: '#FFDDB0',
      terrain: ['#8580BD', '#464A8C', '#21244F', '#0A0B22'],
    },
    {
      sky: ['#0B3556', '#3FA2D0', '#E8F1D8'],
      light: '#FFF0BF',
      terrain: ['#6BAAC6', '#2F6C94', '#143A5A', '#061523'],
    },
  ],
  nature: [
    {
      sky: ['#1B4A5E', '#6FB5A8', '#FBE7B0'],
      light: '#FFF6D8',
      terrain: ['#6FA5A0', '#35726F', '#174640', '#071C1B'],
    },
    {
      sky: ['#2B4470', '#C79AA0', '#FFD9A8'],
      light: '#FFE9D0',
      terrain: ['#7F93A6', '#3F6675', '#1B3F44', '#08191D'],
    },
    {
      sky: ['#1F5F6B', '#8CCFB0', '#F3F5C8'],
      light: '#FFFDE6',
      terrain: ['#7DBA9F', '#3C8570', '#1A5040', '#082019'],
    },
  ],
  architecture: [
    {
      sky: ['#4A4660', '#C79A80', '#FBDDAE'],
      light: '#FFF0CC',
      terrain: ['#C19A82', '#8A6759', '#4A3634', '#1A1213'],
    },
    {
      sky: ['#1F3050', '#7F8AA3', '#F0D2AE'],
      light: '#FFE6B5',
      terrain: ['#9A94A0', '#625C70', '#332F42', '#110F1A'],
    },
    {
      sky: ['#6B4A3F', '#D9A56E', '#FFE9BC'],
      light: '#FFF8DF',
      terrain: ['#CFA273', '#96683F', '#52341F', '#1C110A'],
    },
  ],
  culture: [
    {
      sky: ['#5A2440', '#EE7440', '#FFD083'],
      light: '#FFF2C9',
      terrain: ['#D4714F', '#94403C', '#5C1A1E', '#1E090D'],
    },
    {
      sky: ['#2B2350', '#C4586A', '#FFB066'],
      light: '#FFE6B8',
      terrain: ['#A85C6C', '#6B3558', '#43162E', '#170816'],
    },
    {
      sky: ['#8A3A2A', '#FF9F4F', '#FFE3A0'],
      light: '#FFFAE0',
      terrain: ['#E8914F', '#B2552F', '#6E1F15', '#240B08'],
    },
  ],
  nightscape: [
    {
      sky: ['#080822', '#241C5C', '#8468C4'],
      light: '#F1E6FF',
      terrain: ['#4A3D8C', '#2A235E', '#151238', '#070617'],
    },
    {
      sky: ['#040C22', '#142C5E', '#4F93B0'],
      light: '#E3F3FF',
      terrain: ['#2F5585', '#1A3159', '#0C1936', '#040916'],
    },
    {
      sky: ['#0F0724', '#38195C', '#C46E9E'],
      light: '#FFE8F3',
      terrain: ['#6A3A80', '#3D2159', '#1F1036', '#0B0517'],
    },
  ],
  portrait: [
    {
      sky: ['#553A7A', '#F08AB0', '#FFDDB8'],
      light: '#FFF5E0',
      terrain: ['#D483A8', '#9A5590', '#552B63', '#1E0E28'],
    },
    {
      sky: ['#7A3560', '#FF94A0', '#FFE2B0'],
      light: '#FFF8E0',
      terrain: ['#E58A98', '#AD5276', '#612648', '#230C1C'],
    },
    {
      sky: ['#2F3570', '#B784C4', '#FFC9CF'],
      light: '#FFEFE8',
      terrain: ['#A57CB8', '#6C5299', '#392A63', '#130E28'],
    },
  ],
  wildlife: [
    {
      sky: ['#35553F', '#A9BE62', '#F8F0B0'],
      light: '#FFFCDC',
      terrain: ['#93A95C', '#587440', '#263D24', '#0B160D'],
    },
    {
      sky: ['#1F4548', '#7FAE84', '#EAF0B8'],
      light: '#FAFFE0',
      terrain: ['#76A080', '#41705A', '#1B3B31', '#071511'],
    },
    {
      sky: ['#56522A', '#CDB850', '#FFEBA0'],
      light: '#FFFADA',
      terrain: ['#B2A24C', '#74702F', '#373A1A', '#131508'],
    },
  ],
  transport: [
    {
      sky: ['#3F4A66', '#E8A655', '#FFE58F'],
      light: '#FFFBE0',
      terrain: ['#C9965C', '#85603F', '#3F2E2B', '#150F12'],
    },
    {
      sky: ['#17405C', '#8FA58F', '#FFD95A'],
      light: '#FFF8D0',
      terrain: ['#8F9A78', '#4F6660', '#22363F', '#0A141B'],
    },
    {
      sky: ['#6B3A35', '#F29A3A', '#FFDF70'],
      light: '#FFF9D6',
      terrain: ['#D98A3D', '#96522B', '#4A2619', '#1A0C08'],
    },
  ],
  aerial: [
    {
      sky: ['#063247', '#11929F', '#8FF0DC'],
      light: '#FFFFFF',
      terrain: ['#F5E3BA', '#5C9A55', '#2B6442', '#0F3329'],
    },
    {
      sky: ['#0A2450', '#1A7FB5', '#7FE6E6'],
      light: '#F4FDFF',
      terrain: ['#F2D5B8', '#7A9A4A', '#3F6638', '#17301F'],
    },
    {
      sky: ['#052E33', '#0F8578', '#A3EDC7'],
      light: '#FBFFF5',
      terrain: ['#E8C48F', '#C48A3F', '#7A5A2B', '#2E2B1A'],
    },
  ],
  other: [
    {
      sky: ['#2B303B', '#858A96', '#EFE2D0'],
      light: '#FFF6E2',
      terrain: ['#8F9099', '#585B68', '#2C2F3A', '#0E0F14'],
    },
    {
      sky: ['#1A2433', '#5F7388', '#D5DDE0'],
      light: '#FFF8E6',
      terrain: ['#73849A', '#445468', '#212B3A', '#0A0E15'],
    },
    {
      sky: ['#3A3338', '#9A8C8C', '#F7DDC0'],
      light: '#FFF3DC',
      terrain: ['#9E8F8C', '#63585B', '#332C31', '#120F12'],
    },
  ],
};

export const SIGN_IN_ARTWORK_PALETTE: ArtworkPalette = {
  sky: ['#2A2140', '#D9703F', '#FFCF70'],
  light: '#FFF6D6',
  terrain: ['#D47F45', '#94492F', '#4A231C', '#0B0A08'],
};

/** Windows, lanterns and other artificial light, in every palette. */
export const ARTWORK_LAMP_COLOR = '#FFC66B';
