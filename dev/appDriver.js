/** Finds and operates the app's controls on a Playwright page, by the names that a user sees. */
export const createAppDriver = page => {
    // Screens under the top one stay mounted, so text is matched only where a user can see it.
    const selectVisible = locator =>
        locator
            .filter({ visible: true })
            .and(page.locator(':not([aria-hidden="true"] *, [inert] *)'));

    const getButton = name => page.getByRole('button', { name, exact: true });
    const getTab = name => page.getByRole('tab', { name, exact: true });
    const getField = label => selectVisible(page.getByLabel(label, { exact: true }));
    const tapButton = name => getButton(name).click();

    const fillFields = async valuesByLabel => {
        for (const [label, value] of Object.entries(valuesByLabel)) {
            await getField(label).fill(value);
        }
    };

    return {
        page,
        getButton,
        getTab,
        getField,
        getText: text => selectVisible(page.getByText(text, { exact: true })),
        tapButton,
        tapTab: name => getTab(name).click(),
        tapDialogButton: name =>
            page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),
        fillFields,

        /** Sets date and time fields, from `YYYY-MM-DD` and `HH:mm` values. */
        pickValues: async valuesByLabel => {
            for (const [label, value] of Object.entries(valuesByLabel)) {
                await tapButton(new RegExp(`^${label}: `));
                await fillFields({ 'Picker value': value });
                await tapButton('OK');
            }
        },

        /** @param {Buffer[]} jpegs */
        choosePhotos: async jpegs => {
            const fileChooserPromise = page.waitForEvent('filechooser');
            await tapButton('Choose from library');
            const files = jpegs.map(buffer => ({
                name: 'photo.jpg',
                mimeType: 'image/jpeg',
                buffer,
            }));
            await (await fileChooserPromise).setFiles(files);
        },

        signIn: async ({ email, password }) => {
            await fillFields({ 'E-mail': email, Password: password });
            await tapButton('Sign in');
        },
    };
};
