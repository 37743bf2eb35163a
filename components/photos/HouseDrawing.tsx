import { Circle, Path, Svg } from 'react-native-svg';

const WALLS = 'M27 76V42L35 29H65L73 42V76Z';
const EAVES_AND_CHIMNEYS = 'M24 42H76M39 29V23H44V29M56 29V23H61V29';
const WINDOWS = 'M33 48h6v8h-6zM61 48h6v8h-6zM33 62h6v8h-6zM61 62h6v8h-6z';
const DOOR = 'M44.5 76V60a5.5 5.5 0 0 1 11 0V76M44.5 61h11';
const GROUND_AND_TRUNKS = 'M8 76H92M16 76V65M84 76V68';

interface HouseDrawingProps {
  size: number;
  lineColor: string;
  wallColor: string;
}

export function HouseDrawing({ size, lineColor, wallColor }: HouseDrawingProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={16} cy={62} r={8} fill={lineColor} opacity={0.18} />
      <Circle cx={84} cy={65} r={6.5} fill={lineColor} opacity={0.18} />
      <Path d={WALLS} fill={wallColor} />
      <Path
        d={`${WALLS}${EAVES_AND_CHIMNEYS}${WINDOWS}${DOOR}${GROUND_AND_TRUNKS}`}
        fill="none"
        stroke={lineColor}
        strokeOpacity={0.55}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
