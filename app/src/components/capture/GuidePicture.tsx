import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const SIZE = 88;

function Face({ x = 48, y = 46, scale = 1 }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeWidth={3 / scale}>
      <Ellipse rx={16} ry={20} />
      <Path d="M-6 -4v1.5M6 -4v1.5M-6 8q6 5 12 0" />
    </G>
  );
}

/** Each shows what to do, not what went wrong. What matters is drawn in `currentColor`. */
const PICTURES = {
  armsLength: (
    <>
      <Circle cx={24} cy={30} r={11} />
      <Path d="M29 28v1M11 84V62q0-14 14-14q7 0 13 5l16 8l22-12M36 84V66l18 7l27-16q4-4 0-9" />
      <Rect x={73} y={17} width={11} height={28} rx={3} stroke="currentColor" />
      <Path d="M43 30h23m-18-5l-5 5l5 5m13-10l5 5l-5 5" stroke="currentColor" />
    </>
  ),
  inOval: (
    <>
      <Face y={48} />
      <Ellipse cx={48} cy={48} rx={25} ry={32} stroke="currentColor" />
      <Path d="M5 48h12m-5-5l5 5l-5 5M91 48H79m5-5l-5 5l5 5" stroke="currentColor" />
    </>
  ),
  uncovered: (
    <>
      <Face x={28} y={48} scale={1.1} />
      <Path d="M60 25h10v4a5 5 0 0 1-10 0zM76 25h10v4a5 5 0 0 1-10 0zM70 26h6" />
      <Path d="M63 64l10-3l10 3v8q-10 9-20 0z" />
      <G stroke="currentColor">
        <Circle cx={73} cy={28} r={18} />
        <Circle cx={73} cy={69} r={18} />
        <Path d="M60 41l26-26M60 82l26-26" />
      </G>
    </>
  ),
  light: (
    <>
      <Face x={32} y={62} scale={1.1} />
      <G stroke="currentColor">
        <Circle cx={69} cy={27} r={9} fill="currentColor" />
        <Path d="M69 7v5M69 42v5M49 27h5M84 27h5M55 13l3 3M80 38l3 3M83 13l-3 3M58 38l-5 5" />
      </G>
    </>
  ),
  steady: (
    <>
      <Rect x={31} y={12} width={34} height={60} rx={6} />
      <Face y={40} scale={0.62} />
      <Path
        d="M14 86V66l9-24q4-6 8 0v10l-5 12l11-3q5 3 0 8l-7 8v9M82 86V66l-9-24q-4-6-8 0v10l5 12l-11-3q-5 3 0 8l7 8v9"
        stroke="currentColor"
      />
    </>
  ),
  closer: (
    <>
      <Ellipse cx={14} cy={48} rx={6} ry={8} />
      <Path d="M26 48h13m-5-6l6 6l-6 6" stroke="currentColor" />
      <G stroke="currentColor">
        <Face x={68} y={48} scale={1.3} />
      </G>
    </>
  ),
  speak: (
    <>
      <Face x={23} y={48} />
      <Path d="M46 50q3 5 0 10M53 45q6 10 0 20" stroke="currentColor" />
      <Rect x={71} y={30} width={12} height={24} rx={6} />
      <Path d="M65 48a12 12 0 0 0 24 0M77 60v9" />
    </>
  ),
  allWords: (
    <>
      <Path d="M16 22h64q8 0 8 8v26q0 8-8 8H42L26 78V64H16q-8 0-8-8V30q0-8 8-8z" />
      <Path
        d="M22 43h.1M35 43h.1M48 43h.1M61 43h.1M74 43h.1"
        stroke="currentColor"
        strokeWidth={9}
      />
    </>
  ),
};

export type PictureName = keyof typeof PICTURES;

/** The guidance again, for someone who cannot read it. */
export function GuidePicture({
  name,
  accent,
}: {
  name: PictureName;
  accent: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 96 96" color={accent}>
      <G
        fill="none"
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {PICTURES[name]}
      </G>
    </Svg>
  );
}
