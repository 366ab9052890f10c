// The rough middle of each state as [latitude, longitude], to offer a neighbour before a far corner.
// prettier-ignore
const MIDDLES = {
  1: [33.5, 75], 2: [31.9, 77.2], 3: [30.9, 75.4], 4: [30.7, 76.8], 5: [30.1, 79.2], 6: [29.2, 76.3],
  7: [28.6, 77.1], 8: [26.6, 73.8], 9: [26.9, 80.6], 10: [25.7, 85.6], 11: [27.6, 88.5], 12: [28, 94.7],
  13: [26.1, 94.5], 14: [24.7, 93.9], 15: [23.3, 92.8], 16: [23.7, 91.7], 17: [25.5, 91.3], 18: [26.3, 92.8],
  19: [23.8, 88], 20: [23.7, 85.6], 21: [20.5, 84.4], 22: [21.3, 82], 23: [23.5, 78.3], 24: [22.7, 71.6],
  27: [19.5, 76.1], 28: [15.8, 80], 29: [14.7, 76.2], 30: [15.4, 74], 31: [10.6, 72.6], 32: [10.4, 76.4],
  33: [11, 78.4], 34: [11.9, 79.8], 35: [11.7, 92.7], 36: [17.8, 79], 37: [34.2, 77.6], 38: [20.3, 73],
};

/** The ids of the other states, nearest first. */
export function statesNear(stateId) {
  const [latitude, longitude] = MIDDLES[stateId];
  const distance = (id) => Math.hypot(MIDDLES[id][0] - latitude, MIDDLES[id][1] - longitude);
  return Object.keys(MIDDLES)
    .filter((id) => id !== stateId)
    .sort((a, b) => distance(a) - distance(b));
}
