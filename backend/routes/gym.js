import { ALL_ROLES, emptySchema, settingsSchema } from '@kettlebook/domain';
import { checkHealth } from '../app/controllers/health.js';
import { editSettings, getSettings } from '../app/controllers/settings.js';

export const gymRoutes = [
    {
        method: 'GET',
        path: '/health',
        roles: 'public',
        schema: emptySchema,
        controller: checkHealth,
    },
    {
        method: 'GET',
        path: '/settings',
        roles: ALL_ROLES,
        schema: emptySchema,
        controller: getSettings,
    },
    {
        method: 'PATCH',
        path: '/settings',
        roles: ['staff'],
        schema: settingsSchema,
        controller: editSettings,
    },
];
