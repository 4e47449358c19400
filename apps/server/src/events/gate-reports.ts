import { gates, type Queries } from '@liftbar/db';
import type { PhoneEvent } from '@liftbar/types';
import { sql } from 'drizzle-orm';

/**
 * Any event with a signed result shows that the module was seen. Only a
 * manager's is believed about its firmware and its settings.
 */
export async function noteGateReports(
  tx: Queries,
  stored: (PhoneEvent & { byManager: boolean })[]
) {
  const reports = stored.filter(
    (event) => event.firmware !== undefined || event.revision !== undefined
  );
  if (reports.length === 0) return;
  // Gates are locked in id order, as a key bump locks them.
  await tx.execute(sql`
    with reports as (
      select * from json_to_recordset(${JSON.stringify(reports)}) as report(
        "gateId" uuid, at timestamptz, firmware text, revision int,
        "byManager" boolean)
    ), latest as (
      select "gateId" as id, max(at) as seen_at,
        max(revision) filter (where "byManager") as revision,
        max(at) filter (where "byManager" and firmware is not null) as firmware_at,
        (array_agg(firmware order by at desc)
          filter (where "byManager" and firmware is not null))[1] as firmware
      from reports group by "gateId"
    ), locked as (
      select latest.* from ${gates} join latest using (id)
      order by id for no key update of gates
    )
    update ${gates} set
      last_seen_at = greatest(last_seen_at, seen_at),
      firmware_seen_at = greatest(firmware_seen_at, firmware_at),
      firmware = case
        when firmware_at >= coalesce(firmware_seen_at, firmware_at)
        then locked.firmware else gates.firmware end,
      delivered_revision = case
        when locked.revision between delivered_revision and gates.revision
        then locked.revision else delivered_revision end
    from locked where gates.id = locked.id`);
}
