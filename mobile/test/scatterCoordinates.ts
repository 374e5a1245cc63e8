/** Returns reproducible pseudo-random coordinates inside `bounds` (Lehmer generator). */
export function scatterCoordinates(coordinateCount, { south, west, north, east }) {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  function generateFraction() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return Array.from({ length: coordinateCount }, () => ({
    lat: south + generateFraction() * (north - south),
    lng: west + generateFraction() * (east - west),
  }));
}
