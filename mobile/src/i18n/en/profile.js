export const profile = {
    name: 'Full name',
    phone: 'Phone',
    dob: 'Date of birth',
    bornOn: 'Born {{date}}',
    editDetails: 'Edit details',
    detailsSaved: 'Details saved',
    changePassword: 'Change password',
    changePasswordIntro: 'Your other devices will be signed out.',
    currentPassword: 'Current password',
    passwordChanged: 'Password changed',
    changeEmail: 'Change e-mail',
    changeEmailIntro:
        'You sign in with {{email}}. We’ll send a code to the new address to check that it’s yours.',
    newEmail: 'New e-mail',
    confirmEmail: 'Confirm e-mail',
    confirmEmailIntro: 'Enter the code that we sent to {{email}}.',
    emailChanged: 'E-mail changed',
};

export const photos = {
    add: 'Add a photo',
    change: 'Change photo',
    remove: 'Remove photo',
    removeTitle: 'Remove this photo?',
    useCamera: 'Take a photo',
    useLibrary: 'Choose from library',
    saved: 'Photo saved',
    removed: 'Photo removed',
    permissionTitle: 'Kettlebook needs your permission',
    permissionMessage:
        'It uses your camera or library only for the photo that you choose. You can allow this in Settings. Everything else works without it.',
    openSettings: 'Open Settings',
    error: {
        cameraUnavailable: 'This device has no camera that we can use.',
        unreadable: 'We couldn’t read that photo. Please try another.',
    },
};

export const onboarding = {
    step: 'Step {{step}} of {{stepCount}}',
    continue: 'Continue',
    detailsTitle: 'About you',
    detailsIntro: 'Welcome to {{gymName}}. Three quick steps set up your profile.',
    photoTitle: 'Your photo',
    photoIntro:
        'A photo helps trainers and reception recognise you. It’s optional, and other members never see it.',
    skip: 'Skip for now',
    declarationTitle: 'Health declaration',
    accept: 'I accept the health declaration',
    finish: 'Finish',
    completed: 'Your profile is set up',
};
