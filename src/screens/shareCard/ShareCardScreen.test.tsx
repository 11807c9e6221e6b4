import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Text } from 'react-native';

import { encodePolyline } from '../../analysis/polyline';
import { RouteDrawing } from '../../components/route/RouteDrawing';
import { addDrive, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone, startSecondPhone, TEST_PHOTO } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import {
  chooseStyle,
  exportCard,
  findCaptureImages,
  getPreview,
  getPreviewPhoto,
  HIDDEN,
  openEditor,
  openEditorOffline,
  openEditorWithCarPhoto,
} from '../../../dev/testing/shareCardEditor';

const STYLE_NAMES = ['Classic', 'Ring', 'Print', 'Poster', 'Atlas'];
const ROUTES = {
  polyline: [
    encodePolyline([
      { lat: 47, lon: 11 },
      { lat: 47.2, lon: 11 },
    ]),
  ],
  sharedPolyline: [
    encodePolyline([
      { lat: 47.05, lon: 11 },
      { lat: 47.1, lon: 11 },
    ]),
  ],
};

afterEach(() => jest.restoreAllMocks());

describe('locks', () => {
  it('locks Poster and Atlas, and no other style, on a free account', async () => {
    await openEditorOffline();

    const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

    expect(labels.slice(-5)).toEqual(['Classic', 'Ring', 'Print', 'Poster, Pro', 'Atlas, Pro']);
  });

  it.each(['Poster', 'Atlas'])('offers Pro and no export for %s', async (name) => {
    await openEditorOffline();

    await chooseStyle(name);

    expect(screen.queryByRole('button', { name: /^(Share|Save to photos)$/ })).toBeNull();
    await pressControl('Unlock with Pro');
    expect(await screen.findByText('All five share card styles')).toBeOnTheScreen();
  });

  it('exports a Pro style on a Pro account', async () => {
    const device = await openEditorOffline({}, PRO_SUBSCRIPTION);
    await chooseStyle('Poster');

    await exportCard('Share');

    expect(device.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  });
});

describe('export', () => {
  it.each([
    ['Story 9:16', 1920],
    ['Post 4:5', 1350],
    ['Square 1:1', 1080],
  ])('saves %s at 1080 × %i pixels', async (formatName, height) => {
    const device = await openEditorOffline();
    await pressControl(formatName, 'radio');

    await exportCard('Save to photos');

    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
    expect(device.photos.capturedSizes).toEqual([{ width: 1080, height }]);
  });

  it.each([2, 2.625])('lays the card out at its pixel size at a ratio of %d', async (ratio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
    await openEditorOffline();

    await pressControl('Share');

    const capture = await screen.findByTestId('card-capture', HIDDEN);
    const [card] = capture.findAll((node) => node.props['aria-hidden'] && node.props.style);
    const { width, height } = Object.assign({}, ...card.props.style);
    expect([width * ratio, height * ratio]).toEqual([expect.closeTo(1080), expect.closeTo(1920)]);
  });

  it('captures only after every image is displayed', async () => {
    const device = await openEditorOffline({}, PRO_SUBSCRIPTION);
    await chooseStyle('Atlas');
    await screen.findByText('Tap Photo to use a picture of your own');
    await pressControl('Share');
    const [photo, contours] = await findCaptureImages();

    fireEvent(contours, 'display');
    expect(device.photos.capturedSizes).toEqual([]);
    fireEvent(photo, 'display');

    await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  });

  it('links to Settings when photo access is denied', async () => {
    const device = await openEditorOffline();
    device.photos.isLibraryAccessDenied = true;

    await exportCard('Save to photos');
    await pressControl('Open Settings');

    expect(device.links.openedSettings).toEqual(['app']);
  });

  it('reports a failed capture and can export again', async () => {
    const device = await openEditorOffline();
    jest.spyOn(device.photos, 'captureView').mockRejectedValueOnce(new Error('Out of memory'));

    await exportCard('Share');
    await screen.findByText('The card couldn’t be shared.');
    await exportCard('Share');

    expect(device.sharing.sharedFiles).toHaveLength(1);
  });

  it('reports a failed save', async () => {
    const device = await openEditorOffline();
    jest.spyOn(device.photos, 'saveToLibrary').mockRejectedValue(new Error('The disk is full'));

    await exportCard('Save to photos');

    expect(await screen.findByText('The card couldn’t be saved.')).toBeOnTheScreen();
  });
});

describe('content', () => {
  const listDrawnRoutes = () =>
    screen.UNSAFE_getAllByType(RouteDrawing).map(({ props }) => props.polyline);

  it.each([
    [false, ROUTES.sharedPolyline, ROUTES.polyline],
    [true, ROUTES.polyline, ROUTES.sharedPolyline],
  ])(
    'draws one route in every style when showRouteEnds is %s',
    async (showRouteEnds, expected, other) => {
      await openEditorOffline({ summary: ROUTES, showRouteEnds });

      expect(listDrawnRoutes()).toContainEqual(expected);
      expect(listDrawnRoutes()).not.toContainEqual(other);
    },
  );

  it('shows no speed or duration in any style', async () => {
    const summary = { avgSpeedKmh: 777, topSpeedKmh: 888, movingTimeS: 44 * 60 + 55 };
    await openEditorOffline({ summary });

    for (const name of STYLE_NAMES) {
      await chooseStyle(name);
      expect(getPreview().queryByText(/777|888|44:55|44m|km\/h|speed|time/i, HIDDEN)).toBeNull();
    }
  });

  it('ignores the system font size in every style', async () => {
    await openEditorOffline();

    for (const name of STYLE_NAMES) {
      await chooseStyle(name);
      const texts = getPreview().UNSAFE_getAllByType(Text);
      expect(texts.filter(({ props }) => props.allowFontScaling !== false)).toEqual([]);
    }
  });

  it('labels a braking-only score in every style', async () => {
    await openEditorOffline({
      summary: { motionCoverage: 0, throttleScore: null, cornerScore: null },
    });

    for (const name of STYLE_NAMES) {
      await chooseStyle(name);
      expect(getPreview().queryByText('Braking only', HIDDEN)).not.toBeNull();
    }
  });

  it('uses miles in a region that does', async () => {
    const phone = await startPhone();
    phone.device.locale = { languageTag: 'en-US', regionCode: 'US' };

    await openEditor(phone, { summary: { distanceM: 16_093 } });

    expect(getPreview().queryByText('10.0 mi', HIDDEN)).not.toBeNull();
  });

  it('exports Atlas offline without the profile of a drive from another phone', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    const driveId = await addDrive(phone.account);
    await phone.account.sync.synchronize();
    const secondPhone = await startSecondPhone(phone);
    await secondPhone.account.sync.synchronize();
    secondPhone.device.network.setOnline(false);
    renderApp(secondPhone, 'ShareCard', { driveId });

    await pressControl('Atlas', 'radio');
    await screen.findByText('The elevation profile didn’t load.');
    await exportCard('Share');

    expect(secondPhone.device.sharing.sharedFiles).toHaveLength(1);
  });
});

