import type {Simulator} from '../createSimulator';

const TICK_INTERVAL_MS = 50;
/** When the app cannot keep up, the clock slows down instead of queuing fixes. */
const MAX_TICK_DURATION_MS = 10_000;

async function queryHasUnfinishedTrip({services}: Simulator): Promise<boolean> {
  const rows = await services.sql.executeQuery(
    "SELECT id FROM trips WHERE status <> 'finished'",
  );
  return rows.length > 0;
}

/** Advances the fake clock at `clockRate`, and plays a loaded file from its start when a trip starts. */
export async function runClock(simulator: Simulator): Promise<void> {
  const {getState, player} = simulator;
  let lastTickAtMs = performance.now();
  let hadUnfinishedTrip: boolean = true;

  while (getState().isClockRunning) {
    await new Promise(resolve => setTimeout(resolve, TICK_INTERVAL_MS));
    await simulator.waitUntilIdle();

    // The query fails before the first migration and while storage is unavailable. No trip starts then.
    const hasUnfinishedTrip: boolean = await queryHasUnfinishedTrip(
      simulator,
    ).catch(() => hadUnfinishedTrip);
    const hasTripStarted = hasUnfinishedTrip && !hadUnfinishedTrip;
    hadUnfinishedTrip = hasUnfinishedTrip;
    if (hasTripStarted && getState().trackName === 'file') {
      player.pauseTrack();
      player.seekTrack(0);
      player.playTrack();
    }

    const elapsedMs = Math.round(performance.now() - lastTickAtMs);
    lastTickAtMs += elapsedMs;
    simulator.services.clock.advanceTime(
      Math.min(elapsedMs * getState().clockRate, MAX_TICK_DURATION_MS),
    );
  }
}
