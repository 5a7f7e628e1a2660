export interface AdjustableClock {
  getNow: () => string;
  /** Stops the clock at an ISO time. */
  freezeAt(timestamp: string): void;
  /** Moves a running or a stopped clock. */
  advanceBy(duration: { days?: number; hours?: number; seconds?: number }): void;
  /** Returns to the system's time. */
  reset(): void;
}

export function createAdjustableClock(): AdjustableClock {
  let frozenTime: number | null = null;
  let offsetMs = 0;
  return {
    getNow: () => new Date((frozenTime ?? Date.now()) + offsetMs).toISOString(),
    freezeAt(timestamp) {
      frozenTime = Date.parse(timestamp);
      offsetMs = 0;
    },
    advanceBy({ days = 0, hours = 0, seconds = 0 }) {
      offsetMs += ((days * 24 + hours) * 3600 + seconds) * 1000;
    },
    reset() {
      frozenTime = null;
      offsetMs = 0;
    },
  };
}
