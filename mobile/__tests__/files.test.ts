import { waitFor } from '@testing-library/react-native/pure';
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { printDocument, shareDocument } from '@/services/device/documents';
import { LIMITS } from '@midmak/domain/contract/limits';
import {
  callApi,
  createCacheFile,
  createPhoto,
  launchAsSeller,
  launchAsSharedSeller,
  terminateApp,
} from './support/app';
import { findControl, findText, openLink, pressControl, t, typeText } from './support/interactions';

function offerDocument(name, content) {
  const { uri } = createCacheFile('picked-document', content);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets: [{ uri, name }] });
}

async function openAttachmentSheet({ ticket }) {
  openLink(`support/${ticket.id}`);
  await pressControl(t('support.attach'));
}

/** Resolves with the attachments that the server has stored. */
async function sendAttachment(seller, name) {
  await findControl(t('support.removeAttachment', { name }));
  await typeText(t('support.reply'), 'مرفق');
  await pressControl(t('support.send'));
  await findText('مرفق');
  return (await callApi(seller, 'getTicket', { id: seller.ticket.id })).messages.at(-1).attachments;
}

describe('attachments', () => {
  afterEach(terminateApp);

  test('a camera photo is reduced and uploaded', async () => {
    jest.mocked(CameraView.prototype.takePictureAsync).mockResolvedValueOnce((await createPhoto()).asset);
    const seller = await launchAsSeller();
    await openAttachmentSheet(seller);

    await pressControl(t('media.takePhoto'));
    await pressControl(t('media.capture'));

    expect(await sendAttachment(seller, t('support.photo'))).toMatchObject([
      { contentType: expect.stringMatching(/^image\//) },
    ]);
    expect(jest.mocked(ImageManipulator.manipulate).mock.results[0].value.resize).toHaveBeenCalledWith({
      height: 1200,
    });
  });

  test('a PDF is uploaded with its Arabic name', async () => {
    offerDocument('كشف حساب.pdf', '%PDF-1.7\n%%EOF\n');
    const seller = await launchAsSeller();
    await openAttachmentSheet(seller);

    await pressControl(t('media.choosePdf'));

    expect(await sendAttachment(seller, 'كشف حساب.pdf')).toMatchObject([
      { fileName: 'كشف حساب.pdf', contentType: 'application/pdf' },
    ]);
  });

  test('a PDF over the size limit is refused when it is picked', async () => {
    offerDocument('scan.pdf', new Uint8Array(LIMITS.uploadBytes + 1));
    await openAttachmentSheet(await launchAsSharedSeller());

    await pressControl(t('media.choosePdf'));

    expect(await findText(t('errors.fileSizeLimit', { megabytes: 5 }))).toBeOnTheScreen();
  });

  test.each([
    ['camera', 'media.takePhoto', Camera.requestCameraPermissionsAsync],
    ['library', 'media.chooseFromLibrary', requestMediaLibraryPermissionsAsync],
  ])(
    'a %s permission that is permanently denied leads to Settings',
    async (permission, sourceKey, requestPermission) => {
      jest.mocked(requestPermission).mockResolvedValueOnce({ granted: false, canAskAgain: false });
      await openAttachmentSheet(await launchAsSharedSeller());
      expect(requestPermission).not.toHaveBeenCalled();

      await pressControl(t(sourceKey));
      await findText(t(`media.denied.${permission}`));
      await pressControl(t('media.openSettings'));

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    },
  );
});

describe('sheets', () => {
  afterEach(terminateApp);

  test('a picked sheet is uploaded, and its headings are found', async () => {
    offerDocument('prices.csv', 'SKU,Price\nTILE-60,42.00\n');
    await launchAsSharedSeller();
    openLink('sheets');

    await pressControl(t('sheets.chooseFile'));

    expect(await findText(t('sheets.headingRow', { row: 1 }))).toBeOnTheScreen();
  });

  test('an export is downloaded and shared as a file', async () => {
    const { product } = await launchAsSharedSeller();
    openLink('sheets');

    await pressControl(t('sheets.format.csv'));

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.csv$/), { mimeType: 'text/csv' }),
    );
    expect(new File(jest.mocked(shareAsync).mock.lastCall[0]).textSync()).toContain(product.nameAr);
  });
});

describe('printing', () => {
  test('closing the print dialog is no error', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printDocument('<p>Note</p>')).resolves.toBeUndefined();
  });

  test('a failed print job is an error', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(printDocument('<p>Note</p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });

  test('a shared PDF replaces an earlier one of the same name', async () => {
    jest
      .mocked(printToFileAsync)
      .mockImplementation(async ({ html }) => createCacheFile('print-output', html));

    await shareDocument('first', 'delivery-note-1001');
    await shareDocument('second', 'delivery-note-1001');

    const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall[0]);
    expect([sharedFile.name, sharedFile.textSync()]).toEqual(['delivery-note-1001.pdf', 'second']);
  });
});
