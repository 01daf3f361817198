const MOVING_KMH = 3;

export function headingWhileMoving(heading: number | null, speedKmh: number | null): number | null {
  return (speedKmh ?? 0) >= MOVING_KMH ? heading : null;
}
