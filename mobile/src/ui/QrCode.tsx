import qrcode from 'qrcode-generator';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** Scanners need four blank modules all round. */
const QUIET_ZONE = 4;

function draw(text: string): { side: number; path: string } {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const indexes = Array.from({ length: code.getModuleCount() }, (_, index) => index);
  const squares = indexes.flatMap((row) =>
    indexes
      .filter((column) => code.isDark(row, column))
      .map((column) => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  );
  return { side: indexes.length + 2 * QUIET_ZONE, path: squares.join('') };
}

export function QrCode({ text, label, size = 232 }: { text: string; label: string; size?: number }) {
  const { side, path } = useMemo(() => draw(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
