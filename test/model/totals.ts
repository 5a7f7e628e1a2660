// The model counts in integer cents, so that it shares no arithmetic with the server.
export const parseCents = (amount) => Number(amount.replace('.', ''));
export const formatCents = (cents) => (cents / 100).toFixed(2);
export const sumCents = (records) => records.reduce((sum, record) => sum + parseCents(record.amount), 0);

/** Named sums. Addition commutes, so they do not depend on the order in which concurrent writes ran. */
export class Totals extends Map {
  add(key, delta = 1) {
    this.set(key, this.getTotal(key) + delta);
  }

  getTotal(key) {
    return this.get(key) ?? 0;
  }
}
