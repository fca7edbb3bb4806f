import {distinct} from '../utilities/Lists';

// A track is what a planner works out in one go. It is named by a record's id, or by a type and one of its subjects.

export const ownId = (record) => record.id;

export const everyId = async (scope, filter) => (await scope.records.find({...filter, withoutLinks: true})).map(ownId);

export const subjectTrack = (record) => `${record.type}:${record.subject}`;

/** The filter that finds the records of a subject's track. */
export function filterOfTrack(track) {
  const colon = track.indexOf(':');
  return {of: track.slice(0, colon), subject: track.slice(colon + 1), withoutLinks: true};
}

/** The parts of a planner that has one track for each subject of these types. */
export const bySubject = (types, trackOf = subjectTrack) => ({
  tracksOf: Object.fromEntries(types.map((type) => [type.id, trackOf])),
  async everyTrack(scope) {
    const tracks = [];
    for (const type of types) {
      tracks.push(...(await scope.records.latestPerSubject(type.id, {withoutLinks: true})).map(trackOf));
    }
    return distinct(tracks);
  },
});
