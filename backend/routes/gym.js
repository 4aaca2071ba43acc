import {
    ALL_ROLES,
    EMPLOYEE_ROLES,
    emptySchema,
    reportPageSchema,
    reportRangeSchema,
    settingsSchema,
} from '@kettlebook/domain';
import { getDashboard, getSetupProgress } from '../app/controllers/dashboard.js';
import { checkHealth } from '../app/controllers/health.js';
import {
    getProviderReport,
    listExpiringCredits,
    listExpiringMemberships,
} from '../app/controllers/reports.js';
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
    {
        method: 'GET',
        path: '/dashboard',
        roles: EMPLOYEE_ROLES,
        schema: emptySchema,
        controller: getDashboard,
    },
    {
        method: 'GET',
        path: '/setup-progress',
        roles: ['staff'],
        schema: emptySchema,
        controller: getSetupProgress,
    },
    {
        method: 'GET',
        path: '/reports/providers',
        roles: ['staff'],
        schema: reportRangeSchema,
        controller: getProviderReport,
    },
    {
        method: 'GET',
        path: '/reports/expiring-memberships',
        roles: ['staff'],
        schema: reportPageSchema,
        controller: listExpiringMemberships,
    },
    {
        method: 'GET',
        path: '/reports/expiring-credits',
        roles: ['staff'],
        schema: reportPageSchema,
        controller: listExpiringCredits,
    },
];
