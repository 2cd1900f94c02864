import { buildPhoto } from '../dev/data/builders';
import { buildItemDataset } from '../dev/testing/editorFixtures';
import type { AppPage } from './support/AppPage';
import { addFromLibrary, buildJpeg } from './support/images';
import { openDataset } from './support/openDataset';
import { defineTour } from './support/screens';
import { openWatch } from './support/watches';

async function openWatches(app: AppPage, parameters: Record<string, string> = {}) {
  await app.openPreview({ dataset: 'sample', billing: 'plus', ...parameters });
  await app.pressControl(/^Watches/);
}

async function scrollToTop(app: AppPage, heading: string) {
  await app.getControl(heading, 'heading').evaluate((element) => element.scrollIntoView());
}

defineTour('Item Editor, stored item', async (app, captureScreen) => {
  await openWatches(app);
  await app.pressControl(/^Field chronograph/);
  await app.pressControl('Edit');
  await captureScreen('item-editor');
  await scrollToTop(app, 'Receipts');
  await captureScreen('item-editor-condition');
  await scrollToTop(app, 'Custom fields');
  await captureScreen('item-editor-custom-fields');
  await app.pressControl(/^Photo 2 of/);
  await captureScreen('item-editor-photo-actions');
});

defineTour('Item Editor, new item', async (app, captureScreen) => {
  await openWatches(app);
  await app.pressControl('Add item');
  await captureScreen('item-editor-new');

  await app.typeText('Title', 'Gold pocket watch with an engraved hunter case '.repeat(3));
  await app.typeText('Acquisition date', '2099-03-04');
  await app.typeText('Price', '999999999.99');
  await app.pressControl('Save');
  await captureScreen('item-editor-errors');

  await app.openPreview({ billing: 'plus' });
  await app.getText('Your unsaved changes are back').waitFor();
  await captureScreen('item-editor-restored');
  const brokenFile = { name: 'IMG_0412.HEIC', mimeType: 'image/heic', buffer: Buffer.from('x') };
  const photo = await buildJpeg(app.page, { name: 'dial.jpg', colors: ['tan', 'sienna'] });
  await addFromLibrary(app, [photo, brokenFile]);
  await app.getText(/^Couldn’t read/).waitFor();
  await captureScreen('item-editor-unreadable');

  await app.page.evaluate(() => {
    // Intake reads each encoded file back, so this holds it at the first photo.
    window.vitrineFakes.files.readBytes = () => new Promise(() => {});
  });
  await addFromLibrary(app, [photo, photo]);
  await app.pressControl('Save');
  await app.getText('Adding photo 1 of 2…').waitFor();
  await app.getControl('Saving…').waitFor();
  await captureScreen('item-editor-saving');
});

defineTour('Item Editor, over the photo limit', async (app, captureScreen) => {
  const photos = Array.from({ length: 23 }, (_, order) => buildPhoto({ order }));
  await openDataset(app, buildItemDataset({}, { photos }));
  await openWatch(app, 'Field chronograph');
  await app.pressControl('Edit');
  await app.page.evaluate(() => (window.vitrineFakes.disk.availableByteCount = 0));
  await app.pressControl('Save');
  await captureScreen('item-editor-over-limit-disk-full');
});

defineTour('Item Editor, camera', async (app, captureScreen) => {
  await openWatches(app, { cameraPermission: 'denied' });
  await app.pressControl('Add item');
  await app.pressControl('Add photos');
  await captureScreen('item-editor-sources');
  await app.pressControl('Take photo');
  await captureScreen('item-editor-camera-denied');

  await app.page.evaluate(() => (window.vitrineFakes.camera.isPermissionGranted = true));
  await app.pressControl('Add photos');
  await app.pressControl('Take photo');
  await app.pressControl('Shutter');
  await captureScreen('item-editor-camera');
  await app.pressControl('Done');

  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Camera is in use'));
  });
  await app.pressControl('Add photos');
  await app.pressControl('Take photo');
  await app.getText('Couldn’t start the camera').waitFor();
  await captureScreen('item-editor-camera-error');
});

defineTour('Event Editor', async (app, captureScreen) => {
  await openWatches(app);
  await app.pressControl(/^Field chronograph/);
  await app.pressControl('Timeline', 'tab');
  await app.pressControl(/^Appraised/);
  await captureScreen('event-editor');
  await app.pressControl('Delete event');
  await captureScreen('event-editor-delete');
  await app.pressControl('Cancel');
  await app.pressControl(/^Type, /);
  await captureScreen('event-editor-types');
  await app.pressControl('Appraised', 'radio');
  await app.pressControl('Cancel');

  await app.pressControl('More');
  await app.pressControl('Mark sold');
  await captureScreen('event-editor-sold');
  await app.typeText('Date', '1998');
  await app.pressControl('Save');
  await captureScreen('event-editor-earlier-owner');
});
