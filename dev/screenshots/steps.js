import { HTTP_STATUS_BY_ERROR_CODE } from '../../domain/index.js';

export const tapTab = name => app => app.getTab(name).first().click();

export const fillFields = valuesByLabel => app => app.fillFields(valuesByLabel);

export const waitForText = text => app => app.getText(text).first().waitFor();

export const goOffline = app => app.page.context().setOffline(true);

export const failRequests =
    (urlPattern, code = 'INTERNAL') =>
    app =>
        app.page.route(urlPattern, route =>
            route.fulfill({ status: HTTP_STATUS_BY_ERROR_CODE[code], json: { error: { code } } }),
        );

export const stallRequests = urlPattern => app => app.page.route(urlPattern, () => {});

/** `editBody` receives each matching response's JSON. */
export const editResponses = (urlPattern, editBody) => app =>
    app.page.route(urlPattern, async route => {
        const response = await route.fetch();
        await route.fulfill({ response, json: editBody(await response.json()) });
    });

export const pickValues = valuesByLabel => app => app.pickValues(valuesByLabel);

export const scrollToText = text => app => app.getText(text).first().scrollIntoViewIfNeeded();
