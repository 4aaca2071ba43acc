export * from './admin';
export * from './auth';
export * from './booking';
export * from './common';
export * from './errors';
export * from './membership';
export * from './profile';
export * from './staff';
