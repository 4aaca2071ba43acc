import sharp from 'sharp';
import { createMedicalRecord, editMedicalRecord } from '../../app/controllers/medicalWriting.js';
import { encodePhoto } from '../../app/services/photoEncoding.js';

const RECORDS = [
    {
        daysAgo: 70,
        weightKg: 74.8,
        kneeAngle: 95,
        note: 'Left knee pain on stairs since a run two weeks ago. Mild swelling, flexion limited to 95°. Ligament tests negative.\nPlan: isometric holds daily, no running.',
    },
    {
        daysAgo: 56,
        weightKg: 74.1,
        note: 'Swelling has settled. Started step-downs and split squats.',
    },
    { daysAgo: 49, weightKg: 73.2, note: 'Routine check. Blood pressure 118/76.', login: 'doctor' },
    { daysAgo: 21, weightKg: 72.9, note: 'No pain on stairs. Cleared for walk-run intervals.' },
    {
        daysAgo: 4,
        weightKg: 71.6,
        kneeAngle: 135,
        note: 'Flexion 135°, equal to the right. Single-leg hop within 5%.\nPlan: build running by 10% a week and review in a month.',
    },
];

/** A diagram of knee flexion, in place of a photograph. */
const drawKneePhoto = async kneeAngle => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200">
        <rect width="1200" height="1200" fill="#DCE9F2"/>
        <circle cx="760" cy="440" r="220" fill="none" stroke="#14568F" stroke-width="8" stroke-dasharray="8 22"/>
        <g stroke="#8FB0CC" stroke-linecap="round">
            <path d="M200 440H760" stroke-width="170"/>
            <path d="M760 440H1280" stroke-width="130" transform="rotate(${kneeAngle} 760 440)"/>
        </g>
        <circle cx="760" cy="440" r="22" fill="#14568F"/>
    </svg>`;
    return encodePhoto(await sharp(Buffer.from(svg)).png().toBuffer(), 'photos');
};

export const seedMedicalRecords = async ({ actAs, getDaysAgo }, users) => {
    let latestRecord;
    for (const { daysAgo, login = 'physio', kneeAngle, ...fields } of RECORDS) {
        const photos = kneeAngle ? [await drawKneePhoto(kneeAngle), await drawKneePhoto(60)] : [];
        latestRecord = await actAs(users[login], getDaysAgo(daysAgo))(createMedicalRecord, {
            memberId: users.member.id,
            photos,
            ...fields,
        });
    }
    const { id, version } = latestRecord;
    await actAs(users.physio, getDaysAgo(3))(editMedicalRecord, {
        id,
        version,
        weightKg: 71.8,
        photos: [],
    });
};
