import { FileError } from '@haatbaat/domain/imports/problems.js';

/**
 * What the operator has said about a file. `pointed` and `supplied` are by field, `matched` holds
 * spellings with the `districtId` given to them, and `accepted` the problems of doubtful rows.
 */
export const NO_CHOICES = {
  pointed: {},
  supplied: {},
  matched: [],
  accepted: [],
  monthFirst: false,
  dayFirst: false,
};

const matchesOf = ({ matched }) =>
  Object.fromEntries(matched.map(({ key, districtId }) => [key, districtId]));

const NOTHING = { ready: [], problems: [], unmatched: [], unrecognised: [], missing: [] };

/** The file as the importer reads it under these choices. A file that it refuses has a `refusal`. */
export function checkFile({ kind, file, choices, savedMatches, today }) {
  const acceptedLines = new Set(choices.accepted.map(({ line }) => line));
  const matches = { ...savedMatches, ...matchesOf(choices) };
  try {
    return {
      ...NOTHING,
      ...kind.read(file.bytes, { ...choices, matches, today, accepts: (line) => acceptedLines.has(line) }),
    };
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const { missing = [], unrecognised = [] } = error.problem;
    return { ...NOTHING, missing, unrecognised, refusal: error.problem };
  }
}
