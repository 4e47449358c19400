import type { Sighting } from '@liftbar/protocol';

// A unit stops advertising while someone is connected to it.
const SILENT_TICKS = 6;

/** Which units are near. It publishes arrivals at once, and the rest by tick. */
export function createSightings(
  publish: (nearby: Record<string, Sighting>) => void
) {
  const known = new Map<string, { sighting: Sighting; silence: number }>();

  function publishNearby() {
    const fresh = [...known].filter(
      ([, { silence }]) => silence < SILENT_TICKS
    );
    publish(
      Object.fromEntries(fresh.map(([id, { sighting }]) => [id, sighting]))
    );
  }

  function ageBy(ticks: number) {
    for (const entry of known.values()) entry.silence += ticks;
    publishNearby();
  }

  return {
    note(sighting: Sighting) {
      const previous = known.get(sighting.moduleId);
      known.set(sighting.moduleId, { sighting, silence: 0 });
      if (!previous || previous.silence >= SILENT_TICKS) publishNearby();
    },
    age: () => ageBy(1),
    clear: () => ageBy(SILENT_TICKS),
    lastKnown: (moduleId: string) => known.get(moduleId)?.sighting,
  };
}
