import { readLaunchState } from './readLaunchState';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { FORMS } from '../../test/fixtures/forms';

const DEFAULTS = {
  settings: { theme: 'system' },
  entitlement: { pro: false },
  draft: { form: FORMS.empty },
};

describe.each(['settings.v1', 'entitlement.v1', 'draft.v1'])('%s', (key) => {
  test.each(['{', 'null', '{"theme":"blue","pro":"yes","form":{}}'])(
    'gives the default for %s',
    async (text) => {
      const storage = new MemoryStorage();
      storage.values.set(key, text);
      expect(await readLaunchState(storage)).toMatchObject(DEFAULTS);
    },
  );

  test('gives the default after a failed read', async () => {
    const storage = new MemoryStorage();
    storage.unreadableKeys = [key];
    expect(await readLaunchState(storage)).toMatchObject(DEFAULTS);
  });
});

test('one invalid value does not affect another', async () => {
  const storage = new MemoryStorage();
  storage.values.set('draft.v1', '{').set('settings.v1', '{"theme":"dark"}');
  expect((await readLaunchState(storage)).settings).toEqual({ theme: 'dark' });
});
