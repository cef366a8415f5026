import { selectBox } from './selectBox';
import { createForm } from '../../dev/createForm';

const extendedBox = createForm({ boxId: 'device-3x2x2', boxGangCount: 2, extensionVolumeIn3: 6 });
const customBox = createForm({ customVolumeIn3: 20, extensionVolumeIn3: 6 });

test('a box of the same category keeps the ring and the gangs', () => {
  expect(selectBox(extendedBox, { boxId: 'device-3x2x3-1-2' })).toEqual({
    ...extendedBox,
    boxId: 'device-3x2x3-1-2',
  });
});

test.each([
  ['another category', extendedBox, { boxId: 'masonry-3-3-4x2x2-1-2' }],
  ['another gang count', extendedBox, { boxId: 'device-3x2x2', boxGangCount: 3 }],
  ['a custom volume after a table box', extendedBox, { customVolumeIn3: 18 }],
  ['a custom volume after a custom volume', customBox, { customVolumeIn3: 18 }],
  ['a table box after a custom volume', customBox, { boxId: 'square-4x1-1-2' }],
])('%s keeps nothing of the previous box', (_description, form, choice) => {
  expect(selectBox(form, choice)).toEqual(createForm(choice));
});
