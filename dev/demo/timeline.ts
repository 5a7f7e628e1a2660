import { addDays, addHours, getPeriodStart, getStoreDate } from '@midmak/domain/rules/time';
import type { AdjustableClock } from '../server/adjustableClock';

/** A sequence of API calls. It yields the ISO time at which its next calls are made. */
export type Scenario<Result = void> = AsyncGenerator<string, Result>;

/** Returns the ISO time of an hour in Riyadh, `daysAgo` days before today. */
export type GetPastTime = (daysAgo: number, hour: number) => string;

const DAY_MS = 86_400_000;

/** Today's 24 hours are scaled to the elapsed part of the day, so that no time is later than `now`. */
export function createPastTimeGetter(now: string): GetPastTime {
  return (daysAgo, hour) => {
    const dayStart = getPeriodStart(addDays(getStoreDate(now, 'SAR'), -daysAgo), 'SAR');
    const elapsedFraction = Math.min(1, (Date.parse(now) - Date.parse(dayStart)) / DAY_MS);
    return addHours(dayStart, hour * elapsedFraction);
  };
}

/** Interleaves the scenarios' steps in chronological order, with the clock frozen at each step's time. */
export async function runScenarios(scenarios: Scenario<unknown>[], clock: AdjustableClock): Promise<void> {
  const steps = scenarios.map((scenario) => ({ scenario, time: clock.getNow() }));
  for (let step = steps.shift(); step; step = steps.shift()) {
    clock.freezeAt(step.time);
    const { done, value: nextTime } = await step.scenario.next();
    if (!done) steps.push({ scenario: step.scenario, time: nextTime });
    steps.sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
  }
}
