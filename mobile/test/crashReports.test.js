import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { createApiError } from './support/fakeBackend';
import { tapButton } from './support/inputSteps';
import { BATCH, MEMBER } from './support/records';
import { renderApp } from './support/renderApp';

test('the crash reporter gets the user id and nothing else', async () => {
    const { services } = await renderApp(MEMBER);
    await screen.findByText('Annual');

    expect(services.crashReporter.setUserId.mock.calls).toEqual([[MEMBER.id]]);
});

test('a 500 is reported without the request or the response', async () => {
    const { services } = await renderApp(MEMBER, { 'GET /credits': createApiError('INTERNAL') });
    await screen.findByText('Couldn’t load this');

    expect(services.crashReporter.recordError.mock.lastCall[0].message).toBe(
        'Request failed with code INTERNAL',
    );
});

test('a rendering error shows a screen that leads back into the app', async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { backend, services } = await renderApp(MEMBER, {
        'GET /credits': { items: 'malformed' },
    });
    await screen.findByText('Something went wrong');

    backend.setResponse('GET /credits', toList(BATCH));
    await tapButton('Back to the start');

    expect(await screen.findByText('4 credits')).toBeOnTheScreen();
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});
