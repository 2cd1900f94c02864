import { renderApp } from '../dev/testing/renderApp';

test('excludes its data from system backups at launch', async () => {
  const { privacy } = await renderApp();

  expect(privacy.isExcludedFromBackup).toBe(true);
});
