export const tapTab = name => app => app.getTab(name).first().click();

export const fillFields = valuesByLabel => app => app.fillFields(valuesByLabel);

export const waitForText = text => app => app.getText(text).first().waitFor();

export const goOffline = app => app.page.context().setOffline(true);

export const failRequests = urlPattern => app =>
    app.page.route(urlPattern, route => route.fulfill({ status: 500 }));

export const stallRequests = urlPattern => app => app.page.route(urlPattern, () => {});
