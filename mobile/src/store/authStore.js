import { create } from 'zustand';

/**
 * `userId` and `role` are null while nobody is signed in. `initialData` holds the `user` and
 * `settings` of a sign-in response. api/authSession.js is the only writer.
 */
export const useAuthStore = create(() => ({
    isRestoring: true,
    userId: null,
    role: null,
    initialData: {},
}));
