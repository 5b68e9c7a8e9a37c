import sharp from 'sharp';
import { Dice } from '../simulation/dice';

const SKINS = ['#E0B088', '#CF9B70', '#BA8459', '#A26D45'];
const CLOTHS = ['#2F5D8A', '#7A3E65', '#3F6F54', '#B5653A', '#555E6B', '#D9D2C0'];
const HAIR = '#241A14';

const SHORT_HAIR = 'M74 108q-8-64 46-64t46 64q-6-32-20-38q-26 12-56 4q-12 10-16 34';
const WHISKERS = [
  '',
  'M104 140q16-10 32 0q-16 4-32 0',
  'M76 118q4 60 44 60t44-60q-8 30-22 26q-22 22-44 0q-14 4-22-26',
];
const DUPATTA = 'M120 38q-58 0-58 76q0 50-14 90q72 40 144 0q-14-40-14-90q0-76-58-76';

/** A cartoon in place of a photo. `looks` picks the person, and no two takes are the same file. */
export function portrait(looks: number, woman: boolean, take: number): Promise<Buffer> {
  const person = new Dice(looks);
  const [skin, shirt, scarf] = [SKINS, CLOTHS, CLOTHS].map(colours => person.pick(colours));
  const camera = new Dice(take);
  const hair = woman ? 'M78 100q6-42 42-42t42 42q-26-8-42-28q-16 20-42 28' : SHORT_HAIR;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="320" viewBox="30 0 180 240">
    <rect width="240" height="240" fill="hsl(${camera.below(360)}, 14%, 76%)"/>
    <g transform="rotate(${camera.below(800) / 100 - 4} 120 240)">
      <path d="M24 260q0-74 96-76q96 2 96 76" fill="${shirt}"/>
      <path d="M102 160v26q18 18 36 0v-26" fill="${skin}"/>
      <path d="${woman ? DUPATTA : ''}" fill="${scarf}"/>
      <ellipse cx="120" cy="114" rx="44" ry="56" fill="${skin}"/>
      <path d="${hair} ${woman ? '' : person.pick(WHISKERS)}" fill="${HAIR}"/>
      <g fill="none" stroke="${HAIR}" stroke-linecap="round">
        <path d="M103 110v2M137 110v2" stroke-width="7"/>
        <path d="M95 99q8-4 15 0M130 99q8-4 15 0M116 130q4 3 8 0M109 147q11 7 22 0" stroke-width="2.5"/>
      </g>
    </g>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
