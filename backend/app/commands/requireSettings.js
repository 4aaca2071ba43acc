export const requireSettings = ({ settings }) => {
    if (!settings) {
        throw new Error("Run create-staff first: it sets the gym's timezone and country.");
    }
    return settings;
};
