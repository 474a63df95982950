import type { WidgetSlot, WidgetSnapshot } from './snapshotShape';

/** What a widget shows at a moment. The Kotlin and Swift widgets make the same choice. */
export function widgetFace(
  snapshot: WidgetSnapshot,
  nowMs: number,
): { day: string; status: string; slots: WidgetSlot[] } {
  const day = snapshot.days.find(({ start, end }) => start <= nowMs && nowMs < end);
  if (!day || nowMs > snapshot.expiresAt) {
    return {
      day: '',
      status: snapshot.expiredLabel,
      slots: snapshot.days[0]!.slots.map(({ name }) => ({
        name,
        color: 'unknown',
        reason: '',
        spoken: name,
      })),
    };
  }
  return {
    day: day.label,
    status: nowMs > snapshot.staleAt ? snapshot.staleLabel : snapshot.updatedLabel,
    slots: day.slots,
  };
}
