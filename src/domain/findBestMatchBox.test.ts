import { findBestMatchBox } from './findBestMatchBox';
import { resolveAutomaticSizes } from './resolveAutomaticSizes';
import { createForm } from '../../dev/createForm';

const findMatch = (fields) => findBestMatchBox(resolveAutomaticSizes(createForm(fields)));

test.each([
  [
    'a round box moves to a square once no round box passes',
    { boxId: 'round-4x1-1-4', conductors: { 14: 11 } },
    'square-4x2-1-8',
    1,
  ],
  [
    'a junction may use a 1-1/4 deep box',
    { customVolumeIn3: 10, conductors: { 14: 8 } },
    'square-4x1-1-4',
    1,
  ],
  [
    'a device skips 1-1/4 deep boxes',
    { customVolumeIn3: 10, conductors: { 14: 6 }, devices: [{}] },
    'square-4x1-1-2',
    1,
  ],
  [
    'a device skips 3 × 2 boxes under 2-1/2 deep',
    { boxId: 'device-3x2x1-1-2', conductors: { 14: 2 }, devices: [{}] },
    'device-3x2x2-1-2',
    1,
  ],
  [
    'two devices move a handy box to a square',
    { boxId: 'device-4x2-1-8x1-1-2', conductors: { 14: 2 }, devices: [{}, {}] },
    'square-4x1-1-2',
    1,
  ],
  [
    'a 4-11/16 square never moves to a 4 square',
    { boxId: 'square-4-11-16x1-1-4', conductors: { 14: 15 } },
    'square-4-11-16x2-1-8',
    1,
  ],
  [
    'three device gangs move a square to ganged device boxes',
    { boxId: 'square-4x1-1-2', conductors: { 14: 6 }, devices: [{ gangs: 2 }, {}] },
    'device-3x2x2-1-2',
    3,
  ],
  [
    'a ganged box keeps its gang count',
    { boxId: 'device-3x2x2-1-2', boxGangCount: 2, conductors: { 14: 13 } },
    'device-3x2x2-3-4',
    2,
  ],
  [
    'a masonry box gains gangs for its devices',
    { boxId: 'masonry-3-3-4x2x2-1-2', conductors: { 14: 6 }, devices: [{}, {}, {}] },
    'masonry-3-3-4x2x2-1-2',
    3,
  ],
  [
    'an FS box moves to FD',
    { boxId: 'fs-single-cover', conductors: { 14: 8 } },
    'fd-single-cover',
    1,
  ],
  [
    'a ring counts within its category',
    { boxId: 'square-4x1-1-2', extensionVolumeIn3: 6, conductors: { 14: 17 } },
    'square-4x2-1-8',
    1,
  ],
  [
    'a ring does not count in another category',
    { boxId: 'round-4x2-1-8', extensionVolumeIn3: 9, conductors: { 14: 16 } },
    'square-4-11-16x2-1-8',
    1,
  ],
])('%s', (_description, fields, boxId, boxGangCount) => {
  expect(findMatch(fields)).toEqual({ boxId, boxGangCount });
});

test.each([
  ['there is no box', { conductors: { 14: 2 } }],
  [
    'no box in the allowed categories passes',
    { boxId: 'fd-multiple-cover', conductors: { 14: 13 } },
  ],
  [
    'the devices take more than six gangs',
    { boxId: 'device-3x2x2', conductors: { 18: 1 }, devices: [{ gangs: 6 }, {}] },
  ],
])('there is no match if %s', (_description, fields) => {
  expect(findMatch(fields)).toBeNull();
});
