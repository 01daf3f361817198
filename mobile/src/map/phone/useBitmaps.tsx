import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { parse } from 'react-native-svg';
import type { MarkerIcon } from '../icons';
import type { Mark } from '../surface';
import { turnedPointer } from './turnedPointer';

const KEPT = 600;
const AT_ONCE = 30;

interface Bitmaps {
  /** A PNG as a data URI, once it has been made. */
  bitmapOf: (icon: MarkerIcon) => string | undefined;
  /** Mount this behind the map: pictures are drawn there to be captured. */
  offscreen: ReactNode;
}

/**
 * Views inside markers ruin Android's frame rate, and plates rule out pictures made at build time. So each picture
 * is drawn once out of sight and handed to Google Maps as a bitmap.
 */
export function useBitmaps(marks: readonly Mark[]): Bitmaps {
  const [made, setMade] = useState<ReadonlyMap<string, string>>(new Map());
  const wanted = useMemo(
    () => new Set(marks.flatMap((mark) => [mark.icon?.svg ?? [], turnedPointer(mark)?.svg ?? []].flat())),
    [marks],
  );
  const batch = [...wanted].filter((svg) => !made.has(svg)).slice(0, AT_ONCE);

  function keep(svg: string, base64: string): void {
    setMade((before) => {
      const kept = before.size < KEPT ? before : [...before].filter(([key]) => wanted.has(key));
      return new Map(kept).set(svg, `data:image/png;base64,${base64.replace(/\s/g, '')}`);
    });
  }

  return {
    bitmapOf: (icon) => made.get(icon.svg),
    offscreen: (
      <View style={styles.offscreen} aria-hidden collapsable={false}>
        {batch.map((svg) => (
          <Capture key={svg} svg={svg} onCaptured={(base64) => keep(svg, base64)} />
        ))}
      </View>
    ),
  };
}

function Capture({ svg, onCaptured }: { svg: string; onCaptured: (base64: string) => void }): ReactNode {
  const drawing = useRef<Svg>(null);
  const tree = useMemo(() => parse(svg), [svg]);
  return (
    <Svg
      {...tree?.props}
      ref={drawing}
      style={styles.capture}
      onLayout={() => drawing.current?.toDataURL((base64) => base64 && onCaptured(base64))}
    >
      {tree?.children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', width: 160, height: 80, pointerEvents: 'none' },
  capture: { position: 'absolute' },
});
