/**
 * Returns a copy of Firestore data with every Timestamp converted. The Admin SDK and the
 * client SDK each have their own Timestamp class, so the caller passes it.
 */
export function convertTimestamps<Timestamp>(
  data: unknown,
  timestampClass: new (seconds: number, nanoseconds: number) => Timestamp,
  convertTimestamp: (timestamp: Timestamp) => unknown,
): unknown {
  function convertValue(value: unknown): unknown {
    if (value === null || typeof value !== 'object') {
      return value;
    }
    if (value instanceof timestampClass) {
      return convertTimestamp(value);
    }
    if (Array.isArray(value)) {
      return value.map(convertValue);
    }
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, convertValue(field)]),
    );
  }
  return convertValue(data);
}
