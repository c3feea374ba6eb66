import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image, PixelRatio, Platform } from 'react-native';
import Svg, { Image as SvgImage, Path } from 'react-native-svg';
import sharp from 'sharp';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { hardware } from './fakes/hardware';
import { setNativePhone } from './nativePhone';

const phone = setNativePhone();

async function addPhotos() {
  const email = `admin-${randomUUID()}@example.com`;
  const api = await phone.server.api(email);
  const { projectId } = await sampleJob(api);
  await phone.signIn(email, `/projects/${projectId}/photos`);
  await phone.tap('Add photos');
  return api;
}

const uploaded = (api, count) =>
  eventually(async () => {
    const files = (await api.all('file')).filter(file => file.uploaded);
    expect(files).toHaveLength(count);
    return files;
  });

test('a library photo is offered for the day that it was taken, and one that is only in the cloud is not called damaged', async () => {
  const api = await addPhotos();
  hardware.photo = '';
  await phone.tap('Choose from library');
  await phone.sees(/only in iCloud .* try again with a signal/);

  hardware.photo = join(__dirname, '../samples/photos/taken-earlier.jpg');
  await phone.tap('Choose from library');
  await phone.tap(/^Taken Wed 6 Jan 2027, 2:50 pm/);
  await phone.tap('Take photo');
  await phone.tap('Capture');
  await phone.role('button', /^Photo 2/);
  await phone.tap('Save photos');

  const files = await uploaded(api, 2);
  const takenAt = '2027-01-06T03:50:00.000Z';
  const [library, camera] = ['library', 'camera'].map(source =>
    files.find(file => file.source === source),
  );
  expect(library.takenAt).toBe(takenAt);
  expect(
    Date.parse(camera.createdAt) - Date.parse(camera.takenAt),
  ).toBeLessThan(60_000);
  expect(await api.all('sitePhoto')).toMatchObject([{ takenAt }]);

  await phone.tap('Select');
  (await screen.findAllByRole('checkbox', { name: 'Photo' })).forEach(
    phone.press,
  );
  await phone.tap('Share 2 photos');
  await eventually(() => expect(hardware.shared).toHaveLength(2));
});

test('marks are saved at the photo’s own size, as a copy beside the original', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, told) => told(1536, 2048));
  // As its native code does: iOS draws so many points, and Android so many pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const toDataURL = async (told, { width, height }) => {
    const create = {
      width: width * scale,
      height: height * scale,
      channels: 3,
      background: 'red',
    };
    told((await sharp({ create }).png().toBuffer()).toString('base64'));
  };
  const api = await addPhotos();
  await phone.tap('Choose from library');
  await phone.tap(/^Photo 1/);
  await phone.tap('Mark up');
  fireEvent(await screen.findByTestId('mark-up room'), 'layout', {
    nativeEvent: { layout: { width: 384, height: 600 } },
  });
  const photo = await phone.field('Photo to mark up');
  for (const [event, locationX] of [
    ['Grant', 10],
    ['Move', 100],
    ['Grant', 200],
  ]) {
    fireEvent(photo, `responder${event}`, {
      nativeEvent: { locationX, locationY: 50 },
    });
  }
  await phone.tap('Undo');
  const view = screen
    .UNSAFE_getAllByType(Svg)
    .find(one => one.props.viewBox === '0 0 1536 2048');
  expect(
    view.findAllByType(Path).map(path => path.props.d.slice(0, 16)),
  ).toEqual(Array(2).fill('M40 200 L400 200'));
  view.instance.toDataURL = toDataURL;
  fireEvent(view.findByType(SvgImage), 'load');
  await phone.tap('Save marks');
  await eventually(() => expect(screen.queryByText('Save marks')).toBeNull());
  await phone.tap('Save photos');

  const files = await uploaded(api, 2);
  const marked = files.find(file => file.originalId);
  expect(files.map(file => file.id)).toContain(marked.originalId);
  expect(await sharp(await api.download(marked.id)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1536,
    height: 2048,
  });
});
