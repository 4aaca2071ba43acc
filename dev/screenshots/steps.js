export const tapTab = name => app => app.getTab(name).first().click();

export const fillFields = valuesByLabel => app => app.fillFields(valuesByLabel);

export const waitForText = text => app => app.getText(text).first().waitFor();

export const goOffline = app => app.page.context().setOffline(true);

export const failRequests = urlPattern => app =>
    app.page.route(urlPattern, route => route.fulfill({ status: 500 }));

export const stallRequests = urlPattern => app => app.page.route(urlPattern, () => {});

/** For a state that the demo gym does not have. `editBody` receives each matching response's JSON. */
export const editResponses = (urlPattern, editBody) => app =>
    app.page.route(urlPattern, async route => {
        const response = await route.fetch();
        await route.fulfill({ response, json: editBody(await response.json()) });
    });

export const pickValues = valuesByLabel => app => app.pickValues(valuesByLabel);
