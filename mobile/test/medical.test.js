import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createWeightSeries } from '../src/utils/weightSeries';
import { flushOfflineCache, goOffline, returnToForeground } from './support/deviceSteps';
import { createApiError } from './support/fakeBackend';
import { fillField, tapButton, tapTab } from './support/inputSteps';
import { openMember } from './support/navigationSteps';
import { MEMBER, PHYSIO } from './support/records';
import { renderApp } from './support/renderApp';

const PICKED_PHOTO = { id: 'picked', uri: 'data:image/jpeg;base64,AA==', formDataPart: 'jpeg' };

const openMedicalTab = async responses => {
    const app = await openMember(PHYSIO, responses);
    await tapTab('Medical');
    await screen.findByText('Knee pain');
    return app;
};

const renderOwnChart = async items => {
    await renderApp(MEMBER, { 'GET /medical/weights': { items, recordCount: 2 } });
    await tapTab('Profile');
};

test('nothing medical is in the stored cache after the records were viewed', async () => {
    await openMedicalTab();
    await flushOfflineCache();

    const [cacheKey] = await AsyncStorage.getAllKeys();
    const storedCache = await AsyncStorage.getItem(cacheKey);

    expect(storedCache).toContain('Mia Member');
    expect(storedCache).not.toMatch(/Knee pain|weight|medical|base64/i);
});

test('offline, the records say that they need a connection', async () => {
    const { backend } = await openMedicalTab();

    await goOffline(backend);

    expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
    expect(screen.queryByText('Knee pain')).toBeNull();
});

test('a failed save keeps the note and the photo', async () => {
    const { services } = await openMedicalTab({ 'POST /medical': createApiError('INTERNAL') });
    services.photoPicker.pickPhotos.mockResolvedValue({ photos: [PICKED_PHOTO] });
    await tapButton('New record');
    await fillField('Note', 'Hip pain');
    await tapButton('Add a photo');
    await tapButton('Take a photo');

    await tapButton('Save');

    await screen.findByText(/Something went wrong/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hip pain');
    expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('a weight outside 20 to 300 kg is refused beside its field', async () => {
    await openMedicalTab();
    await tapButton('New record');
    await fillField('Weight in kg', '825');

    await tapButton('Save');

    expect(await screen.findByText(/between 20 and 300 kg/)).toBeOnTheScreen();
});

test('notes without weights show an empty state in place of the chart', async () => {
    await renderOwnChart([]);

    expect(
        await screen.findByText('The chart appears once a record has a weight.'),
    ).toBeOnTheScreen();
});

test.each([
    ['one weight', [80], 'Recorded on 1 Feb 2027'],
    ['two equal weights', [80, 80], 'No change since 1 Feb 2027'],
    ['a loss', [82.5, 80.1], '−2.4 kg since 1 Feb 2027'],
])('%s draws a chart without NaN', async (description, weights, expectedSummary) => {
    await renderOwnChart(
        weights.map((weightKg, index) => ({ date: `2027-02-0${index + 1}`, weightKg })),
    );

    await fireEventAsync(await screen.findByTestId('weight-chart'), 'layout', {
        nativeEvent: { layout: { width: 300 } },
    });

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    const dots = screen.getByTestId('weight-chart').findAllByType('RNSVGCircle');
    expect(dots.map(({ props }) => Number.isFinite(props.cx + props.cy))).toEqual(
        weights.map(() => true),
    );
});

test('points are spaced by date', () => {
    const weights = ['2027-01-01', '2027-01-02', '2027-03-01'].map(date => ({
        date,
        weightKg: 80,
    }));

    expect(createWeightSeries(weights).points.map(point => point.dayOffset)).toEqual([0, 1, 59]);
});

test('records on a hidden tab are not read again, which would log a view', async () => {
    const { backend } = await openMedicalTab();
    await tapTab('Today');

    await returnToForeground();

    expect(backend.getRequests('GET /medical')).toHaveLength(1);
    expect(backend.getRequests('GET /medical/weights')).toHaveLength(1);
});

test('a form with 5 photos offers no sixth', async () => {
    const { services } = await openMedicalTab();
    const photos = ['1', '2', '3', '4', '5'].map(id => ({ ...PICKED_PHOTO, id }));
    services.photoPicker.pickPhotos.mockResolvedValue({ photos });

    for (const name of ['New record', 'Add a photo', 'Choose from library']) {
        await tapButton(name);
    }

    expect(await screen.findByLabelText('Remove photo 5')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a photo')).toBeNull();
});

test('a record is retracted with its reason', async () => {
    const { backend } = await openMedicalTab({ 'POST /medical/:id/retract': {} });
    await tapButton('Retract');
    await fillField('Reason', 'Wrong member');

    await tapButton('Retract record');

    expect(backend.getRequests('POST /medical/:id/retract')[0].body).toEqual({
        reason: 'Wrong member',
    });
});

test('Profile has no weight chart without records', async () => {
    await renderApp(MEMBER, { 'GET /medical/weights': { items: [], recordCount: 0 } });

    await tapTab('Profile');

    await screen.findByText('Sign out');
    expect(screen.queryByText('Weight')).toBeNull();
});
