import {
  createAndroidLocationPermissions,
  createIosLocationPermissions,
} from './locationPermissions';

/** A permission missing from `statuses` or `responses` is `denied`. */
function createPermissionsApi({
  statuses = {},
  responses = {},
  accuracy = 'full',
}) {
  const prompts = [];
  const check = async name => statuses[name] ?? 'denied';
  const checkMultiple = async names =>
    Object.fromEntries(names.map(name => [name, statuses[name] ?? 'denied']));
  function requestMultiple(names) {
    prompts.push(names);
    names.forEach(name => (statuses[name] = responses[name]));
    return checkMultiple(names);
  }
  return {
    PERMISSIONS: {
      ANDROID: {
        ACCESS_BACKGROUND_LOCATION: 'background',
        ACCESS_COARSE_LOCATION: 'coarse',
        ACCESS_FINE_LOCATION: 'fine',
      },
      IOS: { LOCATION_ALWAYS: 'always', LOCATION_WHEN_IN_USE: 'whenInUse' },
    },
    prompts,
    check,
    checkMultiple,
    checkLocationAccuracy: async () => accuracy,
    request: async name => (await requestMultiple([name]))[name],
    requestMultiple,
  };
}

describe('Android', () => {
  const precise = { coarse: 'granted', fine: 'granted' };

  test.each([
    [{}, 'undetermined'],
    [precise, 'whenInUse'],
    [{ coarse: 'granted', background: 'granted' }, 'whenInUse'],
    [{ ...precise, background: 'granted' }, 'always'],
    [{ ...precise, background: 'unavailable' }, 'always'],
  ])('%j is %s', async (statuses, expected) => {
    const api = createPermissionsApi({ statuses });
    expect(await createAndroidLocationPermissions(api).getPermission()).toBe(
      expected,
    );
  });

  test('background location is requested after foreground location', async () => {
    const api = createPermissionsApi({ responses: precise });
    await createAndroidLocationPermissions(api).requestPermission('always');
    expect(api.prompts).toEqual([['coarse', 'fine'], ['background']]);
  });

  test('a refused request resolves as denied', async () => {
    const permissions = createAndroidLocationPermissions(
      createPermissionsApi({}),
    );
    expect(await permissions.requestPermission('always')).toBe('denied');
  });
});

describe('iOS', () => {
  const always = { whenInUse: 'granted', always: 'granted' };

  test.each([
    [{}, 'full', 'undetermined'],
    [{ whenInUse: 'blocked' }, 'full', 'denied'],
    [{ whenInUse: 'granted' }, 'full', 'whenInUse'],
    [always, 'reduced', 'whenInUse'],
    [always, 'full', 'always'],
  ])('%j with %s accuracy is %s', async (statuses, accuracy, expected) => {
    const api = createPermissionsApi({ statuses, accuracy });
    expect(await createIosLocationPermissions(api).getPermission()).toBe(
      expected,
    );
  });

  test.each([
    ['always', 'granted', [['whenInUse'], ['always']]],
    ['always', 'blocked', [['whenInUse']]],
    ['whenInUse', 'granted', [['whenInUse']]],
  ])(
    'a request for %s with When In Use %s prompts for %j',
    async (level, whenInUse, expected) => {
      const api = createPermissionsApi({ responses: { whenInUse } });
      await createIosLocationPermissions(api).requestPermission(level);
      expect(api.prompts).toEqual(expected);
    },
  );
});