describe('photo', () => {
  it('enables export when the car’s photo has loaded', async () => {
    await openEditorWithCarPhoto();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

    fireEvent(getPreviewPhoto(), 'load', { nativeEvent: { source: TEST_PHOTO.size } });

    expect(await screen.findByRole('button', { name: 'Share', disabled: false })).toBeOnTheScreen();
  });

  it('falls back to the artwork when the photo does not load', async () => {
    await openEditorWithCarPhoto();

    fireEvent(getPreviewPhoto(), 'error', { nativeEvent: { error: 'Offline' } });

    expect(await screen.findByText(/Your photo didn’t load/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('deletes the copy of a library photo when the editor closes', async () => {
    const device = await openEditorOffline();
    const listDrafts = () => device.files.listPaths().filter((path) => path.endsWith('.jpg'));
    device.photos.nextPhoto = TEST_PHOTO;
    await pressControl('Photo');
    await pressControl('Choose from library');
    await screen.findByText('Loading your photo…');
    expect(listDrafts()).toHaveLength(1);

    await pressControl('Close');

    await waitFor(() => expect(listDrafts()).toEqual([]));
  });

  it('reports a library photo that cannot be opened', async () => {
    const device = await openEditorOffline();
    jest.spyOn(device.photos, 'pickPhoto').mockRejectedValue(new Error('Cannot decode the image'));

    await pressControl('Photo');
    await pressControl('Choose from library');

    expect(await screen.findByText(/That photo couldn’t be opened/)).toBeOnTheScreen();
  });
});
