/** The rows or products that are planned in one go. Other requests wait for one batch at most. */
export const ROWS_PER_BATCH = 500;
