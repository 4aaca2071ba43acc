import { OPEN_MEMBER } from './screenPaths.js';
import { fillFields, tapTab } from './steps.js';

const OPEN_MEDICAL = [
    tapTab('Clients'),
    fillFields({ 'Name, phone or number': 'amara' }),
    /Amara Cole/,
    tapTab('Medical'),
];

/** @type {import('./capture.js').Scene[]} */
export const MEDICAL_SCENES = [
    { name: 'physio-today', login: 'physio', steps: [] },
    { name: 'physio-clients', login: 'physio', steps: [tapTab('Clients')] },
    {
        name: 'physio-booking',
        login: 'physio',
        steps: [...OPEN_MEMBER, tapTab('History'), /One-to-one/],
    },
    { name: 'medical-tab', login: 'physio', steps: OPEN_MEDICAL },
    { name: 'medical-form', login: 'physio', steps: [...OPEN_MEDICAL, 'Edit'] },
    { name: 'medical-photo', login: 'physio', steps: [...OPEN_MEDICAL, 'Photo 1 of 2'] },
    { name: 'medical-versions', login: 'physio', steps: [...OPEN_MEDICAL, 'Versions'] },
    { name: 'medical-retract', login: 'physio', steps: [...OPEN_MEDICAL, 'Retract'] },
    { name: 'medical-own', login: 'member', steps: [tapTab('Profile'), 'Medical records'] },
    {
        name: 'medical-access-log',
        login: 'member',
        steps: [tapTab('Profile'), 'Medical records', 'Access log'],
    },
];
