import { withFormData } from '../../../src/services/files/form-data';
import { phone } from '../../support/native-mocks-phone';

test('a photo lies on the disk only while its request runs, even if that fails', async () => {
  const photo = { bytes: Uint8Array.of(1, 2, 3), mediaType: 'image/jpeg' };
  let duringRequest: string[] = [];

  const sending = withFormData([['a.photo', photo]], () => {
    duringRequest = [...phone.files.values()];
    return Promise.reject(new Error('No signal'));
  });

  await expect(sending).rejects.toThrow('No signal');
  expect(duringRequest).toEqual(['AQID']);
  expect(phone.files.size).toBe(0);
});
