import {saveSettings} from 'store/actions';
import {selectSettings} from 'store/selectors';
import {startStore} from 'test/startStore';

test('a saved setting survives a restart', async () => {
  const {dispatch, services} = await startStore();
  await dispatch(saveSettings({difficultyMethod: '2024'}));

  const {getState} = await startStore(services);

  expect(selectSettings(getState()).difficultyMethod).toBe('2024');
});
